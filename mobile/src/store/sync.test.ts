import { DAY, MINUTE, NO_PROGRESS, streakOn } from '@ayah-grove/core/progress';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { NOON, right, sessionOf, wrong } from '../../../core/test/study';
import { AMINA, BILAL, startWorld } from '../../test/world';

const syncsOf = phone => phone.calls.filter(call => call.name === 'sync');

describe('the queue', () => {
  test('carries a streak through two days offline, with everything sent twice', async () => {
    const { phone, time, newPhone } = await startWorld();
    for (let day = 1; day <= 7; day++) {
      time.now += DAY;
      phone.network = day > 5 ? 'down' : 'up';
      phone.beginLesson(1);
      await phone.sit(() => {
        phone.read(600);
        phone.answer('+');
      });
      await phone.sync();
    }
    expect(phone.learner.unsent).toBe(2);
    for (const network of ['down', 'loses replies', 'up'] as const) {
      phone.network = network;
      await phone.sync();
      expect(streakOn(phone.learner.progress.streak, phone.learner.today)).toBe(7);
      expect(phone.learner.progress.totalXp).toBe(280);
    }
    expect(phone.learner.unsent).toBe(0);
    expect((await newPhone(AMINA)).learner.progress).toEqual(phone.learner.progress);
  });

  test('goes up oldest first, 50 a call, past a session that is rejected', async () => {
    const { phone } = await startWorld();
    const queue = Array.from({ length: 120 }, (_, place) =>
      sessionOf({
        at: NOON - DAY + place * MINUTE,
        outcomes: [place === 3 ? wrong(1, 1, [4]) : right(1, 1)],
      }),
    );
    phone.calls = [];
    phone.ledger.update(() => ({ queue }));
    await phone.sync();
    const batches = syncsOf(phone).map(call => call.request.body.sessions);
    expect(batches.map(batch => batch.length)).toEqual([50, 50, 20]);
    expect(batches.flat()).toEqual(queue);

    await phone.launch();
    expect(phone.learner).toMatchObject({
      unsent: 0,
      progress: { totalXp: 1190 },
      rejected: [{ session: queue[3], reason: 'Word index 4 is past the end of verse 1:1' }],
    });
  });

  test('backs off while the server is away, and then sends by itself', async () => {
    const { phone } = await startWorld();
    vi.useFakeTimers();
    onTestFinished(() => void vi.useRealTimers());
    phone.network = 'down';
    await phone.playLesson(112);
    phone.calls = [];
    await vi.advanceTimersByTimeAsync(20 * MINUTE);
    expect(syncsOf(phone).length).toBeGreaterThan(5);
    expect(syncsOf(phone).length).toBeLessThan(15);

    phone.network = 'up';
    await vi.advanceTimersByTimeAsync(5 * MINUTE);
    expect(phone.learner.unsent).toBe(0);
  });

  test('holds a profile edit made offline over a restart', async () => {
    const { phone, newPhone } = await startWorld();
    phone.network = 'down';
    phone.learner.editProfile({ dailyGoalMin: 25 });
    await phone.sync();
    await phone.launch();
    expect(phone.learner.profile.dailyGoalMin).toBe(25);
    phone.network = 'up';
    await phone.sync();
    expect((await newPhone(AMINA)).learner.profile.dailyGoalMin).toBe(25);
  });
});

describe('two people on one phone', () => {
  test("the second sees none of the first's unsent work, which waits for her", async () => {
    const { phone } = await startWorld();
    phone.network = 'down';
    await phone.playLesson(112, '-');
    await phone.account.signOut();
    phone.network = 'up';
    await phone.signIn(BILAL);
    expect(phone.learner.progress).toEqual(NO_PROGRESS);
    expect(phone.study.current).toBeNull();

    await phone.account.signOut();
    await phone.signIn(AMINA);
    expect(phone.ledger.ledger.snapshot.totalXp).toBe(140);
  });

  test("a reply to the first that comes late never reaches the second's ledger", async () => {
    const { phone, backend } = await startWorld();
    await phone.playLesson(112);
    await phone.sync();
    const { call } = backend.api;
    let release;
    vi.spyOn(backend.api, 'call').mockImplementationOnce(async (...request) => {
      const reply = await call(...request);
      await new Promise(resolve => (release = resolve));
      return reply;
    });
    const late = phone.stores.sync.getState().run();
    await vi.waitUntil(() => release);
    await phone.account.signOut();
    await phone.account.requestCode(BILAL);
    await phone.account.signIn(BILAL, backend.codeFor(BILAL));
    release();
    await late;
    expect(phone.learner).toMatchObject({ profile: { email: BILAL }, progress: { totalXp: 0 } });
  });
});

describe('the account', () => {
  test('a 401 in the middle of a lesson signs out and keeps the answers', async () => {
    const { phone, backend } = await startWorld();
    await backend.api.call('signOut', {}, phone.calls.at(-1).token);
    phone.beginLesson(1);
    phone.answer('++');
    await phone.sync();
    expect(phone.account).toMatchObject({ status: 'signedOut', expired: true });
    await phone.launch();
    await phone.signIn(AMINA);
    expect(phone.ledger.ledger.snapshot.totalXp).toBe(20);
  });

  test('a token left over from an earlier install is dropped', async () => {
    const { phone } = await startWorld();
    phone.disk.clear();
    await phone.launch();
    expect(phone.account.status).toBe('signedOut');
    expect(phone.keychain.size).toBe(0);
  });

  test('deleting it wipes the phone, and failing to changes nothing', async () => {
    const { phone } = await startWorld();
    await phone.playLesson(112, '-');
    phone.network = 'down';
    await expect(phone.account.deleteAccount()).rejects.toMatchObject({ code: 'offline' });
    expect(phone.learner.progress.totalXp).toBe(140);
    phone.network = 'up';
    await phone.account.deleteAccount();
    expect([...phone.disk, ...phone.keychain]).toEqual([]);
  });
});

test('a nudge is announced once, and stays dismissed though that was done offline', async () => {
  const { phone, newPhone } = await startWorld();
  const other = await newPhone(BILAL);
  const group = await other.account.call('createGroup', { body: { name: 'Family Circle' } });
  await phone.account.call('joinGroup', { body: { code: group.inviteCode } });
  await other.account.call('sendNudge', {
    params: { groupId: group.id, userId: phone.learner.profile.id },
  });
  async function reopen() {
    await phone.launch();
    await phone.stores.inbox.getState().refresh();
    await phone.sync();
    return phone.stores.inbox.getState();
  }

  await reopen();
  const { messages, dismiss } = await reopen();
  expect(messages).toMatchObject([{ kind: 'nudge' }]);
  expect(phone.notified).toEqual(messages);

  phone.network = 'down';
  dismiss(messages[0].id);
  await phone.sync();
  phone.network = 'up';
  expect((await reopen()).messages).toEqual([]);
});
