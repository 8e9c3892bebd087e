import type { PushGateway } from '@/platform/types';
import type { PushMessage } from '@tonkla/domain/push';

/** Receives from the local push gateway through server-sent events. */
export function createLocalPushGateway(gatewayUrl: string): PushGateway {
  const handlers = new Set<(message: PushMessage) => void>();
  let eventSource: EventSource | undefined;

  return {
    register(token) {
      eventSource?.close();
      const source = new EventSource(`${gatewayUrl}/${token}`);
      eventSource = source;
      source.onmessage = (event: MessageEvent<string>) =>
        handlers.forEach((handler) => handler(JSON.parse(event.data)));
      return new Promise((resolve, reject) => {
        source.onopen = () => resolve();
        source.onerror = () => reject(new Error(`Cannot connect to the push gateway at ${gatewayUrl}`));
      });
    },
    unregister: async () => eventSource?.close(),
    onMessage(handler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
  };
}
