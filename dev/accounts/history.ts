import { lessonAt } from '@ayah-grove/core/lesson';
import { DAY, MINUTE, type Progress, type Session } from '@ayah-grove/core/progress';
import type { Account } from './account';
import { play } from './play';

export interface PastLesson {
  /** The lesson is the one that holds this verse: by default 112:1. */
  surah?: number;
  ayah?: number;
  /** It ended this many times 24 hours ago: by default just now. */
  daysAgo?: number;
  minutes?: number;
  /** For a verse's number, how many of its questions are missed, from the first. Three or more leave it weak. */
  misses?: Record<number, number>;
}

/** A finished lesson, not yet synced. */
export function pastLesson(
  account: Account,
  { surah = 112, ayah = 1, daysAgo = 0, minutes = 2, misses = {} }: PastLesson = {},
): Session {
  const left = { ...misses };
  return play(
    account,
    { kind: 'lesson', lesson: lessonAt({ surah, ayah }) },
    {
      startedAt: Math.round(account.backend.now() - daysAgo * DAY - minutes * MINUTE),
      seconds: minutes * 60,
      seed: 1,
      slips(question) {
        const toMiss = left[question.ayah] ?? 0;
        left[question.ayah] = toMiss - 1;
        return toMiss > 0;
      },
    },
  );
}

/** Gives an account these finished lessons. */
export const addHistory = (account: Account, ...lessons: PastLesson[]): Promise<Progress> =>
  account.sync({ sessions: lessons.map(lesson => pastLesson(account, lesson)) });
