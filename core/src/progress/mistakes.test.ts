import fc from 'fast-check';
import { expect, test } from 'vitest';
import { newestMistakes, RECENT_MISTAKES, withMistakes } from './mistakes';

const anyMistake = fc
  .record({ createdAt: fc.nat(500), wordIndex: fc.nat(3) })
  .map(fields => ({ ...fields, surah: 112, ayah: 1, type: 'fill_gap', expected: 'a', given: 'b' }));

test.each([0, 10, RECENT_MISTAKES])('merging into %i mistakes equals sorting them all', count => {
  const anyRecent = fc.array(anyMistake, { minLength: count, maxLength: count });
  fc.assert(
    fc.property(anyRecent, fc.array(anyMistake), (recent, added) => {
      const expected = newestMistakes([...recent, ...added]);
      expect(withMistakes(newestMistakes(recent), added)).toEqual(expected);
    }),
    { seed: 5, numRuns: 20 },
  );
});
