import type { AddressInfo } from 'node:net';
import { createHttpApi } from '../../mobile/src/api/httpApi';
import { deviceClock } from '../../mobile/src/services/deviceClock';
import {
  buildServer,
  closeDatabase,
  migrateDatabase,
  openDatabase,
  smtpMailer,
  type Database,
} from '@ayah-grove/server';
import { keysOf } from '../../server/src/signIn/keys';
import { forgetTries } from '../../server/src/signIn/tries';
import { emailOf, openAccount, type Account, type Backend } from '../accounts/account';
import { FAMILY, type DemoPerson } from '../accounts/family';
import { readLocalReceipt } from '../standIns/receipts';
import { createThrowawayDatabase } from './database';
import { startMailCatcher } from './mailCatcher';

const SECRET = 'a development secret that protects nothing';

interface Options {
  databaseUrl: string;
  port?: number;
  /** This machine's address on its network. Without it the server listens on loopback only. */
  lan?: string;
  now?: () => number;
}

export interface DevServer extends Backend {
  url: string;
  database: Database;
  signInDemo(person: DemoPerson): Promise<Account>;
  close(): Promise<void>;
}

/** The real server, migrated, with the mail catcher, the local verifier and the panel's routes. */
export async function startServer({
  databaseUrl,
  port: wantedPort = 0,
  lan,
  now = Date.now,
}: Options): Promise<DevServer> {
  const database = openDatabase(databaseUrl);
  await migrateDatabase(database);
  const mail = await startMailCatcher();
  const mailer = smtpMailer({ url: mail.url, from: 'Ayah Grove <hello@example.com>' });
  const verifier = { verify: async (receipt: string) => readLocalReceipt(receipt) };
  const hosts = ['localhost', '127.0.0.1', ...(lan ? [lan] : [])].join('|').replaceAll('.', '\\.');
  const app = await buildServer(
    { database, mailer, verifier, now, secret: SECRET },
    { corsOrigins: [new RegExp(`^http://(${hosts}):\\d+$`)], log: { level: 'warn' } },
  );

  async function signInDemo(person: DemoPerson): Promise<Account> {
    // Restarts and switching between demo accounts would soon use up their five codes an hour.
    await forgetTries(database, [keysOf(SECRET).address(emailOf(person))]);
    return openAccount(server, { ...person, timezone: deviceClock.timeZone() });
  }

  app.post<{ Body: { email: string } }>('/dev/code', ({ body }) => ({
    code: mail.codeFor(body.email),
  }));
  app.post<{ Body: { displayName: string } }>('/dev/session', async ({ body }, reply) => {
    const person = FAMILY.find(({ displayName }) => displayName === body.displayName);
    if (!person) return reply.callNotFound();
    const { token, profile } = await signInDemo(person);
    return { token, profile };
  });

  await app.listen({ host: lan ? '0.0.0.0' : '127.0.0.1', port: wantedPort });
  const { port } = app.server.address() as AddressInfo;
  const server: DevServer = {
    url: `http://${lan ?? '127.0.0.1'}:${port}`,
    api: createHttpApi(`http://127.0.0.1:${port}`),
    codeFor: mail.codeFor,
    now,
    database,
    signInDemo,
    async close() {
      // A browser keeps spare connections open, and the server would wait for them.
      const closed = app.close();
      app.server.closeAllConnections();
      await closed;
      await Promise.all([closeDatabase(database), mail.close()]);
    },
  };
  return server;
}

/** A server on a free port and a database of its own, which closing it drops. */
export async function startThrowawayServer(now?: () => number): Promise<DevServer> {
  const { url, drop } = await createThrowawayDatabase();
  const server = await startServer({ databaseUrl: url, now });
  return { ...server, close: () => server.close().finally(drop) };
}
