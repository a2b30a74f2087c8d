import type { Page } from '@playwright/test';

/**
 * Doubles all text from now on. A browser has no text-size setting that the app can read, so this
 * is harsher than a phone at 200%: no layout stacks for it, and no text stops growing early.
 */
export async function doubleText(page: Page): Promise<void> {
  await page.addStyleTag({ content: '[dir="auto"]:not([dir="auto"] *) { zoom: 2 }' });
}
