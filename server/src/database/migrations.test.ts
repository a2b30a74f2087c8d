import { readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { DAY } from '@ayah-grove/core/progress';
import { expect, onTestFinished, test } from 'vitest';
import { sessionOf, wrong } from '../../../core/test/study';
import { createThrowawayDatabase } from '../../../dev/backend/database';
import { inboxOf } from '../../test/groups';
import { NOON, startTestServer } from '../../test/testServer';
import { closeDatabase, migrateDatabase, openDatabase } from './database';

const RELEASES = new URL('../../test/releases/', import.meta.url);
const snapshots = Object.values(
  import.meta.glob('../../migrations/meta/*_snapshot.json', { eager: true, import: 'default' }),
);

test('the migrations build the tables that the code declares', async () => {
  const { generateDrizzleJson, generateMigration } = createRequire(import.meta.url)(
    'drizzle-kit/api',
  );
  const tables = Object.assign(
    {},
    ...Object.values(import.meta.glob('../*/tables.ts', { eager: true })),
  );
  const declared = generateDrizzleJson(tables, undefined, undefined, 'snake_case');
  expect(await generateMigration(snapshots.at(-1), declared)).toEqual([]);
});

test('servers that start together on an empty database migrate it once', async () => {
  const empty = await createThrowawayDatabase();
  const databases = [1, 2, 3, 4].map(() => openDatabase(empty.url));
  onTestFinished(() => Promise.all(databases.map(closeDatabase)).then(empty.drop));
  await Promise.all(databases.map(migrateDatabase));
  const { rows } = await databases[0].execute('table drizzle.__drizzle_migrations');
  expect(rows).toHaveLength(snapshots.length);
});

test.each(readdirSync(RELEASES))(
  'the database of release %s migrates, opens and goes on',
  async file => {
    const dump = readFileSync(new URL(file, RELEASES), 'utf8');
    const server = await startTestServer({}, {}, database => database.$client.query(dump));
    onTestFinished(server.stop);

    const amina = await server.signIn({ email: 'amina@example.com' });
    const { cursor, ...reply } = await amina.sync();
    expect(reply).toMatchObject({
      profile: { displayName: 'آمنة', premiumUntil: NOON + 30 * DAY },
      changes: {
        totalXp: 140,
        streak: { currentStreak: 2 },
        verses: [{ state: 'weak', mistakeCount: 2 }, { state: 'learning' }],
        days: [{ date: '2027-03-09' }, { date: '2027-03-10' }],
        mistakes: [{ given: 'قَالَ' }, { given: 'قَالَ' }],
        marks: [{ scopes: [{ type: 'surah', number: 1 }] }],
        plans: [{ scope: { type: 'juz', number: 30 } }],
      },
    });
    expect((await amina.call('listGroups', {})).groups).toMatchObject([
      { role: 'owner', memberNames: ['آمنة', 'Bilal'] },
    ]);
    expect(await inboxOf(amina)).toMatchObject([{ kind: 'nudge' }]);
    expect((await amina.call('getLeaderboard', { params: { period: 'weekly' } })).me.xp).toBe(140);

    // A late session makes the server replay the answers and shares that the release stored.
    const late = sessionOf({
      id: crypto.randomUUID(),
      at: NOON - DAY,
      seconds: 5,
      outcomes: [wrong(112, 1)],
    });
    expect((await amina.sync({ cursor, sessions: [late] })).changes).toMatchObject({
      verses: [{ mistakeCount: 3, correctStreak: 1 }],
      days: [{ seconds: 605 }],
    });
  },
);
