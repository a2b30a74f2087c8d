import { describe, expect, onTestFinished, test } from 'vitest';
import { right, sessionOf } from '../../../core/test/study';
import { outcomeOf, tally, times } from '../../test/client';
import { groupOf, inboxOf } from '../../test/groups';
import { everyRow, fillEveryTable } from '../../test/household';
import { verifier } from '../../test/receipts';
import { serverForTests } from '../../test/serverForTests';
import { SECRET, startTestServer } from '../../test/testServer';
import { keysOf } from '../signIn/keys';

const server = await serverForTests();

describe('a profile edit', () => {
  test('changes only the fields it names, and cleans the name', async () => {
    const account = await server.enrol();
    await account.call('updateProfile', { body: { level: 'maintaining', dailyGoalMin: 120 } });
    await account.call('updateProfile', { body: { displayName: " \u202Eيوسف\u0000  🌙'; --" } });
    expect(await account.call('updateProfile', { body: {} })).toMatchObject({
      displayName: "يوسف 🌙'; --",
      level: 'maintaining',
      dailyGoalMin: 120,
    });
  });

  test.each([
    [{ displayName: 'A' }, '2 to 24 characters'],
    [{ displayName: 'A'.repeat(25) }, '2 to 24 characters'],
    [{ dailyGoalMin: 4 }, '5 to 120'],
    [{ dailyGoalMin: 121 }, '5 to 120'],
    [{ totalXp: 9000 }, 'totalXp'],
  ])('of %j is refused, naming the cause', async (body, cause) => {
    const account = await server.enrol();
    await expect(account.call('updateProfile', { body })).rejects.toThrow(cause);
  });
});

describe('deleting an account', () => {
  test("leaves no row of the user's in any table, and takes nothing else", async () => {
    const alone = await startTestServer({ verifier });
    onTestFinished(alone.stop);
    const { amina, bilal, group } = await fillEveryTable(alone);
    const keys = keysOf(SECRET);
    const traces = [
      amina.id,
      amina.email,
      'آمنة',
      keys.address(amina.email),
      keys.invites(amina.id),
    ];
    const tablesWithTraces = async () =>
      Object.entries(await everyRow(alone))
        .filter(([, rows]) => traces.some(trace => JSON.stringify(rows).includes(trace)))
        .map(([table]) => table);
    const personal = Object.keys(await everyRow(alone)).filter(table => table !== 'score_bands');
    expect(await tablesWithTraces()).toEqual(personal);
    const before = await bilal.sync();

    await amina.call('deleteAccount', {});

    expect(await tablesWithTraces()).toEqual([]);
    expect(await outcomeOf(amina.sync())).toBe('unauthorised');
    expect(await bilal.sync()).toEqual(before);
    expect(await bilal.call('getGroup', group)).toMatchObject({
      ownerId: bilal.id,
      members: [{ role: 'owner' }],
    });
    expect(await inboxOf(bilal)).toMatchObject([{ kind: 'notice' }]);
  });

  test('deletes a group with nobody else in it, and the address can start afresh', async () => {
    const account = await server.signIn({ name: 'Amina' });
    const group = await groupOf(account);
    await account.call('deleteAccount', {});
    const again = await server.signIn({ email: account.email });
    expect(again.id).not.toBe(account.id);
    expect(await outcomeOf(again.call('joinGroup', group.invite))).toBe('invite_not_found');
  });

  test('works when people who own, share and nudge across groups all go at once', async () => {
    const people = await Promise.all(times(6, () => server.enrol()));
    const groups = [];
    for (const owner of people) {
      const others = people.filter(other => other !== owner);
      const group = await groupOf(owner, ...others);
      await Promise.all(others.map(other => owner.call('sendNudge', group.at(other))));
      groups.push(group.id);
    }
    expect(await tally(people.map(person => person.call('deleteAccount', {})))).toEqual({ ok: 6 });
    expect(await server.rows('select * from groups where id = any($1)', groups)).toEqual([]);
  });

  test('signs out a device that is syncing at that moment', async () => {
    const account = await server.enrol();
    const sync = () => account.sync({ sessions: [sessionOf({ outcomes: [right(1, 1)] })] });
    const calls = [...times(4, sync), account.call('deleteAccount', {}), ...times(12, sync)];
    expect(await tally(calls)).not.toHaveProperty('server_fault');
    expect(JSON.stringify(await everyRow(server))).not.toContain(account.id);
  });
});
