import { HOUR } from '@ayah-grove/core/progress';
import { expect, test } from 'vitest';
import { outcomeOf, tally, times } from '../../test/client';
import { groupOf, inboxOf } from '../../test/groups';
import { serverForTests } from '../../test/serverForTests';
import { NOON } from '../../test/testServer';

const server = await serverForTests();

async function pair() {
  const [amina, bilal] = [await server.enrol('آمنة'), await server.enrol('Bilal')];
  const group = await groupOf(amina, bilal);
  const nudge = (within = group) => amina.call('sendNudge', within.at(bilal));
  return { amina, bilal, group, nudge };
}

test('ten nudges at once, across two groups, deliver one message', async () => {
  const { amina, bilal, group, nudge } = await pair();
  const groups = [group, await groupOf(bilal, amina)];
  expect(await tally(times(10, turn => nudge(groups[turn % 2])))).toEqual({
    ok: 1,
    already_nudged: 9,
  });
  expect(await inboxOf(bilal)).toMatchObject([
    { kind: 'nudge', body: expect.stringContaining('\u2068آمنة\u2069') },
  ]);
  expect(await outcomeOf(bilal.call('sendNudge', group.at(amina)))).toBe('ok');
});

test("the next nudge waits for the sender's midnight", async () => {
  const { amina, nudge } = await pair();
  await amina.sync({ timezone: 'Asia/Tokyo' });
  await nudge();
  server.clock.now = NOON + 3 * HOUR - 1;
  expect(await outcomeOf(nudge())).toBe('already_nudged');
  server.clock.now += 1;
  expect(await outcomeOf(nudge())).toBe('ok');
});

test('deleting the group does not allow a second nudge', async () => {
  const { amina, bilal, group, nudge } = await pair();
  await nudge();
  await amina.call('deleteGroup', group);
  expect(await outcomeOf(nudge(await groupOf(amina, bilal)))).toBe('already_nudged');
});

test('nobody nudges themselves or someone outside the group', async () => {
  const { amina, group } = await pair();
  const shouted = { ...amina, id: amina.id.toUpperCase() };
  expect(await outcomeOf(amina.call('sendNudge', group.at(shouted)))).toBe('self_nudge');
  expect(await outcomeOf(amina.call('sendNudge', group.at(await server.enrol())))).toBe(
    'not_found',
  );
});

test('only its recipient dismisses a message, which marks the nudge as read', async () => {
  const { amina, bilal, nudge } = await pair();
  await nudge();
  const request = { params: { messageId: (await inboxOf(bilal))[0].id } };
  expect(await outcomeOf(amina.call('dismissMessage', request))).toBe('not_found');
  expect(await inboxOf(bilal)).toHaveLength(1);

  await bilal.call('dismissMessage', request);
  server.clock.now += HOUR;
  await bilal.call('dismissMessage', request);
  expect(await inboxOf(bilal)).toEqual([]);
  expect(await server.rows('select read_at from nudges where to_user_id = $1', bilal.id)).toEqual([
    { read_at: new Date(NOON) },
  ]);
});
