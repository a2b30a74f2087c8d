// How well a query fits a name, given that Arabic names have no agreed Latin spelling.
import { bareLetters } from './letters';
import { rewrite, type Rule } from './rewrite';

/** One way to write a name, at three levels of forgiveness. */
export interface NameForm {
  letters: string;
  sound: string;
  consonants: string;
}

/** Makes one sound of yaseen and yasin, rehman and rahman, kausar and kawthar. */
const SOUNDS: Rule[] = [
  [/ee|ie/g, 'i'],
  [/oo|ou|o|w|v/g, 'u'],
  [/y/g, 'i'],
  [/e/g, 'a'],
  [/s?ch/g, 'sh'],
  [/[qc]/g, 'k'],
  [/dj/g, 'j'],
  [/th|ts/g, 's'],
  [/dh|dz/g, 'z'],
  [/[\dء]/g, ''], // chat spelling writes 3 for ayn and 2 for hamza
  [/(.)\1+/g, '$1'],
  [/ah$/, 'a'],
];

const ARTICLE = /^(?:w?[aeu]l|w?[aeu](sh|dh|[tdrzsn])(?=\1)|ال)(?=.)/;

/** A name with its article and, if it seems to have one, without. */
export function formsOf(name: string): NameForm[] {
  const whole = bareLetters(name.toLowerCase().replace(/[ʿʾʼ]/g, ''));
  return [...new Set([whole, whole.replace(ARTICLE, '')])].map(letters => {
    const sound = rewrite(letters, SOUNDS);
    return { letters, sound, consonants: sound.replace(/at$|[aiuاوي]/g, '').replace(/z/g, 'd') };
  });
}

/** One letter added, dropped, changed, or swapped with the next. */
function oneSlipApart(a: string, b: string): boolean {
  let at = 0;
  while (at < a.length && a[at] === b[at]) at++;
  const agreeFrom = (i: number, j: number): boolean => a.slice(at + i) === b.slice(at + j);
  const swapped = a[at] === b[at + 1] && a[at + 1] === b[at] && agreeFrom(2, 2);
  return swapped || agreeFrom(1, 1) || agreeFrom(1, 0) || agreeFrom(0, 1);
}

/** Fits from `part` up are plain; those below are guesses. */
export const FIT = {
  exact: 9,
  sameSound: 8,
  wordOfMeaning: 7,
  opening: 6,
  openingSound: 5,
  part: 4,
  typo: 2,
  sameConsonants: 1,
  none: 0,
} as const;

function formFit(asked: NameForm, name: NameForm): number {
  if (name.letters === asked.letters) return FIT.exact;
  if (name.sound === asked.sound) return FIT.sameSound;
  if (name.letters.startsWith(asked.letters)) return FIT.opening;
  if (asked.sound.length < 3) return FIT.none;
  if (name.sound.startsWith(asked.sound)) return FIT.openingSound;
  if (name.letters.includes(asked.letters)) return FIT.part;
  const isTypo =
    asked.letters.length > 3 &&
    (oneSlipApart(asked.letters, name.letters) || oneSlipApart(asked.sound, name.sound));
  const sameConsonants = asked.consonants.length > 1 && name.consonants === asked.consonants;
  return (isTypo ? FIT.typo : 0) + (sameConsonants ? FIT.sameConsonants : 0);
}

export function nameFit(asked: NameForm[], names: NameForm[]): number {
  return Math.max(FIT.none, ...asked.flatMap(form => names.map(name => formFit(form, name))));
}

const englishWords = (text: string): string =>
  (text.toLowerCase().match(/[a-z]+/g) ?? []).join(' ');

export function meaningFit(query: string, meaning: string): number {
  const asked = englishWords(query);
  const words = ` ${englishWords(meaning)} `;
  if (asked.length < 3 || !words.includes(` ${asked}`)) return FIT.none;
  return words.includes(` ${asked} `) ? FIT.wordOfMeaning : FIT.part;
}
