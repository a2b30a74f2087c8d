import {
  moveTileAnswer,
  startTileAnswer,
  tilesToGo,
  type TileQuestion,
} from '@ayah-grove/core/lesson';
import { getVerse } from '@ayah-grove/core/quran';
import { selectionAsync } from 'expo-haptics';
import { memo, useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, VerseWords } from '../../../components';
import { usePreferences } from '../../../hooks/useStores';
import { LatinLines } from '../LatinLines';
import { Dock } from './Dock';
import { Feedback } from './Feedback';
import { Frame } from './Frame';
import { Instruction } from './Instruction';
import { Bank, Tray } from './Tiles';
import { useAnswer, type AnswerHandlers } from './useAnswer';

interface LineProps {
  question: TileQuestion;
  part: number;
  /** Until its phrase is marked, a line holds only the given words that lead up to it. */
  isMarked: boolean;
  missed: number | undefined;
}

/** Each phrase has a line of its own, so that marking one never redraws those before it. */
const Line = memo(function Line({ question, part, isMarked, missed }: LineProps): ReactNode {
  const { showTransliteration } = usePreferences();
  const verse = getVerse(question.surah, question.ayah);
  const { [part - 1]: previous, [part]: phrase, [part + 1]: next } = question.phrases;
  const from = previous ? previous.to + 1 : 0;
  const end = isMarked ? next && phrase && phrase.to + 1 : phrase?.from;
  if (end === from) return null;
  return (
    <VerseWords
      verse={verse}
      from={from}
      to={(end ?? verse.words.length) - 1}
      readings={showTransliteration}
      tint={index => (index === missed ? { colour: 'slip', weight: 2 } : undefined)}
    />
  );
});

export function CompleteVerse({
  question,
  ...handlers
}: AnswerHandlers & { question: TileQuestion }): ReactNode {
  const { t } = useTranslation();
  const [answer, move] = useAnswer(moveTileAnswer, startTileAnswer(question), handlers);
  const { part, tray, mistakes, isMarked, outcome } = answer;
  const anchor = useRef<View>(null);
  const [bankViews] = useState(() => new Map<number, View | null>());
  const tiles = {
    answer,
    trayView: anchor,
    bankViews,
    onToggle: (tile: number) => move({ type: 'toggle', tile }),
  };

  const slips = question.phrases.map(({ from, to }) =>
    mistakes.find(({ wordIndex }) => from <= wordIndex && wordIndex <= to),
  );
  // A right phrase gets no feedback bar: the next one comes at once, so the recitation flows.
  const followsRight = part > 0 && !slips[part - 1];
  useEffect(() => {
    if (followsRight) void selectionAsync();
  }, [followsRight, part]);

  const toGo = tilesToGo(answer);
  const count = { place: part + 1, total: slips.length };
  const controls = (
    <Dock
      key={part}
      heading={
        <Instruction
          focusOn={part}
          text={t(
            `lesson.tiles.${followsRight ? 'partRight' : part > 0 ? 'part' : 'order'}`,
            count,
          )}
          detail={toGo > 0 ? t('lesson.tiles.toGo', { count: toGo }) : t('lesson.tiles.full')}
          link={{
            label: t('lesson.tiles.undo'),
            icon: 'arrow-undo-outline',
            disabled: tray.length === 0,
            onPress: () => move({ type: 'undo' }),
          }}
        />
      }
      button={
        <Button
          label={t('lesson.exercise.check')}
          disabled={toGo > 0}
          onPress={() => move({ type: 'check' })}
        />
      }
    >
      <Bank {...tiles} />
    </Dock>
  );
  const feedback = outcome ? (
    <Feedback
      question={question}
      verdict={outcome.correct ? 'right' : slips[part] ? 'wrong' : 'earlierSlip'}
      mistakes={mistakes}
      onContinue={handlers.onDone}
    />
  ) : (
    <Feedback
      question={question}
      verdict="wrongPhrase"
      mistakes={mistakes.slice(-1)}
      onContinue={() => move({ type: 'resume' })}
    />
  );

  return (
    <Frame
      question={question}
      anchor={anchor}
      anchorKey={answer}
      dock={isMarked ? feedback : controls}
    >
      <View>
        {slips.slice(0, part + 1).map((slip, line) => (
          <View key={line} ref={isMarked && line === part ? anchor : undefined} collapsable={false}>
            <Line
              question={question}
              part={line}
              isMarked={isMarked || line < part}
              missed={slip?.wordIndex}
            />
          </View>
        ))}
      </View>
      {!isMarked && <Tray key={part} {...tiles} />}
      {outcome && <LatinLines verse={getVerse(question.surah, question.ayah)} />}
    </Frame>
  );
}
