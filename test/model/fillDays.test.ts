import assert from 'node:assert/strict';
import { test } from 'node:test';

import { clockIn } from '@/store/attendance/attendanceThunks';
import { fillDays, undoFillDays } from '@/store/calendar/calendarThunks';
import { saveEntry } from '@/store/journal/journalThunks';

import { assertConverged, createScenario, syncPhones } from './scenario';

/** Fills today with 1 unit on the first phone, which is offline. */
async function fillTodayOffline() {
  const { phones, projects } = await createScenario();
  const dayKey = { projectId: projects[0].id, date: '2026-03-31' };
  phones[0].network.signal = 'none';
  let filledDays;
  await phones[0].runAction(fillDays([dayKey], 1), (result) => (filledDays = result));
  return { phones, dayKey, filledDays };
}

async function syncAndListUnits(phones): Promise<number[]> {
  await syncPhones(phones);
  return (await assertConverged(phones)).journalEntries.map(({ workUnits }) => workUnits);
}

test('a fill creates the entry of an empty day', async () => {
  const { phones } = await fillTodayOffline();

  assert.deepEqual(await syncAndListUnits(phones), [1]);
});

test('a fill keeps the units that the other phone has saved', async () => {
  const { phones, dayKey } = await fillTodayOffline();

  await phones[1].runAction(saveEntry(dayKey, { workUnits: 2 }));

  assert.deepEqual(await syncAndListUnits(phones), [2]);
});

test('a fill skips a day on which the other phone has clocked in', async () => {
  const { phones, dayKey } = await fillTodayOffline();

  await phones[1].runAction(clockIn(dayKey.projectId));

  assert.deepEqual(await syncAndListUnits(phones), []);
});

test('undoing a fill deletes its entry', async () => {
  const { phones, filledDays } = await fillTodayOffline();

  await phones[0].runAction(undoFillDays(filledDays));

  assert.deepEqual(await syncAndListUnits(phones), []);
});

test('undoing a fill keeps an equal entry of the other phone', async () => {
  const { phones, dayKey, filledDays } = await fillTodayOffline();
  await phones[1].runAction(fillDays([dayKey], 1));

  await phones[0].runAction(undoFillDays(filledDays));

  assert.deepEqual(await syncAndListUnits(phones), [1]);
});

test('undoing a fill keeps an entry that was edited since', async () => {
  const { phones, dayKey, filledDays } = await fillTodayOffline();
  await syncPhones(phones);
  await phones[1].runAction(saveEntry(dayKey, { workUnits: 2 }));

  await phones[0].runAction(undoFillDays(filledDays));

  assert.deepEqual(await syncAndListUnits(phones), [2]);
});
