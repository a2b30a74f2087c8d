import { moveGapAnswer, openGaps, startGapAnswer, type GapQuestion } from '@ayah-grove/core/lesson';
import { getVerse } from '@ayah-grove/core/quran';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type View } from 'react-native';
import { Button, Field, useAnnouncement } from '../../../components';
import { LatinLines } from '../LatinLines';
import { Dock } from './Dock';
import { Feedback } from './Feedback';
import { Frame } from './Frame';
import { GapVerse } from './GapVerse';
import { Instruction } from './Instruction';
import { Options } from './Options';
import { useAnswer, type AnswerHandlers } from './useAnswer';

interface Props extends AnswerHandlers {
  question: GapQuestion;
  /** The choice to type outlasts the question. */
  isTyping: boolean;
  onTyping: (isTyping: boolean) => void;
}

export function FillGap({ question, isTyping, onTyping, ...handlers }: Props): ReactNode {
  const { t } = useTranslation();
  const [answer, move] = useAnswer(moveGapAnswer, startGapAnswer(question), handlers);
  const anchor = useRef<View>(null);
  const { entries, active, hint, outcome } = answer;
  const gap = question.gaps[active];
  const { text = '', option } = entries[active] ?? {};
  const open = openGaps(answer);
  const check = (): void => move({ type: 'check' });

  const place = t('lesson.gap.place', { place: active + 1, total: entries.length });
  useAnnouncement(active > 0 ? place : undefined);
  // The options come with the hint, and need the keyboard's room.
  useEffect(() => {
    if (hint && Keyboard.isVisible()) Keyboard.dismiss();
  }, [hint]);

  const controls = (
    <Dock
      heading={
        <Instruction
          text={entries.length > 1 ? place : t(isTyping ? 'lesson.gap.type' : 'lesson.gap.choose')}
          link={{
            label: t(isTyping ? 'lesson.gap.useOptions' : 'lesson.gap.useField'),
            icon: isTyping ? 'grid-outline' : 'create-outline',
            onPress: () => onTyping(!isTyping),
          }}
        />
      }
      button={
        <Button
          label={t(
            isTyping && open.some(other => other !== active)
              ? 'lesson.gap.next'
              : 'lesson.exercise.check',
          )}
          disabled={!isTyping && open.length > 0}
          onPress={check}
        />
      }
    >
      {isTyping && (
        <Field
          kind="arabic"
          label={t('lesson.gap.field')}
          hideLabel
          autoFocus
          autoCapitalize="none"
          autoComplete="off"
          submitBehavior="submit"
          blurOnSubmit={false}
          value={option === undefined ? text : ''}
          error={hint && t(`lesson.gap.hint.${hint}`)}
          onChangeText={typed => move({ type: 'type', text: typed })}
          onSubmitEditing={check}
        />
      )}
      {gap && (!isTyping || hint || option !== undefined) && (
        <Options
          gap={gap}
          chosen={option}
          onPick={picked => move({ type: 'pick', option: picked })}
        />
      )}
    </Dock>
  );

  return (
    <Frame
      question={question}
      anchor={anchor}
      anchorKey={outcome ?? active}
      anchorAt="middle"
      isTyping={isTyping}
      dock={
        outcome ? (
          <Feedback
            question={question}
            verdict={outcome.correct ? 'right' : 'wrong'}
            mistakes={outcome.mistakes}
            onContinue={handlers.onDone}
          />
        ) : (
          controls
        )
      }
    >
      <GapVerse
        answer={answer}
        anchor={anchor}
        onSelect={selected => move({ type: 'select', gap: selected })}
      />
      {outcome && <LatinLines verse={getVerse(question.surah, question.ayah)} />}
    </Frame>
  );
}
