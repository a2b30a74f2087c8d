import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { onTestFinished, vi } from 'vitest';
import { createHttpApi } from '../../mobile/src/api/httpApi';
import { SECRET, SENDER, type TestServer } from './testServer';

export const PATIENTLY = { timeout: 90_000, interval: 20 };

export const settingsFor = (server: TestServer) => ({
  DATABASE_URL: server.databaseUrl,
  SMTP_URL: server.mail.url,
  MAIL_FROM: SENDER,
  AUTH_SECRET: SECRET,
  PORT: '0',
});

/** Runs the production entry point in a process of its own, until the test ends. */
export function launch(settings: Record<string, string>) {
  const postgres = Object.entries(process.env).filter(([name]) => name.startsWith('PG'));
  const child = spawn(process.execPath, ['--import', 'tsx', 'src/main.ts'], {
    cwd: fileURLToPath(new URL('..', import.meta.url)),
    env: { ...Object.fromEntries(postgres), ...settings },
  });
  const output = { stdout: '', stderr: '' };
  child.stdout.on('data', text => (output.stdout += text));
  child.stderr.on('data', text => (output.stderr += text));
  const exitCode = once(child, 'close').then(([code]) => code);
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await exitCode;
  });
  return { child, output, exitCode };
}

export async function startProduction(settings: Record<string, string>) {
  const launched = launch(settings);
  const url = await vi.waitFor(() => {
    const address = /listening at ([^"]+)/.exec(launched.output.stdout)?.[1];
    if (!address) throw new Error(`The server is not listening. ${launched.output.stderr}`);
    return address;
  }, PATIENTLY);
  return { ...launched, url, api: createHttpApi(url) };
}
