import { mistakeIn, type TileAnswer, type TileQuestion } from '@ayah-grove/core/lesson';
import { getVerse } from '@ayah-grove/core/quran';
import { memo, type ReactNode, type RefObject } from 'react';
import { View } from 'react-native';
import { VerseWords } from '../../../components';
import { usePreferences } from '../../../hooks/useStores';
import { MarkedWord } from './MarkedWord';

interface LineProps {
  question: TileQuestion;
  part: number;
  /** Until its phrase is marked, a line holds only the given words that lead up to it. */
  isMarked: boolean;
  missed: number | undefined;
  anchor: RefObject<View | null> | undefined;
}

/** Each phrase has a line of its own, so that marking one never redraws those before it. */
const Line = memo(function Line({
  question,
  part,
  isMarked,
  missed,
  anchor,
}: LineProps): ReactNode {
  const { showTransliteration } = usePreferences();
  const verse = getVerse(question.surah, question.ayah);
  const { [part - 1]: previous, [part]: phrase, [part + 1]: next } = question.phrases;
  if (!phrase) return null;
  const from = previous ? previous.to + 1 : 0;
  const end = next ? phrase.to : verse.words.length - 1;
  const to = isMarked ? end : phrase.from - 1;
  if (to < from) return null;

  const slot = (index: number): ReactNode =>
    index === missed ? <MarkedWord ref={anchor} verse={verse} index={index} isMissed /> : undefined;
  return (
    <VerseWords
      {...{ verse, from, to }}
      readings={showTransliteration}
      slot={missed === undefined ? undefined : slot}
    />
  );
});

interface Props {
  answer: TileAnswer;
  /** While feedback shows, it is set on the word last missed. */
  anchor: RefObject<View | null>;
}

/** The correct verse, as far as the learner has come. */
export function RecitedLines({ answer, anchor }: Props): ReactNode {
  const { question, part, isMarked, mistakes } = answer;
  return (
    <View>
      {question.phrases.slice(0, part + 1).map((_, line) => {
        const slip = mistakeIn(answer, line);
        return (
          <Line
            key={line}
            question={question}
            part={line}
            isMarked={isMarked || line < part}
            missed={slip?.wordIndex}
            anchor={isMarked && slip && slip === mistakes.at(-1) ? anchor : undefined}
          />
        );
      })}
    </View>
  );
}
