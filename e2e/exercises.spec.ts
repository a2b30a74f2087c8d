import { getVerse } from '@ayah-grove/core/quran';
import type { Locator, Page } from '@playwright/test';
import { expect, test } from './support';
import { enlargeText } from './support/textSize';
import {
  answer,
  button,
  feedbackOn,
  fillIn,
  goOn,
  openSurah,
  playToSummary,
  trayOn,
} from './support/play';
import { reviseWord } from './support/weakWord';

const boxOf = async (locator: Locator) => (await locator.boundingBox())!;
const verseOn = (page: Page): Locator => page.getByTestId('question');
/** The Arabic words inside something, without signs and verse numbers. */
const wordsIn = (area: Locator): Locator => area.locator('[lang="ar"]', { hasText: /[ء-ي]/ });
const lefts = (all: Locator): Promise<number[]> =>
  all.evaluateAll(elements => elements.map(element => element.getBoundingClientRect().left));

async function reachTiles(page: Page): Promise<void> {
  while (!(await trayOn(page).isVisible())) {
    await answer(page);
    await goOn(page);
  }
}

/** The words whose ink, as the font really draws it, reaches outside the box they stand in. */
const spillingFrom = (boxes: Locator): Promise<string[]> =>
  boxes.evaluateAll(elements =>
    elements.flatMap(element => {
      const word = element.querySelector('[lang="ar"]')!;
      const pen = document.createElement('canvas').getContext('2d')!;
      pen.font = getComputedStyle(word).font;
      const ink = pen.measureText(word.textContent);
      const line = new Range();
      line.selectNodeContents(word);
      const { left, top } = line.getBoundingClientRect();
      const baseline = top + ink.fontBoundingBoxAscent;
      const box = element.getBoundingClientRect();
      const fits =
        baseline - ink.actualBoundingBoxAscent >= box.top &&
        baseline + ink.actualBoundingBoxDescent <= box.bottom &&
        left - ink.actualBoundingBoxLeft >= box.left &&
        left + ink.actualBoundingBoxRight <= box.right;
      return fits ? [] : word.textContent;
    }),
  );

test.describe('drawing the text', () => {
  test('every dot and vowel of 2:219 lies inside its option or tile', async ({ world }) => {
    const { readings } = getVerse(2, 219);
    const preferences = { showTransliteration: false };
    const page = await reviseWord(world, [2, 219, readings.indexOf('yubayyinu')], { preferences });
    await expect(page.getByRole('radio')).toHaveCount(4);
    expect(await spillingFrom(page.getByRole('radio'))).toEqual([]);
    await reachTiles(page);
    while (await trayOn(page).isVisible()) {
      expect(await spillingFrom(page.getByRole('checkbox'))).toEqual([]);
      await fillIn(page);
      await button(page, 'Check').click();
    }
  });

  test('verse markers hold their digits, in order', async ({ world }) => {
    for (const [surah, ayah, digits] of [
      [78, 10, '\u0661\u0660'],
      [2, 255, '\u0662\u0665\u0665'],
    ] as const) {
      const marker = verseOn(await reviseWord(world, [surah, ayah, 1])).getByTestId('verse-marker');
      await expect(marker).toHaveText(digits);
      expect(await spillingFrom(marker)).toEqual([]);
    }
  });

  test('1:2 has its first gap at the right and its last at the left, and a miss is tinted whole', async ({
    world,
  }) => {
    const { words } = getVerse(1, 2);
    const page = await reviseWord(world, [1, 2, 3], { reducedMotion: 'reduce' });
    const shown = wordsIn(verseOn(page));
    expect((await boxOf(page.getByTestId('gap-3'))).x).toBeLessThan(
      Math.min(...(await lefts(shown))),
    );

    await answer(page, { wrongly: true });
    const tinted = verseOn(page).getByTestId('tint-slip').locator('..');
    await expect(shown).toHaveText(words);
    await expect(wordsIn(tinted)).toHaveText([words[3]!]);
    expect(await spillingFrom(tinted)).toEqual([]);

    await goOn(page);
    expect((await boxOf(page.getByTestId('gap-0'))).x).toBeGreaterThan(
      Math.max(...(await lefts(shown))),
    );
  });

  for (const locale of ['en-GB', 'ar-SA']) {
    test(`tiles fill from the right on a phone set to ${locale}`, async ({ world }) => {
      const page = await reviseWord(world, [112, 1, 3], { locale });
      await reachTiles(page);
      await fillIn(page);
      const places = await lefts(trayOn(page).getByRole('button'));
      expect(places).toHaveLength(3);
      expect(places).toEqual([...places].sort((a, b) => b - a));
    });
  }

  test('2:282 at 320 wide with text at 200% shows every word whole, and can be answered', async ({
    world,
  }) => {
    const page = await reviseWord(world, [2, 282, 70], { viewport: { width: 320, height: 640 } });
    await enlargeText(page);
    await answer(page);
    const words = wordsIn(verseOn(page));
    await expect(words).toHaveText(getVerse(2, 282).words);
    const broken = await words.evaluateAll(elements =>
      elements.flatMap(element => {
        const text = new Range();
        text.selectNodeContents(element);
        const { left, right } = text.getBoundingClientRect();
        return left < 0 || right > innerWidth || text.getClientRects().length > 1
          ? element.textContent
          : [];
      }),
    );
    expect(broken).toEqual([]);

    await goOn(page);
    await reachTiles(page);
    await fillIn(page);
    await expect(button(page, 'Check')).toBeInViewport({ ratio: 1 });
  });
});

