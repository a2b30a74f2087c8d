import type { InAppMessage } from '@ayah-grove/core/contract';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { failureOf } from '../api/api';
import type { PushChannel, PushPermission, Unsubscribe } from '../services/services';
import type { AccountState } from './accountStore';
import type { LedgerState } from './ledgerStore';
import { oneAtATime } from './oneAtATime';
import type { PreferencesState } from './preferencesStore';

export interface InboxState {
  /** Nudges and notices not yet dismissed, newest first. */
  messages: InAppMessage[];
  permission: PushPermission;
  /** Fetches the messages and the permission again. Offline, what is shown stays. */
  refresh(): Promise<void>;
  dismiss(messageId: string): void;
  /** Shows the system's prompt, unless it has been answered for good. */
  askPermission(): Promise<void>;
  /** Receives the signed-in user's pushes until the returned function is called. */
  listen(): Unsubscribe;
}

export function createInboxStore(
  push: PushChannel,
  ledgerStore: StoreApi<LedgerState>,
  account: StoreApi<AccountState>,
  preferencesStore: StoreApi<PreferencesState>,
): StoreApi<InboxState> {
  const { call } = account.getState();
  const { update } = ledgerStore.getState();
  const dismissed = (): readonly string[] => ledgerStore.getState().ledger.dismissedMessages;

  return createStore<InboxState>((set, get) => {
    const fetchMessages = oneAtATime(async () => {
      for (const messageId of dismissed()) {
        await call('dismissMessage', { params: { messageId } }).catch((error: unknown) => {
          if (failureOf(error) !== 'not_found') throw error;
        });
        update(() => ({ dismissedMessages: dismissed().filter(id => id !== messageId) }));
      }
      const reply = await call('listMessages', {});
      set({ messages: reply.messages.filter(({ id }) => !dismissed().includes(id)) });
    });

    async function fetchNew(): Promise<InAppMessage[]> {
      await fetchMessages();
      const { messages } = get();
      const { announcedMessages } = ledgerStore.getState().ledger;
      const fresh = messages.filter(({ id }) => !announcedMessages.includes(id));
      if (fresh.length > 0) update(() => ({ announcedMessages: messages.map(({ id }) => id) }));
      return fresh;
    }

    function allows({ kind }: InAppMessage): boolean {
      const { notifyNudges, notifyNotices } = preferencesStore.getState().preferences;
      return kind === 'nudge' ? notifyNudges : notifyNotices;
    }

    function receive(message: InAppMessage): void {
      const { messages } = get();
      if (!messages.some(({ id }) => id === message.id)) set({ messages: [message, ...messages] });
    }

    return {
      messages: [],
      permission: 'undetermined',

      async refresh() {
        await Promise.allSettled([
          fetchMessages(),
          push.permission().then(permission => set({ permission })),
        ]);
      },

      dismiss(messageId) {
        set(({ messages }) => ({ messages: messages.filter(({ id }) => id !== messageId) }));
        update(() => ({ dismissedMessages: [...dismissed(), messageId] }));
        void get().refresh();
      },

      askPermission: async () => set({ permission: await push.askPermission() }),

      listen() {
        const stops = [push.onReceive(receive), push.register({ fetchNew, allows })];
        return () => {
          for (const stop of stops) stop();
          set({ messages: [] });
        };
      },
    };
  });
}
