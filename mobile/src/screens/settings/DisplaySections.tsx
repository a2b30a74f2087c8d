import { getVerse } from '@ayah-grove/core/quran';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, RowGroup, Segmented, Stack, SwitchRow, Text, VerseWords } from '../../components';
import { usePreferences, useSlice } from '../../hooks/useStores';
import { themedStyles } from '../../theme';

const THEMES = [
  { value: 'system', icon: 'phone-portrait-outline' },
  { value: 'light', icon: 'sunny-outline' },
  { value: 'dark', icon: 'moon-outline' },
] as const;
const ARABIC_SIZES = ['small', 'medium', 'large', 'huge'] as const;
const LINES = ['showTransliteration', 'showTranslation'] as const;

export function ThemeSection(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const preferences = usePreferences();
  const change = useSlice('preferences', state => state.change);
  return (
    <RowGroup title={t('settings.theme.title')}>
      <Stack style={styles.padded}>
        <Segmented
          label={t('settings.theme.title')}
          options={THEMES.map(theme => ({ ...theme, label: t(`settings.theme.${theme.value}`) }))}
          value={preferences.theme}
          onChange={theme => change({ theme })}
        />
      </Stack>
    </RowGroup>
  );
}

export function ReadingSection(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const preferences = usePreferences();
  const change = useSlice('preferences', state => state.change);
  const sample = getVerse(1, 2);
  return (
    <RowGroup title={t('settings.reading.title')}>
      <Stack style={styles.padded}>
        <Text aria-hidden variant="button">
          {t('settings.reading.size')}
        </Text>
        <Segmented
          label={t('settings.reading.size')}
          options={ARABIC_SIZES.map(value => ({
            value,
            label: t(`settings.reading.sizes.${value}`),
          }))}
          value={preferences.arabicSize}
          onChange={arabicSize => change({ arabicSize })}
        />
        <Card ground="parchment" style={styles.sample}>
          <VerseWords verse={sample} />
          {preferences.showTransliteration && (
            <Text tone="rewardInk">{sample.transliteration}</Text>
          )}
          {preferences.showTranslation && <Text tone="inkSoft">{sample.translation}</Text>}
        </Card>
      </Stack>
      {LINES.map(line => (
        <SwitchRow
          key={line}
          label={t(`settings.reading.${line}`)}
          value={preferences[line]}
          // A lesson can hide the Arabic. Turning off the last other line brings it back.
          onChange={shown =>
            change({ [line]: shown }) || change({ [line]: shown, showArabic: true })
          }
        />
      ))}
    </RowGroup>
  );
}

const useStyles = themedStyles(({ space }) => ({
  padded: { padding: space.lg },
  sample: {
    gap: space.xs,
    paddingTop: space.xs,
    paddingHorizontal: space.lg,
    paddingBottom: space.lg,
  },
}));
