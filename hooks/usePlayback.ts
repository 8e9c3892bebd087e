import { useIsFocused } from '@react-navigation/native';
import { useEvent, useEventListener } from 'expo';
import { useVideoPlayer, type VideoPlayer as NativePlayer } from 'expo-video';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useFullscreen, type Fullscreen } from './useFullscreen';
import { useSessionState } from './useSession';

const SAVE_INTERVAL_SECONDS = 10;

export interface PlaybackOptions {
  url: string;
  /** Read once, when playback starts. */
  startPositionSec: number;
  onPosition(positionSec: number): void;
  onEnd(): void;
}

interface Playback {
  player: NativePlayer;
  fullscreen: Fullscreen;
  isPlaying: boolean;
  hasFailed: boolean;
}

/** Plays `url` and reports the position every few seconds, on pause, and when the player unmounts. */
export function usePlayback({ url, startPositionSec, onPosition, onEnd }: PlaybackOptions): Playback {
  const player = useVideoPlayer(url, (newPlayer) => {
    newPlayer.timeUpdateEventInterval = 1;
  });
  const { isPlaying } = useEvent(player, 'playingChange', { isPlaying: player.playing });
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  const fullscreen = useFullscreen(player);
  const isFocused = useIsFocused();
  const isLocked = useSessionState('isLocked');
  const latestPosition = useRef(startPositionSec);
  const savedPosition = useRef(startPositionSec);
  const hasStarted = useRef(false);
  const isEndDeferred = useRef(false);

  function savePosition(): void {
    if (latestPosition.current === savedPosition.current) return;
    savedPosition.current = latestPosition.current;
    onPosition(savedPosition.current);
  }

  useEventListener(player, 'timeUpdate', ({ currentTime }) => {
    if (!player.playing) return;
    latestPosition.current = Math.floor(currentTime);
    if (Math.abs(currentTime - savedPosition.current) >= SAVE_INTERVAL_SECONDS) savePosition();
  });
  useEventListener(player, 'playingChange', savePosition);
  useEventListener(player, 'playToEnd', () => {
    latestPosition.current = 0;
    savedPosition.current = 0;
    // `onEnd` may replace the player, which Android's full-screen activity still holds.
    if (fullscreen.isActive) isEndDeferred.current = true;
    else onEnd();
  });

  const reportDeferredEnd = useEffectEvent(() => {
    if (isEndDeferred.current) onEnd();
    isEndDeferred.current = false;
  });
  useEffect(() => {
    if (fullscreen.isActive) return () => reportDeferredEnd();
  }, [fullscreen.isActive]);

  useEffect(() => {
    if (!isFocused || isLocked) {
      player.pause();
    } else if (status === 'readyToPlay' && !hasStarted.current) {
      hasStarted.current = true;
      if (savedPosition.current > 0) player.seekBy(savedPosition.current);
      player.play();
    }
  }, [isFocused, isLocked, player, status]);

  const saveOnUnmount = useEffectEvent(savePosition);
  useEffect(() => () => saveOnUnmount(), []);

  return { player, fullscreen, isPlaying, hasFailed: status === 'error' };
}
