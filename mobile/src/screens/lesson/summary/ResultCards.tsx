import { dayOn, wholeMinutes } from '@ayah-grove/core/progress';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ProgressBar, Row, Stack, Text } from '../../../components';
import { formatPercent } from '../../../i18n';
import type { LearnerState } from '../../../store/learnerStore';
import type { RunSummary } from '../../../store/summary';

const XP_SOURCES = ['answers', 'lesson', 'goal'] as const;

/** Accuracy, and where the XP came from. */
export function ScoreCard({ summary }: { summary: RunSummary }): ReactNode {
  const { t } = useTranslation();
  const { accuracy, right, answered, xp } = summary;
  return (
    <Card testID="score">
      <Row wrap justify="space-between">
        <Text variant="button" heading={2}>
          {t('lesson.summary.accuracy')}
        </Text>
        <Text variant="heading" tone="actionInk">
          {formatPercent(accuracy)}
        </Text>
      </Row>
      <ProgressBar share={accuracy} label={null} />
      <Stack gap="xs">
        {XP_SOURCES.filter(source => source === 'answers' || xp[source] > 0).map(source => (
          <Row key={source} accessible wrap gap="none" justify="space-between">
            <Text tone="inkSoft">{t(`lesson.summary.xp.${source}`, { right, answered })}</Text>
            <Text variant="button" tone="rewardInk">
              {t('lesson.xpGained', { count: xp[source] })}
            </Text>
          </Row>
        ))}
      </Stack>
    </Card>
  );
}

export function GoalProgressCard({ learner }: { learner: LearnerState }): ReactNode {
  const { t } = useTranslation();
  const { seconds, metAt } = dayOn(learner.progress, learner.today);
  const goal = learner.profile.dailyGoalMin;
  const isMet = metAt !== null;
  return (
    <Card testID="goal">
      <Row wrap gap="xs" justify="space-between">
        <Text variant="button" heading={2}>
          {t(isMet ? 'lesson.summary.goalMet' : 'lesson.summary.goal')}
        </Text>
        <Text variant="button" tone={isMet ? 'rewardInk' : 'inkSoft'}>
          {t('lesson.summary.goalMinutes', { minutes: wholeMinutes(seconds), goal })}
        </Text>
      </Row>
      <ProgressBar
        share={isMet ? 1 : seconds / (goal * 60)}
        fill={isMet ? 'reward' : 'action'}
        label={null}
      />
    </Card>
  );
}
