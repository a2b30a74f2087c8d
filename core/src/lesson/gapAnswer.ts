import { storableWord, type Outcome } from '../progress';
import { acceptsTyped, getVerse, typedProblem } from '../quran';
import { isRightWord, outcomeOf } from './marking';
import type { GapQuestion } from './question';

/** What stands in a gap: an option, or typed text where `option` is missing. */
export interface Entry {
  text: string;
  option?: number;
}

/** An answer to Fill in the Gap, from untouched to marked. */
export interface GapAnswer {
  question: GapQuestion;
  /** One per gap. */
  entries: Entry[];
  /** The gap that a pick or typed text goes into. */
  active: number;
  /** Why the active gap could not be marked. */
  hint?: ReturnType<typeof typedProblem>;
  outcome?: Outcome;
}

export type GapMove =
  | { type: 'select'; gap: number }
  | { type: 'pick'; option: number }
  | { type: 'type'; text: string }
  /** Marks the answer, or else goes to the gap that still needs a word. */
  | { type: 'check' };

export const startGapAnswer = (question: GapQuestion): GapAnswer => ({
  question,
  entries: question.gaps.map(() => ({ text: '' })),
  active: 0,
});

const isFilled = ({ text, option }: Entry): boolean => option !== undefined || !typedProblem(text);

/** The gaps that hold nothing to mark, from the active one onwards and round. */
export function openGaps({ entries, active }: GapAnswer): number[] {
  const open = entries.flatMap((entry, gap) => (isFilled(entry) ? [] : gap));
  return [...open.filter(gap => gap >= active), ...open.filter(gap => gap < active)];
}

const withEntry = (answer: GapAnswer, entry: Entry): GapAnswer => ({
  ...answer,
  entries: answer.entries.map((other, gap) => (gap === answer.active ? entry : other)),
  hint: undefined,
});

function mark({ question, entries }: GapAnswer): Outcome {
  const { surah, ayah, words } = getVerse(question.surah, question.ayah);
  const mistakes = question.gaps.flatMap(({ wordIndex }, gap) => {
    const expected = words[wordIndex] ?? '';
    const given = entries[gap]?.text ?? '';
    const isRight =
      entries[gap]?.option === undefined
        ? acceptsTyped(surah, ayah, wordIndex, given)
        : isRightWord(given, expected);
    return isRight ? [] : { wordIndex, expected, given: storableWord(given.trim()) };
  });
  return outcomeOf(question, mistakes);
}

export function moveGapAnswer(answer: GapAnswer, move: GapMove): GapAnswer {
  if (answer.outcome) return answer;
  const { question, entries, active } = answer;
  switch (move.type) {
    case 'select':
      return entries[move.gap] ? { ...answer, active: move.gap, hint: undefined } : answer;
    case 'pick': {
      const text = question.gaps[active]?.options[move.option];
      if (text === undefined) return answer;
      const picked = withEntry(answer, { text, option: move.option });
      return { ...picked, active: openGaps(picked)[0] ?? active };
    }
    case 'type':
      return withEntry(answer, { text: move.text });
    case 'check': {
      const [open] = openGaps(answer);
      if (open === undefined) return { ...answer, outcome: mark(answer) };
      const hint = open === active ? typedProblem(entries[open]?.text ?? '') : undefined;
      return { ...answer, active: open, hint };
    }
  }
}
