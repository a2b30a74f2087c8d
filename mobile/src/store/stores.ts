import { QueryClient } from '@tanstack/react-query';
import type { StoreApi } from 'zustand/vanilla';
import type { Services, ShareSheet, Unsubscribe } from '../services/services';
import { createAccountStore, type AccountState } from './accountStore';
import { createInboxStore, type InboxState } from './inboxStore';
import { createLearnerStore, type LearnerState } from './learnerStore';
import { createLedgerStore, type LedgerState } from './ledgerStore';
import { createPreferencesStore, type PreferencesState } from './preferencesStore';
import { createPurchases, type Purchases } from './purchases';
import { createStudyStore, type StudyState } from './studyStore';
import { createSyncStore, type SyncState } from './syncStore';

export { failureOf } from '../api/api';

export interface States {
  preferences: PreferencesState;
  ledger: LedgerState;
  account: AccountState;
  sync: SyncState;
  learner: LearnerState;
  study: StudyState;
  inbox: InboxState;
}

export type Stores = { [Name in keyof States]: StoreApi<States[Name]> } & {
  purchases: Purchases;
  share: ShareSheet;
  /** Groups, boards and other data that is never stored on the phone. */
  queries: QueryClient;
  /** Reads preferences and the last user from storage. Call it again after `unreadable`. */
  load(): Promise<void>;
  /** Catches up with the clock and the server, as when the app returns to the foreground. */
  catchUp(): void;
  /** Syncs and receives pushes whenever a user is signed in, until the returned function is called. */
  start(): Unsubscribe;
};

export function createStores(services: Services): Stores {
  const preferences = createPreferencesStore(services.storage);
  const ledger = createLedgerStore(services.storage);
  const account = createAccountStore(services, ledger);
  const sync = createSyncStore(services.clock, ledger, account);
  const learner = createLearnerStore(services, ledger, sync);
  const study = createStudyStore(services, ledger, learner, sync);
  const inbox = createInboxStore(services.push, ledger, account, preferences);
  const purchases = createPurchases(services.billing, ledger, account, learner, sync);
  // A screen shows a failure at once, with its own retry, and keeps nothing after it closes.
  const options = { networkMode: 'always', retry: false, gcTime: 0 } as const;
  const queries = new QueryClient({ defaultOptions: { queries: options, mutations: options } });

  function catchUp(): void {
    if (account.getState().status !== 'signedIn') return;
    learner.getState().refreshTime();
    void sync.getState().run();
    void inbox.getState().refresh();
    void purchases.renew();
  }

  function serveUser(): Unsubscribe {
    const stops = [
      inbox.getState().listen(),
      services.network.onReconnect(catchUp),
      // Boards show the user's own name, minutes and XP, which a sync may just have changed.
      sync.subscribe(({ status }) => status === 'idle' && queries.invalidateQueries()),
    ];
    study.getState().commitPartialAnswer();
    catchUp();
    return () => {
      for (const stop of stops) stop();
      study.getState().reset();
      sync.getState().stop();
      queries.clear();
    };
  }

  function start(): Unsubscribe {
    let stopServing: Unsubscribe | undefined;
    const follow = ({ status }: Pick<AccountState, 'status'>): void => {
      stopServing?.();
      stopServing = status === 'signedIn' ? serveUser() : undefined;
    };
    follow(account.getState());
    const unsubscribe = account.subscribe(follow);
    return () => {
      unsubscribe();
      follow({ status: 'signedOut' });
    };
  }

  async function load(): Promise<void> {
    await Promise.all([preferences.getState().load(), account.getState().restore()]);
  }

  const { share } = services;
  return {
    preferences,
    ledger,
    account,
    sync,
    learner,
    study,
    inbox,
    purchases,
    share,
    queries,
    load,
    catchUp,
    start,
  };
}
