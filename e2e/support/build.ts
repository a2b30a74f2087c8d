import { existsSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { exportApp } from '../../dev/scripts/expo';

export interface Build {
  folder: string;
  remove(): Promise<void>;
}

const exportTo = (folder: string): Promise<void> => exportApp('dev', folder, ['--platform', 'web']);

/**
 * Exports the development entry for the web, minified, to a folder of its own. A folder named by
 * `E2E_BUILD` is filled once and kept, which saves the wait while only tests are changing.
 */
export async function buildApp(): Promise<Build> {
  if (process.env.E2E_BUILD) {
    const kept = resolve(process.env.E2E_BUILD);
    if (!existsSync(kept)) await exportTo(kept);
    return { folder: kept, remove: async () => {} };
  }
  const folder = await mkdtemp(join(tmpdir(), 'ayah-grove-web-'));
  const remove = (): Promise<void> => rm(folder, { recursive: true, force: true });
  await exportTo(folder).catch(async (error: unknown) => {
    await remove();
    throw error;
  });
  return { folder, remove };
}
