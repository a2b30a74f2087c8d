import type { Mistake } from '@ayah-grove/core/progress';
import { findMixUp, readingOf, type Verse } from '@ayah-grove/core/quran';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Icon, Notice, QuranWord, Row, Stack, Text } from '../../components';
import { usePreferences } from '../../hooks/useStores';
import { formatDate, formatVerse } from '../../i18n';
import type { LearnerState } from '../../store/learnerStore';
import { themedStyles } from '../../theme';
import type { MistakePages } from './useMistakePages';

interface Props {
  verse: Verse;
  pages: MistakePages;
  learner: LearnerState;
}

const LOOKS = {
  expected: { icon: 'checkmark', tone: 'actionInk' },
  given: { icon: 'close', tone: 'slipInk' },
} as const;

interface AnswerProps {
  kind: keyof typeof LOOKS;
  word: string;
  /** Typed text has none, and may hold letters that the Quran's font lacks. */
  reading?: string;
}

function Answer({ kind, word, reading }: AnswerProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { showTransliteration } = usePreferences();
  const { icon, tone } = LOOKS[kind];
  return (
    <Stack gap="none" align="center" style={[styles.answer, styles[kind]]}>
      <Row gap="xs">
        <Icon name={icon} tone={tone} size="iconSmall" />
        <Text variant="tag" tone={tone}>
          {t(`insights.history.${kind}`)}
        </Text>
      </Row>
      {reading === undefined ? (
        <Text variant="naskh" centred style={styles.typed}>
          {word}
        </Text>
      ) : (
        <Stack style={styles.picked}>
          <QuranWord size="tile" word={word} reading={showTransliteration ? reading : undefined} />
        </Stack>
      )}
    </Stack>
  );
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
  const reading = useMemo(() => readingOf(given), [given]);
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
      <Row wrap gap="sm" align="stretch">
        <Answer kind="expected" word={mistake.expected} reading={verse.readings[wordIndex]} />
        <Answer kind="given" word={given} reading={reading} />
      </Row>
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

const useStyles = themedStyles(({ colours, radius, space }) => ({
  answer: {
    flexGrow: 1,
    minWidth: '45%',
    maxWidth: '100%',
    paddingTop: space.sm,
    paddingHorizontal: space.xs,
    borderRadius: radius.tile,
  },
  expected: { backgroundColor: colours.actionWash },
  given: { backgroundColor: colours.slipWash },
  typed: { maxWidth: '100%', marginVertical: space.xs },
  // The top of a Quran line is room for pause signs, which a lone word has none of.
  picked: { marginTop: -space.sm },
}));
