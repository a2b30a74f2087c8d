import type { LocalDate } from './calendar';
import type { Session } from './session';

export const XP = { answer: 10, lesson: 20, goal: 30 } as const;

export interface Earning {
  at: number;
  date: LocalDate;
  xp: number;
}

/** What a session earns by itself. The goal bonus belongs to the day instead. */
export function earningsOf(session: Session): Earning[] {
  const earnings = session.answers
    .filter(answer => answer.correct)
    .map(({ answeredAt, date }): Earning => ({ at: answeredAt, date, xp: XP.answer }));
  const last = session.answers.at(-1);
  if (last && session.kind === 'lesson' && session.endsRun) {
    earnings.push({ at: last.answeredAt, date: last.date, xp: XP.lesson });
  }
  return earnings;
}

export const sumXp = (items: readonly { xp: number }[]): number =>
  items.reduce((sum, item) => sum + item.xp, 0);
