import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createTimestamp } from '@harupum/domain/time';

import { context, createTestWorker, timeSource, TODAY } from '../../../test/server/fixtures.ts';
import { createTestAttendance, pullChanges, putAttendance } from '../../../test/server/journal.ts';
import { autoCloseAttendances } from './autoCloseJob.ts';

const NEXT_MORNING = createTimestamp('2026-03-10', '06:50');
const TAPPED_CLOCK_OUT = createTimestamp(TODAY, '19:00');

const AUTO_CLOSED_DAY = {
  attendances: [{ clockOutAt: createTimestamp(TODAY, '16:00'), autoClosed: true }],
  journalEntries: [{ date: TODAY, workUnits: 1, payKrw: 180_000 }],
};
const TAPPED_DAY = {
  attendances: [{ clockOutAt: TAPPED_CLOCK_OUT, autoClosed: false }],
  journalEntries: [{ date: TODAY, workUnits: 1.5, payKrw: 270_000 }],
};

/** Clocks in at 07:00 and moves the clock to the next morning. */
async function createOverdueAttendance(fields = {}) {
  const worker = await createTestWorker();
  const { id } = await createTestAttendance(worker, { clockOutAt: null, ...fields });
  timeSource.set(NEXT_MORNING);
  return { worker, id };
}

test('the job closes an overdue attendance after 9 hours and creates its entry', async () => {
  const { worker } = await createOverdueAttendance();
  const { cursor } = await pullChanges(worker.user);

  await autoCloseAttendances(context);

  assert.partialDeepStrictEqual(await pullChanges(worker.user, cursor), AUTO_CLOSED_DAY);
});

test('the job leaves an attendance open at exactly 16 hours', async () => {
  const { worker } = await createOverdueAttendance();
  timeSource.set(createTimestamp(TODAY, '23:00'));

  await autoCloseAttendances(context);

  assert.partialDeepStrictEqual(await pullChanges(worker.user), {
    attendances: [{ clockOutAt: null }],
  });
});

test('the job copies the wage that the phone showed at clock-in', async () => {
  const { worker } = await createOverdueAttendance({ initialWageKrw: 150_000 });

  await autoCloseAttendances(context);

  assert.partialDeepStrictEqual(await pullChanges(worker.user), {
    journalEntries: [{ wageKrw: 150_000 }],
  });
});

test("an offline clock-out replaces the job's auto-close", async () => {
  const { worker, id } = await createOverdueAttendance();
  await autoCloseAttendances(context);

  await putAttendance(worker, { id, clockOutAt: TAPPED_CLOCK_OUT });

  assert.partialDeepStrictEqual(await pullChanges(worker.user), TAPPED_DAY);
});

test('a clock-out that arrives while the job runs is kept', async () => {
  const { worker, id } = await createOverdueAttendance();

  await Promise.all([
    putAttendance(worker, { id, clockOutAt: TAPPED_CLOCK_OUT }),
    autoCloseAttendances(context),
  ]);

  assert.partialDeepStrictEqual(await pullChanges(worker.user), TAPPED_DAY);
});

test('a clock-in auto-closes a stored overdue attendance without the job', async () => {
  const { worker } = await createOverdueAttendance();

  await createTestAttendance(worker, { clockInAt: NEXT_MORNING, clockOutAt: null });

  assert.partialDeepStrictEqual(await pullChanges(worker.user), AUTO_CLOSED_DAY);
});

test('an incoming overdue attendance is auto-closed although another is open', async () => {
  const worker = await createTestWorker();
  timeSource.set(NEXT_MORNING);
  await createTestAttendance(worker, { clockInAt: NEXT_MORNING, clockOutAt: null });

  await createTestAttendance(worker, { clockOutAt: null });

  assert.partialDeepStrictEqual(await pullChanges(worker.user), AUTO_CLOSED_DAY);
});
