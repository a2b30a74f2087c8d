import { randomUUID } from 'node:crypto';
import { DAY, HOUR, MINUTE, RECENT_MISTAKES } from '@ayah-grove/core/progress';
import { refOf } from '@ayah-grove/core/structure';
import { describe, expect, test } from 'vitest';
import { markOf, right, sessionOf, wrong } from '../../../core/test/study';
import { times } from '../../test/client';
import { sendRaw } from '../../test/requests';
import { serverForTests } from '../../test/serverForTests';
import { NOON } from '../../test/testServer';

const server = await serverForTests();

const lesson = (fields = {}) =>
  sessionOf({
    at: NOON - HOUR,
    seconds: 90,
    kind: 'lesson',
    outcomes: [wrong(112, 1), right(112, 2)],
    ...fields,
  });
const statuses = reply => reply.results.map(result => result.status);

describe('a session', () => {
  test('is stored with its answers, mistakes and totals', async () => {
    const account = await server.enrol();
    await account.sync({ sessions: [lesson({ seconds: 659 })] });
    const own = (table: string, order = '1') =>
      server.rows(`select * from ${table} where user_id = $1 order by ${order}`, account.id);
    expect(await own('sessions')).toMatchObject([
      { kind: 'lesson', minutes: 10, xp_earned: 30, accuracy: 0.5 },
    ]);
    expect(await own('exercise_attempts', 'position')).toMatchObject([
      { surah: 112, ayah: 1, type: 'fill_gap', correct: false },
      { surah: 112, ayah: 2, type: 'fill_gap', correct: true },
    ]);
    expect(await own('mistakes')).toMatchObject([{ word_index: 0, expected: 'قُلْ', given: 'قَالَ' }]);
    expect(await own('verse_progress', 'ayah')).toMatchObject([
      { state: 'weak', mistake_count: 1, weakness_score: 1 },
      { state: 'learning', correct_streak: 1, weakness_score: 0 },
    ]);
    expect(await own('daily_activity')).toMatchObject([{ minutes: 10, xp: 60, goal_met: true }]);
  });

  test('counts once, sent twice in a call or by eight calls at once', async () => {
    const account = await server.enrol();
    const session = lesson({ id: randomUUID() });
    const sessions = [session, { ...session, id: session.id.toUpperCase() }];
    const replies = await Promise.all(times(8, () => account.sync({ sessions })));
    expect(replies.flatMap(statuses).sort()).toEqual(['accepted', ...times(15, () => 'duplicate')]);
    expect((await account.sync()).changes).toMatchObject({ totalXp: 30, mistakes: [{}] });
  });

  test("neither blocks nor reveals another user's with the same id", async () => {
    const [first, second] = [await server.enrol(), await server.enrol()];
    const session = lesson();
    const marks = [markOf([{ type: 'surah', number: 1 }])];
    await first.sync({ sessions: [session], marks });
    const reply = await second.sync({
      sessions: [lesson({ id: session.id, outcomes: [right(2, 1)] })],
      marks,
    });
    expect(statuses(reply)).toEqual(['accepted']);
    expect(reply.changes).toMatchObject({
      totalXp: 30,
      mistakes: [],
      verses: [{ surah: 2 }],
      marks,
    });
  });

  test("cannot claim a run's start or completion a second time", async () => {
    const account = await server.enrol();
    const first = lesson();
    const again = () => ({ ...first, id: randomUUID() });
    await account.sync({ sessions: [first, again()] });
    const { changes } = await account.sync({ sessions: [again()] });
    expect(changes).toMatchObject({ totalXp: 3 * 10 + 20, days: [{ lessons: 1 }] });
  });

  const withSeconds = (seconds: number) => ({
    ...lesson(),
    days: [{ ...lesson().days[0], seconds }],
  });
  test.each([
    ['Verse 112:5 does not exist', lesson({ outcomes: [right(112, 5)] })],
    ['Word index 4 is past the end', lesson({ outcomes: [wrong(112, 1, [4])] })],
    ['Seconds cannot be negative', withSeconds(-1)],
    ['more active seconds than it lasted', withSeconds(5000)],
    ['at most 1000 answers', lesson({ outcomes: times(1001, () => right(1, 1)) })],
    ['expected object', null],
  ])('is rejected by itself: %s', async (cause, bad) => {
    const account = await server.enrol();
    const reply = await account.sync({ sessions: [lesson(), bad, lesson()] });
    expect(statuses(reply)).toEqual(['accepted', 'rejected', 'accepted']);
    expect(reply.results[1]).toMatchObject({
      id: bad?.id ?? '',
      reason: expect.stringContaining(cause),
    });
    expect(reply.changes.totalXp).toBe(60);
  });

  test.each([
    ['a\u0000b\ud83c', 'ab'],
    ['ب'.repeat(63) + '🌙', 'ب'.repeat(63)],
    ['"\\u0000\'); --{}', '"\\u0000\'); --{}'],
  ])('syncs whatever was typed: %j', async (typed, kept) => {
    const account = await server.enrol();
    const session = lesson();
    session.answers[0].mistakes[0].given = typed;
    expect((await account.sync({ sessions: [session] })).changes.mistakes).toMatchObject([
      { given: kept },
    ]);
  });

  test("from the future is re-dated to its receipt in the device's zone, once", async () => {
    const account = await server.enrol();
    const work = {
      timezone: 'Pacific/Auckland',
      sessions: [lesson({ at: NOON + 400 * DAY })],
      marks: [markOf([{ type: 'juz', number: 1 }], NOON + 399 * DAY)],
    };
    const first = await account.sync(work);
    expect(first.changes).toMatchObject({
      days: [{ date: '2027-03-11' }],
      mistakes: [{ createdAt: NOON }],
    });
    server.clock.now += 3 * DAY;
    expect(await account.sync(work)).toMatchObject({
      cursor: first.cursor,
      changes: first.changes,
    });
  });

  test('from a clock reset to 1970 still counts', async () => {
    const account = await server.enrol();
    const { changes } = await account.sync({ sessions: [lesson({ at: 0, zone: 'America/Lima' })] });
    expect(changes).toMatchObject({ totalXp: 30, days: [{ date: '1969-12-31' }] });
  });
});

