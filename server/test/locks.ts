import { expect, vi } from 'vitest';
import { PATIENTLY } from './production';
import type { TestServer } from './testServer';

/** Makes every write to a table wait, so that a test can strike while a call is half done. */
export async function holdWrites(server: TestServer, table: string) {
  const holder = await server.database.$client.connect();
  await holder.query(`begin; lock table ${table} in share mode`);
  return {
    /** Gives the backend that is waiting. */
    caught: (): Promise<number> =>
      vi.waitFor(async () => {
        const { rows } = await holder.query(
          'select pid from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))',
        );
        expect(rows).toHaveLength(1);
        return rows[0].pid;
      }, PATIENTLY),
    async release() {
      await holder.query('rollback');
      holder.release();
    },
  };
}
