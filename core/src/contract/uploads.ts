import type { Session } from '../progress';
import { checkSession } from './session';
import type { SessionResult } from './sync';

const LONGEST_ECHOED_ID = 64;

/** An uploaded session or the reason it is bad, under the id it was sent with. */
export type CheckedUpload = { id: string } & ReturnType<typeof checkSession>;

export function checkUpload(upload: unknown): CheckedUpload {
  const { id } = (upload ?? {}) as { id?: unknown };
  return {
    id: typeof id === 'string' ? id.slice(0, LONGEST_ECHOED_ID) : '',
    ...checkSession(upload),
  };
}

/**
 * Answers each upload, and gives the sessions to store. `stored` holds at least the user's sessions
 * that share an id or a run with an upload. A run's start and end each go to their first claim.
 */
export function admitSessions(
  uploads: readonly CheckedUpload[],
  stored: readonly Pick<Session, 'id' | 'runId' | 'startsRun' | 'endsRun'>[],
): { results: SessionResult[]; sessions: Session[] } {
  const sessions: Session[] = [];
  const results = uploads.map((upload): SessionResult => {
    if ('reason' in upload) return { id: upload.id, status: 'rejected', reason: upload.reason };
    const { id, session } = upload;
    const known = [...stored, ...sessions];
    if (known.some(other => other.id === session.id)) return { id, status: 'duplicate' };
    const run = known.filter(other => other.runId === session.runId);
    sessions.push({
      ...session,
      startsRun: session.startsRun && !run.some(other => other.startsRun),
      endsRun: session.endsRun && !run.some(other => other.endsRun),
    });
    return { id, status: 'accepted' };
  });
  return { results, sessions };
}
