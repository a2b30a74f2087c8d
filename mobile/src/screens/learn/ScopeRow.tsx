import { getSurah } from '@ayah-grove/core/quran';
import { refOf, scopeSpan, type Scope } from '@ayah-grove/core/structure';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ProgressBar,
  Row,
  Stack,
  StarNumber,
  Text,
  Tick,
  Touchable,
  useChoiceStyle,
} from '../../components';
import { formatPercent, formatScope } from '../../i18n';
import { themedStyles, useTheme } from '../../theme';
import type { Ticks } from './known';

interface FrameProps {
  label: string;
  /** Makes the row a tick box. */
  tick?: Ticks[number];
  onPress: () => void;
  children: ReactNode;
}

export function RowFrame({ tick, children, ...pressing }: FrameProps): ReactNode {
  const styles = useStyles();
  const chosen = useChoiceStyle(true);
  return (
    <Touchable
      {...pressing}
      {...(tick && { role: 'checkbox', 'aria-checked': tick !== 'open' })}
      disabled={tick === 'studied'}
      style={[styles.row, tick === 'ticked' && chosen]}
    >
      {children}
      {tick && (
        <Stack style={tick === 'studied' && styles.fixed}>
          <Tick chosen={tick !== 'open'} />
        </Stack>
      )}
    </Touchable>
  );
}

interface Props extends Scope, Pick<FrameProps, 'tick'> {
  /** The share of its verses that are memorised. */
  share: number;
  onPress: (scope: Scope) => void;
}

export const ScopeRow = memo(function ScopeRow({
  type,
  number,
  share,
  tick,
  onPress,
}: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { largeText } = useTheme();
  const scope = { type, number };
  const { first, last } = scopeSpan(scope);
  const surah = type === 'surah' ? getSurah(number) : undefined;
  const name = formatScope(scope);
  const percent = formatPercent(share);
  const verses = t('common.verses', { count: last - first + 1 });
  const [start, end] = [refOf(first), refOf(last)];
  const passage = {
    name: getSurah(start.surah).name,
    from: start.ayah,
    lastName: getSurah(end.surah).name,
    to: end.ayah,
  };
  const note = surah
    ? t('learn.row.surah', { verses, meaning: surah.meaning })
    : t(start.surah === end.surah ? 'learn.passage' : 'learn.row.juz', passage);
  return (
    <RowFrame
      label={t(`learn.row.${type}Spoken`, { name, number, note, percent })}
      tick={tick}
      onPress={() => onPress(scope)}
    >
      {!largeText && <StarNumber value={number} />}
      <Stack fill gap="none">
        <Row wrap justify="space-between" gap="none">
          <Text variant="button">{name}</Text>
          {surah ? (
            <Text variant="naskh" tone="actionInk" style={styles.arabic}>
              {surah.arabicName}
            </Text>
          ) : (
            <Text variant="note" tone="inkSoft">
              {verses}
            </Text>
          )}
        </Row>
        <Text variant="note" tone="inkSoft">
          {note}
        </Text>
        <Row gap="sm" style={styles.progress}>
          <ProgressBar thin share={share} label={null} style={styles.bar} />
          <Text variant="tag" tone={share > 0 ? 'actionInk' : 'inkSoft'}>
            {percent}
          </Text>
        </Row>
      </Stack>
    </RowFrame>
  );
});

const useStyles = themedStyles(({ colours, lift, motion, radius, size, space }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    paddingRight: space.lg,
    borderRadius: radius.card,
    backgroundColor: colours.panel,
    borderColor: colours.panel,
    ...lift.card,
    // As thick as a ticked row's outline, so that ticking moves nothing.
    borderWidth: size.outline,
  },
  fixed: { opacity: motion.pressOpacity / 2 },
  // The Arabic line is far taller than its letters.
  arabic: { marginTop: -space.sm, marginBottom: -space.xs },
  progress: { marginTop: space.xs },
  bar: { flex: 1 },
}));
