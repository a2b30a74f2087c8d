import { lessonMinutes } from '@ayah-grove/core/lesson';
import {
  everyVerse,
  FREE_LESSONS_A_DAY,
  lessonsLeft,
  scopeStanding,
} from '@ayah-grove/core/progress';
import { getSurah } from '@ayah-grove/core/quran';
import { VERSE_COUNT } from '@ayah-grove/core/structure';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BrandCard, IconDisc, ProgressBar, Row, Stack, Text } from '../../components';
import { useStudyNavigation } from '../../hooks/useStudyNavigation';
import { formatRange, formatScope } from '../../i18n';
import type { LearnerView } from '../../store/learnerStore';
import { continuationOf } from '../../store/nextLesson';
import { LinkCard } from './CardLine';

interface Props {
  learner: LearnerView;
  onChoose: () => void;
}

export function ContinueCard({ learner, onChoose }: Props): ReactNode {
  const { t } = useTranslation();
  const { carryOn } = useStudyNavigation();
  const { progress, profile, today, premium } = learner;
  const next = continuationOf(learner);

  if (!next) {
    const verses = everyVerse(progress);
    if (!verses.some(verse => verse.state === 'new')) return null;
    const done = verses.filter(verse => verse.state === 'memorised').length;
    return (
      <LinkCard
        disc={{ name: 'book' }}
        title={t('home.next.choose')}
        note={t('home.next.chooseNote', { done, count: VERSE_COUNT })}
        onPress={onChoose}
      />
    );
  }

  const { lesson, scope, study } = next;
  const surah = getSurah(lesson.surah);
  const verses = formatRange(lesson);
  const { memorised, total } = scopeStanding(progress, scope);
  const left = lessonsLeft(progress, today, premium);
  return (
    <BrandCard
      label={t('home.next.spoken', { surah: surah.name, verses })}
      onPress={() => carryOn(next)}
    >
      <Row>
        <Stack fill gap="xs">
          <Text variant="eyebrow" tone="shine">
            {t('common.continue')}
          </Text>
          <Text variant="heading" tone="onBrand">
            {surah.name}
          </Text>
          <Text variant="note" tone="onBrand">
            {study
              ? t('home.next.resume', { verses, count: study.run.outcomes.length + 1 })
              : t('home.next.minutes', { verses, count: lessonMinutes(lesson, profile.level) })}
          </Text>
        </Stack>
        <IconDisc name="arrow-forward" fill="reward" tone="onReward" />
      </Row>
      <Stack gap="sm">
        <ProgressBar thin share={memorised / total} label={null} fill="reward" track="forest" />
        <Text variant="note" tone="onBrand">
          {t('home.next.memorised', { scope: formatScope(scope), done: memorised, count: total })}
        </Text>
        {!study && left < FREE_LESSONS_A_DAY && (
          <Text variant="tag" tone="shine">
            {t('home.next.lessonsLeft', { count: left })}
          </Text>
        )}
      </Stack>
    </BrandCard>
  );
}
