import {
  accuracyOf,
  verseProgress,
  XP,
  type Progress,
  type VerseState,
} from '@ayah-grove/core/progress';
import { verseId, type VerseRef } from '@ayah-grove/core/structure';
import type { Study } from './ledger';

export interface RunSummary {
  right: number;
  answered: number;
  accuracy: number;
  seconds: number;
  xp: { answers: number; lesson: number; goal: number; total: number };
  /** The verses whose state changed, in mushaf order. */
  moved: (VerseRef & { from: VerseState; to: VerseState })[];
}

/** What a finished run came to, over all its sessions. */
export function summaryOf({ run, before, xp, seconds }: Study, progress: Progress): RunSummary {
  const right = run.outcomes.filter(outcome => outcome.correct).length;
  const answers = right * XP.answer;
  const lesson = run.kind === 'lesson' ? XP.lesson : 0;
  return {
    right,
    answered: run.outcomes.length,
    accuracy: accuracyOf(run.outcomes),
    seconds,
    xp: { answers, lesson, goal: xp - answers - lesson, total: xp },
    moved: before
      .map(({ state, ...ref }) => ({ ...ref, from: state, to: verseProgress(progress, ref).state }))
      .filter(({ from, to }) => from !== to)
      .sort((a, b) => verseId(a) - verseId(b)),
  };
}
