import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { systemTimeSource, type TimeSource } from '@harupum/domain/time';
import type { App } from '@harupum/server/context';
import { closeDatabase } from '@harupum/server/database/database';
import { createLogger } from '@harupum/server/logger';
import type { Logger } from 'pino';

import { createLocalServer, type LocalServer } from '../../dev/api/createLocalServer.ts';
import { DEV_DATABASE_URL, dropDatabase, replaceDatabaseName } from '../../dev/api/databases.ts';
import { Outbox } from '../../dev/senders/Outbox.ts';

interface TestServerOptions {
  /** By default, a free port. */
  port?: number;
  timeSource?: TimeSource;
  logger?: Logger;
  registerTestRoutes?: (app: App) => void;
}

export interface TestServer extends LocalServer {
  url: string;
  databaseUrl: string;
  fileStorageDirectory: string;
  /** Stops the server, and deletes its database and files. */
  close(): Promise<void>;
}

export function generateTestDatabaseUrl(): string {
  return replaceDatabaseName(DEV_DATABASE_URL, `harupum_test_${randomBytes(8).toString('hex')}`);
}

/**
 * Starts the real server on a loopback port, with a temporary database. It starts no job worker,
 * so that a job runs only when a test runs it.
 */
export async function startTestServer({
  port = 0,
  timeSource = systemTimeSource,
  logger = createLogger('error', process.stderr),
  registerTestRoutes,
}: TestServerOptions = {}): Promise<TestServer> {
  const databaseUrl = generateTestDatabaseUrl();
  const fileStorageDirectory = await mkdtemp(path.join(tmpdir(), 'harupum-test-'));
  const server = await createLocalServer({
    databaseUrl,
    fileStorageDirectory,
    timeSource,
    logger,
    publicUrl: 'https://harupum.test',
    outbox: new Outbox(),
  });
  registerTestRoutes?.(server.app);
  const url = await server.app.listen({ host: '127.0.0.1', port });

  async function close(): Promise<void> {
    await server.app.close();
    await closeDatabase(server.context.database);
    await dropDatabase(databaseUrl);
    await rm(fileStorageDirectory, { recursive: true });
  }
  return { ...server, url, databaseUrl, fileStorageDirectory, close };
}
