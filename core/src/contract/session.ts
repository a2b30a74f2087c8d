import { z } from 'zod';
import {
  DAY,
  EXERCISE_TYPES,
  HOUR,
  MAX_SESSION_ANSWERS,
  MAX_SESSION_DATES,
  SECOND,
  SESSION_KINDS,
  sessionSeconds,
  storableWord,
  type Session,
} from '../progress';
import { verseExists, wordCount } from '../quran/structure';
import { count, date, goalMin, id, instant } from './fields';

/** The day the clocks go back. */
const LONGEST_DAY_SECONDS = (25 * HOUR) / SECOND;

/** Only a session's first fault is reported, and describing a million more would take seconds. */
const upToFirstFault = <Item extends z.ZodType>(items: z.ZodArray<Item>) =>
  z
    .preprocess(given => {
      if (!Array.isArray(given)) return given;
      const fault = given.findIndex(item => !z.validate(items.element, item));
      return fault === -1 ? given : given.slice(0, fault + 1);
    }, items)
    .nonoptional();

const word = z.string().overwrite(storableWord);

const answer = z.object({
  surah: z.int(),
  ayah: z.int(),
  type: z.enum(EXERCISE_TYPES),
  correct: z.boolean(),
  mistakes: upToFirstFault(z.array(z.object({ wordIndex: count, expected: word, given: word }))),
  answeredAt: instant,
  date,
});

const slice = z.object({
  date,
  seconds: z
    .int()
    .min(0, 'Seconds cannot be negative')
    .max(LONGEST_DAY_SECONDS, 'A day does not have that many seconds'),
  goalMin,
  until: instant,
});

export const session = z.object({
  id,
  runId: id,
  kind: z.enum(SESSION_KINDS),
  startsRun: z.boolean(),
  endsRun: z.boolean(),
  startedAt: instant,
  endedAt: instant,
  days: z.array(slice).max(MAX_SESSION_DATES, `A session spans at most ${MAX_SESSION_DATES} dates`),
  answers: upToFirstFault(
    z
      .array(answer)
      .max(MAX_SESSION_ANSWERS, `A session holds at most ${MAX_SESSION_ANSWERS} answers`),
  ),
}) satisfies z.ZodType<Session>;

/** The first thing in a well-formed session that cannot have happened. */
function impossibility({ startedAt, endedAt, days, answers }: Session): string | undefined {
  const outside = (at: number): boolean => at < startedAt || at > endedAt;
  const dates = new Set(days.map(day => day.date));
  if (endedAt < startedAt) return 'The session ends before it starts';
  if (sessionSeconds({ days }) * SECOND > endedAt - startedAt) {
    return 'The session has more active seconds than it lasted';
  }
  if (dates.size < days.length) return 'The session lists a date twice';
  for (const day of days) {
    if (outside(day.until) || Math.abs(Date.parse(day.date) - day.until) > 2 * DAY) {
      return `The time on ${day.date} lies outside the session`;
    }
  }
  for (const { surah, ayah, correct, mistakes, answeredAt, date: answeredOn } of answers) {
    const verse = `${surah}:${ayah}`;
    if (!verseExists(surah, ayah)) return `Verse ${verse} does not exist`;
    const words = wordCount(surah, ayah);
    const stray = mistakes.find(mistake => mistake.wordIndex >= words);
    if (stray) return `Word index ${stray.wordIndex} is past the end of verse ${verse}`;
    if (mistakes.length > words) return `An answer has more mistakes than ${verse} has words`;
    if (correct === mistakes.length > 0) return `An answer to ${verse} disagrees with its mistakes`;
    if (outside(answeredAt) || !dates.has(answeredOn)) {
      return `An answer to ${verse} lies outside the session`;
    }
  }
  return undefined;
}

/** Judges one uploaded session by itself, so that a bad one does not take its call down. */
export function checkSession(upload: unknown): { session: Session } | { reason: string } {
  const parsed = session.safeParse(upload);
  if (!parsed.success) {
    const [issue] = parsed.error.issues;
    return { reason: `${issue?.message} (${issue?.path.join('.') || 'session'})` };
  }
  const reason = impossibility(parsed.data);
  return reason === undefined ? { session: parsed.data } : { reason };
}
