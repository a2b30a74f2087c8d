import type { WordMistake } from '@ayah-grove/core/progress';
import { readingOf } from '@ayah-grove/core/quran';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, QuranWord, Row, Stack, Text } from '../../components';
import { usePreferences } from '../../hooks/useStores';
import { themedStyles } from '../../theme';

const LOOKS = {
  expected: { icon: 'checkmark', tone: 'actionInk' },
  given: { icon: 'close', tone: 'slipInk' },
} as const;

interface Props {
  mistake: WordMistake;
  /** On a tinted ground the two words stand on plain panels. */
  onWash?: boolean;
  /** By word, where they are at hand. That saves searching the text for them. */
  readings?: ReadonlyMap<string, string>;
}

function Answer({
  kind,
  mistake,
  onWash,
  readings,
}: Props & { kind: keyof typeof LOOKS }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { showTransliteration } = usePreferences();
  const word = mistake[kind];
  // Typed text has no reading, and may hold letters that the Quran's font lacks.
  const reading = useMemo(
    () => (readings ? readings.get(word) : readingOf(word)),
    [readings, word],
  );
  const { icon, tone } = LOOKS[kind];
  return (
    <Stack
      accessible
      gap="none"
      align="center"
      style={[styles.answer, styles[onWash ? 'plain' : kind]]}
    >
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

export function ExpectedAndGiven(props: Props): ReactNode {
  return (
    <Row wrap gap="sm" align="stretch">
      <Answer kind="expected" {...props} />
      <Answer kind="given" {...props} />
    </Row>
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
  plain: { backgroundColor: colours.panel },
  expected: { backgroundColor: colours.actionWash },
  given: { backgroundColor: colours.slipWash },
  typed: { maxWidth: '100%', marginVertical: space.xs },
  // The top of a Quran line is room for pause signs, which a lone word has none of.
  picked: { marginTop: -space.sm },
}));
