import type { Question } from '@ayah-grove/core/lesson';
import type { WordMistake } from '@ayah-grove/core/progress';
import { findMixUp, getVerse } from '@ayah-grove/core/quran';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Stack, Text } from '../../../components';
import { formatVerse } from '../../../i18n';
import { excerptAround } from '../../insights/excerpts';
import { ExpectedAndGiven } from '../../insights/ExpectedAndGiven';
import { VerseExcerpt } from '../../insights/VerseExcerpt';

const LOOK_ALIKE_WORDS = 5;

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
  const readings = new Map(
    sets.flatMap(set =>
      ('options' in set ? set.options : set.tiles).map((word, place) => [
        word,
        set.readings[place] ?? '',
      ]),
    ),
  );
  const mixUp = findMixUp(question, mistake.wordIndex, mistake.given);
  const twin = mixUp && getVerse(mixUp.surah, mixUp.ayah);
  return (
    <>
      <ExpectedAndGiven mistake={mistake} readings={readings} onWash />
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
