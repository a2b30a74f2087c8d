import { scopeStanding, type Progress, type ScopeStanding } from '@ayah-grove/core/progress';
import { JUZ_COUNT } from '@ayah-grove/core/structure';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Pill, Row, Stack, Text } from '../../components';
import { themedStyles } from '../../theme';

const NUMBERED = [1, 10, 20, 30];

/** A screen reader hears three short lists in place of thirty cells. */
const SPOKEN_GROUPS = [
  ['whole', (juz: ScopeStanding) => juz.memorised === juz.total],
  ['part', (juz: ScopeStanding) => juz.memorised > 0 && juz.memorised < juz.total],
  ['weak', (juz: ScopeStanding) => juz.weak > 0],
] as const;

/** A cell for each juz: its memorised share rises from the foot, and its weak share hangs from the top. */
export const JuzStrip = memo(function JuzStrip({ progress }: { progress: Progress }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const cells = Array.from({ length: JUZ_COUNT }, (_, index) => ({
    number: index + 1,
    ...scopeStanding(progress, { type: 'juz', number: index + 1 }),
  }));
  const memorised = cells.reduce((sum, cell) => sum + cell.memorised, 0);
  const weak = cells.reduce((sum, cell) => sum + cell.weak, 0);
  const spoken = SPOKEN_GROUPS.flatMap(([group, holds]) => {
    const numbers = cells
      .filter(holds)
      .map(cell => cell.number)
      .join(', ');
    return numbers === '' ? [] : t(`insights.juz.spoken.${group}`, { numbers });
  });
  return (
    <Card>
      <Text variant="button" heading={2}>
        {t('insights.juz.title')}
      </Text>
      <Stack
        gap="xs"
        accessible
        role="img"
        aria-label={spoken.join(' ') || t('insights.juz.untouched')}
      >
        <View style={styles.strip}>
          {cells.map(cell => (
            <View key={cell.number} style={styles.cell}>
              {(['memorised', 'weak'] as const).map(
                state =>
                  cell[state] > 0 && (
                    <View
                      key={state}
                      style={[
                        styles.share,
                        styles[state],
                        { height: `${(100 * cell[state]) / cell.total}%` },
                      ]}
                    />
                  ),
              )}
            </View>
          ))}
        </View>
        <Row justify="space-between">
          {NUMBERED.map(number => (
            <Text key={number} variant="note" tone="inkSoft">
              {number}
            </Text>
          ))}
        </Row>
      </Stack>
      {spoken.length > 0 && (
        <Row wrap gap="sm">
          <Pill
            icon="checkmark-circle"
            kind="action"
            text={t('insights.juz.memorised', { count: memorised })}
          />
          {weak > 0 && (
            <Pill icon="flag" kind="slip" text={t('insights.juz.weak', { count: weak })} />
          )}
        </Row>
      )}
    </Card>
  );
});

const useStyles = themedStyles(({ colours, size, space }) => ({
  strip: { flexDirection: 'row', gap: space.xs / 2, height: size.disc },
  cell: { flex: 1, borderRadius: space.xs, backgroundColor: colours.well, overflow: 'hidden' },
  // One verse in hundreds must still show.
  share: { position: 'absolute', left: 0, right: 0, minHeight: size.barThin },
  memorised: { bottom: 0, backgroundColor: colours.action },
  weak: {
    top: 0,
    backgroundColor: colours.slip,
    borderBottomWidth: size.outline,
    borderColor: colours.panel,
  },
}));
