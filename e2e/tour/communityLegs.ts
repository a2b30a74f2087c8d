import { FAMILY_GROUP } from '../../dev/accounts/family';
import { fill, tap, type Leg } from './leg';

const newcomer: Leg = {
  name: 'a first group',
  routes: ['Groups', 'CreateGroup', 'GroupDetail', 'Join', 'Leaderboard'],
  async walk({ world, see }) {
    const owner = await world.account({ displayName: 'عمر بن يوسف' });
    const { inviteCode } = await owner.call('createGroup', { body: { name: 'حلقة الفجر' } });
    const page = await world.open({ as: await world.account() });
    await tap(page, 'Leaderboard', 'tab');
    await see(page, 'Leaderboard', 'opted out and empty', 'Nobody is ranked yet');
    await tap(page, 'Groups', 'tab');
    await see(page, 'Groups', 'empty', 'Learn together');

    await tap(page, 'Create group');
    await fill(page, 'Group name', 'Us');
    await tap(page, 'Create group');
    await see(page, 'CreateGroup', 'name refused', page.getByRole('alert'));
    await fill(page, 'Group name', 'Saturday morning memorisation circle');
    await tap(page, 'Create group');
    await see(page, 'GroupDetail', 'alone', 'Only you so far');
    await tap(page, 'Back');

    await tap(page, 'Join with code');
    await fill(page, 'Invite code', 'ABCD2345');
    await tap(page, 'Find group');
    await see(page, 'Join', 'unknown code', 'Code not found');
    await page.goto(`/join/${inviteCode}`);
    await see(page, 'Join', 'preview', 'Members will see');
    await tap(page, 'Join group');
    await see(page, 'GroupDetail', 'names in Arabic', page.getByRole('button', { name: /^Nudge/ }));
  },
};

const family: Leg = {
  name: 'a family',
  routes: ['Groups', 'GroupDetail', 'Leaderboard', 'Home'],
  async walk({ world, see }) {
    const { learner, sister } = await world.family();
    const page = await world.open({ as: learner });
    await tap(page, 'Leaderboard', 'tab');
    await see(page, 'Leaderboard', 'ranked', 'Your rank');
    await tap(page, 'Groups', 'tab');
    await see(page, 'Groups', 'listed', FAMILY_GROUP);
    await tap(page, new RegExp(FAMILY_GROUP));
    await tap(page, /^Nudge .*Safiya/);
    await see(page, 'GroupDetail', 'a nudge sent', page.getByRole('button', { name: /^Nudged/ }));
    await tap(page, 'Group options');
    await see(page, 'GroupDetail', "the owner's menu", 'Rename group');
    await tap(page, 'Remove a member');
    await see(
      page,
      'GroupDetail',
      'choosing whom to remove',
      page.getByRole('button', { name: 'Done' }),
    );
    await tap(page, /^Remove .*Idris/);
    await see(page, 'GroupDetail', 'confirming', 'They are told');
    const other = await world.open({ as: sister });
    await see(other, 'Home', 'nudged', other.getByRole('button', { name: 'Dismiss' }));
  },
};

const unreachable: Leg = {
  name: 'no connection',
  routes: ['Groups', 'Leaderboard', 'Join'],
  async walk({ world, see }) {
    const page = await world.open({ as: await world.account() });
    // A request that nobody answers.
    await page.route('**/groups', () => {});
    await tap(page, 'Groups', 'tab');
    await see(page, 'Groups', 'loading', page.getByRole('progressbar'));
    await page.context().setOffline(true);
    await tap(page, 'Leaderboard', 'tab');
    await see(page, 'Leaderboard', 'offline', "You're offline");
    await page.goto('/join/ABCD2345');
    await see(page, 'Join', 'offline', "You're offline");
  },
};

export const COMMUNITY_LEGS = [newcomer, family, unreachable];
