import { admitSessions, type CheckedUpload, type SessionResult } from '@ayah-grove/core/contract';
import { latestPlans, mistakesOf, redate, type Plan, type Work } from '@ayah-grove/core/progress';
import type { User } from '../accounts/tables';
import type { Db } from '../database/database';
import { deriveDays } from './days';
import { marksSince, plansSince, sessionsByIdOrRun } from './queries';
import { saveRevision, type Revision } from './save';
import { deriveVerses } from './verses';

interface Upload extends Omit<Work, 'sessions'> {
  sessions: CheckedUpload[];
}

/** The plans that are new, or opened later than the server knew. */
async function newerPlans(db: Db, userId: string, plans: readonly Plan[]): Promise<Plan[]> {
  if (plans.length === 0) return [];
  const stored = await plansSince(db, userId, 0);
  return latestPlans([...stored, ...plans]).filter(plan => !stored.includes(plan));
}

/** Stores what is new in an upload as the locked user's next revision, if anything is. */
export async function takeUpload(
  tx: Db,
  user: User,
  upload: Upload,
  now: number,
): Promise<{ results: SessionResult[]; saved?: Revision }> {
  const ids = upload.sessions.flatMap(checked =>
    'session' in checked ? [checked.session.id, checked.session.runId] : [],
  );
  const related = await sessionsByIdOrRun(tx, user.id, ids);
  const { results, sessions } = admitSessions(upload.sessions, related);
  if (sessions.length + upload.marks.length + upload.plans.length === 0) return { results };

  const storedMarks = await marksSince(tx, user.id, 0);
  const markIds = new Set(storedMarks.map(mark => mark.id));
  const marks = upload.marks.filter(({ id }) => !markIds.has(id) && markIds.add(id));

  // Repeats are gone by now, so nothing is re-dated twice.
  const dated = redate({ sessions, marks, plans: upload.plans }, now, user.timezone);
  const work = { ...dated, plans: await newerPlans(tx, user.id, dated.plans) };
  if (sessions.length + marks.length + work.plans.length === 0) return { results };

  const saved: Revision = {
    ...work,
    ...(await deriveDays(tx, user, work.sessions)),
    verses: await deriveVerses(tx, user.id, work, storedMarks),
    mistakes: mistakesOf(work.sessions.flatMap(session => session.answers)),
    revision: user.revision + 1,
  };
  await saveRevision(tx, user, saved);
  return { results, saved };
}
