// The ticks of "I already know this". They are kept verse by verse, so that ticking a juz ticks its
// surahs, and unticking one surah takes it out of the whole Quran.
import { everyVerse, type KnownMark, type Progress } from '@ayah-grove/core/progress';
import { JUZ_COUNT, scopeSpan, SURAH_COUNT, type Scope } from '@ayah-grove/core/structure';

/** By verse id. A verse that has been answered is `studied`, and no tick changes it. */
export type Ticks = readonly ('ticked' | 'open' | 'studied')[];

export type Change = Pick<KnownMark, 'scopes' | 'known'>;

const allOf = (type: Scope['type'], length: number): Scope[] =>
  Array.from({ length }, (_, index) => ({ type, number: index + 1 }));

export const WHOLE_QURAN: Scope[] = allOf('juz', JUZ_COUNT);
const EVERY_SCOPE = [...WHOLE_QURAN, ...allOf('surah', SURAH_COUNT)];

export const ticksOf = (progress: Progress): Ticks =>
  everyVerse(progress).map(({ state, lastReviewedAt }) => {
    if (lastReviewedAt !== null) return 'studied';
    return state === 'new' ? 'open' : 'ticked';
  });

function holds(ticks: Ticks, scope: Scope, tick: Ticks[number]): boolean {
  const { first, last } = scopeSpan(scope);
  return ticks.slice(first, last + 1).includes(tick);
}

/** Scopes are open while any verse is, and `studied` when a tick has nothing left to change. */
export function tickOf(ticks: Ticks, scopes: Scope[]): Ticks[number] {
  if (scopes.some(scope => holds(ticks, scope, 'open'))) return 'open';
  return scopes.some(scope => holds(ticks, scope, 'ticked')) ? 'ticked' : 'studied';
}

function withChange(ticks: Ticks, { scopes, known }: Change): Ticks {
  const changed = [...ticks];
  for (const { first, last } of scopes.map(scopeSpan)) {
    for (let id = first; id <= last; id++) {
      if (ticks[id] !== 'studied') changed[id] = known ? 'ticked' : 'open';
    }
  }
  return changed;
}

/** How many verses are ticked in `after` and were not in `before`. */
export const countGained = (before: Ticks, after: Ticks): number =>
  after.filter((tick, id) => tick === 'ticked' && before[id] === 'open').length;

/** Ticks that are not saved yet, with the taps that led to them. */
export interface Draft {
  before: Ticks;
  ticks: Ticks;
  taps: { scope: Scope; known: boolean }[];
}

export function newDraft(progress: Progress): Draft {
  const ticks = ticksOf(progress);
  return { before: ticks, ticks, taps: [] };
}

export function toggled({ before, ticks, taps }: Draft, scopes: Scope[]): Draft {
  const known = tickOf(ticks, scopes) === 'open';
  const standing = taps.filter(
    ({ scope }) =>
      !scopes.some(({ type, number }) => type === scope.type && number === scope.number),
  );
  return {
    before,
    ticks: withChange(ticks, { scopes, known }),
    taps: [...standing, ...scopes.map(scope => ({ scope, known }))],
  };
}

/** Taps as few changes, in order. Each change spreads its own first revisions over a month. */
function gather(start: Ticks, taps: Draft['taps']): Change[] {
  const changes: Change[] = [];
  let ticks = start;
  for (const { scope, known } of taps) {
    if (!holds(ticks, scope, known ? 'open' : 'ticked')) continue;
    ticks = withChange(ticks, { scopes: [scope], known });
    const last = changes.at(-1);
    if (last?.known === known) last.scopes.push(scope);
    else changes.push({ scopes: [scope], known });
  }
  return changes;
}

export const changesOf = ({ before, taps }: Draft): Change[] => gather(before, taps);

/**
 * What takes a saved draft back. A surah and a juz can overlap in part, so the order matters: working
 * from the last tap to the first, any scope will do whose unsettled verses all want the same tick.
 */
export function undoingOf({ before, ticks }: Draft): Change[] {
  const taps: Draft['taps'] = [];
  const unsettled = [...before];
  for (let settled = -1; settled < taps.length;) {
    settled = taps.length;
    for (const scope of EVERY_SCOPE) {
      const known = holds(unsettled, scope, 'ticked');
      if (known === holds(unsettled, scope, 'open')) continue;
      const { first, last } = scopeSpan(scope);
      unsettled.fill('studied', first, last + 1);
      taps.unshift({ scope, known });
    }
  }
  return gather(ticks, taps);
}
