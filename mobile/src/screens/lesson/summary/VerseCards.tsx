import type { Outcome } from '@ayah-grove/core/lesson';
import { getVerse } from '@ayah-grove/core/quran';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Icon, QuranWord, Row, RtlRow, Stack, StateBadge, Text } from '../../../components';
import { usePreferences } from '../../../hooks/useStores';
import { formatVerse } from '../../../i18n';
import type { RunSummary } from '../../../store/summary';
import { themedStyles } from '../../../theme';

export function MovedCard({ moved }: Pick<RunSummary, 'moved'>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  if (moved.length === 0) return null;
  return (
    <Card>
      <Text variant="button" heading={2}>
        {t('lesson.summary.moved')}
      </Text>
      {moved.map(({ from, to, ...ref }) => (
        <Row
          key={formatVerse(ref)}
          accessible
          role="img"
          aria-label={t('lesson.summary.move', {
            verse: formatVerse(ref),
            from: t(`common.verseState.${from}`),
            to: t(`common.verseState.${to}`),
          })}
          wrap
          gap="xs"
          justify="space-between"
        >
          <Text variant="tag">{t('lesson.summary.number', ref)}</Text>
          <Row wrap gap="xs" style={styles.states}>
            <Text variant="note" tone="inkSoft">
              {t(`common.verseState.${from}`)}
            </Text>
            <Icon name="arrow-forward" tone="inkSoft" size="iconSmall" />
            <StateBadge state={to} />
          </Row>
        </Row>
      ))}
    </Card>
  );
}

export function MissedCard({ outcomes }: { outcomes: Outcome[] }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { showTransliteration } = usePreferences();
  const missed = new Map(
    outcomes.flatMap(({ surah, ayah, mistakes }) =>
      mistakes.map(mistake => [
        `${surah}:${ayah}:${mistake.wordIndex}`,
        { surah, ayah, ...mistake },
      ]),
    ),
  );
  if (missed.size === 0) return null;
  return (
    <Card testID="missed-words">
      <Text variant="button" heading={2}>
        {t('lesson.summary.missed')}
      </Text>
      <RtlRow>
        {[...missed].map(([key, { surah, ayah, wordIndex, expected }]) => (
          <Stack key={key} accessible gap="none" align="center" style={styles.word}>
            <QuranWord
              size="tile"
              word={expected}
              reading={showTransliteration ? getVerse(surah, ayah).readings[wordIndex] : undefined}
            />
            <Text variant="tag" tone="inkSoft">
              {t('lesson.summary.number', { surah, ayah })}
            </Text>
          </Stack>
        ))}
      </RtlRow>
    </Card>
  );
}

const useStyles = themedStyles(({ colours, radius, size, space }) => ({
  states: { flexShrink: 1 },
  word: {
    flexGrow: 1,
    maxWidth: '100%',
    padding: space.sm,
    paddingTop: 0,
    borderRadius: radius.tile,
    borderWidth: size.hairline,
    borderColor: colours.gilt,
    backgroundColor: colours.parchment,
  },
}));
