import { HOUR } from '@ayah-grove/core/progress';
import type { Page } from '@playwright/test';
import { missed } from '../../core/test/mistakes';
import { sessionOf } from '../../core/test/study';
import type { Person } from '../../dev/accounts/account';
import type { PhoneOptions } from './phone';
import type { World } from './world';

let people = 0;

/** A new learner who once missed this word, on the first question of its revision: that one gap. */
export async function reviseWord(
  world: World,
  [surah, ayah, wordIndex]: readonly [number, number, number],
  { level, ...phone }: PhoneOptions & Pick<Person, 'level'> = {},
): Promise<Page> {
  const as = await world.account({ email: `learner${++people}@example.com`, level });
  const outcomes = [missed(surah, ayah, wordIndex)];
  await as.sync({ sessions: [sessionOf({ at: world.server.now() - HOUR, outcomes })] });

  const page = await world.open({ as, ...phone });
  await page.getByRole('button', { name: /^Revise weak verses/ }).click();
  await page.getByTestId(`gap-${wordIndex}`).waitFor();
  return page;
}
