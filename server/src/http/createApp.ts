import fastifyAccepts from '@fastify/accepts';
import fastifyMultipart from '@fastify/multipart';
import { MAX_JSON_BODY_BYTES, MAX_PDF_BYTES } from '@harupum/domain/limits';
import { MS_PER_MINUTE } from '@harupum/domain/time';
import { errorCodes, fastify, type FastifyBaseLogger, LogController } from 'fastify';
import { validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import helmet from 'helmet';

import type { App, ServerDependencies } from '../context.ts';
import { handleError, handleUnknownRoute } from './errorHandler.ts';
import { registerOpenApi } from './openApi.ts';
import { compileSerializer } from './responses.ts';

// Long enough for a photo upload on a weak mobile connection.
const REQUEST_TIMEOUT_MS = 5 * MS_PER_MINUTE;

// `fileSize` is the largest of any route; a route with a lower limit passes its own.
const MULTIPART_LIMITS = { files: 1, fileSize: MAX_PDF_BYTES, fields: 20, fieldSize: 4096 };

/** Many HTTP clients send a default `Content-Type` also on a request without a body. */
function allowEmptyBody(app: App): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => (body === '' ? done(null) : parseJson(request, body, done)),
  );
  app.addContentTypeParser<Buffer>('*', { parseAs: 'buffer' }, (_request, body, done) =>
    done(body.length === 0 ? null : new errorCodes.FST_ERR_CTP_INVALID_MEDIA_TYPE()),
  );
}

/** @fastify/helmet would build the middleware again for every request. */
function addSecurityHeaders(app: App): void {
  const setHeaders = helmet();
  app.addHook('onRequest', (request, reply, done) =>
    setHeaders(request.raw, reply.raw, () => done()),
  );
}

/** Creates the Fastify instance with everything that all routes share. */
export async function createApp(dependencies: ServerDependencies): Promise<App> {
  const loggerInstance: FastifyBaseLogger = dependencies.logger;
  const app = fastify({
    loggerInstance,
    // The onResponse hook logs one line per request instead of Fastify's two.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_JSON_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: dependencies.trustedProxies,
    // Java's HTTP client offers an HTTP/2 upgrade with ordinary requests, which must be ignored.
    http: {
      shouldUpgradeCallback: ({ headers }) => headers.upgrade?.toLowerCase() === 'websocket',
    },
    frameworkErrors: handleError,
  }).withTypeProvider<ZodTypeProvider>();

  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(compileSerializer);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(handleUnknownRoute);
  allowEmptyBody(app);
  addSecurityHeaders(app);
  app.addHook('onRequest', async (_request, reply) => {
    // A phone's HTTP cache would keep the user's records after sign-out.
    reply.header('cache-control', 'no-store');
  });
  app.addHook('onResponse', async (request, { statusCode, elapsedTime }) => {
    const durationMs = Math.round(elapsedTime);
    request.log.info({ req: request, statusCode, durationMs }, 'Request completed');
  });

  await app.register(fastifyAccepts);
  await app.register(fastifyMultipart, { limits: MULTIPART_LIMITS });
  await registerOpenApi(app, dependencies.publicUrl);
  return app;
}
