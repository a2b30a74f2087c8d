import { z } from 'zod';
import { accountRoutes } from './account';
import { communityRoutes } from './community';
import { REFUSALS, type RefusalCode, type RouteName } from './endpoints';
import { syncRoutes } from './sync';

export type { Profile, ProfileEdit } from './account';
export { GROUP_ROLES } from './community';
export type {
  BoardRow,
  Group,
  GroupSummary,
  InAppMessage,
  InvitePreview,
  LeaderboardRow,
} from './community';
export { checkSession, session as sessionSchema } from './session';
export type { SessionResult } from './sync';
export { admitSessions, checkUpload, type CheckedUpload } from './uploads';

export interface RouteSchemas {
  summary: string;
  /** Needs no token. */
  public?: true;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  reply: z.ZodType;
}

export const ROUTES = { ...accountRoutes, ...syncRoutes, ...communityRoutes } satisfies Record<
  RouteName,
  RouteSchemas
>;

/** The body of every reply that is not 200. */
export const refusal = z.object({
  code: z.enum(Object.keys(REFUSALS) as RefusalCode[]),
  message: z.string(),
});

export type Refusal = z.infer<typeof refusal>;

type Routes = typeof ROUTES;
type PartsOf<Name extends RouteName> = keyof Routes[Name] & ('params' | 'query' | 'body');

/** A request as a client writes it. */
export type RequestOf<Name extends RouteName> = {
  [Part in PartsOf<Name>]: z.input<Routes[Name][Part]>;
};

/** A request as a handler receives it, checked and cleaned. */
export type CheckedRequestOf<Name extends RouteName> = {
  [Part in PartsOf<Name>]: z.output<Routes[Name][Part]>;
};

export type ReplyOf<Name extends RouteName> = z.output<Routes[Name]['reply']>;
