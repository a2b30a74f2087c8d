// Exports the production app for both phones, and fails if development or test code is in it.
import { mkdir, mkdtemp, readFile, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { exportApp } from './expo';
import { releaseFaults } from './releaseFaults';

const PLATFORMS = ['android', 'ios'];

const folder = await mkdtemp(join(tmpdir(), 'ayah-grove-release-'));
const readJson = async (path: string) => JSON.parse(await readFile(join(folder, path), 'utf8'));

try {
  const flags = [...PLATFORMS.flatMap(platform => ['--platform', platform]), '--source-maps'];
  // Hermes ships no compiler for Linux on Arm.
  if (process.platform === 'linux' && process.arch !== 'x64') flags.push('--no-bytecode');
  // Metro caches the server's address with the code, so this one must stay out of the usual cache.
  const TMPDIR = fileURLToPath(new URL('../../node_modules/.cache/release', import.meta.url));
  await mkdir(TMPDIR, { recursive: true });
  await exportApp('mobile', folder, flags, { TMPDIR, EXPO_PUBLIC_API_URL: 'https://example.com' });

  const { fileMetadata } = await readJson('metadata.json');
  for (const platform of PLATFORMS) {
    const bundle: string = fileMetadata[platform].bundle;
    const sources: string[] = (await readJson(`${bundle}.map`)).sources;
    const megabytes = ((await stat(join(folder, bundle))).size / 1e6).toFixed(1);
    const faults = releaseFaults(sources);
    for (const fault of faults) console.error(`${platform}: ${fault}`);
    if (faults.length > 0) process.exitCode = 1;
    else console.log(`${platform}: ${megabytes} MB, ${sources.length} modules, none from dev/`);
  }
} finally {
  await rm(folder, { recursive: true, force: true });
}
