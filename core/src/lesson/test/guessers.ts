// Players who never learned the verse, each with one way of choosing among four options.
import type { Level } from '../../progress';
import { wordsOf } from '../../quran';
import { SURAH_COUNT, VERSE_COUNT, scopeSpan, verseId } from '../../quran/structure';
import { lessonQuestions, lessonsOf, verseBefore, versesOf, type Gap, type Lesson } from '..';
import { indexesOf } from '../spans';

export const ALL_LESSONS: Lesson[] = indexesOf({ from: 1, to: SURAH_COUNT }).flatMap(number =>
  lessonsOf({ type: 'surah', number }),
);

type Counts = (word: string) => number;

function counted(words: string[]): Counts {
  const counts = new Map<string, number>();
  for (const word of words) counts.set(word, (counts.get(word) ?? 0) + 1);
  return word => counts.get(word) ?? 0;
}

const QURAN = indexesOf({ from: 0, to: VERSE_COUNT - 1 }).map(wordsOf);
const inQuran = counted(QURAN.flat());
const opens = counted(QURAN.map(words => words[0]!));
const closes = counted(QURAN.map(words => words.at(-1)!));
const inSurahs = indexesOf({ from: 1, to: SURAH_COUNT }).map(number => {
  const { first, last } = scopeSpan({ type: 'surah', number });
  return counted(QURAN.slice(first, last + 1).flat());
});
const bare = new Map(QURAN.flat().map(word => [word, word.replace(/[\p{M}\u0640ۥۦ]/gu, '')]));
const letters = (word: string): string => bare.get(word) ?? '';

/** A gap, with all that a player can see or has glimpsed around it. */
export interface Sight extends Gap {
  answer: string;
  isFirst: boolean;
  isLast: boolean;
  shown: string[];
  before: string;
  after: string;
  cue: string[];
  otherOptions: string[];
  nearEndings: string[];
  inLesson: Counts;
  inSurah: Counts;
}

export function sightsOf(lesson: Lesson, level: Level, seed: number): Sight[] {
  const inLesson = counted(versesOf(lesson).map(verseId).flatMap(wordsOf));
  return lessonQuestions(lesson, { level, seed }).flatMap(question => {
    if (question.type !== 'fill_gap') return [];
    const { gaps, cue } = question;
    const id = verseId(question);
    const words = wordsOf(id);
    const seen = words.map((word, at) => (gaps.some(gap => gap.wordIndex === at) ? '' : word));
    return gaps.map(gap => ({
      ...gap,
      answer: words[gap.wordIndex]!,
      isFirst: gap.wordIndex === 0,
      isLast: gap.wordIndex === words.length - 1,
      shown: seen.filter(Boolean),
      before: seen[gap.wordIndex - 1] ?? '',
      after: seen[gap.wordIndex + 1] ?? '',
      cue: cue ? verseBefore(question)!.words.slice(cue.from, cue.to + 1) : [],
      otherOptions: gaps.flatMap(other => (other === gap ? [] : other.options)),
      nearEndings: [id - 1, id + 1].flatMap(near => QURAN[near]?.slice(-1) ?? []),
      inLesson,
      inSurah: inSurahs[lesson.surah - 1]!,
    }));
  });
}

type Measure = (option: string, sight: Sight, place: number) => number | boolean;

const shared = (a: string, b: string): number =>
  [...new Set(letters(a))].filter(letter => letters(b).includes(letter)).length;
const total = (words: string[], score: (word: string) => number | boolean): number =>
  words.reduce((sum, word) => sum + Number(score(word)), 0);
const others = (option: string, { options }: Sight): string[] => options.filter(o => o !== option);
const looks =
  (pattern: RegExp): Measure =>
  option =>
    pattern.test(option);

