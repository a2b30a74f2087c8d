import { DAY } from '@ayah-grove/core/progress';
import type { Page } from '@playwright/test';
import { addHistory, expect, onboard, panelOf, signIn, test } from './support';
import type { Account, World } from './support';
import { button } from './support/play';

/** Names are drawn between unseen direction marks, so these two match by pattern. */
const heading = (page: Page, name: RegExp) => page.getByRole('heading', { name });
const row = (page: Page, name: RegExp) => page.getByRole('img', { name });
const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();
const banner = (page: Page, text: RegExp) => page.getByRole('main').getByText(text);

const create = (owner: Account, name = 'Family Circle') =>
  owner.call('createGroup', { body: { name } });

/** Amina owns Family Circle, and Bilal is in it. */
async function circle(world: World) {
  const [amina, bilal] = [await world.account(), await world.account({ displayName: 'Bilal' })];
  const { inviteCode: code } = await create(amina);
  return { amina, bilal, group: await bilal.call('joinGroup', { body: { code } }) };
}

async function openCircle(world: World, as: Account): Promise<Page> {
  const page = await world.open({ as });
  await openTab(page, 'Groups');
  await page.getByRole('button', { name: 'Family Circle' }).click();
  await expect(button(page, 'Share invite')).toBeVisible();
  return page;
}

async function pickTool(page: Page, name: string): Promise<void> {
  await button(page, 'Group options').click();
  await button(page, name).click();
}

async function lookUp(page: Page, code: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Invite code' }).fill(code);
  await button(page, 'Find group').click();
}

test('a free user creates a group; a second joins, and is nudged once a day', async ({ world }) => {
  const first = await world.open({ as: await world.account(), panel: true });
  await openTab(first, 'Groups');
  await button(first, 'Create group').click();
  await first.getByRole('textbox', { name: 'Group name' }).fill('Family Circle');
  await button(first, 'Create group').dblclick();
  await expect(heading(first, /Family Circle/)).toBeVisible();
  await expect(row(first, /^Amina, You, Owner/)).toBeVisible();
  await expect(button(first, 'Nudge Amina')).toBeHidden();
  const shared = await panelOf(first).getByText('Family Circle').innerText();
  const code = /\/join\/([2-9A-Z]{8})\s+.*code \1/.exec(shared)![1]!;
  await button(first, 'Back').click();
  await expect(button(first, 'Family Circle, 1 member, Owner')).toBeVisible();

  const bilal = await world.account({ displayName: 'Bilal' });
  await addHistory(bilal, { daysAgo: 1, minutes: 10 }, { minutes: 4 });
  const second = await world.open({ as: bilal, panel: true });
  await openTab(second, 'Groups');
  await button(second, 'Join with code').click();
  await lookUp(second, `${code.slice(0, 4)} ${code.slice(4)}`.toLowerCase());
  await expect(second.getByRole('status')).toContainText(/1 member.*Family Circle/);
  await button(first, 'Family Circle, 1 member, Owner').click();
  await button(second, 'Join group').click();
  await expect(row(second, /^Bilal, You, 4 minutes/)).toBeVisible();
  await button(second, 'Back').click();
  await openTab(second, 'Home');

  await world.pass(15_000);
  await expect(row(first, /^Bilal, 4 minutes today, 1-day streak, 310 XP this/)).toBeVisible();
  await button(first, 'Nudge Bilal').click();
  const nudge = /Amina.*Family Circle.*nudged you/;
  await expect(panelOf(second)).toContainText(new RegExp(`Push.*${nudge.source}`));
  await expect(banner(second, nudge)).toBeVisible();

  await button(first, 'Nudged Bilal today').click();
  await expect(first.getByRole('alert')).toContainText('one nudge a day');
  await button(second, 'Dismiss').click();
  await expect(banner(second, nudge)).toBeHidden();
  await expect.poll(() => bilal.call('listMessages', {})).toEqual({ messages: [] });

  await world.pass(DAY);
  await button(first, 'Nudge Bilal').click();
  await expect(banner(second, nudge)).toBeVisible();
});

