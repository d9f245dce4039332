import type { Job } from '@harupum/server/jobs/Job';

import { context } from './fixtures.ts';

const MAX_QUEUED_JOBS = 1000;

/** Runs `job` once for each item that is waiting in its queue. */
export async function runQueuedJobs<Data>(job: Job<Data>): Promise<void> {
  const queuedJobs = await context.jobQueue.fetch<Data>(job.name, { batchSize: MAX_QUEUED_JOBS });
  for (const { data } of queuedJobs) await job.run(context, data);
}
