import {
  isRecovered,
  weaknessOf,
  FREE_HISTORY_DAYS,
  type VerseHistory,
  type VerseProgress,
} from '@ayah-grove/core/progress';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill, ProgressBar, Row, Stack, StateBadge, Text } from '../../components';
import { formatDate } from '../../i18n';
import type { LearnerState } from '../../store/learnerStore';
import { themedStyles } from '../../theme';

/** A score has no ceiling, so the bar is half full at this one and never quite fills. */
const HALF_BAR = 3;

export function StandingBadge({ verse }: { verse: VerseProgress }): ReactNode {
  const { t } = useTranslation();
  if (!isRecovered(verse)) return <StateBadge state={verse.state} />;
  return <Pill icon="leaf" kind="action" text={t('insights.recovered')} />;
}

interface WeaknessFacts {
  share: number;
  recovered: boolean;
  standing: string;
  score: string;
  mistakes: string;
  last: string;
}

/** A verse's record in words. The score uses every mistake; the count, those in view. */
export function useWeaknessFacts(
  verse: VerseProgress,
  { count, hidden }: VerseHistory,
  { now, today, dateAt }: LearnerState,
): WeaknessFacts {
  const { t } = useTranslation();
  const score = weaknessOf(verse, now);
  const recovered = isRecovered(verse);
  return {
    share: score / (score + HALF_BAR),
    recovered,
    standing: recovered ? t('insights.recovered') : t(`common.verseState.${verse.state}`),
    score: t('insights.weakness', { score: score.toFixed(2) }),
    mistakes:
      hidden > 0
        ? t('insights.recentMistakes', { count, days: FREE_HISTORY_DAYS })
        : t('insights.mistakes', { count }),
    last: t('insights.last', { date: formatDate(dateAt(verse.lastMistakeAt ?? now), today) }),
  };
}

export function Weakness({ facts }: { facts: WeaknessFacts }): ReactNode {
  const styles = useStyles();
  return (
    <Stack gap="xs">
      <Row wrap gap="sm">
        <Text variant="tag">{facts.score}</Text>
        <ProgressBar
          thin
          share={facts.share}
          label={null}
          fill={facts.recovered ? 'edge' : 'slip'}
          style={styles.bar}
        />
      </Row>
      <Row wrap gap="none" justify="space-between" style={styles.counts}>
        <Text variant="note" tone="inkSoft">
          {facts.mistakes}
        </Text>
        <Text variant="note" tone="inkSoft">
          {facts.last}
        </Text>
      </Row>
    </Stack>
  );
}

const useStyles = themedStyles(({ size, space }) => ({
  bar: { flexGrow: 1, minWidth: size.target },
  counts: { columnGap: space.md },
}));
