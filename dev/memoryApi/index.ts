import {
  ROUTES,
  type CheckedRequestOf,
  type ReplyOf,
  type RequestOf,
  type RouteSchemas,
} from '@ayah-grove/core/contract';
import type { RouteName } from '@ayah-grove/core/endpoints';
import type { Backend } from '../accounts/account';
import { accountHandlers, authenticate } from './accounts';
import { groupHandlers } from './groups';
import { refuse, type Call, type Handlers } from './handlers';
import { leaderboardHandlers } from './leaderboard';
import { messageHandlers } from './messages';
import { noRecords, type Records } from './records';
import { studyHandlers } from './study';

const HANDLERS: Handlers = {
  ...accountHandlers,
  ...studyHandlers,
  ...groupHandlers,
  ...messageHandlers,
  ...leaderboardHandlers,
};

const PARTS = ['params', 'query', 'body'] as const;

function check<Name extends RouteName>(name: Name, request: unknown): CheckedRequestOf<Name> {
  const route: RouteSchemas = ROUTES[name];
  // As on the wire, a field that is undefined is not sent.
  const parts = JSON.parse(JSON.stringify(request)) as Record<string, unknown>;
  for (const part of PARTS) {
    const parsed = route[part]?.safeParse(parts[part]);
    if (parsed?.error) refuse('invalid_request', parsed.error.issues[0]?.message);
    parts[part] = parsed?.data;
  }
  return parts as CheckedRequestOf<Name>;
}

interface Options {
  now?: () => number;
  /** What it starts from, and changes in place. */
  records?: Records;
}

/** The whole API with no server: the same routes, schemas, refusals and rules. */
export function createMemoryBackend({
  now = () => Date.now(),
  records = noRecords(),
}: Options = {}): Backend {
  const mailed = new Map<string, string>();

  async function call<Name extends RouteName>(
    name: Name,
    request: RequestOf<Name>,
    token?: string,
  ): Promise<ReplyOf<Name>> {
    const route: RouteSchemas = ROUTES[name];
    const user = route.public ? undefined : authenticate(records, token, now());
    const context: Call = {
      records,
      token,
      now: now(),
      get user() {
        return user ?? refuse('unauthorised');
      },
      sendCode: (email, code) => mailed.set(email, code),
    };
    // The schema copies the reply and drops every field that the contract does not name.
    return route.reply.parse(HANDLERS[name](check(name, request), context)) as ReplyOf<Name>;
  }

  return { api: { call }, now, codeFor: email => mailed.get(email) ?? '' };
}
