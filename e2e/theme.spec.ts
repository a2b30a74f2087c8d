import type { Page } from '@playwright/test';
import { STACK_ROUTES, TAB_ROUTES } from '../mobile/src/navigation/routes';
import { palettes } from '../mobile/src/theme/palette';
import { channelsOf, luminance } from '../mobile/test/contrast';
import { expect, test } from './support';
import { enlargeText } from './support/textSize';
import { fillIn, openSurah } from './support/play';
import { colourFaults, faultsOn, fill, layoutFaults, stillness, tap, TOUR, walk } from './tour';

const SMALL_PHONE = { width: 320, height: 568 };
const TABLET = { width: 820, height: 1180 };

const rgb = (hex: string): string => `rgb(${channelsOf(hex).join(', ')})`;

test('the tour leaves out no route', () => {
  const routes = Object.keys({ ...STACK_ROUTES, ...TAB_ROUTES });
  expect(new Set(TOUR.flatMap(leg => leg.routes))).toEqual(new Set(routes));
});

// Each phone is set against the app's choice, which must win.
const PHONES = [
  {
    title: 'acceptance 12: dark, on a small phone',
    theme: 'dark',
    colorScheme: 'light',
    viewport: SMALL_PHONE,
  },
  { title: 'light, on a tablet', theme: 'light', colorScheme: 'dark', viewport: TABLET },
] as const;

for (const { title, theme, ...phone } of PHONES) {
  test.describe(title, () => {
    for (const leg of TOUR) {
      test(leg.name, async ({ world }) => {
        const seen = await walk(
          leg,
          world,
          { ...phone, preferences: { theme } },
          async (page, stop) => {
            expect.soft(await faultsOn(page, theme), stop).toEqual([]);
          },
        );
        expect(seen).toEqual(new Set(leg.routes));
      });
    }
  });
}

test.describe('text at 200% with reduced motion, on a small phone', () => {
  test('body text doubles, and the pinned button grows less', async ({ world }) => {
    const page = await world.open();
    await enlargeText(page);
    await expect(page.getByText('Memorise the Quran')).toHaveCSS('font-size', '32px');
    await expect(page.getByText('Sign in', { exact: true })).toHaveCSS('font-size', '20.8px');
  });

  for (const leg of TOUR) {
    test(leg.name, async ({ world }) => {
      const phone = {
        viewport: SMALL_PHONE,
        reducedMotion: 'reduce',
        prepare: enlargeText,
      } as const;
      await walk(leg, world, phone, async (page, stop) => {
        expect.soft(await layoutFaults(page), stop).toEqual([]);
      });
    });
  }
});

/** Opens the app again, and gives the luminance of the brightest frame that Chromium painted. */
async function brightestFrameOfStart(page: Page): Promise<number> {
  const home = page.getByText('Start your first surah');
  await home.waitFor();
  const frames: string[] = [];
  const camera = await page.context().newCDPSession(page);
  camera.on('Page.screencastFrame', ({ data, sessionId }) => {
    frames.push(data);
    camera.send('Page.screencastFrameAck', { sessionId }).catch(() => undefined);
  });
  await camera.send('Page.startScreencast', { format: 'png', maxHeight: 64 });
  await page.reload();
  await home.waitFor();
  await stillness(page);
  await camera.detach();
  expect(frames.length).toBeGreaterThan(1);

  const meanColours = await page.evaluate(
    pngs =>
      Promise.all(
        pngs.map(async png => {
          const picture = await (await fetch(`data:image/png;base64,${png}`)).blob();
          const dot = await createImageBitmap(picture, {
            resizeWidth: 1,
            resizeHeight: 1,
            resizeQuality: 'high',
          });
          const canvas = new OffscreenCanvas(1, 1).getContext('2d')!;
          canvas.drawImage(dot, 0, 0);
          return [...canvas.getImageData(0, 0, 1, 1).data];
        }),
      ),
    frames,
  );
  return Math.max(...meanColours.map(luminance));
}

