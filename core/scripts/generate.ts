// Writes core/data/*.json, unless they were already made from these scripts and pinned packages.
import { createHash } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  renameSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';

const FILES = ['structure', 'surahs', 'verses', 'spellings', 'similar', 'roles'] as const;
export type DataFile = (typeof FILES)[number];

const core = join(import.meta.dirname, '..');
const dataPath = (name: string): string => join(core, 'data', name);

function fingerprint(): string {
  const sources = ['scripts', 'src/quran']
    .flatMap(folder => readdirSync(join(core, folder), { recursive: true, withFileTypes: true }))
    .filter(entry => entry.isFile() && !entry.name.endsWith('.test.ts'))
    .map(entry => join(entry.parentPath, entry.name));
  const hash = createHash('sha256');
  for (const path of [join(core, 'package.json'), ...sources.sort()]) {
    hash.update(readFileSync(path));
  }
  return hash.digest('hex');
}

/** A bundler or test that is reading the file never sees half of it. */
function writeAtomically(path: string, content: string): void {
  const draft = `${path}.${process.pid}.tmp`;
  writeFileSync(draft, content);
  renameSync(draft, path);
}

const stampPath = dataPath('fingerprint');
const stamp = fingerprint();
const isFresh =
  [stampPath, ...FILES.map(name => dataPath(`${name}.json`))].every(existsSync) &&
  readFileSync(stampPath, 'utf8') === stamp;

if (!isFresh) {
  const { buildData } = await import('./build');
  const data = buildData();
  mkdirSync(dataPath('.'), { recursive: true });
  for (const name of FILES) writeAtomically(dataPath(`${name}.json`), JSON.stringify(data[name]));
  writeAtomically(stampPath, stamp);
  console.log('Verse data written to core/data.');
}
