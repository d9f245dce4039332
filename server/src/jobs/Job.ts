import type { QueueOptions } from 'pg-boss';

import type { ServerContext } from '../context.ts';

export interface Job<Data = unknown> {
  /** The pg-boss queue name: enqueue with `context.jobQueue.send(job.name, data)`. */
  name: string;
  /** A cron expression in UTC, for a job that recurs. */
  schedule?: string;
  /** How many queued items one process runs at once. The default is 1. */
  concurrency?: number;
  /** Retry and retention settings. */
  queueOptions?: QueueOptions;
  /** A rejection makes pg-boss retry, so `run` must be idempotent. */
  run(context: ServerContext, data: Data): Promise<void>;
}
