import type { KeyValueStorage } from './services';

/** One stored value. It is written again only when one of its `items` is a different object. */
export interface Part {
  items: readonly unknown[];
  toJSON(): unknown;
}

/**
 * Storage that changes many values as one. A commit writes changed parts under new keys and then
 * one manifest that names them, so a crash at any point leaves either the old state or the new.
 */
export interface Vault {
  commit(parts: ReadonlyMap<string, Part>): Promise<void>;
  /** Declares these parts equal to what was loaded, so that the next commit skips them. */
  adopt(parts: ReadonlyMap<string, Part>): void;
  destroy(): Promise<void>;
}

export interface OpenedVault {
  vault: Vault;
  values: Map<string, unknown>;
  /** Parts that could not be understood, or `MANIFEST`. Their text stays in storage, set apart. */
  damaged: string[];
}

export const MANIFEST = 'manifest';
const SET_APART = 'damaged/';

type Entry = [generation: number, length: number | null];

const sameItems = (a: Part | undefined, b: Part): boolean =>
  a === b ||
  (a?.items.length === b.items.length && a.items.every((item, i) => item === b.items[i]));

/** Undefined for text that is missing or damaged. */
export function parseJson(text: string | null): unknown {
  try {
    return JSON.parse(text ?? '');
  } catch {
    return undefined;
  }
}

function parseManifest(text: string | null): Map<string, Entry> | undefined {
  const rows = parseJson(text);
  const isRow = (row: unknown): row is [string, Entry] =>
    Array.isArray(row) && typeof row[0] === 'string' && Number.isInteger(row[1]?.[0]);
  return Array.isArray(rows) && rows.length > 0 && rows.every(isRow) ? new Map(rows) : undefined;
}

/** Without a manifest, the newest copy of each part is the best that is left. */
function newestCopies(keys: readonly string[]): Map<string, Entry> {
  const copies = keys.flatMap((key): [string, Entry][] => {
    const [name = '', generation] = key.split('@');
    return generation === undefined ? [] : [[name, [Number(generation), null]]];
  });
  return new Map(copies.sort(([, a], [, b]) => a[0] - b[0]));
}

/** Rejects if storage cannot be read, and has then written nothing. */
export async function openVault(storage: KeyValueStorage, prefix: string): Promise<OpenedVault> {
  const ownKeys = async (): Promise<string[]> =>
    (await storage.getAllKeys())
      .filter(key => key.startsWith(prefix))
      .map(key => key.slice(prefix.length));
  const remove = (keys: Iterable<string>): Promise<void> =>
    storage.multiRemove([...keys].map(key => prefix + key));
  const keyOf = (name: string, [generation]: Entry): string => `${name}@${generation}`;

  const found = (await ownKeys()).filter(key => !key.startsWith(SET_APART));
  const manifestText = await storage.getItem(prefix + MANIFEST);
  const manifest = parseManifest(manifestText);
  let entries = manifest ?? newestCopies(found);
  const stored = await Promise.all(
    [...entries].map(async ([name, entry]) => {
      const key = keyOf(name, entry);
      return { name, key, length: entry[1], text: await storage.getItem(prefix + key) };
    }),
  );

  const values = new Map<string, unknown>();
  const damaged = manifest || found.length === 0 ? [] : [MANIFEST];
  const toSetApart = new Map<string, string>();
  for (const { name, key, length, text } of stored) {
    const value = length === null || length === text?.length ? parseJson(text) : undefined;
    if (value !== undefined) values.set(name, value);
    else damaged.push(name);
    if (value === undefined && text !== null) toSetApart.set(key, text);
  }

  let generation = Math.max(0, ...[...newestCopies(found).values()].map(entry => entry[0]));
  let committed: ReadonlyMap<string, Part> = new Map();
  const present = new Set(found.filter(key => key !== MANIFEST));

  async function removeAllBut(kept: ReadonlyMap<string, Entry>): Promise<void> {
    const stale = new Set(present);
    for (const [name, entry] of kept) stale.delete(keyOf(name, entry));
    for (const key of toSetApart.keys()) stale.delete(key);
    if (stale.size > 0) await remove(stale);
    for (const key of stale) present.delete(key);
  }

  async function write(parts: ReadonlyMap<string, Part>): Promise<void> {
    for (const [key, text] of toSetApart) {
      await storage.setItem(prefix + SET_APART + key, text);
      toSetApart.delete(key);
    }
    generation++;
    const next = new Map<string, Entry>();
    for (const [name, part] of parts) {
      let entry = entries.get(name);
      if (!entry || !sameItems(committed.get(name), part)) {
        const text = JSON.stringify(part);
        entry = [generation, text.length];
        present.add(keyOf(name, entry));
        await storage.setItem(prefix + keyOf(name, entry), text);
      }
      next.set(name, entry);
    }
    await storage.setItem(prefix + MANIFEST, JSON.stringify([...next]));
    entries = next;
    committed = parts;
  }

  const vault: Vault = {
    adopt(parts) {
      committed = new Map([...parts].filter(([name]) => values.has(name)));
    },
    async commit(parts) {
      try {
        await write(parts);
      } catch {
        // Storage may be full of parts that this commit drops. They are not needed, so they go first.
        await removeAllBut(new Map([...entries].filter(([name]) => parts.has(name))));
        await write(parts);
      }
      await removeAllBut(entries);
    },
    async destroy() {
      await remove(new Set([MANIFEST, ...(await ownKeys())]));
    },
  };
  return { vault, values, damaged };
}