test('with notifications refused, a nudge still shows on Home', async ({ world }) => {
  const { amina, bilal, group } = await circle(world);
  const page = await world.open({ as: bilal, permissions: ['local-network-access'] });
  await amina.call('sendNudge', { params: { groupId: group.id, userId: bilal.profile.id } });
  await expect(banner(page, /nudged you/)).toBeVisible();
  expect(await page.evaluate(() => Notification.permission)).toBe('denied');
});

test('an invite link survives sign-in and onboarding', async ({ world }) => {
  const { group } = await circle(world);
  const page = await world.open({ path: `/join/${group.inviteCode}` });
  await signIn(page, world, 'dawud@example.com');
  await onboard(page, { name: 'Dawud' });
  await expect(page.getByRole('status')).toContainText(/2 members.*Family Circle/);
  await button(page, 'Join group').click();
  await expect(row(page, /^Dawud, You/)).toBeVisible();

  await page.goto(`/join/${group.inviteCode}`);
  await button(page, 'Open group').click();
  await expect(row(page, /XP this week/)).toHaveCount(3);
});

test('the owner renames, regenerates the code, removes and deletes', async ({ world }) => {
  const { amina, bilal, group } = await circle(world);
  const [owner, member] = [await openCircle(world, amina), await openCircle(world, bilal)];
  await button(member, 'Group options').click();
  await expect(member.getByRole('dialog').getByRole('button')).toHaveText([/./, /Leave group/]);
  await button(member, 'Close').click();

  await pickTool(owner, 'Rename group');
  await owner.getByRole('textbox', { name: 'Group name' }).fill('<b>Fajr</b> {{code}}');
  await button(owner, 'Save').click();
  await expect(heading(owner, /<b>Fajr<\/b> \{\{code\}\}/)).toBeVisible();

  await pickTool(owner, 'Regenerate code');
  await button(owner, 'Regenerate').click();
  await expect(owner.getByText(group.inviteCode)).toBeHidden();
  const { inviteCode } = await amina.call('getGroup', { params: { groupId: group.id } });
  await expect(owner.getByText(inviteCode)).toBeVisible();

  await pickTool(owner, 'Remove a member');
  await button(owner, 'Remove Bilal').click();
  await button(owner, 'Remove').click();
  await expect(row(owner, /XP this week/)).toHaveCount(1);
  await world.pass(15_000);
  await expect(heading(member, /no longer in this group/)).toBeVisible();
  await button(member, 'Back to groups').click();
  await openTab(member, 'Home');
  await expect(banner(member, /You were removed from the group.*Fajr/)).toBeVisible();

  await pickTool(owner, 'Delete group');
  await button(owner, 'Delete').click();
  await expect(heading(owner, /Learn together/)).toBeVisible();
});

test('when the owner leaves, the next member is told that it is theirs', async ({ world }) => {
  const { amina, bilal } = await circle(world);
  const [owner, heir] = [await openCircle(world, amina), await world.open({ as: bilal })];
  await pickTool(owner, 'Leave group');
  await button(owner, 'Leave').click();
  await expect(heading(owner, /Learn together/)).toBeVisible();
  await expect(banner(heir, /You now own the group.*Family Circle/)).toBeVisible();
  await openTab(heir, 'Groups');
  await expect(button(heir, 'Family Circle, 1 member, Owner')).toBeVisible();
});

