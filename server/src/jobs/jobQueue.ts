import { PgBoss } from 'pg-boss';

import type { ServerContext, ServerDependencies } from '../context.ts';
import type { Job } from './Job.ts';
import { JOBS } from './jobs.ts';

const MAX_CONNECTIONS = 3;

/** Connects pg-boss and creates a queue for each job, so that routes can enqueue. */
export async function startJobQueue({ database, logger }: ServerDependencies): Promise<PgBoss> {
  const { connectionString } = database.$client.options;
  const jobQueue = new PgBoss({ connectionString, max: MAX_CONNECTIONS });
  jobQueue.on('error', (error) => logger.error({ err: error }, 'Job queue failed'));
  await jobQueue.start();
  for (const job of JOBS) await jobQueue.createQueue(job.name, job.queueOptions);
  return jobQueue;
}

async function runJob(context: ServerContext, job: Job, data: unknown): Promise<void> {
  try {
    await job.run(context, data);
  } catch (error) {
    context.logger.error({ err: error, jobName: job.name }, 'Job failed');
    // pg-boss stores the thrown error, and the original can contain query parameters.
    throw new Error(`Job ${job.name} failed; the server log has the cause`);
  }
}

/** Runs queued and scheduled jobs in this process. pg-boss gives each job to one process. */
export async function startJobWorkers(context: ServerContext): Promise<void> {
  for (const job of JOBS) {
    await context.jobQueue.work(job.name, async (queuedJobs) => {
      for (const { data } of queuedJobs) await runJob(context, job, data);
    });
    if (job.schedule) await context.jobQueue.schedule(job.name, job.schedule);
  }
}
