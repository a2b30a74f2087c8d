import { randomUUID } from 'node:crypto';
import { ENDPOINTS } from '@ayah-grove/core/endpoints';
import { DAY, HOUR } from '@ayah-grove/core/progress';
import { describe, expect, test } from 'vitest';
import { right, sessionOf } from '../../../core/test/study';
import { outcomeOf, tally, times } from '../../test/client';
import { groupOf, inboxOf } from '../../test/groups';
import { countQueries } from '../../test/queryCount';
import { ROUTE_NAMES } from '../../test/requests';
import { serverForTests } from '../../test/serverForTests';
import { NOON } from '../../test/testServer';

const server = await serverForTests();
const people = (count: number) => Promise.all(times(count, () => server.enrol()));

describe('guards', async () => {
  const [owner, member, other, stranger] = await people(4);
  const group = await groupOf(owner, member, other);
  const before = await owner.call('getGroup', group);
  const requestFor = name => ({
    ...group.at(other),
    ...(name === 'renameGroup' && { body: { name: 'Mine now' } }),
  });

  test.each(ROUTE_NAMES.filter(name => ENDPOINTS[name].url.includes(':groupId')))(
    '%s answers a stranger as if the group did not exist',
    async name => {
      const absent = { ...requestFor(name), params: { groupId: randomUUID(), userId: other.id } };
      const calls = [stranger.call(name, requestFor(name)), stranger.call(name, absent)];
      expect(await tally(calls)).toEqual({ not_found: 2 });
      expect(await owner.call('getGroup', group)).toEqual(before);
    },
  );

  test.each(['renameGroup', 'regenerateCode', 'removeMember', 'deleteGroup'])(
    '%s refuses a member who is not the owner',
    async name => {
      expect(await outcomeOf(member.call(name, requestFor(name)))).toBe('owner_only');
      expect(await owner.call('getGroup', group)).toEqual(before);
    },
  );

  test('an owner can remove neither a stranger nor themselves', async () => {
    expect(await outcomeOf(owner.call('removeMember', group.at(stranger)))).toBe('not_found');
    expect(await outcomeOf(owner.call('removeMember', group.at(owner)))).toBe('invalid_request');
    expect(await inboxOf(stranger)).toEqual([]);
    expect(await stranger.call('listGroups', {})).toEqual({ groups: [] });
  });
});

describe('at once', () => {
  test('20 joins never take a group past 50', async () => {
    const [owner, ...members] = await people(45);
    const group = await groupOf(owner, ...members);
    const joins = (await people(20)).map(person => person.call('joinGroup', group.invite));
    expect(await tally(joins)).toEqual({ ok: 5, group_full: 15 });
    expect((await owner.call('joinGroup', group.invite)).members).toHaveLength(50);
  });

  test('20 joins and 5 creations never take a user past 10 groups', async () => {
    const joiner = await server.enrol();
    const groups = await Promise.all((await people(20)).map(owner => groupOf(owner)));
    const calls = [
      ...times(5, () => groupOf(joiner)),
      ...groups.map(group => joiner.call('joinGroup', group.invite)),
    ];
    expect(await tally(calls)).toEqual({ ok: 10, too_many_groups: 15 });
    expect((await joiner.call('listGroups', {})).groups).toHaveLength(10);
  });

  test('20 joins by one person make one member', async () => {
    const [owner, joiner] = await people(2);
    const group = await groupOf(owner);
    expect(await tally(times(20, () => joiner.call('joinGroup', group.invite)))).toEqual({
      ok: 20,
    });
    expect((await owner.call('getGroup', group)).members).toHaveLength(2);
  });

  test('all but one leave, and that one owns the group', async () => {
    const [last, ...leavers] = await people(10);
    const group = await groupOf(...leavers, last);
    expect(await tally(leavers.map(leaver => leaver.call('leaveGroup', group)))).toEqual({ ok: 9 });
    expect(await last.call('getGroup', group)).toMatchObject({
      ownerId: last.id,
      members: [{ role: 'owner' }],
    });
    expect(await inboxOf(last)).toHaveLength(1);
  });

  test('wrong codes stop at ten an hour, across previews and joins', async () => {
    const [owner, guesser] = await people(2);
    const group = await groupOf(owner);
    const guesses = times(20, turn =>
      guesser.call(turn % 2 ? 'joinGroup' : 'previewInvite', { body: { code: '22222222' } }),
    );
    expect(await tally(guesses)).toEqual({ invite_not_found: 10, too_many_tries: 10 });
    expect(await outcomeOf(guesser.call('previewInvite', group.invite))).toBe('too_many_tries');
    server.clock.now += HOUR;
    expect(await outcomeOf(guesser.call('joinGroup', group.invite))).toBe('ok');
  });
});

describe('the board', () => {
  test("shows each member's own today, a streak that still stands and this week's XP", async () => {
    const [london, auckland] = await people(2);
    const group = await groupOf(london, auckland);
    const study = (zone: string, ...sittings: [number, number][]) => ({
      timezone: zone,
      sessions: sittings.map(([ago, seconds]) =>
        sessionOf({ at: NOON - ago, seconds, zone, outcomes: [right(1, 1)] }),
      ),
    });
    await london.sync(study('Europe/London', [3 * DAY, 600], [2 * HOUR, 179]));
    // Midnight in Auckland was an hour ago.
    await auckland.sync(study('Pacific/Auckland', [2 * HOUR, 600], [HOUR / 2, 240]));
    expect((await london.call('getGroup', group)).members).toMatchObject([
      { userId: auckland.id, minutesToday: 4, streak: 1, weeklyXp: 50 },
      { userId: london.id, minutesToday: 2, streak: 0, weeklyXp: 10 },
    ]);
  });

  test('takes as many queries for 50 members as for 2', async () => {
    const queries = countQueries(server.database);
    const queriesFor = async (size: number) => {
      const members = await people(size);
      const group = await groupOf(...members);
      const before = queries();
      await members[0].call('getGroup', group);
      return queries() - before;
    };
    expect([await queriesFor(2), await queriesFor(50)]).toEqual([4, 4]);
  });
});
