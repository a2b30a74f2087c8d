/** Both ends are included. */
export interface Span {
  from: number;
  to: number;
}

export const holds = ({ from, to }: Span, index: number): boolean => from <= index && index <= to;

export const indexesOf = ({ from, to }: Span): number[] =>
  Array.from({ length: to - from + 1 }, (_, offset) => from + offset);

/** Cuts a span into pieces of at most `longest`, so that their costs add up to the least. */
export function cheapestCut(
  whole: Span,
  longest: number,
  costOf: (from: number, to: number) => number,
): Span[] {
  // The best way to cut what remains, for each place where a piece may start.
  const best = new Map([[whole.to + 1, { cost: 0, pieces: [] as Span[] }]]);
  for (let from = whole.to; from >= whole.from; from--) {
    let least = Infinity;
    let end = from;
    for (let to = from; to < from + longest && to <= whole.to; to++) {
      const cost = costOf(from, to) + (best.get(to + 1)?.cost ?? Infinity);
      if (cost < least) {
        least = cost;
        end = to;
      }
    }
    const rest = best.get(end + 1)?.pieces ?? [];
    best.set(from, { cost: least, pieces: [{ from, to: end }, ...rest] });
  }
  return best.get(whole.from)?.pieces ?? [];
}
