import { GOAL_MINUTES, parseDisplayName, parseGoal } from '@ayah-grove/core/input';
import type { Level } from '@ayah-grove/core/progress';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, View, type ScrollView } from 'react-native';
import { Button, Header, Row, Screen, useDraft } from '../../components';
import { useSlice } from '../../hooks/useStores';
import { themedStyles } from '../../theme';
import { Prompt } from '../welcome/Prompt';
import { GoalPicker } from './GoalPicker';
import { LevelPicker } from './LevelPicker';
import { NameField } from './NameField';

const STEPS = ['level', 'goal', 'name'] as const;
type Step = (typeof STEPS)[number];

export function OnboardingScreen(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const editProfile = useSlice('learner', learner => learner.editProfile);
  const signOut = useSlice('account', account => account.signOut);
  const [step, setStep] = useState<Step>('level');
  const [level, setLevel] = useState<Level>('beginner');
  const goal = useDraft(parseGoal, String(GOAL_MINUTES.usual));
  const name = useDraft(parseDisplayName);
  const position = STEPS.indexOf(step);
  const previous = STEPS[position - 1];

  const scroller = useRef<ScrollView>(null);
  useEffect(() => {
    scroller.current?.scrollTo({ y: 0, animated: false });
  }, [step]);

  useEffect(() => {
    if (!previous || Platform.OS !== 'android') return;
    const androidBack = BackHandler.addEventListener('hardwareBackPress', () => {
      setStep(previous);
      return true;
    });
    return () => androidBack.remove();
  }, [previous]);

  const submit: Record<Step, () => void> = {
    level: () => setStep('goal'),
    goal: () => goal.submit(() => setStep('name')),
    name: () =>
      goal.submit(dailyGoalMin =>
        name.submit(displayName => editProfile({ level, dailyGoalMin, displayName })),
      ),
  };

  const dashes = (
    <Row aria-hidden gap="sm">
      {STEPS.map((dash, index) => (
        <View key={dash} style={[styles.dash, index <= position && styles.reached]} />
      ))}
    </Row>
  );
  return (
    <Screen
      scrollRef={scroller}
      header={<Header onBack={previous ? () => setStep(previous) : signOut} trailing={dashes} />}
      footer={
        <Button
          label={t(step === 'name' ? 'onboarding.finish' : 'common.continue')}
          onPress={submit[step]}
        />
      }
    >
      <Prompt
        eyebrow={t('onboarding.step', { step: position + 1, steps: STEPS.length })}
        title={t(`onboarding.${step}.question`)}
        body={t(`onboarding.${step}.why`)}
      />
      {step === 'level' && <LevelPicker value={level} onChange={setLevel} />}
      {step === 'goal' && <GoalPicker draft={goal} />}
      {step === 'name' && <NameField draft={name} onSubmit={submit.name} />}
    </Screen>
  );
}

const useStyles = themedStyles(({ colours, radius, size, space }) => ({
  dash: {
    width: space.xxl,
    height: size.barThin,
    borderRadius: radius.round,
    backgroundColor: colours.well,
  },
  reached: { backgroundColor: colours.action },
}));
