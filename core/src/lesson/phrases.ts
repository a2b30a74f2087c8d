import type { Level } from '../progress';
import { pausesAfter, type Verse } from '../quran';
import { canSplitBefore } from './boundaries';
import { cheapestCut, type Span } from './spans';
import { shapeOf } from './wordShape';

const WORDS: Record<Level, { ideal: number; most: number }> = {
  beginner: { ideal: 4.5, most: 6 },
  intermediate: { ideal: 5.5, most: 7 },
  maintaining: { ideal: 6.5, most: 8 },
};

// Words that lean on the next one, so that a phrase ending on them would hang in the air.
const PARTICLE =
  /^[وف]?(?:فى|من|عن|على|إلى|مع|عند|بين|بعد|دون|كل|بكل|حتى|إلا|بما|إن|أن|أو|أم|ثم|قد|لقد|لو|إذ|إذا|يأيها|ٱلذى|ٱلتى|ٱلذين)$/;
const CLAUSE_START = /^(?:[وف]\u064E|ث\u064Fم\u0651|أ\u064Eو\u0652$|إ\u0650[نذ])/;

/** Exceeds any sum of the other costs. It is finite so that every verse has a solution. */
const FORBIDDEN_CUT_COST = 10_000;

/** How badly a cut after this word breaks the sense. */
function costOfCut(verse: Verse, index: number): number {
  const next = verse.words[index + 1];
  if (next === undefined || pausesAfter(verse, index)) return 0;
  if (!canSplitBefore(verse, index + 1)) return FORBIDDEN_CUT_COST;
  if (PARTICLE.test(shapeOf(verse.words[index] ?? '').letters)) return 90;
  return CLAUSE_START.test(next) ? 25 : 50;
}

/** Cuts a verse, from word `from` on, where a reciter would breathe. */
export function phraseSpans(verse: Verse, from: number, level: Level): Span[] {
  const cuts = verse.words.map((_, index) => costOfCut(verse, index));
  return cheapestCut({ from, to: cuts.length - 1 }, WORDS[level].most, (first, last) => {
    const loneWord = first === last ? 40 : 0;
    const runsOn = cuts.indexOf(0, first) < last ? 15 : 0;
    const offIdeal = (last - first + 1 - WORDS[level].ideal) ** 2;
    return (cuts[last] ?? 0) + offIdeal + loneWord + runsOn;
  });
}
