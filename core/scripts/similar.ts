// Finds the verses that memorisers confuse: those that share runs of words found in few others.
import { bareLetters } from '../src/quran/letters';

const KEPT = 5;
/** A run that stands in more verses than this says nothing about any two of them. */
const COMMON = 100;
/** A look-alike shares this much weight, about that of two rare words in a row… */
const LEAST_WEIGHT = 20;
/** …or, between short verses, this much of both. */
const LEAST_SHARE = 0.25;
/** A long verse shares something with everything, so its weight counts a little against it. */
const LENGTH_PENALTY = 0.25;

const OPENING_AND = /^[وف]\u0651?\u064E(?=...)/;
const ARTICLE = /^(بال|ال|لل)(?=...)/;

const stemOf = (word: string): string =>
  bareLetters(word.replace(OPENING_AND, '')).replace(ARTICLE, '');

/** Each word, each pair of neighbours, and each pair with any one word between them. */
function runsOf(words: string[]): string[] {
  const stems = ['start', ...words.map(stemOf)];
  const runs = stems.flatMap((stem, at) => [
    stem,
    ...stems.slice(at + 1, at + 3).map((later, gap) => `${stem} ${gap} ${later}`),
  ]);
  return [...new Set(runs)];
}

/** For each verse, the ids of its look-alikes, closest first. */
export function findSimilar(verses: string[][]): number[][] {
  const runs = verses.map(runsOf);
  const holders = new Map(runs.flat().map(run => [run, [] as number[]]));
  const holdersOf = (run: string): number[] => holders.get(run) ?? [];
  runs.forEach((own, id) => own.forEach(run => holdersOf(run).push(id)));

  const weightOf = (run: string): number => Math.log(verses.length / holdersOf(run).length);
  const totals = runs.map(own => own.reduce((sum, run) => sum + weightOf(run), 0));
  const totalOf = (id: number): number => totals[id] ?? 0;

  return runs.map((own, id) => {
    const shared = new Map<number, number>();
    for (const run of own.filter(run => holdersOf(run).length <= COMMON)) {
      const weight = weightOf(run);
      for (const other of holdersOf(run)) shared.set(other, (shared.get(other) ?? 0) + weight);
    }
    shared.delete(id);
    return [...shared]
      .filter(
        ([other, weight]) =>
          weight >= Math.min(LEAST_WEIGHT, LEAST_SHARE * Math.max(totalOf(id), totalOf(other))),
      )
      .map(([other, weight]) => ({ other, score: weight / totalOf(other) ** LENGTH_PENALTY }))
      .sort((a, b) => b.score - a.score || Math.abs(a.other - id) - Math.abs(b.other - id))
      .slice(0, KEPT)
      .map(({ other }) => other);
  });
}
