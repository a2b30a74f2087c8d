import {
  mistakeIn,
  moveTileAnswer,
  outcomeOf,
  startTileAnswer,
  tilesToGo,
  type Outcome,
  type TileQuestion,
} from '@ayah-grove/core/lesson';
import { getVerse } from '@ayah-grove/core/quran';
import { selectionAsync } from 'expo-haptics';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import { Button } from '../../../components';
import { LatinLines } from '../LatinLines';
import { Dock } from './Dock';
import { Feedback } from './Feedback';
import { Frame } from './Frame';
import { Instruction } from './Instruction';
import { RecitedLines } from './RecitedLines';
import { Bank, Tray } from './Tiles';
import { useAnswer, type AnswerHandlers } from './useAnswer';

interface Props extends AnswerHandlers {
  question: TileQuestion;
  /** Called with all mistakes so far after each wrong phrase other than the verse's last. */
  onPhraseMissed: (partialOutcome: Outcome) => void;
}

export function CompleteVerse({ question, onPhraseMissed, ...handlers }: Props): ReactNode {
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

  useEffect(() => {
    if (mistakes.length > 0 && !outcome) onPhraseMissed(outcomeOf(question, mistakes));
  }, [mistakes, outcome, question, onPhraseMissed]);

  // A right phrase gets no feedback bar: the next one comes at once, so the recitation flows.
  const followsRight = part > 0 && !mistakeIn(answer, part - 1);
  useEffect(() => {
    if (followsRight) void selectionAsync();
  }, [followsRight, part]);

  const toGo = tilesToGo(answer);
  const count = { place: part + 1, total: question.phrases.length };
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
      verdict={outcome.correct ? 'right' : mistakeIn(answer, part) ? 'wrong' : 'earlierSlip'}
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
      anchorAt={isMarked ? 'middle' : 'foot'}
      dock={isMarked ? feedback : controls}
    >
      <RecitedLines answer={answer} anchor={anchor} />
      {!isMarked && <Tray key={part} {...tiles} />}
      {outcome && <LatinLines verse={getVerse(question.surah, question.ayah)} />}
    </Frame>
  );
}
