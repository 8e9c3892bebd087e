import { VideoView } from 'expo-video';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import EmptyState from '@/components/ui/EmptyState';
import { VIDEO_ASPECT_RATIO } from '@/components/watch/Thumbnail';
import { usePlayback, type PlaybackOptions } from '@/hooks/usePlayback';
import { makeStyles } from '@/utils/makeStyles';

import KeepAwake from './KeepAwake';

interface VideoPlayerProps extends PlaybackOptions {
  onRetry(): void;
}

export default function VideoPlayer({ onRetry, ...playbackOptions }: VideoPlayerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { player, fullscreen, isPlaying, hasFailed } = usePlayback(playbackOptions);
  // The view must outlive its full-screen activity.
  if (hasFailed && !fullscreen.isActive)
    return (
      <EmptyState
        icon="warning"
        tone="warning"
        message={t('watch.playbackFailed')}
        actionLabel={t('common.retry')}
        onAction={onRetry}
      />
    );

  return (
    <View style={styles.frame}>
      <VideoView
        player={player}
        nativeControls
        playsInline
        fullscreenOptions={{ enable: true, orientation: 'landscape' }}
        onFullscreenEnter={fullscreen.handleEnter}
        onFullscreenExit={fullscreen.handleExit}
        style={styles.video}
      />
      {isPlaying && <KeepAwake />}
    </View>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  frame: {
    aspectRatio: VIDEO_ASPECT_RATIO,
    borderRadius: radius.card,
    overflow: 'hidden',
    backgroundColor: colors.videoBackground,
  },
  video: { width: '100%', height: '100%' },
}));
