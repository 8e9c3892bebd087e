import type { PushMessage, ScheduledNotification } from '@tonkla/domain/push';

export type Unsubscribe = () => void;

export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface AuthBrowser {
  redirectUri: string;
  /** Resolves to the URL that the page redirected to, or to null if the user closed it. */
  openAuthSession(url: string): Promise<string | null>;
  /** Reports redirects that arrive as deep links, including the one that launched the app. */
  onRedirect(handler: (redirectUrl: string) => void): Unsubscribe;
}

export interface Links {
  /** Rejects if no installed app handles `url`. */
  openUrl(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
  openWifiSettings(): Promise<void>;
}

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface LocalNotifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<void>;
  presentNotification(message: PushMessage): Promise<void>;
  replaceSchedule(notifications: ScheduledNotification[]): Promise<void>;
  /** Removes both scheduled and delivered notifications. */
  clearNotifications(): Promise<void>;
  /** Also reports the tap that launched the app. */
  onOpen(handler: (notification: Pick<PushMessage, 'id' | 'path'>) => void): Unsubscribe;
}

export interface PushGateway {
  /** Routes the messages that the server sends to `token` to this device. */
  register(token: string): Promise<void>;
  unregister(): Promise<void>;
  onMessage(handler: (message: PushMessage) => void): Unsubscribe;
}

export interface Sharing {
  shareTextFile(fileName: string, mimeType: string, content: string): Promise<void>;
  sharePdf(fileName: string, html: string): Promise<void>;
  /** The receiving app may read a file after the share sheet closes, so files stay until this is called. */
  deleteSharedFiles(): Promise<void>;
}

export interface DeviceLock {
  /** Tells whether the phone has a passcode or biometrics. */
  isAvailable(): Promise<boolean>;
  authenticateUser(prompt: string): Promise<boolean>;
  setAppSwitcherCovered(isCovered: boolean): Promise<void>;
}

/** What the app needs from the device. An entry point hands it in. */
export interface Platform {
  apiUrl: string;
  deviceName: string | undefined;
  secureStorage: SecureStorage;
  authBrowser: AuthBrowser;
  links: Links;
  notifications: LocalNotifications;
  sharing: Sharing;
  deviceLock: DeviceLock;
  /** Without a gateway, the phone schedules ex-date reminders itself. */
  push?: PushGateway;
  /** Needed where Skia is not linked into the app. */
  loadChartEngine?(): Promise<void>;
}
