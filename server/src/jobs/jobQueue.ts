import { type JobResult, PgBoss, type Job as QueuedJob } from 'pg-boss';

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

async function runJob(
  context: ServerContext,
  job: Job,
  { id, data }: QueuedJob<unknown>,
): Promise<JobResult> {
  try {
    await job.run(context, data);
    return { id, status: 'completed' };
  } catch (error) {
    context.logger.error({ err: error, jobName: job.name }, 'Job failed');
    // The error can contain query parameters, so pg-boss does not get it to store.
    return { id, status: 'failed' };
  }
}

/** Runs queued and scheduled jobs in this process. pg-boss gives each job to one process. */
export async function startJobWorkers(context: ServerContext): Promise<void> {
  for (const job of JOBS) {
    await context.jobQueue.work(
      job.name,
      { batchSize: job.concurrency ?? 1, burstWhenBatchFull: true, perJobResults: true },
      (queuedJobs) => Promise.all(queuedJobs.map((queuedJob) => runJob(context, job, queuedJob))),
    );
    if (job.schedule) await context.jobQueue.schedule(job.name, job.schedule);
  }
}