describe('the reply', () => {
  test('holds only what changed since the cursor', async () => {
    const account = await server.enrol();
    const plans = [{ scope: { type: 'surah', number: 112 }, openedAt: NOON - DAY }];
    const { cursor } = await account.sync({ sessions: [lesson({ at: NOON - DAY })], plans });
    expect(await account.sync({ cursor, plans })).toMatchObject({
      cursor,
      whole: false,
      changes: { verses: [], days: [], mistakes: [], marks: [], plans: [], totalXp: 30 },
    });
    const own = await account.sync({ cursor, sessions: [lesson({ outcomes: [wrong(1, 2)] })] });
    expect(own.changes).toMatchObject({
      verses: [{ surah: 1 }],
      days: [{ date: '2027-03-10' }],
      mistakes: [{ surah: 1 }],
    });
    expect((await account.sync({ cursor })).changes).toEqual(own.changes);
  });

  test('is whole for a cursor that was never issued, even the next one', async () => {
    const account = await server.enrol();
    const { cursor } = await account.sync({ sessions: [lesson()] });
    const reply = await account.sync({ cursor: cursor + 1, sessions: [lesson()] });
    expect(reply).toMatchObject({ whole: true, changes: { mistakes: [{}, {}] } });
    expect(await account.sync({ cursor: Number.MAX_SAFE_INTEGER })).toEqual({
      ...reply,
      results: [],
    });
  });

  test('gives a new device the recent mistakes, without cutting an instant in two', async () => {
    const account = await server.enrol();
    const outcomes = times(RECENT_MISTAKES / 5, () => wrong(112, 1, [0, 1, 2]));
    await account.sync({
      sessions: times(3, age => lesson({ at: NOON - (age + 1) * HOUR, outcomes })),
    });
    const { mistakes, verses } = (await account.sync()).changes;
    expect(mistakes).toHaveLength(2 * 3 * outcomes.length);
    expect(mistakes.at(-1).createdAt).toBeGreaterThan(NOON - 2 * HOUR);
    expect(verses).toMatchObject([{ mistakeCount: 3 * 3 * outcomes.length }]);
  });
});

test('two offline days sent twice take a streak of 5 to 7, with all XP once', async () => {
  const account = await server.enrol();
  const day = (ago: number) => sessionOf({ at: NOON - HOUR - ago * DAY, seconds: 600 });
  await account.sync({ sessions: [6, 5, 4, 3, 2].map(day) });
  const sessions = [1, 0].map(day);
  await account.sync({ sessions });
  expect((await account.sync({ sessions })).changes).toMatchObject({
    totalXp: 7 * 30,
    streak: { currentStreak: 7, longestStreak: 7, lastActiveDate: '2027-03-10' },
  });
});

test.each([
  [0, 'memorised'],
  [1, 'learning'],
])('a late mark made %i ms after the first answer leaves the verse %s', async (delay, state) => {
  const account = await server.enrol();
  await account.sync({ sessions: [sessionOf({ at: NOON, outcomes: [right(112, 1)] })] });
  const marks = [markOf([{ type: 'juz', number: 30 }], NOON + delay)];
  expect((await account.sync({ marks })).changes.verses).toMatchObject([{ state }]);
});

test('a zone the server does not know leaves the stored one', async () => {
  const account = await server.enrol();
  await account.sync({ timezone: 'Asia/Jakarta' });
  expect(statuses(await account.sync({ timezone: 'Mars/Olympus', sessions: [lesson()] }))).toEqual([
    'accepted',
  ]);
  expect(await server.rows('select timezone from users where id = $1', account.id)).toEqual([
    { timezone: 'Asia/Jakarta' },
  ]);
});

test('the largest call, 50 sessions of 1,000 answers, is taken whole', async () => {
  const { token } = await server.enrol();
  const sessions = times(50, place => {
    const session = lesson({ at: NOON - DAY + place * 2 * MINUTE, outcomes: [right(1, 1)] });
    const answers = times(1000, turn => ({ ...session.answers[0], ...refOf(place * 100 + turn) }));
    return { ...session, answers };
  });
  const body = JSON.stringify({ timezone: 'UTC', cursor: 0, sessions, marks: [], plans: [] });
  expect((await sendRaw(server, 'sync', { token, body })).body.changes.totalXp).toBe(
    50 * 10_020 + 30,
  );
});
