import { MS_PER_DAY } from '@harupum/domain/time';

import type { ServerContext } from '../context.ts';
import type { Job } from '../jobs/Job.ts';
import { deleteExpiredRows } from './deleteExpiredRows.ts';
import { deleteUnreferencedFiles } from './deleteUnreferencedFiles.ts';

// An upload stores its file before its row is committed, so this must far exceed any request.
const MIN_FILE_AGE_MS = MS_PER_DAY;

async function deleteObsoleteData(context: ServerContext): Promise<void> {
  const now = context.timeSource.now();
  const fileCutoff = new Date(now.getTime() - MIN_FILE_AGE_MS);
  await deleteExpiredRows(context.database, now);
  await context.fileStorage.deleteTemporaryFiles(fileCutoff);
  await deleteUnreferencedFiles(context, fileCutoff);
}

export const cleanUpJob: Job<void> = {
  name: 'clean-up',
  schedule: '40 * * * *',
  run: deleteObsoleteData,
};
