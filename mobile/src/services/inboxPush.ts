import type { InAppMessage } from '@ayah-grove/core/contract';
import { MINUTE } from '@ayah-grove/core/progress';
import type { Mailbox, PushChannel } from './services';

/** Where a `PushChannel` shows its messages. */
export interface Notifier extends Pick<PushChannel, 'permission' | 'askPermission'> {
  show(message: InAppMessage): Promise<void>;
}

/** A `PushChannel` with no vendor: it checks the server's inbox for as long as the app runs. */
export function createInboxPush(notifier: Notifier, interval: number = MINUTE): PushChannel {
  const handlers = new Set<(message: InAppMessage) => void>();

  async function deliver(mailbox: Mailbox): Promise<void> {
    for (const message of await mailbox.fetchNew()) {
      for (const handler of handlers) handler(message);
      if (mailbox.allows(message)) await notifier.show(message);
    }
  }

  return {
    permission: () => notifier.permission(),
    askPermission: () => notifier.askPermission(),
    register(mailbox) {
      // A check that fails, as when offline, is simply made again at the next interval.
      const check = (): void => void deliver(mailbox).catch(() => undefined);
      const timer = setInterval(check, interval);
      check();
      return () => clearInterval(timer);
    },
    onReceive(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
  };
}
