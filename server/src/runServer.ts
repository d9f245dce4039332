import { setTimeout } from 'node:timers';

import type { Configuration } from './configuration.ts';
import type { ApiServer } from './createServer.ts';
import { closeDatabase } from './database/database.ts';
import { startJobWorkers } from './jobs/jobQueue.ts';
import { StartupError } from './StartupError.ts';

const SHUTDOWN_TIMEOUT_MS = 10_000;

/** The listeners stay registered, because npm forwards a terminal's SIGINT a second time. */
export function waitForShutdownSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}

/** Serves requests and runs jobs until SIGINT or SIGTERM, then finishes those in progress. */
export async function runServer(
  { app, context }: ApiServer,
  { host, port }: Pick<Configuration, 'host' | 'port'>,
): Promise<void> {
  const shutdownSignal = waitForShutdownSignal();
  await app.ready();
  await app.listen({ host, port }).catch((error: Error) => {
    throw new StartupError(`Cannot listen (${error.message}): change HOST or PORT.`);
  });
  await startJobWorkers(context);

  context.logger.info({ signal: await shutdownSignal }, 'Shutting down');
  // Otherwise a connection with a running request stays open after its response.
  app.server.keepAliveTimeout = 1;
  setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS).unref();
  await app.close();
  await closeDatabase(context.database);
}
