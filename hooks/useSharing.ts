import type { Sharing } from '@/platform/types';
import { useServices } from '@/services/context';

/** Opens the share sheet without locking the app. */
export function useSharing(): Pick<Sharing, 'shareTextFile' | 'sharePdf'> {
  const { platform, autoLock } = useServices();
  return {
    shareTextFile(fileName, mimeType, content) {
      autoLock.deferLock();
      return platform.sharing.shareTextFile(fileName, mimeType, content);
    },
    sharePdf(fileName, html) {
      autoLock.deferLock();
      return platform.sharing.sharePdf(fileName, html);
    },
  };
}
