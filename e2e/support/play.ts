// A learner who knows the Quran, answering from what the screen shows.
import { getSurah, getVerse, heardAs, type Verse } from '@ayah-grove/core/quran';
import { expect, type Locator, type Page } from '@playwright/test';

export interface Asked {
  verse: Verse;
  type: 'fill_gap' | 'complete_verse';
  /** The words that the gaps, or the phrase in hand, wait for. */
  indexes: number[];
}

export interface Manner {
  /** Gets the first gap or the first phrase wrong. */
  wrongly?: boolean;
  /** Goes by the readings, as someone who cannot read Arabic does. */
  byReading?: boolean;
  /** By default a click. */
  press?: (control: Locator) => Promise<void>;
}

const click = (control: Locator): Promise<void> => control.click();

export const button = (page: Page, name: string): Locator =>
  page.getByRole('button', { name, exact: true });
export const feedbackOn = (page: Page): Locator => page.getByTestId(/^feedback-/);
export const trayOn = (page: Page): Locator => page.getByTestId(/^tray-/);

/** From any tab to the Lesson screen of a surah's next lesson. */
export async function openSurah(page: Page, surah: number): Promise<void> {
  await page.getByRole('tab', { name: 'Learn' }).click();
  await page.getByRole('textbox', { name: 'Search' }).fill(String(surah));
  await page.getByRole('button', { name: `${getSurah(surah).name}, surah ${surah}` }).click();
  await button(page, 'Start exercises').waitFor();
}

export async function questionOn(page: Page): Promise<Asked> {
  const blanks = page.getByTestId(/^(gap|tray)-/);
  await blanks.first().waitFor();
  const ids = await blanks.evaluateAll(all => all.map(one => one.dataset.testid).join());
  const reference = await page.getByTestId('reference').innerText();
  const [surah, ayah] = reference.match(/\d+/g)!.map(Number);
  const verse = getVerse(surah!, ayah!);
  const numbers = ids.match(/\d+/g)!.map(Number);
  if (ids.startsWith('gap')) return { verse, type: 'fill_gap', indexes: numbers };
  const [from, to] = numbers;
  return { verse, type: 'complete_verse', indexes: [...verse.words.keys()].slice(from, to! + 1) };
}

/** Fills every gap, or the phrase in hand, and stops before Check. */
export async function fillIn(
  page: Page,
  { wrongly, byReading, press = click }: Manner = {},
): Promise<Asked> {
  const asked = await questionOn(page);
  const { verse, type, indexes } = asked;
  const choices = page.getByRole(type === 'fill_gap' ? 'radio' : 'checkbox', { checked: false });
  for (const index of indexes) {
    const faces = (await choices.allInnerTexts()).map(text => text.split('\n'));
    const place = faces.findIndex(([word, reading]) => {
      if (wrongly && index === indexes[0]) return heardAs(word!) !== heardAs(verse.words[index]!);
      return byReading ? reading === verse.readings[index] : word === verse.words[index];
    });
    // A wrong start may have used up a tile that is needed later.
    await press(choices.nth(Math.max(place, 0)));
  }
  return asked;
}

/** Answers the question on screen, phrase by phrase if need be, and leaves its feedback showing. */
export async function answer(page: Page, manner: Manner = {}): Promise<Asked> {
  const { press = click, wrongly } = manner;
  const asked = await fillIn(page, manner);
  await press(button(page, 'Check'));
  const isMidVerse = wrongly
    ? (await feedbackOn(page).innerText()).includes('then go on')
    : await trayOn(page).isVisible();
  if (isMidVerse) {
    if (wrongly) await press(button(page, 'Continue'));
    await answer(page, { ...manner, wrongly: false });
  }
  await feedbackOn(page).waitFor();
  return asked;
}

/** Leaves the feedback. False if that was the last question, and the Summary shows. */
export async function goOn(page: Page, press = click): Promise<boolean> {
  await press(button(page, 'Continue'));
  await feedbackOn(page).waitFor({ state: 'hidden' });
  const question = page.getByTestId('question');
  await question.or(button(page, 'Back to Home')).waitFor();
  return question.isVisible();
}

/** Plays from the question on screen to the Summary, and gives what was asked. */
export async function playToSummary(
  page: Page,
  { misses, ...manner }: Manner & { misses?: (asked: Asked, position: number) => boolean } = {},
): Promise<Asked[]> {
  const all: Asked[] = [];
  do {
    const wrongly = misses?.(await questionOn(page), all.length);
    all.push(await answer(page, { ...manner, wrongly }));
    await expect(page.getByTestId(wrongly ? 'feedback-wrong' : 'feedback-right')).toBeVisible();
  } while (await goOn(page, manner.press));
  return all;
}
