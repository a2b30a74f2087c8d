import { once } from 'node:events';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import { rootCause } from '../../server/src/http/logging';

/** The port that a setting names, once it is known to be free. */
export async function freePort(setting: string, usual: number): Promise<number> {
  const port = Number(process.env[setting] || usual);
  if (!Number.isInteger(port) || port < 1 || port > 65_535) {
    throw new Error(`${setting} must be a port from 1 to 65535, not "${process.env[setting]}".`);
  }
  // On macOS a port taken on loopback is still free on all interfaces, and the other way round.
  for (const host of ['127.0.0.1', undefined]) {
    const probe = createServer().listen(port, host);
    await once(probe, 'listening').catch((error: NodeJS.ErrnoException) => {
      const fault = error.code === 'EADDRINUSE' ? 'is taken' : `cannot be used (${error.code})`;
      throw new Error(`Port ${port} ${fault}. Set ${setting} to another port.`);
    });
    await once(probe.close(), 'close');
  }
  return port;
}

/** With `--lan`, the address at which a phone on the same network finds this machine. */
export function lanAddress(): string | undefined {
  if (!parseArgs({ options: { lan: { type: 'boolean' } } }).values.lan) return undefined;
  const address =
    process.env.LAN_ADDRESS ||
    Object.values(networkInterfaces())
      .flat()
      .find(network => network?.family === 'IPv4' && !network.internal)?.address;
  if (!address) throw new Error('This machine is on no network. Join one, or set LAN_ADDRESS.');
  return address;
}

export type Defer = (stop: () => Promise<unknown>) => void;

/** Runs until `main` ends or a signal comes, then stops what was started, last first. */
export async function supervise(main: (defer: Defer) => Promise<void>): Promise<never> {
  const stops: (() => Promise<unknown>)[] = [];
  const signalled = new Promise<void>(resolve => {
    // npm repeats the terminal's signal, so the handlers stay on through the clean-up.
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, resolve);
  });
  try {
    await Promise.race([main(stop => stops.push(stop)), signalled]);
  } catch (error) {
    console.error(rootCause(error as Error).message);
    process.exitCode = 1;
  }
  while (stops.length > 0) await stops.pop()?.();
  process.exit();
}
