import fastifySwagger from '@fastify/swagger';
import { errorBodySchema } from '@harupum/domain/errors';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

import packageJson from '../../package.json' with { type: 'json' };
import type { App } from '../context.ts';

const errorResponseSchema = errorBodySchema.describe('Error');

/** Serves the OpenAPI document of every route that is registered after this call. */
export async function registerOpenApi(app: App, publicUrl: string): Promise<void> {
  await app.register(fastifySwagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Harupum API', version: packageJson.version },
      servers: [{ url: publicUrl }],
      components: { securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } } },
    },
    transform: (route) => {
      const response = Object.assign({ default: errorResponseSchema }, route.schema?.response);
      return jsonSchemaTransform({ ...route, schema: { ...route.schema, response } });
    },
  });

  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());
}

/** States in the OpenAPI document that the routes of `scope` need a bearer token. */
export function documentBearerToken(scope: App): void {
  scope.addHook('onRoute', (route) => {
    route.schema = { ...route.schema, security: [{ bearerToken: [] }] };
  });
}
