import { HOUR } from '@ayah-grove/core/progress';
import { expect } from 'vitest';
import { outcomeOf } from '../../server/test/client';
import type { Account } from '../accounts/account';
import { addHistory } from '../accounts/history';
import type { Cases, Stage } from './stage';

const create = (owner: Account, name = 'Family Circle') =>
  owner.call('createGroup', { body: { name } });
const join = (account: Account, code: string) => account.call('joinGroup', { body: { code } });
const inbox = async (account: Account) => (await account.call('listMessages', {})).messages;
const groupsOf = async (account: Account) => (await account.call('listGroups', {})).groups;

/** Amina owns a group that Bilal has joined. Dawud is outside it. */
async function circle({ person }: Stage) {
  const amina = await person('Amina');
  const bilal = await person('Bilal', { timezone: 'Pacific/Auckland' });
  const { id: groupId, inviteCode: code } = await create(amina);
  await join(bilal, code);
  const at = ({ profile }: Account) => ({ params: { groupId, userId: profile.id } });
  return { amina, bilal, dawud: await person('Dawud'), code, params: { groupId }, at };
}

export const groupCases: Cases = {
  async 'a code previews and joins, however it is typed and however often'(stage) {
    const { dawud, code, params } = await circle(stage);
    expect(code).toMatch(/^[2-9A-HJKMNP-Z]{8}$/);
    const preview = () => dawud.call('previewInvite', { body: { code: code.toLowerCase() } });
    const name = 'Family Circle';
    expect(await preview()).toEqual({ name, memberCount: 2, alreadyMember: false });
    await join(dawud, ` ${code.slice(0, 4)}-${code.slice(4)} `);
    await join(dawud, `ayahgrove://join/${code}`);
    expect(await preview()).toEqual({ name, memberCount: 3, alreadyMember: true });
    const memberNames = ['Amina', 'Bilal', 'Dawud'];
    expect(await groupsOf(dawud)).toEqual([
      { id: params.groupId, name, role: 'member', memberCount: 3, memberNames },
    ]);
  },

  async 'groups are listed in the order they were joined'(stage) {
    const { dawud, code } = await circle(stage);
    stage.clock.now += HOUR;
    await create(dawud, 'Tuesday class');
    stage.clock.now += HOUR;
    await join(dawud, code);
    expect(await groupsOf(dawud)).toMatchObject([{ role: 'owner' }, { role: 'member' }]);
  },

  async "the board shows each member's own day, and most weekly XP first"(stage) {
    const { amina, bilal, params } = await circle(stage);
    await addHistory(amina, { daysAgo: 0.25, minutes: 3 }, { daysAgo: 3, minutes: 10 });
    // It is one in the morning in Auckland, so six hours ago was yesterday there.
    await addHistory(bilal, { daysAgo: 0.25, minutes: 10 });
    expect((await amina.call('getGroup', { params })).members).toMatchObject([
      { displayName: 'Bilal', role: 'member', minutesToday: 0, streak: 1, weeklyXp: 170 },
      { displayName: 'Amina', role: 'owner', minutesToday: 3, streak: 0, weeklyXp: 140 },
    ]);
  },

  async "a member may not use the owner's tools, and a stranger finds no group"(stage) {
    const { amina, bilal, dawud, params, at } = await circle(stage);
    const tools = (caller: Account) => [
      () => caller.call('renameGroup', { params, body: { name: 'Mine now' } }),
      () => caller.call('regenerateCode', { params }),
      () => caller.call('removeMember', at(amina)),
      () => caller.call('deleteGroup', { params }),
    ];
    for (const attempt of tools(bilal)) expect(await outcomeOf(attempt())).toBe('owner_only');
    for (const attempt of [
      ...tools(dawud),
      () => dawud.call('getGroup', { params }),
      () => dawud.call('leaveGroup', { params }),
      () => dawud.call('sendNudge', at(amina)),
    ]) {
      expect(await outcomeOf(attempt())).toBe('not_found');
    }
  },

  async 'the owner renames, regenerates, removes and deletes'(stage) {
    const { amina, bilal, dawud, code, params, at } = await circle(stage);
    const rename = (name: string) => amina.call('renameGroup', { params, body: { name } });
    expect((await rename(' حلقة الفجر ')).name).toBe('حلقة الفجر');
    expect(await outcomeOf(rename('ab'))).toBe('invalid_request');

    const { inviteCode } = await amina.call('regenerateCode', { params });
    expect(await outcomeOf(join(dawud, code))).toBe('invite_not_found');

    expect(await outcomeOf(amina.call('removeMember', at(amina)))).toBe('invalid_request');
    expect(await outcomeOf(amina.call('removeMember', at(dawud)))).toBe('not_found');
    expect((await amina.call('removeMember', at(bilal))).members).toHaveLength(1);
    expect(await inbox(bilal)).toMatchObject([
      { kind: 'notice', body: expect.stringContaining('You were removed') },
    ]);

    await join(dawud, inviteCode);
    await amina.call('deleteGroup', { params });
    expect([await groupsOf(dawud), await inbox(dawud)]).toEqual([[], []]);
  },

  async 'ownership passes to the longest-standing, and the last to leave ends it'(stage) {
    const { amina, bilal, dawud, code, params } = await circle(stage);
    await join(dawud, code);
    await amina.call('leaveGroup', { params });
    expect((await dawud.call('getGroup', { params })).ownerId).toBe(bilal.profile.id);
    expect(await inbox(bilal)).toMatchObject([{ body: expect.stringContaining('You now own') }]);
    await dawud.call('leaveGroup', { params });
    await bilal.call('leaveGroup', { params });
    expect(await outcomeOf(join(amina, code))).toBe('invite_not_found');
  },

  async 'a group holds fifty, and a person is in ten'(stage) {
    const { bilal, dawud, code } = await circle(stage);
    for (let size = 2; size < 50; size++) await join(await stage.person(`Member ${size}`), code);
    expect(await outcomeOf(join(dawud, code))).toBe('group_full');
    expect((await join(bilal, code)).members).toHaveLength(50);

    for (let count = 1; count < 10; count++) await create(bilal);
    expect(await outcomeOf(create(bilal))).toBe('too_many_groups');
    expect(await outcomeOf(join(bilal, (await create(dawud)).inviteCode))).toBe('too_many_groups');
    expect(await groupsOf(bilal)).toHaveLength(10);
  },

  async 'ten wrong codes stop even a right one for an hour'(stage) {
    const { dawud, code } = await circle(stage);
    for (let tries = 0; tries < 10; tries++) {
      const call = dawud.call(tries % 2 ? 'joinGroup' : 'previewInvite', {
        body: { code: 'OOOOOOOO' },
      });
      expect(await outcomeOf(call)).toBe('invite_not_found');
    }
    expect(await outcomeOf(join(dawud, code))).toBe('too_many_tries');
    stage.clock.now += HOUR;
    expect(await outcomeOf(join(dawud, code))).toBe('ok');
  },

  async "one nudge a pair on the sender's day, across groups"(stage) {
    const { amina, bilal, dawud, params, at } = await circle(stage);
    const nudge = (request: ReturnType<typeof at>) => outcomeOf(amina.call('sendNudge', request));
    expect(await nudge(at(amina))).toBe('self_nudge');
    expect(await nudge(at(dawud))).toBe('not_found');
    expect(await nudge(at(bilal))).toBe('ok');
    expect((await amina.call('getGroup', { params })).members).toMatchObject([
      { nudgedToday: false },
      { nudgedToday: true },
    ]);

    const other = await join(bilal, (await create(amina)).inviteCode);
    const elsewhere = { params: { groupId: other.id, userId: bilal.profile.id } };
    expect(await outcomeOf(bilal.call('sendNudge', at(amina)))).toBe('ok');
    await amina.call('deleteGroup', { params });
    stage.clock.now += 11 * HOUR;
    expect(await nudge(elsewhere)).toBe('already_nudged');
    stage.clock.now += HOUR;
    expect(await nudge(elsewhere)).toBe('ok');
  },

  async 'messages come newest first, and only their reader dismisses them'(stage) {
    const { amina, bilal, at } = await circle(stage);
    await amina.call('sendNudge', at(bilal));
    stage.clock.now += HOUR;
    await amina.call('removeMember', at(bilal));
    const [notice, nudge] = await inbox(bilal);
    expect(nudge).toMatchObject({ kind: 'nudge', body: expect.stringMatching(/Amina.*nudged/) });

    const dismiss = (reader: Account) =>
      outcomeOf(reader.call('dismissMessage', { params: { messageId: nudge!.id } }));
    expect(await dismiss(amina)).toBe('not_found');
    expect([await dismiss(bilal), await dismiss(bilal)]).toEqual(['ok', 'ok']);
    expect(await inbox(bilal)).toEqual([notice]);
  },
};
