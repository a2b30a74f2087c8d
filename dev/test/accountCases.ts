import { ROUTES, type RouteSchemas } from '@ayah-grove/core/contract';
import type { RouteName } from '@ayah-grove/core/endpoints';
import { DAY, HOUR, MINUTE } from '@ayah-grove/core/progress';
import { expect } from 'vitest';
import { outcomeOf } from '../../server/test/client';
import { addHistory } from '../accounts/history';
import { randomId } from '../standIns/random';
import { localReceipt } from '../standIns/receipts';
import { NOON, type Cases, type Stage } from './stage';

const email = 'amina@example.com';
const ask = ({ api }: Stage) => outcomeOf(api.call('requestCode', { body: { email } }));
const enter = (stage: Stage, code = stage.codeFor(email)) =>
  outcomeOf(stage.api.call('signIn', { body: { email, code } }));
const wrongCode = (stage: Stage) => (stage.codeFor(email) === '00000000' ? '1' : '0').repeat(8);

export const accountCases: Cases = {
  async 'a mailed code signs in once, however the address is typed'(stage) {
    await stage.api.call('requestCode', { body: { email: ' Amina@Example.com ' } });
    const body = { email: 'AMINA@example.com', code: stage.codeFor(email) };
    const { token, profile } = await stage.api.call('signIn', { body });
    expect(profile).toEqual({
      id: expect.any(String),
      email,
      displayName: '',
      level: 'beginner',
      dailyGoalMin: 10,
      leaderboardOptIn: false,
      premiumUntil: null,
    });
    expect(await stage.api.call('getProfile', {}, token)).toEqual(profile);
    expect(await enter(stage)).toBe('expired_code');
  },

  async 'a code lasts ten minutes and five wrong tries'(stage) {
    await ask(stage);
    stage.clock.now += 10 * MINUTE;
    expect(await enter(stage)).toBe('expired_code');
    await ask(stage);
    for (let tries = 0; tries < 5; tries++) {
      expect(await enter(stage, wrongCode(stage))).toBe('wrong_code');
    }
    expect(await enter(stage)).toBe('expired_code');
  },

  async 'an address gets five codes an hour'(stage) {
    for (let asked = 0; asked < 5; asked++) expect(await ask(stage)).toBe('ok');
    expect(await ask(stage)).toBe('too_many_tries');
    stage.clock.now += HOUR;
    expect(await ask(stage)).toBe('ok');
  },

  async 'every private route refuses a missing or revoked token'({ api, person }) {
    const amina = await person('Amina');
    await amina.call('signOut', {});
    const id = randomId();
    const params = { groupId: id, userId: id, messageId: id, period: 'weekly', surah: 1, ayah: 1 };
    for (const [name, route] of Object.entries<RouteSchemas>(ROUTES)) {
      for (const token of route.public ? [] : [undefined, amina.token]) {
        const call = api.call(name as RouteName, { params }, token);
        expect(await outcomeOf(call), name).toBe('unauthorised');
      }
    }
  },

  async 'a token lives for as long as it is used'({ clock, person }) {
    const [used, idle] = [await person('Amina'), await person('Amina')];
    clock.now += 100 * DAY;
    await used.call('getProfile', {});
    clock.now += 100 * DAY;
    expect(await outcomeOf(used.call('getProfile', {}))).toBe('ok');
    expect(await outcomeOf(idle.call('getProfile', {}))).toBe('unauthorised');
  },

  async 'a profile takes clean edits and refuses the rest'({ person }) {
    const amina = await person('Amina');
    const body = { displayName: ' آمنة  Khan\u202E', dailyGoalMin: 120 };
    const edited = { ...amina.profile, displayName: 'آمنة Khan', dailyGoalMin: 120 };
    expect(await amina.call('updateProfile', { body })).toEqual(edited);
    for (const bad of [{ displayName: 'A' }, { dailyGoalMin: 4 }, { premiumUntil: NOON + DAY }]) {
      expect(await outcomeOf(amina.call('updateProfile', { body: bad }))).toBe('invalid_request');
    }
    expect(await amina.call('updateProfile', { body: {} })).toEqual(edited);
  },

  async 'a receipt makes premium only the first to bring it'({ person }) {
    const [amina, bilal] = [await person('Amina'), await person('Bilal')];
    const body = { receipt: localReceipt(NOON) };
    await amina.call('redeemReceipt', { body });
    expect((await amina.call('redeemReceipt', { body })).premiumUntil).toBe(NOON + 30 * DAY);
    expect(await outcomeOf(bilal.call('redeemReceipt', { body }))).toBe('receipt_taken');
    for (const receipt of ['forged', localReceipt(NOON - 31 * DAY)]) {
      const call = bilal.call('redeemReceipt', { body: { receipt } });
      expect(await outcomeOf(call)).toBe('invalid_receipt');
    }
    expect((await bilal.call('getProfile', {})).premiumUntil).toBeNull();
  },

  async 'deleting an account hands over its groups and leaves nothing'({ person }) {
    const [amina, bilal] = [await person('Amina'), await person('Bilal')];
    await addHistory(amina, {});
    const group = await amina.call('createGroup', { body: { name: 'Family Circle' } });
    await bilal.call('joinGroup', { body: { code: group.inviteCode } });
    await amina.call('sendNudge', { params: { groupId: group.id, userId: bilal.profile.id } });
    await amina.call('deleteAccount', {});

    expect(await outcomeOf(amina.call('getProfile', {}))).toBe('unauthorised');
    expect((await bilal.call('listGroups', {})).groups).toMatchObject([
      { role: 'owner', memberNames: ['Bilal'] },
    ]);
    expect((await bilal.call('listMessages', {})).messages).toMatchObject([{ kind: 'notice' }]);
    const anew = await person('Amina');
    expect(anew.profile.id).not.toBe(amina.profile.id);
    expect((await anew.sync()).totalXp).toBe(0);
  },
};
