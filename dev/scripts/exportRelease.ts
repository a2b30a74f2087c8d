import { mkdir, mkdtemp, readFile, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { exportApp } from './expo';

const PLATFORMS = ['android', 'ios'];

export interface ReleaseBundle {
  platform: string;
  bundleBytes: number;
  assetBytes: number;
  /** The module paths in the bundle's source map. */
  sources: string[];
}

async function readBundle(outputDirectory: string, platform: string): Promise<ReleaseBundle> {
  const readJson = async (path: string) =>
    JSON.parse(await readFile(join(outputDirectory, path), 'utf8'));
  const getSize = async (path: string) => (await stat(join(outputDirectory, path))).size;

  const { fileMetadata } = await readJson('metadata.json');
  const { bundle, assets }: { bundle: string; assets: { path: string }[] } = fileMetadata[platform];
  const assetSizes = await Promise.all(assets.map(asset => getSize(asset.path)));
  return {
    platform,
    bundleBytes: await getSize(bundle),
    assetBytes: assetSizes.reduce((sum, size) => sum + size, 0),
    sources: (await readJson(`${bundle}.map`)).sources,
  };
}

/** Exports the production app for Android and iOS to a temporary directory, and describes it. */
export async function exportRelease(): Promise<ReleaseBundle[]> {
  const flags = [...PLATFORMS.flatMap(platform => ['--platform', platform]), '--source-maps'];
  // Hermes ships no compiler for Linux on Arm.
  if (process.platform === 'linux' && process.arch !== 'x64') flags.push('--no-bytecode');
  // Metro caches EXPO_PUBLIC_API_URL with the code, so this export gets a separate cache.
  const TMPDIR = fileURLToPath(new URL('../../node_modules/.cache/release', import.meta.url));
  await mkdir(TMPDIR, { recursive: true });
  const environment = { TMPDIR, EXPO_PUBLIC_API_URL: 'https://example.com' };

  const outputDirectory = await mkdtemp(join(tmpdir(), 'ayah-grove-release-'));
  try {
    await exportApp('mobile', outputDirectory, flags, environment);
    return await Promise.all(PLATFORMS.map(platform => readBundle(outputDirectory, platform)));
  } finally {
    await rm(outputDirectory, { recursive: true, force: true });
  }
}
