/** Each call gives the next number in [0, 1). */
export type Random = () => number;

function scramble(value: number): number {
  let mixed = Math.imul(value ^ (value >>> 16), 0x21f0aaad);
  mixed = Math.imul(mixed ^ (mixed >>> 15), 0x735a2d97);
  return (mixed ^ (mixed >>> 15)) >>> 0;
}

const GOLDEN_STEP = 0x9e3779b9;

/** SplitMix32: the same keys give the same numbers on every device. */
export function seeded(...keys: number[]): Random {
  let state = keys.reduce((hash, key) => scramble((hash + GOLDEN_STEP) ^ key), 0);
  return () => {
    state = (state + GOLDEN_STEP) | 0;
    return scramble(state) / 2 ** 32;
  };
}

export const below = (limit: number, random: Random): number => Math.floor(random() * limit);

/** Up to `count` of the items, in random order. */
export function sample<Item>(items: readonly Item[], count: number, random: Random): Item[] {
  const rest = items.slice();
  const drawn: Item[] = [];
  while (drawn.length < count && rest.length > 0) {
    drawn.push(...rest.splice(below(rest.length, random), 1));
  }
  return drawn;
}

export const shuffled = <Item>(items: readonly Item[], random: Random): Item[] =>
  sample(items, items.length, random);
