import { systemTimeSource } from '@harupum/domain/time';

import { parseProductionConfiguration } from './configuration.ts';
import { createServer } from './createServer.ts';
import { createDatabase } from './database/database.ts';
import { migrateDatabase } from './database/migrate.ts';
import { FileStorage } from './files/FileStorage.ts';
import { createLogger } from './logger.ts';
import { runServer } from './runServer.ts';
import { createSmtpMailSender } from './senders/MailSender.ts';
import { WebhookSender } from './senders/WebhookSender.ts';
import { exitOnStartupError } from './StartupError.ts';

async function runProductionServer(): Promise<void> {
  const configuration = parseProductionConfiguration(process.env);
  const { smsWebhookUrl, pushWebhookUrl } = configuration;
  const logger = createLogger('info');
  const database = createDatabase(configuration.databaseUrl, logger);
  await migrateDatabase(database);
  if (!process.env.PUBLIC_URL) logger.warn('PUBLIC_URL is unset, so invite links use localhost');

  const server = await createServer({
    database,
    mailSender: createSmtpMailSender(configuration.smtpUrl, configuration.mailFrom),
    smsSender: smsWebhookUrl ? new WebhookSender(smsWebhookUrl) : null,
    pushSender: pushWebhookUrl ? new WebhookSender(pushWebhookUrl) : null,
    fileStorage: await FileStorage.open(configuration.fileStorageDirectory),
    timeSource: systemTimeSource,
    logger,
    publicUrl: configuration.publicUrl,
    trustedProxies: configuration.trustedProxies,
  });
  await runServer(server, configuration);
}

await runProductionServer().catch(exitOnStartupError);
