import type { Profile, ProfileEdit } from '@ayah-grove/core/contract';
import type { Run } from '@ayah-grove/core/lesson';
import { GOAL_MINUTES } from '@ayah-grove/core/input';
import {
  NO_PROGRESS,
  type KnownMark,
  type Outcome,
  type Plan,
  type Progress,
  type Session,
  type VerseState,
} from '@ayah-grove/core/progress';
import type { Scope, VerseRef } from '@ayah-grove/core/structure';

/** A run, with what its Summary needs to know of all the sessions it has spanned. */
export interface Study {
  run: Run;
  /** The plan that the lesson was opened from. */
  scope?: Scope;
  /** Each answered verse's state before its first answer in this run. */
  before: (VerseRef & { state: VerseState })[];
  xp: number;
  seconds: number;
}

/** A Complete the Verse answer that has at least one wrong phrase and phrases still unanswered. */
export interface PartialAnswer {
  study: Study;
  outcome: Outcome;
  /** When the latest wrong phrase was marked, in epoch milliseconds. */
  markedAt: number;
  /** Fixed in advance, so that the server deduplicates a commit that a crash makes the app repeat. */
  sessionId: string;
}

export interface RejectedSession {
  session: Session;
  reason: string;
}

/** All that the phone holds for one user. It is immutable, and stored after every change. */
export interface Ledger {
  /** The server's word, as of `cursor`. */
  profile: Profile;
  snapshot: Progress;
  cursor: number | null;

  /** Not yet confirmed by the server. */
  profileEdit: ProfileEdit;
  marks: readonly KnownMark[];
  plans: readonly Plan[];
  queue: readonly Session[];
  open: Session | null;
  dismissedMessages: readonly string[];

  rejected: readonly RejectedSession[];
  /** Lessons left half-way, the last studied first. */
  unfinished: readonly Study[];
  partialAnswer: PartialAnswer | null;
  announcedMessages: readonly string[];
}

export const EMPTY_LEDGER: Ledger = {
  profile: {
    id: '',
    email: '',
    displayName: '',
    level: 'beginner',
    dailyGoalMin: GOAL_MINUTES.usual,
    leaderboardOptIn: false,
    premiumUntil: null,
  },
  snapshot: NO_PROGRESS,
  cursor: null,
  profileEdit: {},
  marks: [],
  plans: [],
  queue: [],
  open: null,
  dismissedMessages: [],
  rejected: [],
  unfinished: [],
  partialAnswer: null,
  announcedMessages: [],
};

/** Closes the open session for good and queues it for upload. */
export const sealed = ({ open, queue }: Ledger): Pick<Ledger, 'open' | 'queue'> => ({
  open: null,
  queue: open ? [...queue, open] : queue,
});
