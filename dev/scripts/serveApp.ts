import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { startExpo } from './expo';
import type { Defer } from './startUp';

interface Options {
  port: number;
  lan: string | undefined;
  serverUrl?: string;
}

/** Waits for Expo and has it build the bundle, so that the printed address opens at once. */
async function warmUp(origin: string): Promise<void> {
  const page = await fetch(origin).then(
    response => response.text(),
    () => undefined,
  );
  if (page === undefined) return sleep(200).then(() => warmUp(origin));
  const bundle = /<script src="([^"]+)"/.exec(page)?.[1] ?? '';
  await (await fetch(origin + bundle)).arrayBuffer();
}

/** Serves the app from its source, with reloading, for as long as Expo runs. */
export async function serveApp({ port, lan, serverUrl }: Options, defer: Defer): Promise<void> {
  const expo = startExpo(
    ['--port', String(port), lan ? '--lan' : '--localhost'],
    { EXPO_PUBLIC_DEV_SERVER_URL: serverUrl, REACT_NATIVE_PACKAGER_HOSTNAME: lan },
    // Given the terminal, Expo draws its QR code, which only a phone has a use for.
    lan ? 'inherit' : ['ignore', 'pipe', 'inherit'],
  );
  expo.stdout?.pipe(process.stdout);
  const ended = once(expo, 'exit');
  defer(() => {
    expo.kill();
    return ended;
  });

  async function announce(): Promise<unknown[]> {
    await warmUp(`http://127.0.0.1:${port}`);
    console.log(`\nAyah Grove is at http://localhost:${port}`);
    if (lan) console.log(`On a phone: http://${lan}:${port}, or exp://${lan}:${port} in Expo Go`);
    console.log('Sign-in codes and demo accounts are in the panel beside the app. Ctrl-C stops.\n');
    return ended;
  }

  const [status] = await Promise.race([announce(), ended]);
  if (status) throw new Error(`Expo stopped with status ${status}.`);
}
