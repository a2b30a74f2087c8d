// Lines two verses up word by word.

/** The neighbour on either side counts 3, the next word 2 and the third 1. */
const REACH = 3;
/** Two words in a row, or one on each side. A single shared neighbour is usually chance. */
const LEAST_FIT = 5;

/** How alike two places are on one side. Both verses ending there counts as a shared word. */
function sideFit(own: string[], at: number, other: string[], place: number, step: 1 | -1): number {
  let fit = 0;
  for (let distance = 1; distance <= REACH; distance++) {
    const word = own[at + step * distance];
    const facing = other[place + step * distance];
    if (word === facing) fit += REACH + 1 - distance;
    if (word === undefined || facing === undefined) break;
  }
  return fit;
}

/**
 * The places where `other` has a different word amid the words that surround `own[at]`. Judging
 * each place by its surroundings also finds phrases that two verses hold in a different order.
 */
export function placesLike(
  own: string[],
  at: number,
  other: string[],
): { index: number; fit: number }[] {
  const places = [];
  for (let index = 0; index < other.length; index++) {
    const followsSame = other[index - 1] === own[at - 1];
    const touches = followsSame || other[index + 1] === own[at + 1];
    if (!touches || other[index] === own[at]) continue;
    // The other verse may have slipped a word in, and then go on as this one does.
    const isExtra = followsSame && other[index + 1] === own[at];
    const fit =
      sideFit(own, at, other, index, -1) + sideFit(own, isExtra ? at - 1 : at, other, index, 1);
    if (fit >= LEAST_FIT) places.push({ index, fit });
  }
  return places;
}

/** The words from `from` up to, but not including, `to`. */
interface Stretch {
  words: string[];
  from: number;
  to: number;
}

function longestSharedRun(a: Stretch, b: Stretch): { i: number; j: number; length: number } {
  let best = { i: 0, j: 0, length: 0 };
  for (let i = a.from; i < a.to; i++) {
    for (let j = b.from; j < b.to; j++) {
      const room = Math.min(a.to - i, b.to - j);
      let length = 0;
      while (length < room && a.words[i + length] === b.words[j + length]) length++;
      if (length > best.length) best = { i, j, length };
    }
  }
  return best;
}

/**
 * The indexes left over once two verses are lined up. The longest shared run is matched first, and
 * then what lies on each side of it, so a phrase is never split to pair its words with strays.
 */
export function unsharedWords(own: string[], other: string[]): { own: number[]; other: number[] } {
  const unshared = { own: [] as number[], other: [] as number[] };
  function lineUp(a: Stretch, b: Stretch): void {
    const { i, j, length } = longestSharedRun(a, b);
    if (length > 0) {
      lineUp({ ...a, to: i }, { ...b, to: j });
      lineUp({ ...a, from: i + length }, { ...b, from: j + length });
    } else {
      for (let index = a.from; index < a.to; index++) unshared.own.push(index);
      for (let index = b.from; index < b.to; index++) unshared.other.push(index);
    }
  }
  lineUp({ words: own, from: 0, to: own.length }, { words: other, from: 0, to: other.length });
  return unshared;
}
