import { lessonMinutes, lessonsOf } from '@ayah-grove/core/lesson';
import { getSurah } from '@ayah-grove/core/quran';
import type { Scope } from '@ayah-grove/core/structure';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Row, Stack, Text } from '../../components';
import type { LearnerView } from '../../store/learnerStore';
import { nextLessonIn } from '../../store/nextLesson';
import { themedStyles } from '../../theme';

/** The surah of every prayer, and the three short ones that are taught next. */
const FIRST_SURAHS = [1, 112, 113, 114].map((number): Scope => ({ type: 'surah', number }));

interface Props {
  learner: LearnerView;
  onPress: (scope: Scope) => void;
}

/** The first surahs that a beginner has yet to finish. */
export function Suggestions({ learner, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const open = FIRST_SURAHS.filter(scope => nextLessonIn(learner, scope));
  if (open.length === 0) return null;
  return (
    <Stack gap="sm">
      <Text variant="eyebrow" tone="inkSoft" heading={2}>
        {t('learn.suggestions.title')}
      </Text>
      <Row wrap gap="sm" align="stretch">
        {open.map(scope => {
          const { name, arabicName, verseCount } = getSurah(scope.number);
          const note = t('learn.suggestions.note', {
            verses: t('common.verses', { count: verseCount }),
            count: lessonsOf(scope).reduce(
              (sum, lesson) => sum + lessonMinutes(lesson, learner.profile.level),
              0,
            ),
          });
          return (
            <Card
              key={scope.number}
              ground="parchment"
              label={t('learn.suggestions.spoken', { name, note })}
              onPress={() => onPress(scope)}
              style={styles.card}
            >
              <Text variant="naskh" tone="rewardInk">
                {arabicName}
              </Text>
              <Text variant="button">{name}</Text>
              <Text variant="note" tone="inkSoft" centred>
                {note}
              </Text>
            </Card>
          );
        })}
      </Row>
    </Stack>
  );
}

const useStyles = themedStyles(({ largeText, space }) => ({
  card: {
    flexBasis: largeText ? '100%' : '40%',
    flexGrow: 1,
    alignItems: 'center',
    gap: 0,
    padding: space.xs,
    paddingBottom: space.md,
  },
}));
