import type { ServerDependencies } from '@harupum/server/context';
import { type ApiServer, createServer } from '@harupum/server/createServer';
import { createDatabase } from '@harupum/server/database/database';
import { migrateDatabase } from '@harupum/server/database/migrate';
import { FileStorage } from '@harupum/server/files/FileStorage';
import { createSmtpMailSender } from '@harupum/server/senders/MailSender';

import { FakePushSender } from '../senders/FakePushSender.ts';
import { FakeSmsSender } from '../senders/FakeSmsSender.ts';
import type { Outbox } from '../senders/Outbox.ts';
import { startSmtpServer } from '../senders/startSmtpServer.ts';
import { createDatabaseIfMissing } from './databases.ts';
import { registerDevRoutes } from './devRoutes.ts';

interface LocalServerOptions extends Pick<
  ServerDependencies,
  'timeSource' | 'logger' | 'publicUrl'
> {
  databaseUrl: string;
  fileStorageDirectory: string;
  outbox: Outbox;
}

export interface LocalServer extends ApiServer {
  outbox: Outbox;
  pushSender: FakePushSender;
}

/** Creates and migrates the database, and builds the server with fake senders and the dev routes. */
export async function createLocalServer(options: LocalServerOptions): Promise<LocalServer> {
  const { databaseUrl, outbox, timeSource, logger, publicUrl } = options;
  await createDatabaseIfMissing(databaseUrl);
  const database = createDatabase(databaseUrl, logger);
  await migrateDatabase(database);

  const smtpServer = await startSmtpServer(outbox);
  const pushSender = new FakePushSender();
  const server = await createServer({
    database,
    mailSender: createSmtpMailSender(smtpServer.url, 'Harupum <no-reply@harupum.test>'),
    smsSender: new FakeSmsSender(outbox),
    pushSender,
    fileStorage: await FileStorage.open(options.fileStorageDirectory),
    timeSource,
    logger,
    publicUrl,
  });
  server.app.addHook('onClose', () => smtpServer.close());
  await registerDevRoutes(server, outbox);
  return { ...server, outbox, pushSender };
}
