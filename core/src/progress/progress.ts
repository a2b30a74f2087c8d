import { VERSE_COUNT, verseId } from '../quran/structure';
import type { LocalDate } from './calendar';
import { compareText, mergeBy } from './collections';
import { applyShare, emptyDay, sharesInOrder, sharesOf, type DayActivity } from './day';
import { marksInOrder, startingState, type KnownMark } from './known';
import { mistakesOf, withMistakes, type Mistake } from './mistakes';
import { latestPlans, type Plan } from './plans';
import type { Session } from './session';
import { streakRecord, type StreakRecord } from './streak';
import { applyAnswer, type VerseProgress } from './verse';

/** All that is derived from a learner's sessions and marks. Its size is bounded by the Quran's. */
export interface Progress {
  /** Answered verses by verse id. `verseProgress` also knows the rest. */
  answered: readonly (VerseProgress | undefined)[];
  /** Oldest first. */
  days: readonly DayActivity[];
  /** The recent ones, newest first. */
  mistakes: readonly Mistake[];
  marks: readonly KnownMark[];
  /** The last opened first. */
  plans: readonly Plan[];
  totalXp: number;
  streak: StreakRecord;
}

/** What a learner does, and a phone uploads. */
export interface Work {
  sessions: readonly Session[];
  marks: readonly KnownMark[];
  plans: readonly Plan[];
}

/** The rows of a `Progress` that changed, with its totals. */
export interface Changes extends Omit<Progress, 'answered'> {
  verses: readonly VerseProgress[];
}

export const NO_PROGRESS: Progress = {
  answered: new Array<undefined>(VERSE_COUNT).fill(undefined),
  days: [],
  mistakes: [],
  marks: [],
  plans: [],
  totalXp: 0,
  streak: streakRecord([]),
};

/** Where a date stands or belongs. It looks from the end, where nearly every date asked for is. */
function placeOf(days: readonly DayActivity[], date: LocalDate): number {
  return days.findLastIndex(day => day.date < date) + 1;
}

export function dayOn({ days }: Pick<Progress, 'days'>, date: LocalDate): DayActivity {
  const day = days[placeOf(days, date)];
  return day?.date === date ? day : emptyDay(date);
}

function putDay(days: DayActivity[], day: DayActivity): void {
  const place = placeOf(days, day.date);
  days.splice(place, Number(days[place]?.date === day.date), day);
}

function withChoices(progress: Progress, { marks, plans }: Omit<Work, 'sessions'>): Progress {
  return {
    ...progress,
    marks: marks.length
      ? marksInOrder(mergeBy(progress.marks, marks, mark => mark.id))
      : progress.marks,
    plans: plans.length ? latestPlans([...progress.plans, ...plans]) : progress.plans,
  };
}

function withAnswers(progress: Progress, sessions: readonly Session[]): Progress {
  // The sort is stable, so answers of one instant stay in order of session id and position.
  const answers = [...sessions]
    .sort((a, b) => compareText(a.id, b.id))
    .flatMap(session => session.answers)
    .sort((a, b) => a.answeredAt - b.answeredAt);
  if (answers.length === 0) return progress;
  const answered = progress.answered.slice();
  for (const answer of answers) {
    const id = verseId(answer);
    const before = answered[id] ?? startingState(id, progress.marks, answer.answeredAt);
    answered[id] = applyAnswer(before, answer);
  }
  return { ...progress, answered, mistakes: withMistakes(progress.mistakes, mistakesOf(answers)) };
}

function withTime(progress: Progress, sessions: readonly Session[]): Progress {
  if (sessions.length === 0) return progress;
  const days = progress.days.slice();
  let { totalXp } = progress;
  let metAnother = false;
  for (const share of sharesInOrder(sessions.flatMap(sharesOf))) {
    const before = dayOn({ days }, share.date);
    const after = applyShare(before, share);
    putDay(days, after);
    totalXp += after.xp - before.xp;
    metAnother ||= after.metAt !== before.metAt;
  }
  const streak = metAnother
    ? streakRecord(days.filter(day => day.metAt !== null).map(day => day.date))
    : progress.streak;
  return { ...progress, days, totalXp, streak };
}

/** Lays work over progress. Laid over `NO_PROGRESS`, all of a learner's work is a clean replay. */
export function applyWork(progress: Progress, work: Partial<Work>): Progress {
  const { sessions = [], marks = [], plans = [] } = work;
  return withTime(withAnswers(withChoices(progress, { marks, plans }), sessions), sessions);
}

/** Brings a phone's copy of the server's progress up to date. */
export function applyChanges(progress: Progress, changes: Changes): Progress {
  const answered = progress.answered.slice();
  for (const verse of changes.verses) answered[verseId(verse)] = verse;
  const days = progress.days.slice();
  for (const day of changes.days) putDay(days, day);
  return {
    ...withChoices(progress, changes),
    answered,
    days,
    mistakes: withMistakes(progress.mistakes, changes.mistakes),
    totalXp: changes.totalXp,
    streak: changes.streak,
  };
}
