import { sessionSchema } from '@ayah-grove/core/contract';
import swagger from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';
import manifest from '../../package.json' with { type: 'json' };

/** Describes every route added after it. */
export async function serveOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Ayah Grove', version: manifest.version },
      components: {
        securitySchemes: { token: { type: 'http', scheme: 'bearer' } },
        // Sync judges each session by itself, so its body's schema does not spell one out.
        schemas: { Session: z.toJSONSchema(sessionSchema, { io: 'input' }) as object },
      },
    },
    transform: jsonSchemaTransform,
  });
  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());
}
