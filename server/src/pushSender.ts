import type { PushMessage } from '@tonkla/domain/push';

/** The sending half of the app's `PushGateway`. */
export interface PushSender {
  /** Rejects if the message was not accepted. After that or a timeout, the caller retries with the same `message.id`. */
  send(token: string, message: PushMessage): Promise<void>;
}
