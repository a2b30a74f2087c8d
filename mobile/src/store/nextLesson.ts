import { lessonsOf, type Lesson } from '@ayah-grove/core/lesson';
import { isLessonFinished } from '@ayah-grove/core/progress';
import type { Scope } from '@ayah-grove/core/structure';
import type { LearnerView } from './learnerStore';
import type { Study } from './ledger';

type Standing = Pick<LearnerView, 'progress' | 'unfinished'>;

export const sameLesson = (a: Lesson, b: Lesson): boolean =>
  a.surah === b.surah && a.from === b.from;

export const unfinishedStudyOf = (
  unfinished: readonly Study[],
  lesson: Lesson,
): Study | undefined =>
  unfinished.find(({ run }) => run.kind === 'lesson' && sameLesson(run.lesson, lesson));

export const isLessonDone = ({ progress, unfinished }: Standing, lesson: Lesson): boolean =>
  !unfinishedStudyOf(unfinished, lesson) && isLessonFinished(progress, lesson);

/** The first lesson of a plan still to do, looking past `after` first. None if all are done. */
export function nextLessonIn(standing: Standing, scope: Scope, after?: Lesson): Lesson | undefined {
  const lessons = lessonsOf(scope);
  const start = after ? lessons.findIndex(lesson => sameLesson(lesson, after)) + 1 : 0;
  return [...lessons.slice(start), ...lessons.slice(0, start)].find(
    lesson => !isLessonDone(standing, lesson),
  );
}

export interface Continuation {
  lesson: Lesson;
  scope: Scope;
  /** Set if the lesson was left half-way. */
  study?: Study;
}

/** What "Continue" opens: the lesson last left half-way, or the next one of the latest open plan. */
export function continuationOf(standing: Standing): Continuation | undefined {
  const [study] = standing.unfinished;
  if (study?.run.kind === 'lesson' && study.scope) {
    return { lesson: study.run.lesson, scope: study.scope, study };
  }
  for (const { scope } of standing.progress.plans) {
    const lesson = nextLessonIn(standing, scope);
    if (lesson) return { lesson, scope };
  }
  return undefined;
}
