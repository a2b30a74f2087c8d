import { admitSessions, checkUpload, type ReplyOf } from '@ayah-grove/core/contract';
import { MISTAKES_A_PAGE } from '@ayah-grove/core/endpoints';
import {
  applyWork,
  earningsOf,
  historyStart,
  isPremium,
  memoise,
  mistakesOf,
  newestMistakes,
  NO_PROGRESS,
  redate,
  sumXp,
  weekOf,
  XP,
  type Mistake,
  type Progress,
  type Work,
} from '@ayah-grove/core/progress';
import type { Handlers } from './handlers';
import { moveToZone, type UserRecord } from './records';

const joined = (uploads: readonly Work[]): Work => ({
  sessions: uploads.flatMap(work => work.sessions),
  marks: uploads.flatMap(work => work.marks),
  plans: uploads.flatMap(work => work.plans),
});

const replay = memoise((uploads: readonly Work[]) => applyWork(NO_PROGRESS, joined(uploads)));

const mistakesIn = (uploads: readonly Work[]): Mistake[] =>
  mistakesOf(joined(uploads).sessions.flatMap(session => session.answers));

export const progressOf = (user: UserRecord): Progress => replay(user.uploads);

export function weeklyXpOf(user: UserRecord, now: number): number {
  const earned = joined(user.uploads).sessions.flatMap(earningsOf);
  const bonuses = progressOf(user).days.flatMap(({ metAt }) =>
    metAt === null ? [] : { at: metAt, xp: XP.goal },
  );
  const week = weekOf(now);
  return sumXp([...earned, ...bonuses].filter(({ at }) => weekOf(at) === week));
}

/** What differs between a replay of the first `seen` uploads and a replay of them all. */
function changesAfter(uploads: readonly Work[], seen: number): ReplyOf<'sync'>['changes'] {
  const before = replay(uploads.slice(0, seen));
  const after = replay(uploads);
  function changed<Row>(rowsOf: (progress: Progress) => readonly Row[]): Row[] {
    const held = new Set(rowsOf(before).map(row => JSON.stringify(row)));
    return rowsOf(after).filter(row => !held.has(JSON.stringify(row)));
  }
  return {
    verses: changed(({ answered }) => answered.filter(verse => verse !== undefined)),
    days: changed(({ days }) => days),
    marks: changed(({ marks }) => marks),
    plans: changed(({ plans }) => plans),
    mistakes: newestMistakes(mistakesIn(uploads.slice(seen))),
    totalXp: after.totalXp,
    streak: after.streak,
  };
}

export const studyHandlers = {
  sync({ body }, { user, now }) {
    moveToZone(user, body.timezone);
    const stored = joined(user.uploads);
    // A cursor from the future was given by records that have since been lost.
    const whole = body.cursor === 0 || body.cursor > user.uploads.length + 1;
    const { results, sessions } = admitSessions(body.sessions.map(checkUpload), stored.sessions);
    const markIds = new Set(stored.marks.map(mark => mark.id));
    const marks = body.marks.filter(({ id }) => !markIds.has(id) && markIds.add(id));
    const work = redate({ sessions, marks, plans: body.plans }, now, user.timezone);
    if (Object.values(work).flat().length > 0) user.uploads = [...user.uploads, work];
    return {
      results,
      cursor: user.uploads.length + 1,
      whole,
      changes: changesAfter(user.uploads, whole ? 0 : body.cursor - 1),
      profile: user.profile,
    };
  },

  listMistakes({ params, query: { before = Infinity } }, { user, now }) {
    const since = historyStart(now, isPremium(user.profile.premiumUntil, now));
    const older = mistakesIn(user.uploads).filter(
      ({ surah, ayah, createdAt }) =>
        surah === params.surah && ayah === params.ayah && createdAt >= since && createdAt < before,
    );
    const mistakes = newestMistakes(older, MISTAKES_A_PAGE);
    return { mistakes, more: mistakes.length < older.length };
  },
} satisfies Partial<Handlers>;
