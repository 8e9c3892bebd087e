import { focusManager, onlineManager, type QueryClient } from '@tanstack/react-query';
import type { i18n as I18n } from 'i18next';

import { hasErrorCode, hasStatus } from '@/api/apiError';
import { createHttpClient, type HttpClient } from '@/api/httpClient';
import { createI18n } from '@/locales';
import type { Platform } from '@/platform/types';
import type { ToastMessage } from '@/store/toast';

import { createAutoLock, type AutoLock } from './autoLock';
import { observeConnectivity } from './connectivity';
import { createDeviceStorage, type DeviceStorage } from './deviceStorage';
import { describeError } from './errorMessage';
import { createFollowSync, type FollowSync } from './followSync';
import { createMemberData } from './memberData';
import { createQueryClient } from './queryCache';
import { createSessionManager, type SessionManager } from './sessionManager';
import { createSignOutQueue } from './signOutQueue';
import { createStores, type Stores } from './stores';

export interface Services {
  platform: Platform;
  storage: DeviceStorage;
  stores: Stores;
  i18n: I18n;
  http: HttpClient;
  queryClient: QueryClient;
  session: SessionManager;
  followSync: FollowSync;
  autoLock: AutoLock;
  showToast(toast: ToastMessage): void;
  showError(error: unknown): void;
}

/** Builds the app's long-lived objects and restores their state from the device. It makes no request that it waits for. */
export async function createServices(platform: Platform): Promise<Services> {
  const storage = await createDeviceStorage(() => showToast({ kind: 'error', title: i18n.t('common.storageFull') }));
  const stores = await createStores(storage);
  const i18n = await createI18n(stores.settings.getState().language);
  const queryClient = createQueryClient(storage);
  const http: HttpClient = createHttpClient({
    baseUrl: platform.apiUrl,
    getLanguage: () => stores.settings.getState().language,
    getTokenSource: () => session.getTokenSource(),
  });
  const memberData = createMemberData(platform, storage, stores, queryClient);
  const signOutQueue = createSignOutQueue(http, platform.secureStorage);
  const session = createSessionManager({ platform, http, sessionStore: stores.session, memberData, signOutQueue });
  const followSync = createFollowSync({ http, storage, stores, queryClient, onRefusal: showError });
  const autoLock = createAutoLock();

  function showToast(toast: ToastMessage): void {
    stores.toast.setState({ toast });
  }

  function showError(error: unknown): void {
    // Sign-in explains an ended session itself.
    if (hasStatus(error, 401)) return;
    const title = hasErrorCode(error, 'no_response') ? i18n.t('common.unconfirmed') : describeError(error, i18n.t);
    showToast({ kind: 'error', title });
  }

  function flushQueues(isReachable: boolean): void {
    if (!isReachable) return;
    signOutQueue.flushTokens();
    void followSync.flushChanges();
  }

  stores.settings.subscribe(({ language }, previous) => {
    if (language === previous.language) return;
    void i18n.changeLanguage(language);
    void queryClient.invalidateQueries();
  });

  await session.restoreSession().catch(() => stores.settings.setState({ hasChosenVisitor: false }));
  if (!stores.session.getState().userId) await memberData.wipeData();

  observeConnectivity(http.getUrl({ url: '/health' }));
  onlineManager.subscribe(flushQueues);
  focusManager.subscribe(flushQueues);
  flushQueues(true);

  return { platform, storage, stores, i18n, http, queryClient, session, followSync, autoLock, showToast, showError };
}
