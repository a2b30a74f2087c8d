import fc from 'fast-check';
import { expect, test } from 'vitest';
import { anySession, right, sessionOf, wrong } from '../../test/study';
import { checkSession } from '.';

const withSeconds = (seconds: number) => {
  const session = sessionOf({ seconds: 60 });
  return { ...session, days: [{ ...session.days[0], seconds }] };
};

test.each([
  ['Verse 1:8 does not exist', sessionOf({ outcomes: [right(1, 8)] })],
  ['Verse 115:1 does not exist', sessionOf({ outcomes: [right(115, 1)] })],
  ['Word index 4 is past the end of verse 112:1', sessionOf({ outcomes: [wrong(112, 1, [4])] })],
  ['disagrees with its mistakes', sessionOf({ outcomes: [wrong(112, 1, [])] })],
  ['Seconds cannot be negative', withSeconds(-1)],
  ['more active seconds than it lasted', withSeconds(61)],
  ['A day does not have that many seconds', withSeconds(100_000)],
  ['at most 1000 answers', sessionOf({ outcomes: new Array(1001).fill(right(1, 1)) })],
  ['expected object', null],
])('refuses with "%s"', (reason, upload) => {
  expect(checkSession(upload)).toEqual({ reason: expect.stringContaining(reason) });
});

test('accepts every session that the app can record', () => {
  fc.assert(
    fc.property(anySession, session => {
      expect(checkSession(session)).toEqual({ session });
    }),
    { seed: 5 },
  );
});

test('nothing a learner types makes a session unsyncable', () => {
  const unit = fc.constantFrom('\u0000', '\uD83D', '\uDE00', '😀', '\n', 'ق', '"');
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 200, size: 'max' }), typed => {
      const session = sessionOf({ outcomes: [wrong(112, 1, [0], typed)] });
      const { given } = session.answers[0].mistakes[0];
      expect(checkSession(session)).toEqual({ session });
      expect(given.isWellFormed() && !given.includes('\u0000') && given.length <= 64).toBe(true);
    }),
    { seed: 6 },
  );
});
