import { DAY, HOUR, localDate, scopeStanding, streakOn } from '@ayah-grove/core/progress';
import { expect, test } from 'vitest';
import { BACKEND_NAMES, onStage, type Stage } from '../test/stage';
import { openAccount } from './account';
import { FAMILY } from './family';
import { seedFamily } from './seed';

async function seed(stage: Stage, timezone = 'UTC') {
  await seedFamily(person => openAccount(stage, { ...person, timezone }));
  return Promise.all(
    FAMILY.map(async person => {
      const account = await openAccount(stage, { ...person, timezone });
      const progress = await account.sync();
      const streak = streakOn(progress.streak, localDate(stage.now(), timezone));
      const { groups } = await account.call('listGroups', {});
      return { progress, streak, groups, premiumUntil: account.profile.premiumUntil };
    }),
  );
}

test.each(BACKEND_NAMES)('seeding %s again adds only the days since', backend =>
  onStage(backend, async stage => {
    const first = await seed(stage);
    const [learner, hafiz] = first;
    expect(first.map(({ streak }) => streak)).toEqual([21, 13, 6]);
    const juzAmma = { type: 'juz', number: 30 } as const;
    expect(scopeStanding(learner!.progress, juzAmma).memorised).toBeGreaterThan(50);
    expect(learner!.progress.mistakes.length).toBeGreaterThan(10);
    expect(scopeStanding(hafiz!.progress, juzAmma).memorised).toBe(564);
    expect(hafiz!.premiumUntil).toBeGreaterThan(stage.now());
    expect(learner!.groups).toMatchObject([{ role: 'owner', memberCount: 3 }]);

    stage.clock.now += HOUR;
    expect(await seed(stage)).toEqual(first);

    stage.clock.now += 2 * DAY;
    for (const [place, later] of (await seed(stage)).entries()) {
      const { progress, streak, groups } = first[place]!;
      expect(later).toMatchObject({ streak: streak + 2, groups });
      expect(later.progress.days.slice(0, -2)).toEqual(progress.days);
      expect(later.progress.marks).toEqual(progress.marks);
    }
  }),
);

test('just after midnight, nobody has studied yet and every streak stands', () =>
  onStage('the in-memory API', async stage => {
    stage.clock.now = Date.parse('2027-03-15T00:10:00-07:00');
    const family = await seed(stage, 'America/Los_Angeles');
    expect(family.map(({ streak }) => streak)).toEqual([21, 12, 5]);
    for (const { progress } of family) expect(progress.days.at(-1)!.date).toBe('2027-03-14');
  }));