test('a dark start on a light phone paints no light frame', async ({ world }) => {
  const as = await world.account();
  const dark = await world.open({ as, colorScheme: 'light', preferences: { theme: 'dark' } });
  // A frame can slip past the camera, so every state of the page is checked as well.
  await dark.addInitScript(light => {
    new MutationObserver(() => {
      const fills = [...document.querySelectorAll('*')].map(
        one => getComputedStyle(one).backgroundColor,
      );
      if (fills.includes(light)) console.error('The light canvas was drawn.');
    }).observe(document, { childList: true, subtree: true, attributes: true });
  }, rgb(palettes.light.canvas));
  expect(await brightestFrameOfStart(dark)).toBeLessThan(0.1);

  const light = await world.open({ as, colorScheme: 'light' });
  expect(await brightestFrameOfStart(light), 'the camera sees a light start').toBeGreaterThan(0.3);
});

test('the choice of theme applies at once and outlives a sign-out and a restart', async ({
  world,
}) => {
  const page = await world.open({ as: await world.account(), colorScheme: 'light' });
  await tap(page, 'Settings');
  await tap(page, 'Dark', 'radio');
  await expect.poll(() => colourFaults(page, 'dark')).toEqual([]);
  await tap(page, 'Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await page.getByText('New here?').waitFor();
  await page.reload();
  await tap(page, 'Sign in');
  await expect(page.getByRole('main')).toHaveCSS('background-color', rgb(palettes.dark.canvas));
});

test('the app follows a phone that turns dark during a question, and keeps the answer', async ({
  world,
}) => {
  const page = await world.open({ as: await world.account(), colorScheme: 'light' });
  await openSurah(page, 112);
  await tap(page, 'Start exercises');
  await fillIn(page);
  expect(await colourFaults(page, 'dark')).not.toEqual([]);

  await page.emulateMedia({ colorScheme: 'dark' });
  await expect.poll(() => colourFaults(page, 'dark')).toEqual([]);
  await tap(page, 'Check');
  await expect(page.getByTestId('feedback-right')).toBeVisible();
});

test('a keyboard leaves the field, its error and the button in view', async ({ world }) => {
  const page = await world.open({ viewport: SMALL_PHONE });
  await tap(page, 'Sign in');
  await fill(page, 'Email address', 'amina@');
  // A keyboard takes the foot of the screen, as this does.
  await page.setViewportSize({ ...SMALL_PHONE, height: 308 });
  await page.keyboard.press('Enter');
  for (const role of ['textbox', 'alert'] as const) {
    await expect(page.getByRole(role)).toBeInViewport({ ratio: 1 });
  }
  await expect(page.getByRole('button', { name: 'Send code' })).toBeInViewport({ ratio: 1 });
});

test('controls work by keyboard and show where the focus is', async ({ world }) => {
  const page = await world.open({ as: await world.account() });
  await page.getByRole('tab', { name: 'Learn' }).press('Space');
  await page.getByRole('textbox', { name: 'Search' }).waitFor();
  await page.getByRole('tab', { name: 'Home' }).press('Enter');
  await stillness(page);
  await page.keyboard.press('Shift+Tab');
  await expect(page.locator(':focus'), 'a covered tab takes no focus').toHaveText(
    'Start your first surah',
  );

  await page.getByRole('button', { name: 'Settings' }).press('Enter');
  const translation = page.getByRole('switch', { name: 'Translation' });
  await page.getByRole('switch', { name: 'Transliteration' }).press('Tab');
  await expect(translation).toBeFocused();
  await expect(translation).not.toHaveCSS('outline-style', 'none');
  await page.keyboard.press('Space');
  await expect(translation).not.toBeChecked();
  await page.keyboard.press('Enter');
  await expect(translation).toBeChecked();

  const level = page.getByRole('button', { name: 'Level' });
  await level.press('Space');
  await expect(page.getByRole('dialog').locator(':focus')).toHaveAccessibleName('Close');
  await page.keyboard.press('Escape');
  await expect(level).toBeFocused();
});

for (const [reducedMotion, property, pressed] of [
  ['no-preference', 'transform', 'matrix(0.97, 0, 0, 0.97, 0, 0)'],
  ['reduce', 'opacity', '0.7'],
] as const) {
  test(`a press shows by ${property} when reduced motion is "${reducedMotion}"`, async ({
    world,
  }) => {
    const page = await world.open({ reducedMotion });
    await page.getByRole('button').hover();
    await page.mouse.down();
    await expect(page.getByRole('button')).toHaveCSS(property, pressed);
  });
}
