import type { Locator, Page } from '@playwright/test';
import { STORE_MODES, type StoreMode } from '../../dev/standIns/billing';

export const panelOf = (page: Page): Locator =>
  page.getByRole('complementary', { name: 'Development panel' });

/** Needs a phone opened with `panel: true`. */
export async function setStore(page: Page, mode: StoreMode): Promise<void> {
  const panel = panelOf(page);
  await panel.getByRole('button', { name: 'Show panel' }).click();
  await panel.getByRole('radio', { name: STORE_MODES[mode] }).click();
  await panel.getByRole('button', { name: 'Hide panel' }).click();
}
