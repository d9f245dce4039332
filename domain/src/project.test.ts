import assert from 'node:assert/strict';
import { test } from 'node:test';

import { findJournalDateViolation, mergeProjectFields } from './project.ts';

const requiredFields = { name: '한빛아파트', defaultWageKrw: 180_000, startDate: '2026-03-02' };
const now = new Date('2026-03-09T03:00:00Z');
const activeProject = { leftAt: null, archivedAt: null };

test('mergeProjectFields gives a new project a geofence of 300 m', () => {
  assert.equal(mergeProjectFields(undefined, requiredFields).data.geofenceM, 300);
});

test('mergeProjectFields rejects an endDate before the stored startDate', () => {
  const stored = mergeProjectFields(undefined, requiredFields).data;

  const { error } = mergeProjectFields(stored, { endDate: '2026-03-01' });

  assert.equal(error.issues[0].params.code, 'endDateBeforeStartDate');
});

for (const [description, changes, date, expectedCode] of [
  ['tomorrow', {}, '2026-03-10', undefined],
  ['the day after tomorrow', {}, '2026-03-11', 'date_in_future'],
  ['the day of leftAt', { leftAt: '2026-03-04T16:00:00.000Z' }, '2026-03-05', undefined],
  [
    'the day after leftAt',
    { leftAt: '2026-03-04T16:00:00.000Z' },
    '2026-03-06',
    'membership_ended',
  ],
  [
    'the day after archivedAt',
    { archivedAt: '2026-03-05T00:00:00.000Z' },
    '2026-03-06',
    'project_archived',
  ],
]) {
  test(`findJournalDateViolation returns ${expectedCode ?? 'null'} for ${description}`, () => {
    assert.equal(
      findJournalDateViolation({ ...activeProject, ...changes }, date, now)?.code,
      expectedCode,
    );
  });
}
