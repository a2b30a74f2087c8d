import type { Question } from '@ayah-grove/core/lesson';
import { XP, type WordMistake } from '@ayah-grove/core/progress';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Button, IconDisc, Row, Text, useAnnouncement } from '../../../components';
import { themedStyles } from '../../../theme';
import { useFocusOn } from '../useFocusOn';
import { Dock } from './Dock';
import { Slip } from './Slip';

/** In milliseconds. Continue takes the place of Check, and must let a double tap go by. */
const DOUBLE_TAP = 350;

function Continue({ isRight, onPress }: { isRight: boolean; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isReady, setReady] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setReady(true), DOUBLE_TAP);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Button
      // On a phone, moving the screen reader would cut the spoken result short.
      ref={useFocusOn(isReady && Platform.OS === 'web')}
      kind={isRight ? 'main' : 'danger'}
      label={t('common.continue')}
      onPress={onPress}
      style={!isReady && styles.deaf}
    />
  );
}

interface Props {
  question: Question;
  /** `wrongPhrase` comes mid-verse; `earlierSlip` is a right last phrase after a wrong one. */
  verdict: 'right' | 'wrong' | 'wrongPhrase' | 'earlierSlip';
  mistakes: WordMistake[];
  onContinue: () => void;
}

export function Feedback({ question, verdict, mistakes, onContinue }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isRight = verdict === 'right';
  const praise = t('lesson.feedback.praise', { returnObjects: true });
  const title = isRight
    ? praise[question.ayah % praise.length]
    : t(`lesson.feedback.${verdict}.title`);
  const note = isRight
    ? t('lesson.xpGained', { count: XP.answer })
    : t(`lesson.feedback.${verdict}.note`);

  const spoken = mistakes.map(({ expected, given }) =>
    t('lesson.feedback.spoken', { expected, given }),
  );
  useAnnouncement([`${title}.`, ...spoken, note].join(' '));
  useEffect(() => {
    void notificationAsync(NotificationFeedbackType[isRight ? 'Success' : 'Warning']);
  }, [isRight]);

  return (
    <Dock
      ground={isRight ? 'actionWash' : 'slipWash'}
      testID={isRight ? 'feedback-right' : 'feedback-wrong'}
      heading={
        <Row accessible role="alert" style={styles.heading}>
          <IconDisc
            name={isRight ? 'checkmark' : 'close'}
            tone="onSolid"
            fill={isRight ? 'action' : 'slip'}
          />
          <Row fill wrap gap="none" justify="space-between">
            <Text variant="heading" tone={isRight ? 'actionInk' : 'slipInk'}>
              {title}
            </Text>
            {isRight ? (
              <Text variant="heading" tone="rewardInk">
                {note}
              </Text>
            ) : (
              <Text variant="note" style={styles.ownLine}>
                {note}
              </Text>
            )}
          </Row>
        </Row>
      }
      button={<Continue isRight={isRight} onPress={onContinue} />}
    >
      {!isRight &&
        mistakes.map(mistake => (
          <Slip key={mistake.wordIndex} question={question} mistake={mistake} />
        ))}
    </Dock>
  );
}

const useStyles = themedStyles(({ space }) => ({
  heading: { paddingTop: space.lg, paddingBottom: space.sm },
  ownLine: { width: '100%' },
  deaf: { pointerEvents: 'none' },
}));
