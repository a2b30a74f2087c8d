import { chromium, type Browser, type BrowserContext, type Page } from '@playwright/test';
import { openAccount, type Account, type Person } from '../../dev/accounts/account';
import { FAMILY } from '../../dev/accounts/family';
import { seedFamily } from '../../dev/accounts/seed';
import { startThrowawayServer, type DevServer } from '../../dev/backend/server';
import { buildApp } from './build';
import { launchOptions } from './chromium';
import { newPhone, type PhoneOptions } from './phone';

/** The real server on a database of its own, and the phones that talk to it. They share a clock. */
export interface World {
  server: DevServer;
  /** Signs a person up and through onboarding, by the API. */
  account(person?: Partial<Person>): Promise<Account>;
  /** The demo family: a learner, a hafiz and a third member of their group. */
  family(): Promise<Record<'learner' | 'hafiz' | 'sister', Account>>;
  /** A new phone whose app is not open yet, for setting routes or scripts before `goto`. */
  install(options?: PhoneOptions): Promise<Page>;
  /** Opens the app on a new phone. */
  open(options?: PhoneOptions & { path?: string }): Promise<Page>;
  /** Sets every wall clock, as if the date were changed. No timer fires and no time is counted. */
  setTime(time: string | number): Promise<void>;
  /** Lets time go by at once. Each timer that falls due fires one time. */
  pass(milliseconds: number): Promise<void>;
  /** Console errors and uncaught exceptions from every phone. */
  errors: string[];
  pages(): Page[];
  close(): Promise<void>;
}

/** Chromium logs these itself for a refusal or a lost network, which the app is right to meet. */
const HANDLED = /^Failed to load resource: (net::|the server responded with a status of (4|503))/;

/** Without `startAt` the browser's clocks are left real, as a benchmark needs. */
export async function startWorld(
  browser: Browser,
  build: string,
  startAt?: string,
): Promise<World> {
  let offset = startAt === undefined ? 0 : Date.parse(startAt) - Date.now();
  const now = (): number => Date.now() + offset;
  const server = await startThrowawayServer(now);
  const phones = new Set<BrowserContext>();
  const errors: string[] = [];

  async function install(options: PhoneOptions = {}): Promise<Page> {
    const phone = await newPhone(browser, { build, serverUrl: server.url }, options);
    phones.add(phone);
    phone.on('close', () => phones.delete(phone));
    phone.on('weberror', fault => errors.push(fault.error().stack || fault.error().message));
    phone.on('console', message => {
      if (message.type() === 'error' && !HANDLED.test(message.text())) errors.push(message.text());
    });
    if (startAt !== undefined) await phone.clock.install({ time: now() });
    return phone.newPage();
  }

  return {
    server,
    errors,
    install,
    account: person => openAccount(server, { displayName: 'Amina', ...person }),
    async family() {
      await seedFamily(person => openAccount(server, person));
      const [learner, hafiz, sister] = await Promise.all(
        FAMILY.map(person => openAccount(server, person)),
      );
      return { learner: learner!, hafiz: hafiz!, sister: sister! };
    },
    async open({ path = '/', ...options } = {}) {
      const page = await install(options);
      await page.goto(path);
      return page;
    },
    async setTime(time) {
      offset = new Date(time).getTime() - Date.now();
      for (const phone of phones) await phone.clock.setSystemTime(now());
    },
    async pass(milliseconds) {
      offset += milliseconds;
      for (const phone of phones) await phone.clock.fastForward(milliseconds);
    },
    pages: () => [...phones].flatMap(phone => phone.pages()),
    async close() {
      for (const phone of phones) await phone.close();
      await server.close();
    },
  };
}

/** Builds the app and gives a plain script a world, then clears it all away. */
export async function withWorld<Result>(
  visit: (world: World) => Promise<Result>,
  startAt?: string,
): Promise<Result> {
  const options = launchOptions();
  const build = await buildApp();
  const browser = await chromium.launch(options);
  try {
    const world = await startWorld(browser, build.folder, startAt);
    return await visit(world).finally(world.close);
  } finally {
    await browser.close();
    await build.remove();
  }
}
