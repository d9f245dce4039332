import { autoCloseJob } from '../attendances/autoCloseJob.ts';
import type { Job } from './Job.ts';

export const JOBS: Job[] = [autoCloseJob];
