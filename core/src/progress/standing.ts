import { scopeSpan, verseId, type Scope, type VerseRef } from '../quran/structure';
import { addDays, mondayOf, type LocalDate } from './calendar';
import { memoise } from './collections';
import type { DayActivity } from './day';
import { startingState, type KnownMark } from './known';
import { dayOn, NO_PROGRESS, type Progress } from './progress';
import type { VerseProgress, VerseState } from './verse';

export function verseProgress(progress: Progress, ref: VerseRef): VerseProgress {
  const id = verseId(ref);
  return progress.answered[id] ?? startingState(id, progress.marks);
}

const startingStates = memoise((marks: readonly KnownMark[]) =>
  NO_PROGRESS.answered.map((_, id) => startingState(id, marks)),
);

/** Every verse of the Quran by id, answered or not. */
export const everyVerse = memoise((progress: Progress): readonly VerseProgress[] =>
  startingStates(progress.marks).map((start, id) => progress.answered[id] ?? start),
);

export interface ScopeStanding extends Record<VerseState, number> {
  total: number;
  /** Memorised by "I already know this" alone, which is what undoing it would take back. */
  onlyMarked: number;
}

export function scopeStanding(progress: Progress, scope: Scope): ScopeStanding {
  const { first, last } = scopeSpan(scope);
  const verses = everyVerse(progress).slice(first, last + 1);
  const standing = {
    total: verses.length,
    new: 0,
    learning: 0,
    memorised: 0,
    weak: 0,
    onlyMarked: 0,
  };
  for (const verse of verses) {
    standing[verse.state]++;
    if (verse.state === 'memorised' && verse.lastReviewedAt === null) standing.onlyMarked++;
  }
  return standing;
}

/** Monday to Sunday of the week that holds `today`. */
export function weekAround(progress: Progress, today: LocalDate): DayActivity[] {
  const monday = mondayOf(today);
  return Array.from({ length: 7 }, (_, offset) => dayOn(progress, addDays(monday, offset)));
}

interface Passage {
  surah: number;
  from: number;
  to: number;
}

export const passageProgress = (
  progress: Progress,
  { surah, from, to }: Passage,
): VerseProgress[] =>
  Array.from({ length: to - from + 1 }, (_, offset) =>
    verseProgress(progress, { surah, ayah: from + offset }),
  );

/** Three answers leave a verse memorised or weak, so this holds at any accuracy, on any device. */
export const isLessonFinished = (progress: Progress, lesson: Passage): boolean =>
  passageProgress(progress, lesson).every(({ state }) => state === 'memorised' || state === 'weak');
