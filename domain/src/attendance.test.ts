import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  attendanceInputSchema,
  autoCloseAttendance,
  createAttendanceTimes,
  isAutoCloseDue,
  mergeAttendance,
} from './attendance.ts';
import { createTimestamp } from './time.ts';

const getTimestamp = (time) => createTimestamp('2026-03-09', time);
const getIssueCode = (input) => attendanceInputSchema.safeParse(input).error.issues[0].params.code;

const open = {
  projectId: '0b0e7c1a-54f1-4c57-9f0e-3d1a2b3c4d5e',
  clockInAt: getTimestamp('07:00'),
  clockOutAt: null,
  inLat: null,
  inLng: null,
  source: 'tap',
  autoClosed: false,
};
const versions = {
  open,
  autoClosed: autoCloseAttendance(open),
  laterTap: { ...open, clockOutAt: getTimestamp('19:00') },
  earlierTap: { ...open, clockOutAt: getTimestamp('18:00') },
  manual: { ...open, clockOutAt: getTimestamp('20:00'), source: 'manual' },
};

for (const [lower, higher] of [
  ['open', 'autoClosed'],
  ['autoClosed', 'laterTap'],
  ['laterTap', 'earlierTap'],
  ['earlierTap', 'manual'],
]) {
  test(`mergeAttendance prefers ${higher} to ${lower} in either arrival order`, () => {
    assert.deepEqual(mergeAttendance(versions[lower], versions[higher]), versions[higher]);
    assert.deepEqual(mergeAttendance(versions[higher], versions[lower]), versions[higher]);
  });
}

test('mergeAttendance prefers the later arrival of two manual edits', () => {
  const laterEdit = { ...versions.manual, clockOutAt: getTimestamp('21:00') };

  assert.deepEqual(mergeAttendance(versions.manual, laterEdit), laterEdit);
});

test('mergeAttendance keeps the first position', () => {
  const merged = mergeAttendance(
    { ...open, inLat: 37, inLng: 127 },
    { ...versions.manual, inLat: 35, inLng: 129 },
  );

  assert.deepEqual([merged.inLat, merged.inLng], [37, 127]);
});

test('mergeAttendance adds a position that arrives after the clock-out', () => {
  const merged = mergeAttendance(versions.laterTap, { ...open, inLat: 37, inLng: 127 });

  assert.deepEqual(merged, { ...versions.laterTap, inLat: 37, inLng: 127 });
});

test('mergeAttendance clears autoClosed when source is manual', () => {
  const merged = mergeAttendance(versions.autoClosed, { ...versions.autoClosed, source: 'manual' });

  assert.equal(merged.autoClosed, false);
});

test('isAutoCloseDue returns false at exactly 16 hours', () => {
  assert.equal(isAutoCloseDue(open, new Date(getTimestamp('23:00'))), false);
});

test('isAutoCloseDue returns true after 16 hours', () => {
  assert.equal(isAutoCloseDue(open, new Date(getTimestamp('23:01'))), true);
});

test('autoCloseAttendance sets clockOutAt 9 hours after clockInAt', () => {
  assert.equal(autoCloseAttendance(open).clockOutAt, getTimestamp('16:00'));
});

test('createAttendanceTimes puts an endTime before startTime on the next day', () => {
  const { clockOutAt } = createAttendanceTimes('2026-01-31', '20:00', '05:00');

  assert.equal(clockOutAt, createTimestamp('2026-02-01', '05:00'));
});

test('attendanceInputSchema rejects clockOutAt before clockInAt', () => {
  assert.equal(
    getIssueCode({ ...open, clockOutAt: getTimestamp('06:00') }),
    'clockOutBeforeClockIn',
  );
});

test('attendanceInputSchema rejects an open manual attendance', () => {
  assert.equal(getIssueCode({ ...open, source: 'manual' }), 'clockOutRequired');
});

for (const source of ['tap', 'manual']) {
  test(`attendanceInputSchema rejects a ${source} attendance over 24 hours`, () => {
    const clockOutAt = createTimestamp('2026-03-10', '07:01');

    assert.equal(getIssueCode({ ...versions.manual, source, clockOutAt }), 'attendanceTooLong');
  });
}
