import { DomainError } from '@harupum/domain/errors';
import { withTimeout } from 'es-toolkit';

import type { App, ServerContext } from '../context.ts';
import { noContentSchema } from '../http/responses.ts';

const HEALTH_TIMEOUT_MS = 3000;

export function registerHealthRoute(app: App, { database }: ServerContext): void {
  app.get(
    '/health',
    { schema: { summary: 'Check the database connection', response: { 204: noContentSchema } } },
    async (request, reply) => {
      try {
        await withTimeout(() => database.$client.query('select 1'), HEALTH_TIMEOUT_MS);
      } catch (error) {
        request.log.error({ err: error }, 'Health check failed');
        throw new DomainError('service_unavailable', 'The database is unreachable');
      }
      return reply.code(204).send();
    },
  );
}
