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

/** The indexes outside the longest sequence of words that both verses hold in the same order. */
export function unsharedWords(own: string[], other: string[]): { own: number[]; other: number[] } {
  const width = other.length + 1;
  const lengths = new Uint8Array((own.length + 1) * width);
  const sharedFrom = (i: number, j: number): number => lengths[i * width + j] ?? 0;
  for (let i = own.length - 1; i >= 0; i--) {
    for (let j = other.length - 1; j >= 0; j--) {
      lengths[i * width + j] =
        own[i] === other[j]
          ? sharedFrom(i + 1, j + 1) + 1
          : Math.max(sharedFrom(i + 1, j), sharedFrom(i, j + 1));
    }
  }

  const unshared = { own: [] as number[], other: [] as number[] };
  for (let i = 0, j = 0; i < own.length || j < other.length;) {
    if (own[i] === other[j]) {
      i++;
      j++;
    } else if (i < own.length && sharedFrom(i + 1, j) === sharedFrom(i, j)) {
      unshared.own.push(i++);
    } else {
      unshared.other.push(j++);
    }
  }
  return unshared;
}
