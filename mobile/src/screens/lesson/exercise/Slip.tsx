import type { Question } from '@ayah-grove/core/lesson';
import type { WordMistake } from '@ayah-grove/core/progress';
import { findMixUp, getVerse } from '@ayah-grove/core/quran';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QuranWord, Row, Stack, Text } from '../../../components';
import { formatVerse } from '../../../i18n';
import { themedStyles } from '../../../theme';
import { excerptAround } from '../../insights/excerpts';
import { VerseExcerpt } from '../../insights/VerseExcerpt';
import { useFaces, type Face } from './useFaces';

const LOOK_ALIKE_WORDS = 5;

function Word({
  kind,
  text,
  faces,
}: {
  kind: 'expected' | 'given';
  text: string;
  faces: Face[];
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const face = faces.find(({ word }) => word === text);
  return (
    <Stack accessible gap="none" align="center" style={styles.word}>
      <Text variant="tag" tone={kind === 'expected' ? 'actionInk' : 'slipInk'} style={styles.label}>
        {t(`lesson.feedback.${kind}`)}
      </Text>
      {/* Typed text may hold letters that the Quran's font lacks. */}
      {face ? (
        <QuranWord size="tile" {...face} />
      ) : (
        <Text variant="naskh" centred style={styles.typed}>
          {text}
        </Text>
      )}
    </Stack>
  );
}

/** One missed word beside what was given and, if that came from a look-alike verse, that verse. */
export function Slip({
  question,
  mistake,
}: {
  question: Question;
  mistake: WordMistake;
}): ReactNode {
  const { t } = useTranslation();
  const sets = question.type === 'fill_gap' ? question.gaps : question.phrases;
  const faces = useFaces(
    sets.flatMap(set => ('options' in set ? set.options : set.tiles)),
    sets.flatMap(set => set.readings),
  );
  const mixUp = findMixUp(question, mistake.wordIndex, mistake.given);
  const twin = mixUp && getVerse(mixUp.surah, mixUp.ayah);
  return (
    <>
      <Row wrap gap="sm" align="stretch">
        <Word kind="expected" text={mistake.expected} faces={faces} />
        <Word kind="given" text={mistake.given} faces={faces} />
      </Row>
      {twin && (
        <Stack gap="xs" testID="look-alike">
          <Text variant="tag">{t('lesson.feedback.mixUp', { verse: formatVerse(twin) })}</Text>
          <VerseExcerpt
            verse={twin}
            {...excerptAround(twin, mixUp.wordIndex, LOOK_ALIKE_WORDS)}
            marked={[mixUp.wordIndex]}
            colour="reward"
          />
        </Stack>
      )}
    </>
  );
}

const useStyles = themedStyles(({ colours, radius, space }) => ({
  word: {
    flexGrow: 1,
    minWidth: '48%',
    maxWidth: '100%',
    paddingTop: space.sm,
    borderRadius: radius.option,
    backgroundColor: colours.panel,
  },
  label: { marginBottom: -space.sm },
  typed: { maxWidth: '100%', padding: space.lg },
}));
