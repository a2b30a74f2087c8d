// `npm run dev` and `npm run demo`, started as a newcomer would and stopped as a terminal does.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo, type Server } from 'node:net';
import { test as base, expect, type Page } from '@playwright/test';
import { createThrowawayDatabase } from '../dev/backend/database';
import { onboard, panelOf } from './support';

function npmRun(script: string, settings: Record<string, string>) {
  const env = { ...process.env, USER: undefined, NO_COLOR: undefined, ...settings };
  // A process group of its own lets the test signal it as Ctrl-C does, and see that it is empty.
  const child = spawn('npm', ['run', '--silent', script], { env, detached: true });
  const printed = { out: '', errors: '' };
  child.stdout.on('data', text => (printed.out += text));
  child.stderr.on('data', text => (printed.errors += text));
  function signal(name: NodeJS.Signals | 0): boolean {
    try {
      return process.kill(-child.pid!, name);
    } catch {
      return false;
    }
  }
  return { printed, signal, closed: once(child, 'close') };
}

type Command = ReturnType<typeof npmRun>;

const test = base.extend<{ run: typeof npmRun }>({
  // eslint-disable-next-line no-empty-pattern
  run: async ({}, provide) => {
    const commands: Command[] = [];
    await provide((script, settings) => commands[commands.push(npmRun(script, settings)) - 1]!);
    for (const command of commands) command.signal('SIGKILL');
  },
});

// The first start builds the whole app, and the second should find that work cached.
test.describe.configure({ mode: 'default', timeout: 600_000 });
test.use({ viewport: { width: 390, height: 844 } });

async function listen(): Promise<{ holder: Server; port: string }> {
  const holder = createServer().listen(0, '127.0.0.1');
  await once(holder, 'listening');
  return { holder, port: String((holder.address() as AddressInfo).port) };
}

async function unusedPort(): Promise<string> {
  const { holder, port } = await listen();
  await once(holder.close(), 'close');
  return port;
}

const ports = async () => ({ PORT: await unusedPort(), APP_PORT: await unusedPort() });

async function complaintOf({ closed, printed }: Command): Promise<string> {
  expect(await closed).toEqual([1, null]);
  expect(printed.errors.trim().split('\n')).toHaveLength(1);
  return printed.errors;
}

/** Gives the list that the page's errors will be added to. */
async function openPrintedAddress(page: Page, { printed }: Command): Promise<string[]> {
  const errors: string[] = [];
  page.on('pageerror', error => errors.push(error.message));
  page.on('console', message => message.type() === 'error' && errors.push(message.text()));
  const address = /Ayah Grove is at (\S+)/;
  await expect.poll(() => printed.out + printed.errors, { timeout: 400_000 }).toMatch(address);
  await page.goto(address.exec(printed.out)![1]!);
  return errors;
}

async function signUpWithThePanel(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await page.getByRole('textbox', { name: 'Email address' }).fill('amina@example.com');
  await page.getByRole('button', { name: 'Send code' }).click();
  const code = await panelOf(page)
    .getByText(/^\d{8}$/)
    .innerText();
  await page.getByRole('textbox', { name: 'Sign-in code' }).fill(code);
  await page.getByRole('button', { name: 'Continue' }).click();
  await onboard(page);
  await expect(page.getByRole('heading', { name: 'Learn' })).toBeVisible();
}

async function becomeMaryam(page: Page): Promise<void> {
  await panelOf(page).getByRole('button', { name: 'Show panel' }).click();
  const tabs = (await page.getByRole('tablist').boundingBox())!;
  expect(tabs.y + tabs.height).toBeLessThanOrEqual((await panelOf(page).boundingBox())!.y + 1);
  await panelOf(page).getByRole('button', { name: 'Maryam' }).click();
  await expect(page.getByText('21-day streak')).toBeVisible();
  await page.reload();
  await page.getByRole('tab', { name: 'Groups' }).click();
  await page.getByRole('button', { name: 'Siddiqui family, 3 members, Owner' }).click();
  await expect(page.getByRole('button', { name: 'Nudge Idris' })).toBeVisible();
}

async function pressCtrlC({ signal, closed }: Command): Promise<void> {
  signal('SIGINT');
  await closed;
  await expect.poll(() => signal(0), 'a process is still running').toBe(false);
}

test('dev creates its database, serves the app, and stops whole', async ({ page, run }) => {
  const database = await createThrowawayDatabase();
  await database.drop();
  try {
    const dev = run('dev', { ...(await ports()), DATABASE_URL: database.url });
    const errors = await openPrintedAddress(page, dev);
    await signUpWithThePanel(page);
    await becomeMaryam(page);
    expect(errors).toEqual([]);
    await pressCtrlC(dev);
  } finally {
    await database.drop();
  }
});

test('demo needs no database, and keeps its accounts over a reload', async ({ page, run }) => {
  const demo = run('demo', { ...(await ports()), DATABASE_URL: 'none' });
  const errors = await openPrintedAddress(page, demo);
  await expect(page.getByRole('heading', { name: 'Ayah Grove' })).toBeVisible({ timeout: 120_000 });
  await signUpWithThePanel(page);
  await becomeMaryam(page);
  expect(errors).toEqual([]);
  await pressCtrlC(demo);
});

test('an unreachable database stops dev with its cause and setting', async ({ run }) => {
  const DATABASE_URL = `postgresql://amina:hidden@127.0.0.1:${await unusedPort()}/ayah_grove`;
  const complaint = await complaintOf(run('dev', { ...(await ports()), DATABASE_URL }));
  expect(complaint).toMatch(/PostgreSQL.*ECONNREFUSED.*DATABASE_URL/);
  expect(complaint).not.toContain('hidden');
});

for (const setting of ['PORT', 'APP_PORT']) {
  test(`a taken ${setting} stops dev with its cause and setting`, async ({ run }) => {
    const { holder, port } = await listen();
    const complaint = await complaintOf(run('dev', { ...(await ports()), [setting]: port }));
    holder.close();
    expect(complaint).toBe(`Port ${port} is taken. Set ${setting} to another port.\n`);
  });
}
