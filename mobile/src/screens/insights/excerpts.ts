// Which words of a verse to show where the whole would be too long.
import { pausesAfter, type Verse } from '@ayah-grove/core/quran';

export interface Excerpt {
  from: number;
  to: number;
}

/** Up to `length` words around one word, without running over a pause sign. */
export function excerptAround(verse: Verse, wordIndex: number, length: number): Excerpt {
  let [from, to] = [wordIndex, wordIndex];
  const hasRoom = (): boolean => to - from + 1 < length;
  for (let step = 1; step < length; step++) {
    if (hasRoom() && from > 0 && !pausesAfter(verse, from - 1)) from--;
    if (hasRoom() && to < verse.words.length - 1 && !pausesAfter(verse, to)) to++;
  }
  return { from, to };
}

const SHOWN_WHOLE = 10;
/** A shared word makes up for this many differing ones around it. */
const SHARED_WORTH = 2;

/** The stretch of a look-alike that is most like the other verse, and a word to each side of it. */
export function sharedExcerpt(differing: number[], wordCount: number): Excerpt {
  if (wordCount <= SHOWN_WHOLE) return { from: 0, to: wordCount - 1 };
  let best = { from: 0, to: 0, worth: 0 };
  let run = best;
  for (let index = 0; index < wordCount; index++) {
    const worth = differing.includes(index) ? -1 : SHARED_WORTH;
    run =
      run.worth > 0
        ? { from: run.from, to: index, worth: run.worth + worth }
        : { from: index, to: index, worth };
    if (run.worth > best.worth) best = run;
  }
  return { from: Math.max(0, best.from - 1), to: Math.min(wordCount - 1, best.to + 1) };
}
