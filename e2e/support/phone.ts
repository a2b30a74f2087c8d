import { statSync } from 'node:fs';
import { join } from 'node:path';
import type { Browser, BrowserContext, BrowserContextOptions } from '@playwright/test';
import type { Account } from '../../dev/accounts/account';
import { handOver } from '../../dev/accounts/handOver';
import type { Launch } from '../../dev/app/launch';
import { memoryStorage } from '../../dev/standIns/storage';
import { storedTokens } from '../../dev/standIns/tokens';
import { PREFERENCES_KEY, type Preferences } from '../../mobile/src/store/preferencesStore';

export interface PhoneOptions extends BrowserContextOptions {
  /** Who is already signed in. */
  as?: Account;
  preferences?: Partial<Preferences>;
  /** Shows the development panel below the app. */
  panel?: boolean;
}

async function storedValues({ as, preferences }: PhoneOptions) {
  const values = new Map<string, string>();
  const storage = memoryStorage(values);
  if (as) await handOver(as, { storage, tokens: storedTokens(storage) });
  if (preferences) values.set(PREFERENCES_KEY, JSON.stringify(preferences));
  return [...values].map(([name, value]) => ({ name, value }));
}

/** A browser context with the app installed: like a phone, it needs no network to open it. */
export async function newPhone(
  browser: Browser,
  { build, serverUrl }: { build: string; serverUrl: string },
  { as, preferences, panel = false, ...options }: PhoneOptions,
): Promise<BrowserContext> {
  // Another name for the server's own address: a separate origin, with no second port to find.
  const origin = `http://localhost:${new URL(serverUrl).port}`;
  const localStorage = await storedValues({ as, preferences });
  const context = await browser.newContext({
    baseURL: origin,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: as?.timezone ?? 'UTC',
    permissions: ['notifications', 'local-network-access'],
    storageState: { cookies: [], origins: [{ origin, localStorage }] },
    ...options,
  });

  await context.route(`${origin}/**`, route => {
    const file = join(build, decodeURIComponent(new URL(route.request().url()).pathname));
    const exists = statSync(file, { throwIfNoEntry: false })?.isFile();
    return route.fulfill({ path: exists ? file : join(build, 'index.html') });
  });
  const launch: Launch = { serverUrl, panel };
  await context.addInitScript(`globalThis.ayahGroveLaunch = ${JSON.stringify(launch)}`);
  // tsx wraps named functions in this call, also in those that a script sends to the page.
  await context.addInitScript('globalThis.__name = target => target');
  return context;
}
