import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseInviteCode, parseSignInCode } from '../contract/input';
import { HOUR } from '../progress';
import {
  inBoardOrder,
  joiningInstant,
  joinRefusal,
  mayTry,
  newInviteCode,
  newSignInCode,
  nextOwner,
  nudgeBody,
  topRows,
} from '.';

const SEEDED = { seed: 49 };

test('every code that can be drawn can be typed back, and has no look-alike character', () => {
  fc.assert(
    fc.property(fc.infiniteStream(fc.nat()), numbers => {
      const randomBelow = (bound: number) => numbers.next().value % bound;
      const [invite, signIn] = [newInviteCode(randomBelow), newSignInCode(randomBelow)];
      expect(invite).not.toMatch(/[01ILO]/);
      expect(parseInviteCode(invite.toLowerCase())).toEqual({ ok: true, value: invite });
      expect(parseSignInCode(signIn)).toEqual({ ok: true, value: signIn });
    }),
    SEEDED,
  );
});

test('the group passes to whoever joined first, whatever the clocks said', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(3), { minLength: 1, maxLength: 9 }), clocks => {
      const members = [];
      for (const now of clocks) {
        members.push({
          userId: `user ${9 - members.length}`,
          joinedAt: joiningInstant(members, now),
        });
      }
      expect(nextOwner(members.toReversed(), members[0].userId)).toBe(members[1]);
    }),
    SEEDED,
  );
});

test('a board puts most weekly XP first, then the longest-standing', () => {
  const rows = [
    { userId: 'a', joinedAt: 3, weeklyXp: 10 },
    { userId: 'b', joinedAt: 1, weeklyXp: 10 },
    { userId: 'c', joinedAt: 2, weeklyXp: 50 },
  ];
  expect(inBoardOrder(rows).map(row => row.userId)).toEqual(['c', 'b', 'a']);
});

test.each([
  [49, 9, undefined],
  [50, 9, 'group_full'],
  [49, 10, 'too_many_groups'],
])('joining %i members while in %i groups is refused with %s', (members, groups, refusal) => {
  expect(joinRefusal(members, groups)).toBe(refusal);
});

test('a rank is one more than the number of higher scores', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(30), { maxLength: 150, size: 'max' }), amounts => {
      const rows = topRows(
        amounts.map((xp, place) => ({ userId: `${place}`, displayName: 'Amina', xp })),
        '0',
      );
      const best = amounts
        .filter(Boolean)
        .sort((a, b) => b - a)
        .slice(0, 100);
      expect(rows.map(({ xp, rank }) => [xp, rank])).toEqual(
        best.map(xp => [xp, amounts.filter(other => other > xp).length + 1]),
      );
    }),
    SEEDED,
  );
});

test('a try stops counting after exactly an hour', () => {
  expect([HOUR - 1, HOUR].map(now => mayTry([0, 5], 2, now))).toEqual([false, true]);
});

test('names in a message are isolated from its direction', () => {
  expect(nudgeBody('آمنة', 'حلقة 1')).toMatch(/^\u2068آمنة\u2069 from \u2068حلقة 1\u2069 /);
});
