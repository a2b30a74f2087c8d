import { fileURLToPath } from 'node:url';
import { memoise, SECOND } from '@ayah-grove/core/progress';
import { sql } from 'drizzle-orm';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';

/** What a query runs on: the pool, or the connection of one transaction. */
export type Db = NodePgDatabase;
export type Database = Db & { $client: pg.Pool };

const MIGRATIONS = fileURLToPath(new URL('../../migrations', import.meta.url));
const NAMING = { casing: 'snake_case' } as const;

/** Connects when first used. */
export function openDatabase(url: string, poolSize: number = 10): Database {
  const pool = new pg.Pool({
    connectionString: url,
    max: poolSize,
    connectionTimeoutMillis: 10 * SECOND,
    // Frees the locks of a process that vanished in the middle of a transaction.
    idle_in_transaction_session_timeout: 60 * SECOND,
    keepAlive: true,
    keepAliveInitialDelayMillis: 30 * SECOND,
  });
  // A dropped connection fails its query and the pool replaces it. pg also reports it as an event,
  // on the pool while idle and on the client while in use, and an unheard one ends the process.
  pool.on('error', () => {});
  pool.on('connect', client => client.on('error', () => {}));
  return drizzle(pool, NAMING);
}

export const closeDatabase = (database: Database): Promise<void> => database.$client.end();

/** One `Db` a connection, so that `memoise` can keep a prepared statement across transactions. */
const onConnection = memoise((client: pg.PoolClient): Db => drizzle(client, NAMING));

/** Used in place of Drizzle's pool transaction, which loses its connection if BEGIN fails. */
export async function transaction<Result>(
  database: Database,
  work: (tx: Db) => Promise<Result>,
): Promise<Result> {
  const client = await database.$client.connect();
  try {
    const tx = onConnection(client);
    return await tx.transaction(() => work(tx));
  } finally {
    client.release();
  }
}

/** Processes that start together take turns. Closing the connection releases the lock. */
export async function migrateDatabase(database: Database): Promise<void> {
  const client = await database.$client.connect();
  try {
    const db = onConnection(client);
    await db.execute(sql`select pg_advisory_lock(hashtextextended('migrations', 0))`);
    await migrate(db, { migrationsFolder: MIGRATIONS });
  } finally {
    client.release(true);
  }
}
