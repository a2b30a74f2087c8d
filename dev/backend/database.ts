import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';

/** Where Linux distributions and Homebrew put PostgreSQL's socket. */
const SOCKET_FOLDERS = ['/var/run/postgresql', '/tmp'];
const NO_SUCH_DATABASE = '3D000';

/** The address that `psql ayah_grove` would use: the local socket, as the system's user. */
function localAddress(env: NodeJS.ProcessEnv): string {
  const port = env.PGPORT || '5432';
  const socket = SOCKET_FOLDERS.find(folder => existsSync(`${folder}/.s.PGSQL.${port}`));
  const address = new URL(`postgresql://localhost:${port}/ayah_grove`);
  address.username = env.PGUSER || userInfo().username;
  address.searchParams.set('host', env.PGHOST || socket || 'localhost');
  return address.href;
}

/** `DATABASE_URL`, or else `ayah_grove` on the local PostgreSQL. */
export function databaseUrl(env: NodeJS.ProcessEnv = process.env): string {
  const address = new URL(env.DATABASE_URL || localAddress(env));
  // psql falls back to the system's user, but pg only to $USER, which containers leave unset.
  if (!address.username && !address.searchParams.has('user')) {
    address.searchParams.set('user', env.PGUSER || userInfo().username);
  }
  return address.href;
}

function withDatabase(url: string, name: string): string {
  const address = new URL(url);
  address.pathname = `/${name}`;
  return address.href;
}

async function execute(url: string, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/** Arabic needs UTF-8, which a cluster made without a locale does not default to. */
const create = (url: string, name: string): Promise<void> =>
  execute(
    withDatabase(url, 'postgres'),
    `CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8' LOCALE 'C'`,
  );

export async function createDatabaseIfMissing(url: string): Promise<void> {
  try {
    await execute(url, 'SELECT 1');
  } catch (error) {
    if (!(error instanceof pg.DatabaseError && error.code === NO_SUCH_DATABASE)) throw error;
    await create(url, decodeURI(new URL(url).pathname.slice(1)));
  }
}

export interface ThrowawayDatabase {
  url: string;
  drop(): Promise<void>;
}

/** An empty database beside the development one, not yet migrated. */
export async function createThrowawayDatabase(): Promise<ThrowawayDatabase> {
  const home = databaseUrl();
  const name = `ayah_grove_test_${randomBytes(6).toString('hex')}`;
  await create(home, name);
  return {
    url: withDatabase(home, name),
    drop: () =>
      execute(withDatabase(home, 'postgres'), `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`),
  };
}
