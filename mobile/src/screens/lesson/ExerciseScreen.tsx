import { isRunFinished, nextQuestion, type Outcome, type Run } from '@ayah-grove/core/lesson';
import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../components';
import { useActiveTime } from '../../hooks/useActiveTime';
import { useSlice, useStores } from '../../hooks/useStores';
import type { StackProps } from '../../navigation/types';
import { CompleteVerse } from './exercise/CompleteVerse';
import { FillGap } from './exercise/FillGap';

/** Asks the questions of the run in hand, whether a lesson or a revision. */
export function ExerciseScreen({ navigation }: StackProps<'Exercise'>): ReactNode {
  const { t } = useTranslation();
  const { study } = useStores();
  const runInHand = (): Run | undefined => study.getState().current?.run;
  // The store moves on at Check; the screen stays with this question until Continue.
  const [asked, setAsked] = useState(runInHand);
  const question = useMemo(() => asked && nextQuestion(asked), [asked]);
  const position = asked?.outcomes.length ?? 0;
  const isUnderWay = useSlice(
    'study',
    ({ current }) => current !== null && !isRunFinished(current.run),
  );
  const [isTyping, setTyping] = useState(false);
  const [exit, setExit] = useState<NavigationAction>();
  usePreventRemove(isUnderWay, ({ data }) => setExit(data.action));
  const { savePartialAnswer, commitPartialAnswer } = study.getState();
  useEffect(() => () => commitPartialAnswer(), [commitPartialAnswer]);

  const handlers = {
    onTouch: useActiveTime(),
    onMarked: useCallback(
      (outcome: Outcome) => study.getState().answer(outcome, position),
      [study, position],
    ),
    onDone: () => (isUnderWay ? setAsked(runInHand()) : navigation.replace('Summary')),
  };
  if (!asked || !question) return null;

  return (
    <>
      {question.type === 'fill_gap' ? (
        <FillGap
          key={position}
          question={question}
          isTyping={isTyping}
          onTyping={setTyping}
          {...handlers}
        />
      ) : (
        <CompleteVerse
          key={position}
          question={question}
          onPhraseMissed={savePartialAnswer}
          {...handlers}
        />
      )}
      <Dialog
        visible={exit !== undefined}
        title={t(`lesson.leave.${asked.kind}.title`)}
        body={t(`lesson.leave.${asked.kind}.body`)}
        confirm={{
          label: t('lesson.leave.confirm'),
          onPress: () => exit && navigation.dispatch(exit),
        }}
        cancelLabel={t('lesson.leave.cancel')}
        onClose={() => setExit(undefined)}
      />
    </>
  );
}
