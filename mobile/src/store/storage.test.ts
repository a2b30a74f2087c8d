import { DAY } from '@ayah-grove/core/progress';
import { refOf, VERSE_COUNT } from '@ayah-grove/core/structure';
import { describe, expect, test } from 'vitest';
import { NOON, right, sessionOf, wrong } from '../../../core/test/study';
import { sizeOf } from '../../test/phone';
import { AMINA, startWorld } from '../../test/world';
import { PREFERENCES_KEY } from './preferencesStore';

/** One lesson of 140 XP on the server, and one of 110 XP only on the phone, which is offline. */
async function phoneWithUnsentLesson() {
  const { phone } = await startWorld();
  await phone.playLesson(112, '-');
  await phone.sync();
  phone.network = 'down';
  await phone.playLesson(103);
  await phone.sync();
  return phone;
}

test('a crash at any write after the reply to a sync loses and doubles nothing', async () => {
  let crashes = 0;
  for (let crashed = true; crashed; crashes++) {
    const phone = await phoneWithUnsentLesson();
    Object.assign(phone, { network: 'up', writesLeft: crashes });
    await phone.sync();
    crashed = phone.dead;
    for (const network of ['down', 'up'] as const) {
      phone.network = network;
      await phone.launch();
      await phone.sync();
      expect(phone.learner.progress).toMatchObject({ totalXp: 250, mistakes: { length: 1 } });
      expect(phone.ledger.damaged).toBe(false);
    }
  }
  expect(crashes).toBeGreaterThan(4);
});

describe('storage that is full', () => {
  test('is shown, and the work is saved once there is room', async () => {
    const phone = await phoneWithUnsentLesson();
    phone.capacity = sizeOf(phone.disk);
    await phone.playLesson(108);
    expect(phone.ledger.saveFailed).toBe(true);

    phone.capacity = Infinity;
    await phone.ledger.save();
    expect(phone.ledger.saveFailed).toBe(false);
    await phone.launch();
    expect(phone.learner.progress.totalXp).toBe(360);
  });

  test('frees itself of sessions that the server has taken', async () => {
    const phone = await phoneWithUnsentLesson();
    await phone.playLesson(1);
    phone.capacity = sizeOf(phone.disk) + 200;
    phone.network = 'up';
    await phone.sync();
    expect(phone.ledger.saveFailed).toBe(false);
  });

  test('loses nothing to a sign-out', async () => {
    const phone = await phoneWithUnsentLesson();
    phone.capacity = 0;
    await phone.playLesson(108);
    await phone.account.signOut();
    phone.network = 'up';
    await phone.signIn(AMINA);
    expect(phone.ledger.ledger.snapshot.totalXp).toBe(360);
  });
});

test('storage that cannot be read is reported and left as it is', async () => {
  const phone = await phoneWithUnsentLesson();
  const before = new Map(phone.disk);
  phone.unreadable = true;
  await phone.launch();
  phone.stores.preferences.getState().change({ theme: 'dark' });
  await phone.sync();
  expect(phone.account.status).toBe('unreadable');
  expect(phone.disk).toEqual(before);

  phone.unreadable = false;
  await phone.stores.load();
  expect(phone.learner.progress.totalXp).toBe(250);
});

describe('a damaged value', () => {
  function damage(phone, name: string) {
    const [key, text] = [...phone.disk].find(([stored]) => stored.includes(`/${name}`));
    phone.disk.set(key, text.slice(0, 20));
    return text.slice(0, 20);
  }

  test.each([
    'manifest',
    'account',
    'snapshot/totals',
    'snapshot/verses',
    'snapshot/days',
    'snapshot/mistakes',
  ])('(%s) is reported, and all progress comes back', async name => {
    const phone = await phoneWithUnsentLesson();
    const { answered, days, mistakes } = phone.learner.progress;
    damage(phone, name);
    phone.network = 'up';
    await phone.launch();
    if (name === 'account') await phone.signIn(AMINA);
    expect(phone.ledger.damaged).toBe(true);
    await phone.sync();

    phone.network = 'down';
    await phone.launch();
    expect(phone.ledger.damaged).toBe(false);
    expect(phone.learner.progress).toMatchObject({ answered, days, mistakes, totalXp: 250 });
  });

  test('(an unsent session) is set apart, not erased, and takes nothing else with it', async () => {
    const phone = await phoneWithUnsentLesson();
    await phone.playLesson(108);
    const remains = damage(phone, 'sessions/');
    phone.network = 'up';
    await phone.launch();
    await phone.sync();
    expect(phone.ledger.damaged).toBe(true);
    expect(phone.learner.progress.totalXp).toBe(250);
    expect([...phone.disk.values()]).toContain(remains);
  });

  test('(the preferences) gives way to the defaults', async () => {
    const { phone } = await startWorld();
    phone.disk.set(PREFERENCES_KEY, '{"theme":"da');
    await phone.launch();
    expect(phone.stores.preferences.getState()).toMatchObject({
      status: 'ready',
      preferences: { theme: 'system' },
    });
  });
});

test('progress on every verse with 5,000 mistakes loads whole, in values under 1 MB', async () => {
  const { phone } = await startWorld();
  const outcomes = Array.from({ length: VERSE_COUNT }, (_, id) => {
    const { surah, ayah } = refOf(id);
    return id < 5000 ? wrong(surah, ayah) : right(surah, ayah);
  });
  const queue = Array.from({ length: 32 }, (_, day) =>
    sessionOf({ at: NOON - day * DAY, outcomes: outcomes.slice(day * 200, (day + 1) * 200) }),
  );
  phone.ledger.update(() => ({ queue }));
  const { progress } = phone.learner;

  for (const network of ['down', 'up'] as const) {
    phone.network = network;
    await phone.sync();
    phone.network = 'down';
    await phone.launch();
    expect(phone.learner.progress).toEqual(progress);
    expect(Math.max(...[...phone.disk.values()].map(text => Buffer.byteLength(text)))).toBeLessThan(
      1e6,
    );
    expect(sizeOf(phone.disk)).toBeLessThan(2e6);
  }
  expect(phone.learner.unsent).toBe(0);
});

test('preferences outlast sign-out and a restart, and one line of a verse always shows', async () => {
  const { phone } = await startWorld();
  const { change } = phone.stores.preferences.getState();
  expect(change({ theme: 'dark', showArabic: false, showTranslation: false })).toBe(true);
  expect(change({ showTransliteration: false })).toBe(false);
  await phone.account.signOut();
  await phone.launch();
  expect(phone.stores.preferences.getState().preferences).toMatchObject({
    theme: 'dark',
    showTransliteration: true,
  });
});
