import type { Profile, ProfileEdit } from '@ayah-grove/core/contract';
import {
  applyWork,
  isPremium,
  latestPlans,
  MINUTE,
  type LocalDate,
  type Progress,
  type Session,
  type Work,
} from '@ayah-grove/core/progress';
import type { Scope } from '@ayah-grove/core/structure';
import memoizeOne from 'memoize-one';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { Services } from '../services/services';
import type { Ledger, RejectedSession, Study } from './ledger';
import type { LedgerState } from './ledgerStore';
import type { SyncState } from './syncStore';

/** What screens show: the server's last word with all unsent work laid over it. */
export interface LearnerView {
  profile: Profile;
  onboarded: boolean;
  premium: boolean;
  progress: Progress;
  /** False on a new device until the server's progress has arrived. */
  fetched: boolean;
  unfinished: readonly Study[];
  /** Sessions and marks that the server has not confirmed. */
  unsent: number;
  rejected: readonly RejectedSession[];
  now: number;
  today: LocalDate;
}

export interface LearnerState extends LearnerView {
  editProfile(edit: ProfileEdit): void;
  /** "I already know this", or with `known` false its undoing. */
  markKnown(scopes: Scope[], known: boolean): void;
  openPlan(scope: Scope): void;
  /** Queues the sessions that were set aside for another try. */
  resendRejected(): void;
  /** Moves `now` and `today` on, if a minute has turned. */
  refreshTime(): void;
  dateAt(at: number): LocalDate;
}

export function createLearnerStore(
  { clock, newId }: Services,
  ledgerStore: StoreApi<LedgerState>,
  sync: StoreApi<SyncState>,
): StoreApi<LearnerState> {
  // Only the open session changes with each answer, so the queued work is cached separately.
  const applyQueuedWork = memoizeOne(
    (snapshot: Progress, sessions: Work['sessions'], marks: Work['marks'], plans: Work['plans']) =>
      applyWork(snapshot, { sessions, marks, plans }),
  );
  const applyOpenSession = memoizeOne((progress: Progress, open: Session | null) =>
    open ? applyWork(progress, { sessions: [open] }) : progress,
  );

  function timeOf(profile: Profile) {
    const now = clock.now();
    return { now, today: clock.dateAt(now), premium: isPremium(profile.premiumUntil, now) };
  }

  function viewOf(ledger: Ledger, shown?: Profile): LearnerView {
    const { snapshot, queue, marks, plans, open, unfinished, rejected } = ledger;
    const profile = { ...ledger.profile, ...ledger.profileEdit };
    return {
      profile: shown && shallow(shown, profile) ? shown : profile,
      onboarded: profile.displayName !== '',
      progress: applyOpenSession(applyQueuedWork(snapshot, queue, marks, plans), open),
      fetched: ledger.cursor !== null,
      unsent: queue.length + marks.length,
      unfinished,
      rejected,
      ...timeOf(profile),
    };
  }

  function updateAndSync(change: (ledger: Ledger) => Partial<Ledger>): void {
    ledgerStore.getState().update(change);
    void sync.getState().run();
  }

  const store = createStore<LearnerState>((set, get) => ({
    ...viewOf(ledgerStore.getState().ledger),

    editProfile: edit =>
      updateAndSync(({ profileEdit }) => ({ profileEdit: { ...profileEdit, ...edit } })),

    markKnown(scopes, known) {
      if (scopes.length === 0) return;
      // An undoing must follow what it undoes, even if that was made on a clock that runs ahead.
      const markedAt = Math.max(clock.now(), (get().progress.marks.at(-1)?.markedAt ?? 0) + 1);
      updateAndSync(({ marks }) => ({
        marks: [...marks, { id: newId(), scopes, known, markedAt }],
      }));
    },

    openPlan: scope =>
      updateAndSync(({ plans }) => ({
        plans: latestPlans([...plans, { scope, openedAt: clock.now() }]),
      })),

    resendRejected: () =>
      updateAndSync(({ queue, rejected }) => ({
        queue: [...queue, ...rejected.map(entry => entry.session)],
        rejected: [],
      })),

    dateAt: at => clock.dateAt(at),

    refreshTime() {
      const time = timeOf(get().profile);
      const sameMinute = Math.floor(time.now / MINUTE) === Math.floor(get().now / MINUTE);
      if (!sameMinute || time.today !== get().today) set(time);
    },
  }));

  ledgerStore.subscribe(({ ledger }, previous) => {
    if (ledger !== previous.ledger) store.setState(({ profile }) => viewOf(ledger, profile));
  });
  return store;
}
