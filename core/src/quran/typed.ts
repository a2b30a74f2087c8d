import data from '../../data/spellings.json' with { type: 'json' };
import { bareLetters } from './letters';
import { verseId } from './structure';
import { wordsOf } from './verses';

/** Whether typed text is the word, in the mushaf's spelling or an ordinary one. */
export function acceptsTyped(
  surah: number,
  ayah: number,
  wordIndex: number,
  typed: string,
): boolean {
  const id = verseId({ surah, ayah });
  const word = wordsOf(id)[wordIndex];
  const letters = bareLetters(typed);
  if (word === undefined || letters === '') return false;
  const others = data.spellings[id]?.split(' ')[wordIndex]?.split('/') ?? [];
  return letters === bareLetters(word) || others.includes(letters);
}

const ARABIC_LETTERS = /^[\u0621-\u064A\u066E-\u06D3]+$/;

/** Why typed text cannot be marked. It then earns a hint, and never a mistake. */
export function typedProblem(typed: string): 'empty' | 'not_arabic' | undefined {
  const letters = bareLetters(typed);
  if (letters === '') return 'empty';
  return ARABIC_LETTERS.test(letters) ? undefined : 'not_arabic';
}
