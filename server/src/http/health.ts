import { sql } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { Db } from '../database/database';

const health = z.object({ status: z.enum(['ok', 'no_database']) });

export function serveHealth(app: FastifyInstance, db: Db): void {
  const schema = {
    summary: 'Whether the server can reach its database',
    response: { 200: health, 503: health },
  };
  // A balancer shares its address with the traffic it forwards, and would read a 429 as ill health.
  const config = { rateLimit: false } as const;
  app.get('/health', { schema, config, logLevel: 'warn' }, async (request, reply) => {
    try {
      await db.execute(sql`select 1`);
      return { status: 'ok' };
    } catch (err) {
      request.log.error({ err }, 'health check failed');
      return reply.code(503).send({ status: 'no_database' });
    }
  });
}
