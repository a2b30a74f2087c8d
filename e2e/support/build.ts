import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { exportApp } from '../../dev/scripts/expo';

export interface Build {
  folder: string;
  remove(): Promise<void>;
}

/**
 * Exports the development entry for the web, minified, to a folder of its own. A folder named by
 * `E2E_BUILD` is filled once and kept, which saves the wait while only tests are changing.
 */
export async function buildApp(): Promise<Build> {
  const kept = process.env.E2E_BUILD;
  const folder = resolve(kept || join(tmpdir(), `ayah-grove-web-${randomUUID()}`));
  const remove = (): Promise<void> => rm(folder, { recursive: true, force: true });
  if (!existsSync(folder)) {
    await exportApp('dev', folder, ['--platform', 'web']).catch(async (error: unknown) => {
      await remove();
      throw error;
    });
  }
  return { folder, remove: kept ? async () => {} : remove };
}
