import type { ReplyOf } from '@ayah-grove/core/contract';
import { SYNC_LIMITS } from '@ayah-grove/core/endpoints';
import {
  applyChanges,
  MINUTE,
  NO_PROGRESS,
  SECOND,
  type Session,
  type Work,
} from '@ayah-grove/core/progress';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { failureOf } from '../api/api';
import type { Clock } from '../services/services';
import type { AccountState } from './accountStore';
import type { Ledger } from './ledger';
import type { LedgerState } from './ledgerStore';
import { oneAtATime } from './oneAtATime';

const FIRST_RETRY = 2 * SECOND;
const LONGEST_RETRY = 5 * MINUTE;
/** Small enough to cross a poor connection before the call times out. */
const CHARACTERS_A_CALL = 200_000;

export interface SyncState {
  /** `waiting`: the last try failed and another is planned. */
  status: 'idle' | 'syncing' | 'waiting';
  /** The last finished try failed. Unlike `status`, this holds steady through the retries. */
  failing: boolean;
  /** Uploads all unsent work and fetches what changed. It never rejects. */
  run(): Promise<void>;
  stop(): void;
}

/**
 * Always the front of the queue. A call therefore repeats all that an unanswered call carried, and
 * no snapshot ever counts a session that stays queued.
 */
function nextUpload({ queue, marks, plans }: Ledger) {
  const sessions: Session[] = [];
  let characters = 0;
  for (const session of queue.slice(0, SYNC_LIMITS.sessions)) {
    if (characters > CHARACTERS_A_CALL) break;
    characters += JSON.stringify(session).length;
    sessions.push(session);
  }
  return { sessions, marks: marks.slice(0, SYNC_LIMITS.marks), plans: [...plans] };
}

const without = <Item>(items: readonly Item[], sent: readonly Item[]): readonly Item[] =>
  sent.length === 0 ? items : items.filter(item => !sent.includes(item));

function settle(ledger: Ledger, sent: Work, reply: ReplyOf<'sync'>): Partial<Ledger> {
  const rejected = sent.sessions.flatMap((session, place) => {
    const result = reply.results[place];
    return result?.status === 'rejected' ? [{ session, reason: result.reason }] : [];
  });
  return {
    profile: reply.profile,
    cursor: reply.cursor,
    snapshot: applyChanges(reply.whole ? NO_PROGRESS : ledger.snapshot, reply.changes),
    queue: without(ledger.queue, sent.sessions),
    marks: without(ledger.marks, sent.marks),
    plans: without(ledger.plans, sent.plans),
    rejected: [...ledger.rejected, ...rejected],
  };
}

export function createSyncStore(
  clock: Clock,
  ledgerStore: StoreApi<LedgerState>,
  account: StoreApi<AccountState>,
): StoreApi<SyncState> {
  const { call } = account.getState();
  const { update } = ledgerStore.getState();
  const ledger = (): Ledger => ledgerStore.getState().ledger;
  const signedIn = (): boolean => account.getState().status === 'signedIn';
  let failures = 0;
  let retry: ReturnType<typeof setTimeout> | undefined;

  async function sendProfileEdit(): Promise<void> {
    const body = ledger().profileEdit;
    if (Object.keys(body).length === 0) return;
    const profile = await call('updateProfile', { body }).catch((error: unknown) => {
      // An edit that the server will never take must not hold up the sessions behind it.
      if (failureOf(error) === 'invalid_request') return ledger().profile;
      throw error;
    });
    update(({ profileEdit }) => ({
      profile,
      profileEdit: profileEdit === body ? {} : profileEdit,
    }));
  }

  async function sendWork(): Promise<void> {
    do {
      const sent = nextUpload(ledger());
      const body = { ...sent, cursor: ledger().cursor ?? 0, timezone: clock.timeZone() };
      const reply = await call('sync', { body });
      update(current => settle(current, sent, reply));
    } while (ledger().queue.length + ledger().marks.length > 0);
  }

  return createStore<SyncState>((set, get) => ({
    status: 'idle',
    failing: false,

    run: oneAtATime(async () => {
      if (!signedIn()) return;
      clearTimeout(retry);
      set({ status: 'syncing' });
      try {
        await sendProfileEdit();
        await sendWork();
        get().stop();
      } catch {
        if (!signedIn()) return;
        // The spread keeps phones that lost the server together from returning together.
        const wait = Math.min(LONGEST_RETRY, FIRST_RETRY * 2 ** failures++);
        retry = setTimeout(get().run, wait * (1 - Math.random() / 4));
        set({ status: 'waiting', failing: true });
      }
    }),

    stop() {
      clearTimeout(retry);
      failures = 0;
      set({ status: 'idle', failing: false });
    },
  }));
}
