import type { Device } from '@tonkla/domain/schemas/account';
import type { ProfileUpdate, User } from '@tonkla/domain/schemas/member';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import {
  fetchDataExport,
  fetchDevices,
  fetchUser,
  requestDeletion,
  signOutDevice,
  updateProfile,
  withdrawDeletionRequest,
} from '@/api/account';
import { hasStatus } from '@/api/apiError';
import { useServices } from '@/services/context';
import { ignoreError } from '@/utils/ignoreError';

import { useAction, type Action } from './useAction';
import { useSignOut } from './useAuthFlow';
import { useCacheUpdater, useCacheWriter } from './useCacheWriter';
import { useIsOnline } from './useIsOnline';
import { useMemberResource, type Resource, type ResourceUsage } from './useResource';
import { useLanguage } from './useSettings';
import { useSharing } from './useSharing';

const USER_KEY = ['user'];
const DEVICES_KEY = ['devices'];

export function useUser({ isBackground = true }: ResourceUsage = {}): Resource<User> {
  return useMemberResource({ key: USER_KEY, fetchData: fetchUser, meta: { isBackground } });
}

export function useUpdateProfile(onError?: () => void): Action<ProfileUpdate, User> {
  const writeCache = useCacheWriter();
  return useAction({ send: updateProfile, onSuccess: (user) => writeCache(USER_KEY, user), onError });
}

/** Keeps the language of the member's mail and pushes the same as the app's. */
export function useLanguageSync(): void {
  const language = useLanguage();
  const isOnline = useIsOnline();
  const savedLanguage = useUser().data?.language;
  const update = useUpdateProfile(ignoreError);
  const saveLanguage = useEffectEvent(() => update.run({ language }));

  useEffect(() => {
    if (isOnline && savedLanguage && savedLanguage !== language) saveLanguage();
  }, [isOnline, savedLanguage, language]);
}

export function useDevices(): Resource<Device[]> {
  return useMemberResource({ key: DEVICES_KEY, fetchData: fetchDevices });
}

export function useSignOutDevice(): Action<string> {
  const updateDevices = useCacheUpdater<Device[]>(DEVICES_KEY);
  return useAction({
    send: signOutDevice,
    invalidates: [DEVICES_KEY],
    onSuccess: (_result, id) => updateDevices((items) => items.filter((item) => item.id !== id)),
  });
}

export function useDownloadData(): Action {
  const sharing = useSharing();
  return useAction({
    async send(http) {
      const json = JSON.stringify(await fetchDataExport(http), null, 2);
      await sharing.shareTextFile('tonkla-my-data.json', 'application/json', json);
    },
  });
}

export function useRequestDeletion(): Action {
  const { t } = useTranslation();
  const { session, showToast } = useServices();
  const signOut = useSignOut();
  return useAction({
    async send(http) {
      // A sign-in that had already ended must not pass for an accepted request.
      await fetchUser(http);
      await session.setDeletionPending(true);
      try {
        await requestDeletion(http);
      } catch (error) {
        if (hasStatus(error, 429)) await session.setDeletionPending(false);
        throw error;
      }
    },
    async onSuccess() {
      // A token refresh during the request would have cleared the mark.
      await session.setDeletionPending(true);
      await signOut();
      showToast({ kind: 'info', title: t('deletion.requested') });
    },
  });
}

export function useWithdrawDeletion(): Action {
  const updateUser = useCacheUpdater<User>(USER_KEY);
  return useAction({
    send: withdrawDeletionRequest,
    invalidates: [USER_KEY],
    onSuccess: () => updateUser((user) => ({ ...user, deletionRequestedAt: null })),
  });
}
