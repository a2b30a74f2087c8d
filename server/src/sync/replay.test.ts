import {
  applyChanges,
  applyWork,
  earningsOf,
  MINUTE,
  NO_PROGRESS,
  weekOf,
  XP,
  type Progress,
} from '@ayah-grove/core/progress';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { anyOutcome, sessionOf } from '../../../core/test/study';
import { times } from '../../test/client';
import { serverForTests } from '../../test/serverForTests';

const server = await serverForTests();

// A few instants around the start of a UTC week, so that ties and moving bonuses are common.
const MONDAY = Date.UTC(2027, 2, 8);
const anyInstant = fc.constantFrom(
  ...[-1500, -20, -10, -5, 0, 5, 10, 1500].map(at => MONDAY + at * MINUTE),
);
const anyId = fc.noShrink(fc.noBias(fc.uuid({ version: 4 })));
const anyScope = fc.constantFrom(
  { type: 'surah', number: 112 },
  { type: 'juz', number: 30 },
  { type: 'surah', number: 30 },
);

const anySession = fc
  .record({
    id: anyId,
    at: anyInstant,
    seconds: fc.constantFrom(0, 200, 300, 600),
    outcomes: fc.array(anyOutcome, { maxLength: 6 }),
    kind: fc.constantFrom('lesson', 'revision'),
    goalMin: fc.constantFrom(5, 10),
    zone: fc.constantFrom('UTC', 'Asia/Karachi', 'America/Toronto'),
  })
  .map(sessionOf);
const anyMark = fc.record({
  id: anyId,
  scopes: fc.array(anyScope, { minLength: 1, maxLength: 2 }),
  known: fc.boolean(),
  markedAt: anyInstant,
});
const anyWork = fc.record({
  sessions: fc.array(anySession, { maxLength: 3 }),
  marks: fc.array(anyMark, { maxLength: 2 }),
  plans: fc.array(fc.record({ scope: anyScope, openedAt: anyInstant }), { maxLength: 2 }),
});

const together = works => ({
  sessions: works.flatMap(work => work.sessions),
  marks: works.flatMap(work => work.marks),
  plans: works.flatMap(work => work.plans),
});
const compact = (progress: Progress) => ({
  ...progress,
  answered: progress.answered.filter(Boolean),
});

const newDevice = () => ({ cursor: 0, progress: NO_PROGRESS });

async function syncDevice(account, device, work = {}) {
  const { cursor, whole, changes } = await account.sync({ ...work, cursor: device.cursor });
  device.progress = applyChanges(whole ? NO_PROGRESS : device.progress, changes);
  device.cursor = cursor;
}

async function expectCleanReplay(account, devices, work) {
  const clean = applyWork(NO_PROGRESS, work);
  for (const device of [...devices, newDevice()]) {
    await syncDevice(account, device);
    expect(compact(device.progress)).toEqual(compact(clean));
  }

  const bonuses = clean.days.flatMap(({ metAt }) =>
    metAt === null ? [] : [{ at: metAt, xp: XP.goal }],
  );
  const boards = clean.totalXp ? { 'all-time': clean.totalXp } : {};
  for (const { at, xp } of [...work.sessions.flatMap(earningsOf), ...bonuses]) {
    boards[weekOf(at)] = (boards[weekOf(at)] ?? 0) + xp;
  }
  const scores = await server.rows(
    'select * from scores where user_id = $1 and xp <> 0',
    account.id,
  );
  expect(Object.fromEntries(scores.map(({ board, xp }) => [board, xp]))).toEqual(boards);
}

test('work in any order of arrival, with lost replies, ends as one clean replay', async () => {
  const anyCall = fc.record({ work: anyWork, device: fc.nat(1), replyLost: fc.boolean() });
  await fc.assert(
    fc.asyncProperty(fc.array(anyCall, { minLength: 2, maxLength: 7 }), async calls => {
      const account = await server.enrol();
      const devices = times(2, newDevice);
      for (const { work, device, replyLost } of calls) {
        if (replyLost)
          await account.sync({ ...together([work, work]), cursor: devices[device].cursor });
        await syncDevice(account, devices[device], work);
      }
      await expectCleanReplay(account, devices, together(calls.map(call => call.work)));
    }),
    { seed: 114, numRuns: 60 },
  );
});

test('devices that sync at the same time end as one clean replay', async () => {
  const account = await server.enrol();
  const devices = times(4, newDevice);
  const works = fc.sample(anyWork, { seed: 30, numRuns: 40 });
  const waiting = [...works];
  await Promise.all(
    devices.map(async device => {
      while (waiting.length > 0) await syncDevice(account, device, waiting.pop());
    }),
  );
  await expectCleanReplay(account, devices, together(works));
});
