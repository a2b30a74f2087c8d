import { lessonsOf, type Lesson } from '@ayah-grove/core/lesson';
import { targetOf, verseProgress } from '@ayah-grove/core/progress';
import type { Scope, VerseRef } from '@ayah-grove/core/structure';
import { CommonActions, useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import type { StackRoutes } from '../navigation/types';
import { nextLessonIn, type Continuation } from '../store/nextLesson';
import { useStores } from './useStores';

/** Every way into study. Each begins the run, then shows its first screen or the Paywall. */
export interface StudyNavigation {
  /** The plan is the lesson's surah unless another is given. */
  openLesson(lesson: Lesson, scope?: Scope): void;
  /** The plan's next lesson, or its first once all are done. */
  openScope(scope: Scope): void;
  /** Goes straight to the next question of a lesson left half-way. */
  carryOn(continuation: Continuation): void;
  reviseWeak(): void;
  reviseFor(minutes: number): void;
  reviseVerses(refs: VerseRef[]): void;
}

/** These belong to one run, so a new run takes their place rather than covering them. */
const RUN_SCREENS: string[] = [
  'Lesson',
  'Exercise',
  'Summary',
  'Paywall',
] satisfies (keyof StackRoutes)[];

export function useStudyNavigation(): StudyNavigation {
  const navigation = useNavigation();
  const { study, learner } = useStores();

  return useMemo(() => {
    const { beginLesson, beginRevision, beginWeakRevision, beginTimedRevision } = study.getState();

    function show<Name extends 'Lesson' | 'Exercise'>(
      name: Name,
      params?: StackRoutes[Name],
    ): void {
      (navigation.getParent() ?? navigation).dispatch(state => {
        const kept = state.routes.filter(route => !RUN_SCREENS.includes(route.name));
        const routes = [
          ...kept,
          { name, params, key: `${name}-${study.getState().current?.run.id}` },
        ];
        return CommonActions.reset({ ...state, routes, index: kept.length });
      });
    }

    function open({ lesson, scope, study: begun }: Continuation): void {
      if (!beginLesson(lesson, scope)) navigation.navigate('Paywall', { lesson, scope });
      else if (begun) show('Exercise');
      else show('Lesson', { lesson, scope });
    }

    function revise(begun: boolean): void {
      if (begun) show('Exercise');
    }

    return {
      openLesson: (lesson, scope = { type: 'surah', number: lesson.surah }) =>
        open({ lesson, scope }),
      openScope(scope) {
        const lesson = nextLessonIn(learner.getState(), scope) ?? lessonsOf(scope)[0];
        if (lesson) open({ lesson, scope });
      },
      carryOn: open,
      reviseWeak: () => revise(beginWeakRevision()),
      reviseFor: minutes => revise(beginTimedRevision(minutes)),
      reviseVerses(refs) {
        const { progress } = learner.getState();
        revise(beginRevision(refs.map(ref => targetOf(verseProgress(progress, ref)))));
      },
    };
  }, [navigation, study, learner]);
}
