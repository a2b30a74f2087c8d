import { splitVerse } from '../src/quran/words';

/** A word is at home in a place when at least this share of its uses stand there. */
const USUAL_SHARE = 0.05;

/** Words found inside verses that elsewhere open or close one, and so can pass for either. */
export function buildRoles(arabic: string[]): { opening: string[]; ending: string[] } {
  const uses = new Map<string, { opening: number; ending: number; all: number }>();
  for (const { words } of arabic.map(splitVerse)) {
    words.forEach((word, index) => {
      const count = uses.get(word) ?? { opening: 0, ending: 0, all: 0 };
      if (index === 0) count.opening++;
      if (index === words.length - 1) count.ending++;
      count.all++;
      uses.set(word, count);
    });
  }
  const atHome = (role: 'opening' | 'ending'): string[] =>
    [...uses]
      .filter(([, count]) => count[role] < count.all && count[role] >= USUAL_SHARE * count.all)
      .map(([word]) => word);
  return { opening: atHome('opening'), ending: atHome('ending') };
}
