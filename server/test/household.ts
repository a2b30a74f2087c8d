import { DAY, HOUR } from '@ayah-grove/core/progress';
import { markOf, right, sessionOf, wrong } from '../../core/test/study';
import { outcomeOf } from './client';
import { groupOf } from './groups';
import { receiptFor } from './receipts';
import { NOON, type TestServer } from './testServer';

/** Two people who have used every feature, so that each table holds rows of Amina's. */
export async function fillEveryTable(server: TestServer) {
  const amina = await server.signIn({ email: 'amina@example.com', name: 'آمنة' });
  const bilal = await server.signIn({ email: 'bilal@example.com', name: 'Bilal' });
  const outcomes = [wrong(112, 1), right(112, 1), right(112, 2)];
  for (const account of [amina, bilal]) {
    await account.call('updateProfile', { body: { leaderboardOptIn: true } });
    await account.sync({
      sessions: [DAY, HOUR].map(ago =>
        sessionOf({ at: NOON - ago, seconds: 600, outcomes, kind: 'lesson' }),
      ),
      marks: [markOf([{ type: 'surah', number: 1 }], NOON - DAY)],
      plans: [{ scope: { type: 'juz', number: 30 }, openedAt: NOON - DAY }],
    });
  }
  const group = await groupOf(amina, bilal);
  await amina.call('sendNudge', group.at(bilal));
  await bilal.call('sendNudge', group.at(amina));
  await amina.call('redeemReceipt', receiptFor('bought-by-amina', NOON + 30 * DAY));
  await outcomeOf(amina.call('joinGroup', { body: { code: '22222222' } }));
  await server.api.call('requestCode', { body: { email: amina.email } });
  return { amina, bilal, group };
}

/** The rows of every table that the catalogue lists, so that a new table cannot be overlooked. */
export async function everyRow(server: TestServer): Promise<Record<string, object[]>> {
  const tables = await server.rows(
    "select tablename from pg_tables where schemaname = 'public' order by 1",
  );
  const rows = {};
  for (const { tablename } of tables) rows[tablename] = await server.rows(`table ${tablename}`);
  return rows;
}
