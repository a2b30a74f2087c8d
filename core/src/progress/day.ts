import type { LocalDate } from './calendar';
import { compareText } from './collections';
import type { DaySlice, Session } from './session';
import { earningsOf, sumXp, XP } from './xp';

export interface DayActivity {
  date: LocalDate;
  seconds: number;
  xp: number;
  /** Lessons whose first answer fell on this date. */
  lessons: number;
  /** When the goal was met, which places its bonus in a week. Null while it is not met. */
  metAt: number | null;
}

/** All that one session adds to one date. */
export interface DayShare extends DaySlice {
  sessionId: string;
  xp: number;
  lessons: number;
}

export const emptyDay = (date: LocalDate): DayActivity => ({
  date,
  seconds: 0,
  xp: 0,
  lessons: 0,
  metAt: null,
});

export const wholeMinutes = (seconds: number): number => Math.floor(seconds / 60);

export function sharesOf(session: Session): DayShare[] {
  const earnings = earningsOf(session);
  const begunOn = session.kind === 'lesson' && session.startsRun ? session.answers[0]?.date : null;
  return session.days.map(slice => ({
    ...slice,
    sessionId: session.id,
    xp: sumXp(earnings.filter(earning => earning.date === slice.date)),
    lessons: Number(slice.date === begunOn),
  }));
}

export function applyShare(day: DayActivity, share: DayShare): DayActivity {
  const seconds = day.seconds + share.seconds;
  const meets = day.metAt === null && wholeMinutes(seconds) >= share.goalMin;
  return {
    date: day.date,
    seconds,
    xp: day.xp + share.xp + (meets ? XP.goal : 0),
    lessons: day.lessons + share.lessons,
    metAt: meets ? share.until : day.metAt,
  };
}

export const sharesInOrder = (shares: readonly DayShare[]): DayShare[] =>
  [...shares].sort((a, b) => a.until - b.until || compareText(a.sessionId, b.sessionId));

/** One date from all its shares, whatever order they come in. */
export const replayDay = (date: LocalDate, shares: readonly DayShare[]): DayActivity =>
  sharesInOrder(shares).reduce(applyShare, emptyDay(date));
