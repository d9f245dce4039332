import type { ServerContext } from '../context.ts';
import type { Job } from '../jobs/Job.ts';
import { runSyncWrite } from '../sync/syncWrite.ts';
import { findStoredAndOpenAttendance, listOverdueAttendances } from './queries.ts';
import { autoCloseIfDue } from './writes.ts';

export async function autoCloseAttendances(context: ServerContext): Promise<void> {
  const overdueAttendances = await listOverdueAttendances(
    context.database,
    context.timeSource.now(),
  );
  for (const { id, userId } of overdueAttendances) {
    try {
      await runSyncWrite(context, userId, async (write) => {
        // Read again under the user's lock: a clock-out can have arrived since the list was read.
        const { stored } = await findStoredAndOpenAttendance(write, id);
        if (stored) await autoCloseIfDue(write, stored);
      });
    } catch (error) {
      // One failure must not block other users; the next run retries it.
      context.logger.error({ err: error, attendanceId: id }, 'Auto-close failed');
    }
  }
}

export const autoCloseJob: Job = {
  name: 'auto-close-attendances',
  schedule: '* * * * *',
  run: autoCloseAttendances,
};
