// The development API: the production server with fake senders, demo data and CORS.
import { parseConfiguration } from '@harupum/server/configuration';
import { createLogger } from '@harupum/server/logger';
import { runServer } from '@harupum/server/runServer';
import { exitOnStartupError } from '@harupum/server/StartupError';

import { AdjustableTimeSource } from './api/AdjustableTimeSource.ts';
import { createLocalServer } from './api/createLocalServer.ts';
import { DEV_DATABASE_URL } from './api/databases.ts';
import { seedDemoData } from './seed/seedDemoData.ts';
import { Outbox } from './senders/Outbox.ts';

async function runDevServer(): Promise<void> {
  const configuration = parseConfiguration({ ...process.env, DATABASE_URL: DEV_DATABASE_URL });
  const timeSource = new AdjustableTimeSource();
  const server = await createLocalServer({
    ...configuration,
    timeSource,
    logger: createLogger('warn'),
    outbox: new Outbox(console.log),
  });
  await seedDemoData(server, timeSource);
  await runServer(server, configuration);
}

await runDevServer().catch(exitOnStartupError);
