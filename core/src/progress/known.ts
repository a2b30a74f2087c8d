import { refOf, scopeSpan, type Scope } from '../quran/structure';
import { DAY } from './calendar';
import { compareText, memoise } from './collections';
import { newVerse, STREAK_TO_MEMORISE, type VerseProgress } from './verse';

const FIRST_REVISION_SPREAD_DAYS = 30;

/** "I already know this", or with `known` false its undoing. A mark never changes once made. */
export interface KnownMark {
  id: string;
  scopes: Scope[];
  known: boolean;
  markedAt: number;
}

interface Span {
  first: number;
  last: number;
}

/** The verse ids under a mark, as spans in mushaf order that do not overlap. */
export const spansOf = memoise((mark: KnownMark): Span[] => {
  const spans: Span[] = [];
  for (const { first, last } of mark.scopes.map(scopeSpan).sort((a, b) => a.first - b.first)) {
    const previous = spans.at(-1);
    if (previous && first <= previous.last + 1) previous.last = Math.max(previous.last, last);
    else spans.push({ first, last });
  }
  return spans;
});

/** How far into the mark's verses this one lies, from 0 to just under 1. */
function shareInto(mark: KnownMark, id: number): number | undefined {
  let total = 0;
  let place: number | undefined;
  for (const { first, last } of spansOf(mark)) {
    if (id >= first && id <= last) place = total + id - first;
    total += last - first + 1;
  }
  return place === undefined ? undefined : place / total;
}

export const marksInOrder = memoise((marks: readonly KnownMark[]): KnownMark[] =>
  [...marks].sort((a, b) => a.markedAt - b.markedAt || compareText(a.id, b.id)),
);

/** Where a verse stands before its first answer. Marks made after that answer do not touch it. */
export function startingState(
  id: number,
  marks: readonly KnownMark[],
  firstAnswerAt = Infinity,
): VerseProgress {
  let nextDueAt: number | null = null;
  for (const mark of marksInOrder(marks)) {
    const share = mark.markedAt <= firstAnswerAt ? shareInto(mark, id) : undefined;
    if (share === undefined) continue;
    if (!mark.known) nextDueAt = null;
    else nextDueAt ??= mark.markedAt + Math.floor(share * FIRST_REVISION_SPREAD_DAYS) * DAY;
  }
  const verse = newVerse(refOf(id));
  if (nextDueAt === null) return verse;
  return { ...verse, state: 'memorised', correctStreak: STREAK_TO_MEMORISE, nextDueAt };
}