test('each refusal has its own message, and what was typed stays', async ({ world }) => {
  const { amina, group } = await circle(world);
  for (let size = 2; size < 50; size++) {
    const member = await world.account({ displayName: `Member ${size}` });
    await member.call('joinGroup', { body: { code: group.inviteCode } });
  }
  const dawud = await world.account({ displayName: 'Dawud' });
  const page = await world.open({ as: dawud, path: '/join/ZZZZ2222' });
  async function refused(typed: string, message: string): Promise<void> {
    await expect(page.getByRole('alert')).toContainText(message);
    await expect(page.getByRole('textbox')).toHaveValue(typed);
  }

  await refused('ZZZZ2222', 'Code not found');
  await lookUp(page, 'abc');
  await refused('abc', '8 letters and digits');
  await lookUp(page, `ayahgrove://join/${group.inviteCode}`);
  await button(page, 'Join group').click();
  await refused(group.inviteCode, 'This group is full');

  for (let count = 0; count < 10; count++) await create(dawud, `Class ${count}`);
  const { inviteCode } = await create(amina);
  await lookUp(page, inviteCode);
  await button(page, 'Join group').click();
  await refused(inviteCode, 'You are in 10 groups already');

  for (let tries = 1; tries < 10; tries++) {
    await expect(dawud.call('previewInvite', { body: { code: 'ZZZZ2222' } })).rejects.toThrow();
  }
  await lookUp(page, 'ZZZZ3333');
  await refused('ZZZZ3333', 'Too many tries');

  await button(page, 'Back').click();
  await openTab(page, 'Groups');
  await button(page, 'Create group').click();
  for (const [name, message] of [
    [' ab ', '3 to 40 characters'],
    ['a'.repeat(41), '3 to 40 characters'],
    ['An eleventh', 'You are in 10 groups already'],
  ] as const) {
    await page.getByRole('textbox').fill(name);
    await button(page, 'Create group').click();
    await refused(name, message);
  }
});

test('opting out shows the prompt, and takes the name off every list', async ({ world }) => {
  const amina = await world.account({ leaderboardOptIn: true });
  const bilal = await world.account({ displayName: 'Bilal' });
  await addHistory(amina, { minutes: 10 });
  await addHistory(bilal, {}, { daysAgo: 7 });

  const second = await world.open({ as: bilal });
  await openTab(second, 'Leaderboard');
  await expect(row(second, /^Rank/)).toHaveAccessibleName('Rank 1: Amina, 170 XP');
  await button(second, 'Join the leaderboard').click();
  // Once in the list, and once pinned below it.
  await expect(row(second, /^Your rank is 2: Bilal, 140 XP/)).toHaveCount(2);

  const first = await world.open({ as: amina });
  await button(first, 'Settings').click();
  await first.getByRole('switch', { name: 'Show me on the leaderboard' }).click();
  await button(first, 'Back').click();
  await openTab(first, 'Leaderboard');
  await expect(button(first, 'Join the leaderboard')).toBeVisible();
  await expect(row(first, /rank/i)).toHaveAccessibleName('Rank 1: Bilal, 140 XP');

  await second.getByRole('radio', { name: 'All-time' }).click();
  await expect(row(second, /^Your rank is 1: Bilal, 280 XP/)).toHaveCount(2);
  await expect(row(second, /Amina/)).toBeHidden();
});

test('group, leaderboard and join screens say when they are offline', async ({ world }) => {
  const { amina, group } = await circle(world);
  const page = await openCircle(world, amina);
  const offline = heading(page, /You're offline/);
  await page.context().setOffline(true);

  await button(page, 'Nudge Bilal').click();
  await expect(page.getByRole('alert').or(offline)).toContainText("You're offline");
  await world.pass(15_000);
  await expect(offline).toBeVisible();
  await button(page, 'Back').click();
  await expect(offline).toBeVisible();
  await openTab(page, 'Leaderboard');
  await expect(offline).toBeVisible();
  await page.goto(`/join/${group.inviteCode}`);
  await expect(heading(page, /Join with code/)).toBeVisible();
  await expect(offline).toBeVisible();

  await page.context().setOffline(false);
  await button(page, 'Try again').click();
  await expect(button(page, 'Open group')).toBeVisible();
});

test('a reply that never comes shows a spinner, then offers a retry', async ({ world }) => {
  const page = await world.open({ as: await world.account() });
  await page.route(`${world.server.url}/groups`, () => {}, { times: 1 });
  await openTab(page, 'Groups');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await world.pass(15_000);
  await button(page, 'Try again').click();
  await expect(heading(page, /Learn together/)).toBeVisible();
});
