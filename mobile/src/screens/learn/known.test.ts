import { applyWork, NO_PROGRESS, type Progress } from '@ayah-grove/core/progress';
import type { Scope } from '@ayah-grove/core/structure';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  changesOf,
  countGained,
  newDraft,
  tickOf,
  ticksOf,
  toggled,
  undoingOf,
  WHOLE_QURAN,
  type Change,
} from './known';

const surah = (number: number): Scope[] => [{ type: 'surah', number }];
const juz = (number: number): Scope[] => [{ type: 'juz', number }];
const draftOf = (progress: Progress, taps: Scope[][]) => taps.reduce(toggled, newDraft(progress));

function saved(progress: Progress, changes: Change[]): Progress {
  const marks = changes.map((change, place) => {
    const markedAt = progress.marks.length + place;
    return { ...change, id: `${markedAt}`, markedAt };
  });
  return applyWork(progress, { marks });
}

test('ticking a juz ticks the surahs that lie wholly inside it', () => {
  const { ticks } = draftOf(NO_PROGRESS, [juz(1)]);
  expect([surah(1), surah(2), WHOLE_QURAN].map(scopes => tickOf(ticks, scopes))).toEqual([
    'ticked',
    'open',
    'open',
  ]);
});

test('one surah can be taken out of the whole Quran', () => {
  const { before, ticks } = draftOf(NO_PROGRESS, [WHOLE_QURAN, surah(2)]);
  expect(countGained(before, ticks)).toBe(6236 - 286);
});

test('a slip of the thumb does not split the month of first revisions', () => {
  expect(changesOf(draftOf(NO_PROGRESS, [juz(29), juz(28), juz(28), juz(30)]))).toEqual([
    { scopes: [...juz(29), ...juz(30)], known: true },
  ]);
});

test('undoing leaves what was known before on its old schedule', () => {
  const earlier = saved(NO_PROGRESS, [{ scopes: surah(112), known: true }]);
  expect(undoingOf(draftOf(earlier, [surah(113)]))).toEqual([{ scopes: surah(113), known: false }]);
});

test('saving gives the ticks that were shown, and undoing gives back those before', () => {
  const overlapping = [WHOLE_QURAN, ...[1, 2, 3, 4, 30].map(juz), ...[1, 2, 3, 4, 112].map(surah)];
  const taps = fc.array(fc.constantFrom(...overlapping), { maxLength: 6 });
  fc.assert(
    fc.property(taps, taps, (first, second) => {
      const before = saved(NO_PROGRESS, changesOf(draftOf(NO_PROGRESS, first)));
      const draft = draftOf(before, second);
      const after = saved(before, changesOf(draft));
      expect(ticksOf(after).join()).toBe(draft.ticks.join());
      expect(ticksOf(saved(after, undoingOf(draft))).join()).toBe(draft.before.join());
    }),
    { seed: 30, numRuns: 100 },
  );
});
