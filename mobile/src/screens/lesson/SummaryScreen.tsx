import type { Lesson } from '@ayah-grove/core/lesson';
import { getSurah } from '@ayah-grove/core/quran';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Screen, TextButton } from '../../components';
import { useLearner } from '../../hooks/useLearner';
import { useStores } from '../../hooks/useStores';
import { useStudyNavigation } from '../../hooks/useStudyNavigation';
import { formatRange } from '../../i18n';
import type { StackProps } from '../../navigation/types';
import { nextLessonIn, sameLesson } from '../../store/nextLesson';
import { summaryOf } from '../../store/summary';
import { Celebration } from './summary/Celebration';
import { GoalProgressCard, ScoreCard } from './summary/ResultCards';
import { MissedCard, MovedCard } from './summary/VerseCards';

export function SummaryScreen({ navigation }: StackProps<'Summary'>): ReactNode {
  const { t } = useTranslation();
  const learner = useLearner();
  const { openLesson } = useStudyNavigation();
  const stores = useStores();
  // Kept from the first render: "Next lesson" begins another run while this screen still shows.
  const [study] = useState(() => stores.study.getState().current);
  if (!study) return null;

  const { run, scope } = study;
  const summary = summaryOf(study, learner.progress);
  const nameOf = (lesson: Lesson): string =>
    t('lesson.summary.lesson', { name: getSurah(lesson.surah).name, range: formatRange(lesson) });
  const next = run.kind === 'lesson' && scope && nextLessonIn(learner, scope, run.lesson);

  return (
    <Screen
      ground="forest"
      scrollProps={{ tabIndex: 0 }}
      footer={
        <>
          <Button
            kind="reward"
            label={t('lesson.summary.home')}
            onPress={() => navigation.popTo('Tabs', { screen: 'Home' })}
          />
          {next && !sameLesson(next, run.lesson) && (
            <TextButton
              tone="onBrand"
              label={t('lesson.summary.next')}
              aria-label={t('lesson.summary.nextNamed', { lesson: nameOf(next) })}
              onPress={() => openLesson(next, scope)}
            />
          )}
        </>
      }
    >
      <Celebration
        title={t(`lesson.summary.title.${run.kind}`)}
        subject={
          run.kind === 'lesson'
            ? nameOf(run.lesson)
            : t('common.verses', { count: run.targets.length })
        }
        xp={summary.xp.total}
      />
      <ScoreCard summary={summary} />
      <GoalProgressCard learner={learner} />
      <MissedCard outcomes={run.outcomes} />
      <MovedCard moved={summary.moved} />
    </Screen>
  );
}
