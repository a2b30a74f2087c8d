import type { ReplyOf, RequestOf } from '@ayah-grove/core/contract';
import type { RouteName } from '@ayah-grove/core/endpoints';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { ApiError, failureOf } from '../api/api';
import type { Services } from '../services/services';
import type { LedgerState } from './ledgerStore';

export interface AccountState {
  /** `unreadable`: the phone's storage failed, and `restore` tries again. */
  status: 'starting' | 'unreadable' | 'signedOut' | 'signedIn';
  /** The server ended the last session; the user did not. */
  expired: boolean;
  restore(): Promise<void>;
  requestCode(email: string): Promise<void>;
  signIn(email: string, code: string): Promise<void>;
  signOut(): Promise<void>;
  deleteAccount(): Promise<void>;
  /** Calls the server as the signed-in user. */
  call<Name extends RouteName>(name: Name, request: RequestOf<Name>): Promise<ReplyOf<Name>>;
}

export function createAccountStore(
  { api, tokens, clock }: Services,
  ledger: StoreApi<LedgerState>,
): StoreApi<AccountState> {
  let token: string | undefined;
  let leaving: Promise<unknown> = Promise.resolve();

  return createStore<AccountState>(set => {
    async function leave(ending: 'close' | 'erase', expired = false): Promise<void> {
      token = undefined;
      set({ status: 'signedOut', expired });
      leaving = Promise.allSettled([tokens.clear(), ledger.getState()[ending]()]);
      await leaving;
    }

    return {
      status: 'starting',
      expired: false,

      async restore() {
        if (token) return;
        try {
          // The user's id is kept with the token, so that the two can never be mismatched.
          const [userId, stored] = (await tokens.read())?.split(' ') ?? [];
          // iOS keeps the keychain over a reinstall: a token with no data beside it is dropped.
          if (userId && stored && (await ledger.getState().open(userId))) token = stored;
          else await tokens.clear();
          set({ status: token ? 'signedIn' : 'signedOut' });
        } catch {
          set({ status: 'unreadable' });
        }
      },

      async requestCode(email) {
        await api.call('requestCode', { body: { email } });
      },

      async signIn(email, code) {
        const reply = await api.call('signIn', {
          body: { email, code, timezone: clock.timeZone() },
        });
        await leaving;
        try {
          await tokens.write(`${reply.profile.id} ${reply.token}`);
          await ledger.getState().open(reply.profile.id, reply.profile);
          token = reply.token;
          set({ status: 'signedIn', expired: false });
        } catch {
          set({ status: 'unreadable' });
        }
      },

      async signOut() {
        // Offline the token cannot be revoked, but it is forgotten here and expires unused.
        void api.call('signOut', {}, token).catch(() => undefined);
        await leave('close');
      },

      async deleteAccount() {
        // Other calls stop meanwhile: their 401 would sign out and keep what is to be erased.
        const deleting = token;
        token = undefined;
        try {
          await api.call('deleteAccount', {}, deleting);
        } catch (error) {
          if (failureOf(error) === 'unauthorised') await leave('close', true);
          else token = deleting;
          throw error;
        }
        await leave('erase');
      },

      async call(name, request) {
        const sentWith = token;
        const signedOut = new ApiError('unauthorised', 'The user has signed out');
        if (!sentWith) throw signedOut;
        const reply = await api.call(name, request, sentWith).catch(async (error: unknown) => {
          if (token === sentWith && failureOf(error) === 'unauthorised') await leave('close', true);
          throw error;
        });
        // A reply that outlives its user must not reach the next person on the phone.
        if (token !== sentWith) throw signedOut;
        return reply;
      },
    };
  });
}
