import type { VerseRef } from '../quran/structure';
import { RECENT_MISTAKES, type Mistake } from './mistakes';
import type { Progress } from './progress';
import { verseProgress } from './standing';
import { tallyMisses, weaknessOf, type VerseProgress } from './verse';

const LISTED_ABOVE = 0.5;

export interface RankedVerse {
  verse: VerseProgress;
  score: number;
}

/** The verses ever missed that pass a test, worst first and then in mushaf order. */
export function rankMissed(
  progress: Progress,
  now: number,
  keep: (verse: VerseProgress, listed: boolean) => boolean,
): RankedVerse[] {
  const ranked: RankedVerse[] = [];
  for (const verse of progress.answered) {
    if (!verse?.mistakeCount) continue;
    const score = weaknessOf(verse, now);
    if (keep(verse, score > LISTED_ABOVE)) ranked.push({ verse, score });
  }
  return ranked.sort((a, b) => b.score - a.score);
}

/** What Insights lists for a learner whose visible history begins at `since`. */
export const insightsOf = (progress: Progress, now: number, since: number): RankedVerse[] =>
  rankMissed(progress, now, (verse, listed) => listed && (verse.lastMistakeAt ?? 0) >= since);

export const isRecovered = (verse: VerseProgress): boolean =>
  verse.mistakeCount > 0 && verse.state === 'memorised';

/** Where the visible history runs past the mistakes that a phone keeps, the full counts stand. */
const showsAll = ({ mistakes }: Progress, since: number): boolean =>
  since === 0 || (mistakes[RECENT_MISTAKES - 1]?.createdAt ?? 0) >= since;

/** All mistakes ever made, and how many of them lie before `since`. */
export function mistakeTotals(progress: Progress, since: number): { ever: number; hidden: number } {
  const ever = progress.answered.reduce((sum, verse) => sum + (verse?.mistakeCount ?? 0), 0);
  if (showsAll(progress, since)) return { ever, hidden: 0 };
  return { ever, hidden: ever - progress.mistakes.filter(made => made.createdAt >= since).length };
}

export interface VerseHistory {
  /** Those on this phone, newest first. Where they are fewer than `count`, the server has more. */
  mistakes: Mistake[];
  count: number;
  wordMisses: number[];
  /** Mistakes before `since`. */
  hidden: number;
}

export function verseHistory(progress: Progress, ref: VerseRef, since: number): VerseHistory {
  const verse = verseProgress(progress, ref);
  const mistakes = progress.mistakes.filter(
    ({ surah, ayah, createdAt }) => ayah === ref.ayah && surah === ref.surah && createdAt >= since,
  );
  const all = showsAll(progress, since);
  const count = all ? verse.mistakeCount : mistakes.length;
  const wordMisses = all ? verse.wordMisses : tallyMisses([], mistakes);
  return { mistakes, count, wordMisses, hidden: verse.mistakeCount - count };
}
