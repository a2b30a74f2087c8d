// Remakes the README's strip from the running app: `npm run screenshots`.
import type { Page } from '@playwright/test';
import { palettes, type Scheme } from '../mobile/src/theme/palette';
import { addHistory } from '../dev/accounts/history';
import { answer, goOn, openSurah, questionOn } from './support/play';
import { withWorld } from './support/world';
import { stillness, tap } from './tour';

const FILE = 'docs/screenshots.png';
const PHONE = { width: 390, height: 800 };
const SHOWN_WIDTH = 300;
const SATURDAY = '2027-03-13T10:00:00Z';

await withWorld(async world => {
  const { learner } = await world.family();
  await learner.buyPremium();
  await addHistory(learner, { surah: 96, ayah: 7, minutes: 7 });
  const open = (theme: Scheme) =>
    world.open({ as: learner, preferences: { theme }, viewport: PHONE, deviceScaleFactor: 2 });

  const pictures: string[] = [];
  async function shoot(page: Page): Promise<void> {
    await stillness(page);
    pictures.push((await page.screenshot()).toString('base64'));
  }

  const light = await open('light');
  await light.getByText('Due for revision').waitFor();
  await shoot(light);
  await openSurah(light, 1);
  await shoot(light);
  await tap(light, 'Start exercises');
  await answer(light);
  await goOn(light);
  await answer(light, { wrongly: true });
  await shoot(light);

  const dark = await open('dark');
  await openSurah(dark, 1);
  await tap(dark, 'Start exercises');
  while ((await questionOn(dark)).type === 'fill_gap') {
    await answer(dark);
    await goOn(dark);
  }
  const { verse, indexes } = await questionOn(dark);
  await dark.getByRole('checkbox', { name: verse.words[indexes[0]!] }).click();
  await shoot(dark);
  await dark.reload();
  await tap(dark, 'Insights', 'tab');
  await shoot(dark);

  const strip = await world.install({ viewport: { width: 1920, height: 1080 } });
  await strip.setContent(`
    <style>
      div { display: inline-flex; gap: 16px }
      img { width: ${SHOWN_WIDTH}px; border-radius: 24px; border: 1px solid ${palettes.light.edge} }
    </style>
    <div>${pictures.map(png => `<img src="data:image/png;base64,${png}">`).join('')}</div>`);
  await strip.locator('div').screenshot({ path: FILE, omitBackground: true });
  console.log(`Wrote ${FILE}`);
}, SATURDAY);
