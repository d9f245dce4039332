// Runs a test server as a child process: prints its URL, and cleans up on SIGINT or SIGTERM.
import { parseArgs } from 'node:util';

import { timestampSchema } from '@harupum/domain/fields';
import type { App } from '@harupum/server/context';
import { waitForShutdownSignal } from '@harupum/server/runServer';
import { z } from 'zod';

import { AdjustableTimeSource } from '../../dev/api/AdjustableTimeSource.ts';
import { seedDemoData } from '../../dev/seed/seedDemoData.ts';
import { startTestServer } from './startTestServer.ts';

const { values } = parseArgs({ options: { seed: { type: 'boolean' } } });
const timeSource = new AdjustableTimeSource();

/** `now` stops the server's clock at that time; null returns it to the system clock. */
function registerTimeRoute(app: App): void {
  const body = z.object({ now: timestampSchema.nullable() });
  app.put('/dev/time', { schema: { hide: true, body } }, (request, reply) => {
    timeSource.fixedTime = request.body.now;
    return reply.code(204).send();
  });
}

const shutdownSignal = waitForShutdownSignal();
const port = Number(process.env.PORT ?? 0);
const server = await startTestServer({ port, timeSource, registerTestRoutes: registerTimeRoute });
try {
  if (values.seed) await seedDemoData(server, timeSource);
  console.log(server.url);
  await shutdownSignal;
} finally {
  await server.close();
}
