import { expect, type Page } from '@playwright/test';
import type { World } from './world';

/** From Welcome, with the code that the server mails. */
export async function signIn(page: Page, world: World, email = 'amina@example.com'): Promise<void> {
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await page.getByRole('textbox', { name: 'Email address' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  const field = page.getByRole('textbox', { name: 'Sign-in code' });
  await expect(field).toBeVisible();
  await field.fill(world.server.codeFor(email));
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(field).toBeHidden();
}

interface Answers {
  level?: 'Beginner' | 'Intermediate' | 'Maintaining';
  goal?: number;
  name?: string;
}

/** Ends on Choose Scope, or on Join after an invite link. */
export async function onboard(
  page: Page,
  { level = 'Beginner', goal = 10, name = 'Amina' }: Answers = {},
): Promise<void> {
  await page.getByRole('radio', { name: level }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('textbox', { name: 'Daily goal in minutes' }).fill(String(goal));
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('textbox', { name: 'Display name' }).fill(name);
  await page.getByRole('button', { name: 'Start learning' }).click();
}