/** 1 where a recitation mark agrees with the word beside the gap, -1 where it cannot. */
function marksAgree(option: string, { before, after }: Sight): number {
  const merges = /[ًٌٍ][اى]?$|[نم]$/.test(before);
  return (
    (/^.ّ/.test(option) && before ? (merges ? 1 : -1) : 0) +
    (/ٓ(ا۟)?$/.test(option) && after ? (/^[ءأإ]/.test(after) ? 1 : -1) : 0) +
    (/[ۭۢ]ا?$/.test(option) && after ? (after.startsWith('ب') ? 1 : -1) : 0) -
    Number(/ْ$/.test(option) && after.startsWith('ٱ'))
  );
}

const MEASURES: Record<string, Measure> = {
  place: (_option, _sight, place) => place,
  letters: option => letters(option).length,
  'length of reading': (_option, { readings }, place) => readings[place]!.length,
  'count in the Quran': inQuran,
  'count in the surah': (option, { inSurah }) => inSurah(option),
  'count in the lesson': (option, { inLesson }) => inLesson(option),
  'in the surah': (option, { inSurah }) => inSurah(option) > 0,
  'in the lesson': (option, { inLesson }) => inLesson(option) > 0,
  'on screen': (option, { shown }) => shown.includes(option),
  'letters on screen': (option, { shown }) => shown.map(letters).includes(letters(option)),
  'in the cue': (option, { cue }) => cue.includes(option),
  'offered for another gap': (option, { otherOptions }) => otherOptions.includes(option),
  'opens a verse': (option, { isFirst }) => opens(option) > 0 === isFirst,
  'closes a verse': (option, { isLast }) => closes(option) > 0 === isLast,
  'share of uses as an opening': (option, { isFirst }) =>
    (opens(option) / inQuran(option)) * (isFirst ? 1 : -1),
  'share of uses as an ending': (option, { isLast }) =>
    (closes(option) / inQuran(option)) * (isLast ? 1 : -1),
  'wa or fa at the opening only': (option, { isFirst }) => /^[وف]َ/.test(option) === isFirst,
  'rhyme at the end only': (option, { isLast, nearEndings }) =>
    nearEndings.some(end => letters(end).slice(-2) === letters(option).slice(-2)) === isLast,
  'rhyme letter at the end only': (option, { isLast, nearEndings }) =>
    nearEndings.some(end => letters(end).at(-1) === letters(option).at(-1)) === isLast,
  'wa or fa': looks(/^[وف]َ/),
  article: looks(/ٱل/),
  tanwin: looks(/[ًٌٍ]/),
  'recitation mark': looks(/^.ّ|ٓ$|[ۭۢ]/),
  'marks agree with the neighbours': marksAgree,
  'ends like the word before': (option, { before }) => option.at(-1) === before.at(-1),
  'letters shared with the other options': (option, sight) =>
    total(others(option, sight), other => shared(option, other)),
  'ending shared with the other options': (option, sight) =>
    total(others(option, sight), other => other.at(-1) === option.at(-1)),
  'start shared with the other options': (option, sight) =>
    total(others(option, sight), other => other[0] === option[0]),
};

/** For each measure: the win rate of choosing the option with most, least or middling of it. */
export function winRates(sights: Sight[]): { tactic: string; rate: number }[] {
  const rates = Object.entries(MEASURES).flatMap(([name, measure]) => {
    // Ties are broken at random, so a tied answer counts a little towards each rank it shares.
    const byRank = [0, 0, 0, 0];
    for (const sight of sights) {
      const values = sight.options.map((option, place) => Number(measure(option, sight, place)));
      const own = values[sight.options.indexOf(sight.answer)]!;
      const lower = values.filter(value => value < own).length;
      const tied = values.filter(value => value === own).length;
      for (let rank = lower; rank < lower + tied; rank++) byRank[rank]! += 1 / tied / sights.length;
    }
    return [
      { tactic: `least ${name}`, rate: byRank[0]! },
      { tactic: `middling ${name}`, rate: (byRank[1]! + byRank[2]!) / 2 },
      { tactic: `most ${name}`, rate: byRank[3]! },
    ];
  });
  return rates.sort((a, b) => b.rate - a.rate);
}
