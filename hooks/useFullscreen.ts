import { useEventListener } from 'expo';
import type { VideoPlayer } from 'expo-video';
import { useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/services/context';

export interface Fullscreen {
  isActive: boolean;
  handleEnter(): void;
  handleExit(): void;
}

/** On Android, full screen is another activity. It pauses when the user leaves, so playback shows that they have not. */
export function useFullscreen(player: VideoPlayer): Fullscreen {
  const { autoLock } = useServices();
  const [isActive, setIsActive] = useState(false);

  useEventListener(player, 'timeUpdate', () => {
    if (isActive && player.playing && AppState.currentState === 'background') autoLock.deferLock();
  });

  return {
    isActive,
    handleEnter() {
      autoLock.deferLock();
      setIsActive(true);
    },
    handleExit: () => setIsActive(false),
  };
}
