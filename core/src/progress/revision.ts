import type { VerseRef } from '../quran/structure';
import { DAY } from './calendar';
import { rankMissed } from './insights';
import type { Progress } from './progress';
import { everyVerse } from './standing';
import { missedWords, STREAK_TO_MEMORISE, type VerseProgress } from './verse';

export const REVISION_MINUTES = [2, 5, 10, 20] as const;
const WEAK_REVISION_VERSES = 10;
const FOLLOW_UP_DAYS = [1, 3, 7];

export interface RevisionTarget extends VerseRef {
  /** How many questions the verse gets, from 1 to 3. */
  asks: number;
  /** Word indexes, most missed first. */
  missedWords: number[];
}

export const targetOf = (verse: VerseProgress): RevisionTarget => ({
  surah: verse.surah,
  ayah: verse.ayah,
  asks: Math.max(1, STREAK_TO_MEMORISE - verse.correctStreak),
  missedWords: missedWords(verse.wordMisses),
});

const weakVerses = (progress: Progress, now: number): VerseProgress[] =>
  rankMissed(progress, now, verse => verse.state === 'weak').map(ranked => ranked.verse);

/** Still-weak verses whatever their score, then the recovered ones that Insights lists. */
export function weakRevision(progress: Progress, now: number): RevisionTarget[] {
  const recovered = rankMissed(progress, now, (verse, listed) => listed && verse.state !== 'weak');
  return [...weakVerses(progress, now), ...recovered.map(ranked => ranked.verse)]
    .slice(0, WEAK_REVISION_VERSES)
    .map(targetOf);
}

/** When a newly memorised verse next comes back. Without this it would rest for 14 days. */
function followUpAt({ state, memorisedAt, lastReviewedAt }: VerseProgress): number {
  if (state !== 'memorised' || memorisedAt === null) return Infinity;
  for (const days of FOLLOW_UP_DAYS) {
    if (memorisedAt + days * DAY > (lastReviewedAt ?? 0)) return memorisedAt + days * DAY;
  }
  return Infinity;
}

const dueAt = (verse: VerseProgress): number => verse.nextDueAt ?? Infinity;

function bandOf(verse: VerseProgress, now: number): 'weak' | 'followUp' | 'due' | 'resting' {
  if (verse.state === 'weak') return 'weak';
  if (followUpAt(verse) <= now) return 'followUp';
  return dueAt(verse) <= now ? 'due' : 'resting';
}

export function revisionQueue(progress: Progress, now: number): VerseProgress[] {
  // Age is compared in whole days, so that verses due together stay passages in mushaf order.
  const band = (name: 'followUp' | 'due', since: (verse: VerseProgress) => number) =>
    everyVerse(progress)
      .filter(verse => bandOf(verse, now) === name)
      .sort((a, b) => Math.floor(since(a) / DAY) - Math.floor(since(b) / DAY));
  return [...weakVerses(progress, now), ...band('followUp', followUpAt), ...band('due', dueAt)];
}

/** How many verses are weak, and how many others wait for revision. */
export function revisionCounts(progress: Progress, now: number): { weak: number; due: number } {
  const counts = { weak: 0, due: 0 };
  for (const verse of everyVerse(progress)) {
    const band = bandOf(verse, now);
    if (band === 'weak') counts.weak++;
    else if (band !== 'resting') counts.due++;
  }
  return counts;
}

/** As much of the queue as fits the minutes, and at least one verse. */
export function timedRevision(
  progress: Progress,
  now: number,
  minutes: number,
  secondsFor: (target: RevisionTarget) => number,
): RevisionTarget[] {
  const targets: RevisionTarget[] = [];
  let secondsLeft = minutes * 60;
  for (const verse of revisionQueue(progress, now)) {
    const target = targetOf(verse);
    secondsLeft -= secondsFor(target);
    if (secondsLeft < 0 && targets.length > 0) break;
    targets.push(target);
  }
  return targets;
}
