import { z } from 'zod';
import { EXERCISE_TYPES, VERSE_STATES, type Changes } from '../progress';
import { verseExists } from '../quran/structure';
import { profile } from './account';
import { SYNC_LIMITS } from './endpoints';
import { count, date, id, instant, scope, SCOPE_COUNT, timezone } from './fields';

const mark = z.object({
  id,
  scopes: z.array(scope).min(1).max(SCOPE_COUNT),
  known: z.boolean(),
  markedAt: instant,
});

const plan = z.object({ scope, openedAt: instant });

const mistake = z.object({
  surah: count,
  ayah: count,
  wordIndex: count,
  expected: z.string(),
  given: z.string(),
  type: z.enum(EXERCISE_TYPES),
  createdAt: instant,
});

const verse = z.object({
  surah: count,
  ayah: count,
  state: z.enum(VERSE_STATES),
  correctStreak: count,
  mistakeCount: count,
  wordMisses: z.array(count),
  lastReviewedAt: instant.nullable(),
  lastMistakeAt: instant.nullable(),
  memorisedAt: instant.nullable(),
  nextDueAt: instant.nullable(),
});

const day = z.object({
  date,
  seconds: count,
  xp: count,
  lessons: count,
  metAt: instant.nullable(),
});

const changes = z.object({
  verses: z.array(verse),
  days: z.array(day).describe('Oldest first'),
  mistakes: z.array(mistake),
  marks: z.array(mark),
  plans: z.array(plan),
  totalXp: count,
  streak: z.object({ currentStreak: count, longestStreak: count, lastActiveDate: date.nullable() }),
}) satisfies z.ZodType<Changes>;

const sessionResult = z.discriminatedUnion('status', [
  z.object({ id: z.string(), status: z.enum(['accepted', 'duplicate']) }),
  z.object({ id: z.string(), status: z.literal('rejected'), reason: z.string() }),
]);

export type SessionResult = z.infer<typeof sessionResult>;

const numeral = z.coerce.number<number>().int();

export const syncRoutes = {
  sync: {
    summary: 'Upload work, and fetch what changed since the cursor',
    body: z.object({
      timezone,
      cursor: count.describe("The last reply's cursor, or 0 on a new device"),
      sessions: z
        .array(z.unknown().describe('A Session. Each is accepted or rejected by itself'))
        .max(SYNC_LIMITS.sessions),
      marks: z.array(mark).max(SYNC_LIMITS.marks),
      plans: z.array(plan).max(SCOPE_COUNT),
    }),
    reply: z.object({
      results: z.array(sessionResult).describe('One for each session, in order'),
      cursor: count,
      whole: z.boolean().describe('The changes are everything, and replace what the device holds'),
      changes,
      profile,
    }),
  },
  listMistakes: {
    summary: "A page of a verse's mistakes, newest first",
    params: z
      .object({ surah: numeral, ayah: numeral })
      .refine(({ surah, ayah }) => verseExists(surah, ayah), 'That verse does not exist'),
    query: z.object({ before: numeral.pipe(instant).optional() }),
    reply: z.object({ mistakes: z.array(mistake), more: z.boolean() }),
  },
} as const;
