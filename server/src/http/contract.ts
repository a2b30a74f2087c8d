import {
  refusal,
  ROUTES,
  type CheckedRequestOf,
  type ReplyOf,
  type RouteSchemas,
} from '@ayah-grove/core/contract';
import { ENDPOINTS, SYNC_LIMITS, type RouteName } from '@ayah-grove/core/endpoints';
import { normalizeIP } from '@fastify/rate-limit';
import type { FastifyBaseLogger, FastifyInstance, FastifyRequest } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import type { Services } from '../services';
import { findCaller, type Caller } from '../signIn/tokens';
import { Refused } from './refusal';

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller | undefined;
  }
}

/** What a handler receives: the checked request, and its caller unless the route is public. */
export type Call<Name extends RouteName> = CheckedRequestOf<Name> &
  ((typeof ROUTES)[Name] extends { public: true } ? unknown : Caller) & {
    now: number;
    /** The caller's IPv4 address or IPv6 /64. */
    network: string;
    log: FastifyBaseLogger;
  };

export type Handlers<Names extends RouteName> = {
  [Name in Names]: (call: Call<Name>) => Promise<ReplyOf<Name>>;
};

/** Adds every route of the contract. All need a token, unless the contract says otherwise. */
export function serveContract(
  app: FastifyInstance,
  { database, now }: Services,
  handlers: Handlers<RouteName>,
): void {
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.decorateRequest('caller', undefined);

  // The rate limit runs between the two, and both run before any of the body is read.
  const signedInOnly = {
    async onRequest(request: FastifyRequest) {
      const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
      if (token) request.caller = await findCaller(database, token, now());
    },
    async preParsing(request: FastifyRequest) {
      if (!request.caller) throw new Refused('unauthorised');
    },
  };

  for (const name of Object.keys(ENDPOINTS) as RouteName[]) {
    const route: RouteSchemas = ROUTES[name];
    const handle = handlers[name] as (call: object) => Promise<unknown>;
    app.route({
      ...ENDPOINTS[name],
      ...(!route.public && signedInOnly),
      ...(name === 'sync' && { bodyLimit: SYNC_LIMITS.bytes }),
      schema: {
        operationId: name,
        summary: route.summary,
        security: route.public ? [] : [{ token: [] }],
        ...(route.params && { params: route.params }),
        ...(route.query && { querystring: route.query }),
        ...(route.body && { body: route.body }),
        response: { 200: route.reply, default: refusal },
      },
      handler({ params, query, body, caller, ip, log }, reply) {
        reply.header('cache-control', 'no-store');
        const network = normalizeIP(ip);
        return handle({ params, query, body, ...caller, now: now(), network, log });
      },
    });
  }
}
