import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { VERSION } from '../version';
import type { App } from './app';

/** The reply of a route that has nothing to say. */
export const doneSchema = z.object({});

const errorSchema = z.object({ code: z.string(), message: z.string().describe('In the user’s language') });

/** Serves /openapi.json, made from the schemas of the routes that are registered afterwards. */
export async function documentRoutes(app: App): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Savings Rate Tracker', version: VERSION },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform(route) {
      const { schema = {} } = route;
      const security = route.route.config?.access ? [] : [{ bearer: [] }];
      const response = { '4xx': errorSchema, ...(schema.response ?? {}) };
      return jsonSchemaTransform({ ...route, schema: { ...schema, security, response } });
    },
  });
  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());
}
