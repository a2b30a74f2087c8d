import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  parseDisplayName,
  parseEmail,
  parseGoal,
  parseGroupName,
  parseInviteCode,
  parseSignInCode,
} from './input';

const FAMILY = '👨‍👩‍👧‍👦';

test.each([
  [parseGoal, '۱۵', 15],
  [parseGoal, ' ١٢٠ ', 120],
  [parseGoal, '\u200F５', 5],
  [parseEmail, '  Amina@Example.ORG\n', 'amina@example.org'],
  [parseEmail, "\u202Ao'neil+quran@mail.example.org\u202C", "o'neil+quran@mail.example.org"],
  [parseSignInCode, '١٢٣٤ ۵۶۷۸', '12345678'],
  [parseSignInCode, '0012-3456', '00123456'],
  [parseInviteCode, ' abcd–٢٣45 ', 'ABCD2345'],
  [parseInviteCode, 'Join us: ayahgrove://join/ABCD2345.', 'ABCD2345'],
  [parseDisplayName, '  Abd \t al-Rahman\n', 'Abd al-Rahman'],
  [parseDisplayName, '\u202Eمَرْيَم\u0000', 'مَرْيَم'],
  [parseDisplayName, 'علی\u200Cرضا', 'علی\u200Cرضا'],
  [parseDisplayName, FAMILY.repeat(24), FAMILY.repeat(24)],
  [parseGroupName, '<b>Us</b>', '<b>Us</b>'],
])('%o cleans %j', (parse, typed, value) => {
  expect(parse(typed)).toEqual({ ok: true, value });
});

test.each([
  [parseGoal, ['٤', '121', '', '7.5', '-10', '1e1', 'ten'], 'goal'],
  [
    parseEmail,
    ['amina', 'a@b', 'a b@example.org', 'a@example.org,b@example.org', 'a@example.org\nBcc: b'],
    'email',
  ],
  [parseSignInCode, ['1234567', '123456789', 'abcdefgh'], 'signInCode'],
  [parseInviteCode, ['ABCD234', 'ayahgrove://join/', 'ابتثجحخد'], 'inviteCode'],
  [
    parseDisplayName,
    [
      'A',
      ' A\u200B ',
      '\u200D \u200D \u200D',
      FAMILY,
      '🇵🇰',
      'x'.repeat(25),
      `ab${'\u0301'.repeat(99)}`,
    ],
    'displayName',
  ],
  [parseGroupName, ['Us', 'x'.repeat(41)], 'groupName'],
])('%o refuses %j', (parse, inputs, problem) => {
  for (const typed of inputs) expect(parse(typed), typed).toEqual({ ok: false, problem });
});

test('a name the form accepts passes the server unchanged', () => {
  const awkward = fc.constantFrom(' ', '\u0000', '\u202E', '\u200D', '\uD83D', '\uDE00', 'a', 'م');
  fc.assert(
    fc.property(fc.string({ unit: awkward, maxLength: 30 }), typed => {
      const parsed = parseDisplayName(typed);
      fc.pre(parsed.ok);
      expect(parseDisplayName(parsed.value)).toEqual(parsed);
      expect(parsed.value.isWellFormed()).toBe(true);
    }),
    { seed: 4, numRuns: 500 },
  );
});
