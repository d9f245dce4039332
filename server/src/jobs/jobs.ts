import { autoCloseJob } from '../attendances/autoCloseJob.ts';
import { cleanUpJob } from '../cleanUp/cleanUpJob.ts';
import { deliverPushJob } from '../push/deliverPushJob.ts';
import type { Job } from './Job.ts';

export const JOBS: Job[] = [autoCloseJob, cleanUpJob, deliverPushJob];
