import assert from 'node:assert/strict';
import { before, test } from 'node:test';

import { MS_PER_DAY } from '@harupum/domain/time';

import { context, createTestWorker, timeSource } from '../../../test/server/fixtures.ts';
import { createTestAttendance, listEntries } from '../../../test/server/journal.ts';
import { waitUntil } from '../../../test/waitUntil.ts';
import { autoCloseJob } from '../attendances/autoCloseJob.ts';
import { startJobWorkers } from './jobQueue.ts';

before(() => startJobWorkers(context));

test('auto-close is scheduled every minute', async () => {
  const schedules = await context.jobQueue.getSchedules();

  assert.partialDeepStrictEqual(schedules, [{ name: autoCloseJob.name, cron: '* * * * *' }]);
});

test('a worker runs a queued job', async () => {
  const { user, project } = await createTestWorker();
  const { id } = await createTestAttendance({ user, project }, { clockOutAt: null });
  timeSource.advance(MS_PER_DAY);

  await context.jobQueue.send(autoCloseJob.name);

  await waitUntil(async () => (await listEntries(user)).length > 0);
  assert.partialDeepStrictEqual(await listEntries(user), [{ attendanceId: id }]);
});
