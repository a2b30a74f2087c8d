/** Orders by code unit, which is the same on every device, unlike `localeCompare`. */
export const compareText = (a: string, b: string): number => (a < b ? -1 : a > b ? 1 : 0);

/** Remembers a result for as long as its immutable argument lives. */
export function memoise<Key extends object, Value>(
  compute: (key: Key) => Value,
): (key: Key) => Value {
  const results = new WeakMap<Key, Value>();
  return key => {
    if (!results.has(key)) results.set(key, compute(key));
    return results.get(key) as Value;
  };
}

/** Joins two lists. Where both hold a key, the newer list's item stands. */
export function mergeBy<Item>(
  older: readonly Item[],
  newer: readonly Item[],
  keyOf: (item: Item) => string,
): readonly Item[] {
  if (newer.length === 0) return older;
  const replaced = new Set(newer.map(keyOf));
  return [...older.filter(item => !replaced.has(keyOf(item))), ...newer];
}
