export interface PushMessage {
  /** Stays the same across retries, so the phone can drop duplicates. */
  id: string;
  title: string;
  body: string;
  /** The app route that a tap opens. */
  path: string;
}

export interface ScheduledNotification extends PushMessage {
  deliverAt: Date;
}
