import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/services/context';

/** Returns a function that opens `url` in another app, or `fallbackUrl` if no app handles it. */
export function useOpenLink(): (url: string, fallbackUrl?: string) => void {
  const { t } = useTranslation();
  const { platform, showToast } = useServices();
  return useCallback(
    (url, fallbackUrl) => {
      platform.links
        .openUrl(url)
        .catch((error: unknown) => (fallbackUrl ? platform.links.openUrl(fallbackUrl) : Promise.reject(error)))
        .catch(() => showToast({ kind: 'error', title: t('common.cannotOpenLink') }));
    },
    [platform, showToast, t],
  );
}
