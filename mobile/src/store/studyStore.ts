import { isRunFinished, revisionSeconds, type Lesson } from '@ayah-grove/core/lesson';
import {
  lessonsLeft,
  readStopwatch,
  SECOND,
  startStopwatch,
  timedRevision,
  weakRevision,
  type Outcome,
  type RevisionTarget,
  type Stopwatch,
} from '@ayah-grove/core/progress';
import type { Scope } from '@ayah-grove/core/structure';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Services, Unsubscribe } from '../services/services';
import type { LearnerState } from './learnerStore';
import { sealed, type Study } from './ledger';
import type { LedgerState } from './ledgerStore';
import { unfinishedStudyOf } from './nextLesson';
import { createSessionRecorder } from './sessionRecorder';
import type { SyncState } from './syncStore';

/** The most active time that killing the app can cost. */
const SAVE_TIME_EVERY = 3 * SECOND;

export interface StudyState {
  /** The run on screen. It stays after its last answer, for the Summary. */
  current: Study | null;
  /** Begins a lesson, or takes up its unfinished run. False if today's free lessons are used. */
  beginLesson(lesson: Lesson, scope: Scope): boolean;
  /** Each of these is false if there is nothing to revise. */
  beginRevision(targets: RevisionTarget[]): boolean;
  beginWeakRevision(): boolean;
  beginTimedRevision(minutes: number): boolean;
  /** Records the answer to question `position` of the run. A repeated call does nothing. */
  answer(outcome: Outcome, position: number): void;
  /** Stores the mistakes of an unfinished question. `answer` replaces them with its full outcome. */
  savePartialAnswer(outcome: Outcome): void;
  /** Records the stored partial answer, if any, as the wrong answer to its abandoned question. */
  commitPartialAnswer(): void;
  /** Counts active time until the returned function is called. */
  attend(): Unsubscribe;
  /** The learner touched the screen or a key. */
  touch(): void;
  /** Stops counting and forgets the run on screen. */
  reset(): void;
}

export function createStudyStore(
  services: Services,
  ledger: StoreApi<LedgerState>,
  learner: StoreApi<LearnerState>,
  sync: StoreApi<SyncState>,
): StoreApi<StudyState> {
  const { clock, newId } = services;
  const recorder = createSessionRecorder(services, ledger, learner);
  let stopwatch: Stopwatch | undefined;
  let attending = 0;

  return createStore<StudyState>((set, get) => {
    function countTime(touched: boolean): void {
      const { current } = get();
      if (!stopwatch) return;
      const reading = readStopwatch(stopwatch, clock.monotonic(), touched);
      stopwatch = reading.stopwatch;
      if (reading.seconds === 0 || !current || isRunFinished(current.run)) return;
      set({ current: recorder.addSeconds(current, reading.seconds, reading.endedAgo) });
    }

    function seal(): void {
      if (!ledger.getState().ledger.open) return;
      ledger.getState().update(sealed);
      void sync.getState().run();
    }

    function newRun() {
      const id = newId();
      const { level } = learner.getState().profile;
      return { id, seed: Number.parseInt(id.slice(-7), 16), level, outcomes: [] };
    }

    function begin(study: Pick<Study, 'run'> & Partial<Study>): true {
      set({ current: { before: [], xp: 0, seconds: 0, ...study } });
      return true;
    }

    return {
      current: null,

      beginLesson(lesson, scope) {
        countTime(true);
        learner.getState().refreshTime();
        const { progress, today, premium, unfinished, openPlan } = learner.getState();
        openPlan(scope);
        const begun = unfinishedStudyOf(unfinished, lesson);
        if (begun) return begin({ ...begun, scope });
        if (lessonsLeft(progress, today, premium) === 0) return false;
        return begin({ run: { ...newRun(), kind: 'lesson', lesson }, scope });
      },

      beginRevision(targets) {
        countTime(true);
        return targets.length > 0 && begin({ run: { ...newRun(), kind: 'revision', targets } });
      },

      beginWeakRevision: () =>
        get().beginRevision(weakRevision(learner.getState().progress, clock.now())),

      beginTimedRevision: minutes =>
        get().beginRevision(
          timedRevision(learner.getState().progress, clock.now(), minutes, revisionSeconds),
        ),

      answer(outcome, position) {
        countTime(true);
        const { current } = get();
        if (current?.run.outcomes.length !== position || isRunFinished(current.run)) return;
        const answered = recorder.addAnswer(current, outcome);
        set({ current: answered });
        if (isRunFinished(answered.run)) seal();
      },

      savePartialAnswer(outcome) {
        const { current: study } = get();
        if (!study) return;
        const partialAnswer = { study, outcome, markedAt: clock.now(), sessionId: newId() };
        ledger.getState().update(() => ({ partialAnswer }));
      },

      commitPartialAnswer() {
        const { partialAnswer } = ledger.getState().ledger;
        if (!partialAnswer) return;
        // `current` is null after a restart. Otherwise it is the same run with later active time.
        const study = get().current ?? partialAnswer.study;
        set({ current: recorder.addPartialAnswer(study, partialAnswer) });
        seal();
      },

      attend() {
        attending++;
        stopwatch ??= startStopwatch(clock.monotonic());
        const timer = setInterval(() => countTime(false), SAVE_TIME_EVERY);
        return () => {
          clearInterval(timer);
          countTime(false);
          attending--;
          // Lesson hands over to Exercise within one task, and that is still one session.
          void Promise.resolve().then(() => {
            if (attending > 0) return;
            stopwatch = undefined;
            seal();
          });
        };
      },

      touch: () => countTime(true),

      reset() {
        countTime(false);
        set({ current: null });
      },
    };
  });
}
