import type { Mistake } from '@ayah-grove/core/progress';
import { findMixUp, type Verse } from '@ayah-grove/core/quran';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Notice, Row, Stack, Text } from '../../components';
import { formatDate, formatVerse } from '../../i18n';
import type { LearnerState } from '../../store/learnerStore';
import { ExpectedAndGiven } from './ExpectedAndGiven';
import type { MistakePages } from './useMistakePages';

interface Props {
  verse: Verse;
  pages: MistakePages;
  learner: LearnerState;
}

function MistakeCard({
  verse,
  mistake,
  date,
}: {
  verse: Verse;
  mistake: Mistake;
  date: string;
}): ReactNode {
  const { t } = useTranslation();
  const { type, wordIndex, given } = mistake;
  const source = findMixUp(verse, wordIndex, given);
  return (
    <Card testID="mistake">
      <Row wrap gap="xs" justify="space-between">
        <Text variant="tag">
          {t('insights.history.where', {
            exercise: t(`common.exercise.${type}`),
            number: wordIndex + 1,
          })}
        </Text>
        <Text variant="note" tone="inkSoft">
          {date}
        </Text>
      </Row>
      <ExpectedAndGiven mistake={mistake} />
      {source && (
        <Text variant="note" tone="inkSoft">
          {t('insights.history.mixUp', { verse: formatVerse(source) })}
        </Text>
      )}
    </Card>
  );
}

export function MistakeList({ verse, pages, learner: { dateAt, today } }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <Stack gap="sm">
      <Text variant="eyebrow" tone="inkSoft" heading={2}>
        {t('insights.history.title')}
      </Text>
      {pages.shown.map((mistake, place) => (
        <MistakeCard
          key={place}
          verse={verse}
          mistake={mistake}
          date={formatDate(dateAt(mistake.createdAt), today)}
        />
      ))}
      {pages.failed && <Notice kind="problem" text={t('insights.history.offline')} />}
      {pages.hasMore && (
        <Button
          kind="secondary"
          label={pages.failed ? t('common.retry') : t('insights.history.more')}
          busy={pages.loading}
          onPress={pages.showMore}
        />
      )}
    </Stack>
  );
}
