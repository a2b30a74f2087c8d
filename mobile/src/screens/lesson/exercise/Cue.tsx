import { verseBefore, type Question } from '@ayah-grove/core/lesson';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill, Row, Stack, Text, VerseWords } from '../../../components';
import { usePreferences } from '../../../hooks/useStores';
import { themedStyles } from '../../../theme';

/** Places the verse: many share their first words, and only what came before tells them apart. */
export const Cue = memo(function Cue({ question }: { question: Question }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { showTransliteration } = usePreferences();
  const { ayah, cue, isReplay } = question;
  const before = verseBefore(question);
  const isItsEnd = !cue || cue.to + 1 === before?.words.length;
  const place = !before ? 'surahStart' : ayah === 1 ? 'basmala' : isItsEnd ? 'after' : 'within';
  return (
    <Row wrap gap="none" justify="space-between" testID="cue">
      <Stack gap="xs" align="flex-start">
        {isReplay && <Pill kind="reward" icon="repeat" text={t('lesson.exercise.replay')} />}
        <Text variant="note" tone="inkSoft">
          {t(`lesson.exercise.${place}`, { ayah: ayah - 1 })}
        </Text>
      </Stack>
      {before && cue && (
        <Stack style={styles.words}>
          <VerseWords
            verse={before}
            {...cue}
            size="cue"
            marker={ayah > 1}
            readings={showTransliteration}
          />
        </Stack>
      )}
    </Row>
  );
});

const useStyles = themedStyles(({ space }) => ({
  words: { flexGrow: 1, maxWidth: '100%', marginTop: -space.sm, marginBottom: -space.xs },
}));
