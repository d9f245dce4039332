import fastifyCors from '@fastify/cors';
import { codeRequestSchema } from '@harupum/domain/auth';
import { DomainError } from '@harupum/domain/errors';
import { createSession } from '@harupum/server/auth/sessions';
import type { App } from '@harupum/server/context';
import type { ApiServer } from '@harupum/server/createServer';
import { getRequestLanguage } from '@harupum/server/http/language';
import { rateLimitAttempts } from '@harupum/server/rateLimits/table';
import { generateToken } from '@harupum/server/secrets';

import type { Outbox } from '../senders/Outbox.ts';
import { createVerifiedCompany } from './createVerifiedCompany.ts';

const LOOPBACK_ADDRESSES = ['127.0.0.1', '::1', '::ffff:127.0.0.1'];

/** Enables CORS for the browser preview, and adds the routes with which tools sign in. */
export async function registerDevRoutes(
  { app, context }: ApiServer,
  outbox: Outbox,
): Promise<void> {
  const { database, timeSource } = context;
  await app.register(fastifyCors, {
    methods: ['GET', 'HEAD', 'PUT', 'POST', 'PATCH', 'DELETE'],
    maxAge: 3600,
  });

  await app.register(async (scope: App) => {
    // The server listens on the LAN and allows any origin, so other hosts and web pages are refused.
    scope.addHook('onRequest', async ({ ip, headers }) => {
      if (!LOOPBACK_ADDRESSES.includes(ip) || headers.origin !== undefined) {
        throw new DomainError(
          'forbidden',
          '/dev routes need a loopback caller and no Origin header',
        );
      }
    });

    scope.get(
      '/dev/last-code',
      { schema: { hide: true, querystring: codeRequestSchema } },
      ({ query }) => {
        const code = outbox.findLastCode(query.identifier);
        if (!code) throw new DomainError('not_found', `No code was sent to ${query.identifier}`);
        return { code };
      },
    );

    scope.post('/dev/sessions', { schema: { hide: true, body: codeRequestSchema } }, (request) =>
      createSession(
        database,
        request.body.identifier,
        getRequestLanguage(request),
        timeSource.now(),
      ),
    );

    scope.post('/dev/companies', { schema: { hide: true } }, async () => {
      const apiKey = generateToken();
      await createVerifiedCompany(context, apiKey);
      return { apiKey };
    });

    scope.delete('/dev/rate-limits', { schema: { hide: true } }, async (_request, reply) => {
      await database.delete(rateLimitAttempts);
      return reply.code(204).send();
    });
  });
}
