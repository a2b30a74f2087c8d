import { TRY_LIMITS } from '@ayah-grove/core/community';
import { DAY, MINUTE, SECOND } from '@ayah-grove/core/progress';
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import Fastify, { type FastifyInstance } from 'fastify';
import { accountRoutes } from './accounts/routes';
import { groupRoutes } from './groups/routes';
import { inviteRoutes } from './groups/inviteRoutes';
import { serveContract } from './http/contract';
import { serveHealth } from './http/health';
import { acceptOnlyPlainJson, BODY_LIMIT } from './http/jsonBody';
import { loggerOptions, type LogOptions } from './http/logging';
import { serveOpenApi } from './http/openApi';
import { answerFailure, Refused } from './http/refusal';
import { leaderboardRoutes } from './leaderboard/routes';
import { messageRoutes } from './messages/routes';
import { mistakeRoutes } from './mistakes/routes';
import { premiumRoutes } from './premium/routes';
import type { Services } from './services';
import { signInRoutes } from './signIn/routes';
import { sweepHourly } from './sweep';
import { syncRoutes } from './sync/routes';

export interface ServerOptions {
  /** Web origins that may call the server. Phones need none. */
  corsOrigins?: (string | RegExp)[];
  /** Addresses or ranges of the proxies whose X-Forwarded-For is believed. */
  trustProxy?: string[];
  /** Without it, nothing is logged. */
  log?: LogOptions;
  limits?: { requestsPerMinute?: number; codesPerNetwork?: number };
}

const REQUESTS_PER_MINUTE = 600;

/** The server, not yet listening. Closing it leaves the database open. */
export async function buildServer(
  services: Services,
  { corsOrigins = [], trustProxy, log, limits = {} }: ServerOptions = {},
): Promise<FastifyInstance> {
  const app = Fastify({
    logger: log && loggerOptions(log),
    trustProxy,
    bodyLimit: BODY_LIMIT,
    requestTimeout: MINUTE,
    frameworkErrors: answerFailure,
  });
  app.setErrorHandler(answerFailure);
  app.setNotFoundHandler(() => {
    throw new Refused('not_found');
  });
  acceptOnlyPlainJson(app);
  // A connection kept alive after its last reply would hold up a shutdown for over a minute.
  app.addHook('onSend', async (_, reply) => {
    if (!app.server.listening) reply.header('connection', 'close');
  });

  await app.register(helmet);
  await app.register(cors, {
    origin: corsOrigins,
    methods: ['GET', 'POST', 'PATCH', 'DELETE'],
    maxAge: DAY / SECOND,
  });
  await app.register(rateLimit, {
    max: limits.requestsPerMinute ?? REQUESTS_PER_MINUTE,
    timeWindow: MINUTE,
    keyGenerator: request => request.caller?.userId ?? normalizeIP(request.ip),
  });

  await serveOpenApi(app);
  serveHealth(app, services.database);
  serveContract(app, services, {
    ...signInRoutes(services, limits.codesPerNetwork ?? TRY_LIMITS.codesPerNetwork),
    ...accountRoutes(services),
    ...syncRoutes(services),
    ...mistakeRoutes(services),
    ...groupRoutes(services),
    ...inviteRoutes(services),
    ...messageRoutes(services),
    ...leaderboardRoutes(services),
    ...premiumRoutes(services),
  });
  sweepHourly(app, services);
  return app;
}
