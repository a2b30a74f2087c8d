import type { FastifyInstance } from 'fastify';
import { createThrowawayDatabase } from '../../dev/backend/database';
import { startMailCatcher, type MailCatcher } from '../../dev/backend/mailCatcher';
import type { Api } from '../../mobile/src/api/api';
import { createHttpApi } from '../../mobile/src/api/httpApi';
import {
  buildServer,
  closeDatabase,
  migrateDatabase,
  openDatabase,
  smtpMailer,
  type Database,
  type ServerOptions,
  type Services,
} from '../src';
import { enrol, signIn, type Account, type SignInOptions } from './client';

/** Noon UTC on Wednesday 10 March 2027, where every test server's clock starts. */
export const NOON = Date.UTC(2027, 2, 10, 12);
export const SECRET = 'a secret for tests and for nothing else';
export const SENDER = 'Ayah Grove <hello@example.com>';

export interface TestServer {
  app: FastifyInstance;
  url: string;
  api: Api;
  database: Database;
  databaseUrl: string;
  mail: MailCatcher;
  /** The server's time. It stands still until a test sets it. */
  clock: { now: number };
  signIn(options?: SignInOptions): Promise<Account>;
  enrol(name?: string): Promise<Account>;
  rows<Row = Record<string, unknown>>(query: string, ...values: unknown[]): Promise<Row[]>;
  stop(): Promise<void>;
}

/** The real server on a free loopback port, with a throwaway database and a real SMTP listener. */
export async function startTestServer(
  services: Partial<Pick<Services, 'mailer' | 'verifier' | 'now'>> = {},
  options: ServerOptions = {},
  beforeMigrating?: (database: Database) => Promise<unknown>,
): Promise<TestServer> {
  const [throwaway, mail] = await Promise.all([createThrowawayDatabase(), startMailCatcher()]);
  const database = openDatabase(throwaway.url);
  await beforeMigrating?.(database);
  await migrateDatabase(database);

  const clock = { now: NOON };
  const { now = () => clock.now } = services;
  const mailer = smtpMailer({ url: mail.url, from: SENDER });
  const app = await buildServer(
    { database, mailer, now, secret: SECRET, ...services },
    { limits: { requestsPerMinute: 1e9, codesPerNetwork: 1e9 }, ...options },
  );
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  const api = createHttpApi(url);

  return {
    app,
    url,
    api,
    database,
    databaseUrl: throwaway.url,
    mail,
    clock,
    signIn: signInOptions => signIn(api, mail, signInOptions),
    enrol: name => enrol(api, database, now(), name),
    rows: async (query, ...values) => (await database.$client.query(query, values)).rows,
    async stop() {
      await app.close();
      await Promise.all([closeDatabase(database), mail.close()]);
      await throwaway.drop();
    },
  };
}
