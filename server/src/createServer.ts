import type { App, ServerContext, ServerDependencies } from './context.ts';
import { createApp } from './http/createApp.ts';
import { startJobQueue } from './jobs/jobQueue.ts';
import { registerRoutes } from './routes.ts';

export interface ApiServer {
  app: App;
  context: ServerContext;
}

/**
 * Builds the server on a migrated database; `runServer` makes it listen and run jobs.
 * `app.close()` waits for running requests and jobs, and leaves the database open.
 */
export async function createServer(dependencies: ServerDependencies): Promise<ApiServer> {
  const app = await createApp(dependencies);
  const context = { ...dependencies, jobQueue: await startJobQueue(dependencies) };
  app.addHook('onClose', () => context.jobQueue.stop());
  await registerRoutes(app, context);
  return { app, context };
}
