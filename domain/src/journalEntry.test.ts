import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createAttendanceTimes } from './attendance.ts';
import {
  applyEntryChanges,
  createEmptyEntry,
  getEntryId,
  isEntryEmpty,
  recomputeEntry,
  resetEntry,
  resolveWage,
} from './journalEntry.ts';

const key = {
  userId: '7d9f1c52-3b1e-4a6f-8c2d-5e4f3a2b1c0d',
  projectId: '0b0e7c1a-54f1-4c57-9f0e-3d1a2b3c4d5e',
  date: '2026-03-09',
};
const emptyEntry = createEmptyEntry(key, 180_000);
const morning = { id: 'morning', ...createAttendanceTimes(key.date, '06:00', '12:00') };
const afternoon = { id: 'afternoon', ...createAttendanceTimes(key.date, '13:00', '19:00') };

test('getEntryId returns the UUID v5 of projectId:date in the namespace userId', () => {
  assert.equal(getEntryId(key), 'eedeacf8-e6ba-56f1-b7a0-d75b82d6ffc3');
});

test('recomputeEntry derives pay from all the attendances of the day', () => {
  assert.equal(recomputeEntry(emptyEntry, [morning, afternoon]).payKrw, 270_000);
});

test('recomputeEntry sets attendanceId to the earliest attendance', () => {
  assert.equal(recomputeEntry(emptyEntry, [afternoon, morning]).attendanceId, 'morning');
});

test('recomputeEntry keeps manual units', () => {
  const entry = applyEntryChanges(emptyEntry, { workUnits: 2 });

  assert.equal(recomputeEntry(entry, [morning]).workUnits, 2);
});

test('applyEntryChanges leaves units suggested when only the wage changes', () => {
  assert.equal(applyEntryChanges(emptyEntry, { wageKrw: 200_000 }).workUnitsSource, 'suggested');
});

test('resetEntry removes the notes and the manual units', () => {
  const entry = applyEntryChanges(emptyEntry, { workUnits: 2, notes: '야간' });

  assert.deepEqual(resetEntry(entry, []), emptyEntry);
});

test('isEntryEmpty returns false for a manual day off', () => {
  assert.equal(isEntryEmpty(applyEntryChanges(emptyEntry, { workUnits: 0 }), 0), false);
});

test('isEntryEmpty returns false while an expense remains', () => {
  assert.equal(isEntryEmpty(emptyEntry, 1), false);
});

test('resolveWage prefers initialWageKrw, also when it is 0', () => {
  assert.equal(resolveWage({ initialWageKrw: 0, memberWageKrw: 2, defaultWageKrw: 3 }), 0);
});

test('resolveWage prefers memberWageKrw to defaultWageKrw', () => {
  assert.equal(resolveWage({ memberWageKrw: 2, defaultWageKrw: 3 }), 2);
});
