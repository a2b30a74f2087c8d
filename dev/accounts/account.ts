import type { Profile, ProfileEdit, ReplyOf, RequestOf } from '@ayah-grove/core/contract';
import { SYNC_LIMITS, type RouteName } from '@ayah-grove/core/endpoints';
import { applyChanges, NO_PROGRESS, type Progress, type Work } from '@ayah-grove/core/progress';
import type { Api } from '../../mobile/src/api/api';
import { localReceipt } from '../standIns/receipts';

/** The real server or the in-memory API, with a view of its clock and its mail. */
export interface Backend {
  api: Api;
  now(): number;
  /** The last sign-in code sent to an address. */
  codeFor(email: string): string;
}

/** A signed-in user, driven through the API rather than the screens. */
export interface Account {
  backend: Backend;
  token: string;
  /** As it was when the account was opened. */
  profile: Profile;
  timezone: string;
  call<Name extends RouteName>(name: Name, request: RequestOf<Name>): Promise<ReplyOf<Name>>;
  /** Syncs work as a phone would, and gives all the user's progress. Throws on a rejection. */
  sync(work?: Partial<Work>): Promise<Progress>;
  buyPremium(): Promise<void>;
}

export interface Person extends ProfileEdit {
  displayName: string;
  /** By default the name's letters and digits, at example.com. */
  email?: string;
  timezone?: string;
}

export const emailOf = ({ email, displayName }: Person): string =>
  email ?? `${displayName.toLowerCase().replace(/\W/g, '') || 'learner'}@example.com`;

/** Signs a person in by a mailed code. A new account is given their name, level and goal. */
export async function openAccount(backend: Backend, person: Person): Promise<Account> {
  const { api } = backend;
  const { displayName, level, dailyGoalMin, leaderboardOptIn, timezone = 'UTC' } = person;
  const email = emailOf(person);
  await api.call('requestCode', { body: { email } });
  const code = backend.codeFor(email);
  const { token, profile } = await api.call('signIn', { body: { email, code, timezone } });
  const call: Account['call'] = (name, request) => api.call(name, request, token);

  async function sync({ sessions = [], marks = [], plans = [] }: Partial<Work> = {}) {
    const batch = sessions.slice(0, SYNC_LIMITS.sessions);
    const { results, changes } = await call('sync', {
      body: { timezone, cursor: 0, sessions: batch, marks: [...marks], plans: [...plans] },
    });
    const rejected = results.find(result => result.status === 'rejected');
    if (rejected) throw new Error(`A session was rejected: ${rejected.reason}`);
    if (batch.length === sessions.length) return applyChanges(NO_PROGRESS, changes);
    return sync({ sessions: sessions.slice(batch.length) });
  }

  const body = { displayName, level, dailyGoalMin, leaderboardOptIn };
  return {
    backend,
    token,
    profile: profile.displayName === '' ? await call('updateProfile', { body }) : profile,
    timezone,
    call,
    sync,
    async buyPremium() {
      await call('redeemReceipt', { body: { receipt: localReceipt(backend.now()) } });
    },
  };
}
