import {
  endsRuku,
  JUZ_COUNT,
  juzOf,
  refOf,
  scopeSpan,
  verseCount,
  wordCount,
  type Scope,
  type VerseRef,
} from '../quran/structure';
import { cheapestCut, holds, indexesOf } from './spans';

/** A few verses of one surah, `from` and `to` included. */
export interface Lesson {
  surah: number;
  from: number;
  to: number;
}

const FEWEST_VERSES = 3;
const MOST_VERSES = 7;
const IDEAL_WORDS = 30;
/** Running over the end of a ruku is as bad as being this many words from the ideal. */
const RUKU_WORTH = 90;

function costOf(surah: number, from: number, to: number): number {
  if (to - from + 1 < FEWEST_VERSES) return Infinity;
  if (juzOf({ surah, ayah: from }) !== juzOf({ surah, ayah: to })) return Infinity;
  let words = 0;
  let rukusCrossed = 0;
  for (let ayah = from; ayah <= to; ayah++) {
    words += wordCount(surah, ayah);
    if (ayah < to && endsRuku({ surah, ayah })) rukusCrossed++;
  }
  return (words - IDEAL_WORDS) ** 2 + rukusCrossed * RUKU_WORTH ** 2;
}

const bySurah = new Map<number, Lesson[]>();

function surahLessons(surah: number): Lesson[] {
  let lessons = bySurah.get(surah);
  if (!lessons) {
    const whole = { from: 1, to: verseCount(surah) };
    const spans = cheapestCut(whole, MOST_VERSES, (from, to) => costOf(surah, from, to));
    lessons = spans.map(span => ({ surah, ...span }));
    bySurah.set(surah, lessons);
  }
  return lessons;
}

/** A plan's lessons in the order they are taught: the last juz runs from An-Nas backwards. */
export function lessonsOf(scope: Scope): Lesson[] {
  if (scope.type === 'surah') return [...surahLessons(scope.number)];
  const { first, last } = scopeSpan(scope);
  const surahs = indexesOf({ from: refOf(first).surah, to: refOf(last).surah });
  if (scope.number === JUZ_COUNT) surahs.reverse();
  return surahs
    .flatMap(surahLessons)
    .filter(({ surah, from }) => juzOf({ surah, ayah: from }) === scope.number);
}

export function lessonAt({ surah, ayah }: VerseRef): Lesson {
  const lesson = surahLessons(surah).find(span => holds(span, ayah));
  if (!lesson) throw new RangeError(`There is no verse ${surah}:${ayah}`);
  return lesson;
}

export const versesOf = (lesson: Lesson): VerseRef[] =>
  indexesOf(lesson).map(ayah => ({ surah: lesson.surah, ayah }));
