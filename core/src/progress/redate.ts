import { HOUR, localDate, MINUTE, utcDate } from './calendar';
import type { Work } from './progress';
import { withSlice, type DaySlice, type Session } from './session';

/** A clock this little ahead is taken at its word. */
const CLOCK_TOLERANCE = 5 * MINUTE;
const EASTMOST_OFFSET = 14 * HOUR;

function moveSession(session: Session, endedAt: number, timeZone: string): Session {
  const move = (at: number): number => Math.max(0, at + endedAt - session.endedAt);
  const slices = session.days.map(slice => ({ ...slice, until: move(slice.until) }));
  const newDates = new Map(slices.map(slice => [slice.date, localDate(slice.until, timeZone)]));
  const newDate = (date: string): string => newDates.get(date) ?? date;
  return {
    ...session,
    startedAt: move(session.startedAt),
    endedAt,
    days: slices.reduce<DaySlice[]>(
      (days, slice) => withSlice(days, { ...slice, date: newDate(slice.date) }),
      [],
    ),
    answers: session.answers.map(answer => ({
      ...answer,
      answeredAt: move(answer.answeredAt),
      date: newDate(answer.date),
    })),
  };
}

/**
 * Moves work from the future back to its receipt. Several pieces are laid end to end in the order
 * they were made, so that a mistake still comes before the answers that mended it.
 */
export function redate(work: Work, receivedAt: number, timeZone: string): Work {
  const latest = receivedAt + CLOCK_TOLERANCE;
  const latestDate = utcDate(latest + EASTMOST_OFFSET);
  const early = [
    ...work.sessions
      .filter(({ endedAt, days }) => endedAt > latest || days.some(day => day.date > latestDate))
      .map(piece => ({ piece, from: piece.startedAt, to: piece.endedAt })),
    ...work.marks
      .filter(mark => mark.markedAt > latest)
      .map(piece => ({ piece, from: piece.markedAt, to: piece.markedAt })),
  ].sort((a, b) => b.to - a.to);

  const newEnds = new Map<object, number>();
  let end = receivedAt;
  for (const { piece, from, to } of early) {
    newEnds.set(piece, end);
    end = Math.max(0, end - (to - from) - 1);
  }
  return {
    sessions: work.sessions.map(session => {
      const endedAt = newEnds.get(session);
      return endedAt === undefined ? session : moveSession(session, endedAt, timeZone);
    }),
    marks: work.marks.map(mark => ({ ...mark, markedAt: newEnds.get(mark) ?? mark.markedAt })),
    plans: work.plans.map(plan => ({ ...plan, openedAt: Math.min(plan.openedAt, receivedAt) })),
  };
}
