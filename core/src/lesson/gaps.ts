import type { Level } from '../progress';
import type { Draft } from './draft';
import { sample, shuffled } from './random';
import { giveaway, rivalsOf } from './rivals';
import { lettersOf, type Token } from './tokens';

export interface Blank {
  right: Token;
  options: Token[];
}

const WRONG_OPTIONS = 3;

const GAPS: Record<Level, { wordsPerGap: number; most: number }> = {
  beginner: { wordsPerGap: 2.4, most: 3 },
  intermediate: { wordsPerGap: 2.2, most: 4 },
  maintaining: { wordsPerGap: 2, most: 5 },
};

/** How many of a verse's words are weighed for a gap, at most. */
const SHORTLIST = 12;

/** How many gaps the ladder's second step makes in a verse of this many words. */
export function gapCount(words: number, level: Level): number {
  const { wordsPerGap, most } = GAPS[level];
  return Math.min(words, most, Math.max(2, Math.round(words / wordsPerGap)));
}

/**
 * Any word may become a gap, but seldom one that its lesson has no good rivals for. Complete the
 * Verse asks for those. Words that were a gap before come last, and words with a twin first.
 */
function nextGap(free: Token[], taken: ReadonlySet<string>, draft: Draft): Token | undefined {
  const fresh = free.filter(token => !draft.earlier.has(token.index));
  const shortlist = sample(fresh.length > 0 ? fresh : free, SHORTLIST, draft.random);
  let chosen = shortlist.find(draft.twinOf);
  let lowest = chosen ? 0 : Infinity;
  for (const token of shortlist) {
    if (lowest < 1) break;
    const draw = draft.random() * (1 + giveaway(token, WRONG_OPTIONS, taken)) ** 3;
    if (draw < lowest) [chosen, lowest] = [token, draw];
  }
  return chosen;
}

/** Blanks the `wanted` words, then others, up to `count`. No two gaps share a wrong option. */
export function blanksFor(wanted: Token[], count: number, draft: Draft): Blank[] {
  const { tokens, random, earlier, twinOf } = draft;
  const taken = new Set(draft.inView);
  const blanks: Blank[] = [];
  const isFree = (token: Token): boolean => blanks.every(({ right }) => right !== token);
  // The opening word has its turn at the second step, where it is wanted.
  const others = tokens.length > 1 ? tokens.slice(1) : tokens;

  while (blanks.length < count) {
    const right = wanted.find(isFree) ?? nextGap(others.filter(isFree), taken, draft);
    if (!right) break;
    const twins = [twinOf(right) ?? []].flat();
    const stale = [...twins, ...(earlier.get(right.index) ?? [])].map(lettersOf);
    const barred = new Set([...taken, ...stale]);
    const rivals = [...twins, ...rivalsOf(right, WRONG_OPTIONS - twins.length, barred, random)];
    for (const rival of rivals) taken.add(lettersOf(rival));
    blanks.push({ right, options: shuffled([right, ...rivals], random) });
  }
  return blanks.sort((a, b) => a.right.index - b.right.index);
}
