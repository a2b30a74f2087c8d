import { randomUUID } from 'node:crypto';
import type { ReplyOf, RequestOf } from '@ayah-grove/core/contract';
import type { RouteName } from '@ayah-grove/core/endpoints';
import type { MailCatcher } from '../../dev/backend/mailCatcher';
import { failureOf, type Api, type FailureCode } from '../../mobile/src/api/api';
import type { Database } from '../src';
import { findOrCreateUser, updateUser } from '../src/accounts/queries';
import { issueToken } from '../src/signIn/tokens';

/** A signed-in user, calling through the app's own HTTP client. */
export interface Account {
  id: string;
  email: string;
  token: string;
  call<Name extends RouteName>(name: Name, request: RequestOf<Name>): Promise<ReplyOf<Name>>;
  /** By default it uploads nothing, from cursor 0, in UTC. */
  sync(body?: Partial<RequestOf<'sync'>['body']>): Promise<ReplyOf<'sync'>>;
}

export const freshAddress = (): string => `${randomUUID()}@example.com`;

export const accountOn = (
  api: Api,
  { id, email, token }: Pick<Account, 'id' | 'email' | 'token'>,
): Account => ({
  id,
  email,
  token,
  call: (name, request) => api.call(name, request, token),
  sync(body) {
    const nothing = { timezone: 'UTC', cursor: 0, sessions: [], marks: [], plans: [] };
    return api.call('sync', { body: { ...nothing, ...body } }, token);
  },
});

export interface SignInOptions {
  email?: string;
  /** Finishes onboarding under this name. */
  name?: string;
  timezone?: string;
}

export async function signIn(
  api: Api,
  mail: MailCatcher,
  { email = freshAddress(), name, timezone }: SignInOptions = {},
): Promise<Account> {
  await api.call('requestCode', { body: { email } });
  const body = { email, code: mail.codeFor(email), timezone };
  const { token, profile } = await api.call('signIn', { body });
  const account = accountOn(api, { id: profile.id, email, token });
  if (name) await account.call('updateProfile', { body: { displayName: name } });
  return account;
}

/** An onboarded account made without mail, for when dozens are needed. */
export async function enrol(
  api: Api,
  database: Database,
  now: number,
  displayName = 'Learner',
): Promise<Account> {
  const email = freshAddress();
  const { id } = await findOrCreateUser(database, { authSubject: email, timezone: 'UTC' }, now);
  await updateUser(database, id, { displayName });
  return accountOn(api, { id, email, token: await issueToken(database, id, now) });
}

export type Outcome = FailureCode | 'ok';

export const outcomeOf = (call: Promise<unknown>): Promise<Outcome> =>
  call.then(() => 'ok' as const, failureOf);

/** How many of the calls ended each way. */
export async function tally(calls: Promise<unknown>[]): Promise<Partial<Record<Outcome, number>>> {
  const counts: Partial<Record<Outcome, number>> = {};
  for (const outcome of await Promise.all(calls.map(outcomeOf))) {
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}

export const times = <Item>(count: number, make: (index: number) => Item): Item[] =>
  Array.from({ length: count }, (_, index) => make(index));
