import { lessonMinutes, lessonsOf, type Lesson } from '@ayah-grove/core/lesson';
import { passageProgress, scopeStanding } from '@ayah-grove/core/progress';
import { getSurah } from '@ayah-grove/core/quran';
import { useMemo, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import {
  BrandCard,
  Header,
  ProgressBar,
  Screen,
  Stack,
  Text,
  useScrollProps,
} from '../../components';
import { useLearner } from '../../hooks/useLearner';
import { useStudyNavigation } from '../../hooks/useStudyNavigation';
import { arabicDigits, formatRange, formatScope } from '../../i18n';
import type { StackProps } from '../../navigation/types';
import { isLessonDone } from '../../store/nextLesson';
import { themedStyles, useTheme } from '../../theme';
import { PathStep, useStepHeight } from './PathStep';

/** A plan's lessons in the order they are taught. None is locked. */
export function PathScreen({ navigation, route }: StackProps<'Path'>): ReactNode {
  const { scope } = route.params;
  const { t } = useTranslation();
  const styles = useStyles();
  const { largeText } = useTheme();
  const scrolling = useScrollProps();
  const stepHeight = useStepHeight();
  const learner = useLearner();
  const { openLesson } = useStudyNavigation();
  const lessons = useMemo(() => lessonsOf(scope), [scope]);
  const current = lessons.findIndex(lesson => !isLessonDone(learner, lesson));
  const { memorised, total } = scopeStanding(learner.progress, scope);
  const isSurah = scope.type === 'surah';

  // `initialScrollIndex` would leave the first steps undrawn on a path too short to scroll.
  const list = useRef<FlatList<Lesson>>(null);
  const hasScrolled = useRef(false);
  function showCurrent(): void {
    if (hasScrolled.current) return;
    hasScrolled.current = true;
    list.current?.scrollToOffset({
      offset: Math.max(0, current - 1) * stepHeight,
      animated: false,
    });
  }

  const banner = (
    <BrandCard style={styles.banner}>
      <Header
        onBrand
        title={formatScope(scope)}
        onBack={navigation.goBack}
        trailing={
          !largeText && (
            <Text variant="naskh" tone="shine">
              {isSurah
                ? getSurah(scope.number).arabicName
                : t('learn.path.juzArabic', { number: arabicDigits(scope.number) })}
            </Text>
          )
        }
      />
      <Stack gap="sm" style={styles.standing}>
        <ProgressBar share={memorised / total} label={null} fill="reward" track="forest" />
        <Text variant="note" tone="onBrand">
          {t('learn.path.memorised', { done: memorised, count: total })}
        </Text>
      </Stack>
    </BrandCard>
  );

  return (
    <Screen scroll={false} header={banner}>
      <FlatList
        {...scrolling}
        ref={list}
        data={lessons}
        keyExtractor={({ surah, from }) => `${surah}:${from}`}
        getItemLayout={(_, index) => ({ length: stepHeight, offset: stepHeight * index, index })}
        onContentSizeChange={showCurrent}
        windowSize={7}
        renderItem={({ item: lesson, index }) => (
          <PathStep
            index={index}
            isLast={index === lessons.length - 1}
            stage={isLessonDone(learner, lesson) ? 'done' : index === current ? 'current' : 'later'}
            title={
              isSurah
                ? formatRange(lesson)
                : t('learn.passage', { ...lesson, name: getSurah(lesson.surah).name })
            }
            minutes={lessonMinutes(lesson, learner.profile.level)}
            weakVerses={
              passageProgress(learner.progress, lesson).filter(({ state }) => state === 'weak')
                .length
            }
            onPress={() => openLesson(lesson, scope)}
          />
        )}
      />
    </Screen>
  );
}

const useStyles = themedStyles(({ space }) => ({
  banner: { gap: space.xs, paddingTop: space.sm, paddingBottom: space.lg, paddingLeft: space.sm },
  standing: { paddingLeft: space.md },
}));
