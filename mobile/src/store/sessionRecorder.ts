import { isRunFinished } from '@ayah-grove/core/lesson';
import {
  beginSession,
  MINUTE,
  recordAnswer,
  recordSeconds,
  SECOND,
  verseProgress,
  type Moment,
  type Outcome,
  type Session,
} from '@ayah-grove/core/progress';
import type { StoreApi } from 'zustand/vanilla';
import type { Services } from '../services/services';
import type { LearnerState } from './learnerStore';
import { sealed, type PartialAnswer, type Study } from './ledger';
import type { LedgerState } from './ledgerStore';

/** Well inside both the server's limit on answers and the phone's on the size of a value. */
const ANSWERS_A_SESSION = 200;
/** A longer pause, or as large a jump of the clock, starts a new session. */
const LONGEST_GAP = 4 * MINUTE;
const UNFINISHED_KEPT = 100;

/** Writes study into the open session. Each call returns the study as it then stands. */
export interface SessionRecorder {
  addSeconds(study: Study, seconds: number, endedAgo: number): Study;
  addAnswer(study: Study, outcome: Outcome): Study;
  /** Records the answer at its `markedAt`, in a new session with its `sessionId`. */
  addPartialAnswer(study: Study, partialAnswer: PartialAnswer): Study;
}

function withStudy(unfinished: readonly Study[], study: Study): readonly Study[] {
  const { run } = study;
  if (run.kind !== 'lesson' || run.outcomes.length === 0) return unfinished;
  const others = unfinished.filter(other => other.run.id !== run.id);
  return isRunFinished(run) ? others : [study, ...others].slice(0, UNFINISHED_KEPT);
}

export function createSessionRecorder(
  { clock, newId }: Services,
  ledgerStore: StoreApi<LedgerState>,
  learner: StoreApi<LearnerState>,
): SessionRecorder {
  const { update } = ledgerStore.getState();

  // Saving waits for the current task to end, so these updates reach storage as one commit.
  function record(
    study: Study,
    { from, at }: { from: number; at: number },
    write: (session: Session, moment: Moment) => Session,
  ): Study {
    const { open } = ledgerStore.getState().ledger;
    const goesOn =
      open?.runId === study.run.id &&
      open.answers.length < ANSWERS_A_SESSION &&
      Math.abs(from - open.endedAt) < LONGEST_GAP;
    if (!goesOn) update(sealed);

    const { progress, profile } = learner.getState();
    const session = goesOn ? open : beginSession(newId(), study.run, Math.max(0, from));
    const moment = {
      at,
      goalMin: profile.dailyGoalMin,
      dateAt: (time: number) => clock.dateAt(time),
    };
    update(() => ({ open: write(session, moment) }));

    const recorded = {
      ...study,
      xp: study.xp + learner.getState().progress.totalXp - progress.totalXp,
    };
    update(({ unfinished }) => ({ unfinished: withStudy(unfinished, recorded) }));
    return recorded;
  }

  function addAnswerAt(study: Study, outcome: Outcome, answeredAt: number): Study {
    const { surah, ayah, state } = verseProgress(learner.getState().progress, outcome);
    const seen = study.before.some(verse => verse.surah === surah && verse.ayah === ayah);
    const answered: Study = {
      ...study,
      run: { ...study.run, outcomes: [...study.run.outcomes, outcome] },
      before: seen ? study.before : [...study.before, { surah, ayah, state }],
    };
    const position = {
      first: study.run.outcomes.length === 0,
      last: isRunFinished(answered.run),
    };
    update(() => ({ partialAnswer: null }));
    return record(answered, { from: answeredAt, at: answeredAt }, (session, moment) =>
      recordAnswer(session, outcome, position, moment),
    );
  }

  return {
    addSeconds(study, seconds, endedAgo) {
      const at = clock.now() - endedAgo;
      return record(
        { ...study, seconds: study.seconds + seconds },
        { from: at - seconds * SECOND, at },
        (session, moment) => recordSeconds(session, seconds, moment),
      );
    },

    addAnswer: (study, outcome) => addAnswerAt(study, outcome, clock.now()),

    addPartialAnswer(study, { outcome, markedAt, sessionId }) {
      update(sealed);
      update(() => ({ open: beginSession(sessionId, study.run, markedAt) }));
      return addAnswerAt(study, outcome, markedAt);
    },
  };
}