test.describe('answering', () => {
  test('a tile added and removed ten times, then a double tap on Check, make one answer', async ({
    world,
  }) => {
    const page = await reviseWord(world, [112, 1, 3]);
    await reachTiles(page);
    const tiles = page.getByRole('checkbox');
    const before = await tiles.allInnerTexts();
    await tiles.first().click({ clickCount: 20 });
    await expect(trayOn(page).getByRole('button')).toHaveCount(0);
    expect(await tiles.allInnerTexts()).toEqual(before);

    await fillIn(page);
    // However slow this machine is, the two taps come within one instant.
    await page.clock.pauseAt(world.server.now() + 10_000);
    await button(page, 'Check').dblclick();
    await page.clock.resume();
    await expect(feedbackOn(page)).toContainText('+10 XP');
    await goOn(page);
    await expect(page.getByTestId('score')).toContainText('3 of 3 right+30 XP');
  });

  test('a wrong phrase of 2:255 is logged when the learner leaves in mid-verse', async ({
    world,
  }) => {
    const page = await reviseWord(world, [2, 255, 3]);
    await reachTiles(page);
    await fillIn(page, { wrongly: true });
    for (const name of ['Check', 'Close', 'Leave']) await button(page, name).click();

    await page.getByRole('tab', { name: 'Insights' }).click();
    // `reviseWord` seeds the first mistake.
    await expect(page.getByRole('button', { name: '2:255' })).toContainText('2 mistakes');
  });

  test('typing takes ordinary spelling, and Latin letters get a hint and the options', async ({
    world,
  }) => {
    const page = await reviseWord(world, [1, 2, 3]);
    await button(page, 'Type instead').click();
    const field = page.getByRole('textbox');
    await page.keyboard.type('alamin\n');
    await expect(page.getByRole('alert')).toContainText('Type in Arabic');
    await expect(page.getByRole('radio')).toHaveCount(4);

    // What an open keyboard leaves of a small phone.
    await page.setViewportSize({ width: 320, height: 330 });
    await field.fill('العالمين');
    await expect(field).toBeInViewport({ ratio: 1 });
    await expect(button(page, 'Check')).toBeInViewport({ ratio: 1 });
    await field.press('Enter');
    await expect(page.getByTestId('feedback-right')).toBeVisible();

    await goOn(page);
    await expect(field).toBeFocused();
    await page.keyboard.type('الحمد\nالعالمین\n');
    await expect(page.getByTestId('feedback-right')).toBeVisible();
  });

  test('someone who cannot read Arabic finishes Al-Fatihah by the readings', async ({ world }) => {
    const page = await world.open({ as: await world.account() });
    await openSurah(page, 1);
    await button(page, 'Start exercises').click();
    await playToSummary(page, { byReading: true });
    await expect(page.getByTestId('score')).toContainText('21 of 21 right');
    await expect(page.getByRole('img', { name: 'was New, now Memorised' })).toHaveCount(7);
  });
});

test.describe('access', () => {
  test('a whole lesson can be done by keyboard alone', async ({ world }) => {
    const page = await world.open({ as: await world.account(), reducedMotion: 'reduce' });
    async function press(control: Locator): Promise<void> {
      for (let tabs = 0; !(await control.evaluate(element => element.matches(':focus'))); tabs++) {
        expect(tabs, 'presses of Tab').toBeLessThan(25);
        await page.keyboard.press('Tab');
      }
      await page.keyboard.press('Space');
    }
    await openSurah(page, 108);
    for (const name of [
      'Reveal verse 2',
      'Cover and recite verse 2',
      'Next word',
      'Start exercises',
    ]) {
      await press(button(page, name));
    }
    await playToSummary(page, { press, misses: (_, position) => position === 0 });
    await press(button(page, 'Back to Home'));
    await expect(page.getByText('110 XP', { exact: true })).toBeVisible();
  });

  test('a screen reader gets 112:1 in order, the gap without its word, and each result', async ({
    world,
  }) => {
    const { words, readings } = getVerse(112, 1);
    const [qul, huwa, allahu, ahad] = words.map((word, index) => `${word} ${readings[index]}`);
    const page = await reviseWord(world, [112, 1, 1]);
    const heard = async () => (await verseOn(page).ariaSnapshot()).split('\n');
    expect(await heard()).toEqual([
      `- text: ${qul}`,
      '- button "Gap, empty"',
      `- text: ${allahu} ${ahad}`,
    ]);
    await answer(page, { wrongly: true });
    await expect(page.getByRole('alert')).toContainText('Not quite');

    await goOn(page);
    await reachTiles(page);
    expect(await heard()).toEqual([`- text: ${qul}`, '- group "Your answer"']);
    await fillIn(page);
    expect((await heard()).join().match(/(?<=Take back )[^"]+/g)).toEqual([huwa, allahu, ahad]);
    await button(page, 'Check').click();
    await expect(page.getByRole('alert')).toContainText('+10 XP');
  });
});
