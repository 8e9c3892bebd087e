import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Carousel } from 'react-native-reanimated-carousel';

import Caption from '@/components/ui/Caption';
import Section from '@/components/ui/Section';
import Text from '@/components/ui/Text';
import Touchable from '@/components/ui/Touchable';
import { usePlaylists } from '@/hooks/useContent';
import { useContentWidth } from '@/hooks/useContentWidth';
import { makeStyles } from '@/utils/makeStyles';
import { useTheme } from '@/utils/themeContext';

import Thumbnail, { VIDEO_ASPECT_RATIO } from './Thumbnail';

const ITEM_WIDTH = 208;

/** A smaller movement is left to the feed, which scrolls vertically. */
const HORIZONTAL_DRAG_THRESHOLD = 10;

export default function PlaylistCarousel() {
  const { t } = useTranslation();
  const { space, type } = useTheme();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const width = useContentWidth() + space.gutter;
  const playlists = usePlaylists().data ?? [];
  if (playlists.length === 0) return null;

  const textHeight = (type.bodyStrong.lineHeight + type.caption.lineHeight) * fontScale;
  const height = (ITEM_WIDTH - space.md) / VIDEO_ASPECT_RATIO + space.sm + textHeight;
  return (
    <Section title={t('watch.playlists')}>
      <Carousel
        data={playlists}
        keyExtractor={(playlist) => playlist.id}
        loop={false}
        overscrollEnabled={false}
        itemSize={ITEM_WIDTH}
        style={{ width, height }}
        onConfigurePanGesture={(gesture) =>
          gesture.activeOffsetX([-HORIZONTAL_DRAG_THRESHOLD, HORIZONTAL_DRAG_THRESHOLD])
        }
        renderItem={({ item: { id, title, thumbnailUrl, contentIds } }) => (
          <Touchable
            style={styles.item}
            onPress={() => router.push({ pathname: '/watch/playlist/[id]', params: { id } })}
          >
            <Thumbnail url={thumbnailUrl} icon="playlist" style={styles.thumbnail} />
            <Text variant="bodyStrong" numberOfLines={1}>
              {title}
            </Text>
            <Caption>{t('watch.itemCount', { count: contentIds.length })}</Caption>
          </Touchable>
        )}
      />
    </Section>
  );
}

const useStyles = makeStyles(({ radius, space }) => ({
  item: { marginRight: space.md },
  thumbnail: { marginBottom: space.sm, borderRadius: radius.control },
}));
