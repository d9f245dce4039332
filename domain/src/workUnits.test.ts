import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { createAttendanceTimes } from './attendance.ts';
import { addMilliseconds, MS_PER_HOUR, MS_PER_MINUTE } from './time.ts';
import {
  calculatePay,
  calculateWorkedMs,
  suggestDayWorkUnits,
  suggestWorkUnits,
} from './workUnits.ts';

for (const [hours, minutes, expectedUnits] of [
  [3, 59, 0.5],
  [4, 0, 1],
  [11, 59, 1],
  [12, 0, 1.5],
  [15, 0, 2],
  [18, 0, 2.5],
  [21, 0, 3],
  [30, 0, 3],
]) {
  test(`suggestWorkUnits returns ${expectedUnits} for ${hours} h ${minutes} min`, () => {
    assert.equal(suggestWorkUnits(hours * MS_PER_HOUR + minutes * MS_PER_MINUTE), expectedUnits);
  });
}

test('suggestDayWorkUnits returns 0 when the only attendance is open', () => {
  assert.equal(
    suggestDayWorkUnits([{ clockInAt: '2026-03-09T00:00:00.000Z', clockOutAt: null }]),
    0,
  );
});

test('calculateWorkedMs counts an overlap once', () => {
  const attendances = [
    createAttendanceTimes('2026-03-09', '07:00', '12:00'),
    createAttendanceTimes('2026-03-09', '10:00', '15:00'),
  ];

  assert.equal(calculateWorkedMs(attendances), 8 * MS_PER_HOUR);
});

test('calculateWorkedMs returns 12 hours from 07:00:50 to 19:00:10', () => {
  const times = { clockInAt: '2026-03-09T07:00:50.000Z', clockOutAt: '2026-03-09T19:00:10.000Z' };

  assert.equal(calculateWorkedMs([times]), 12 * MS_PER_HOUR);
});

test('calculateWorkedMs equals the number of distinct minutes covered', async () => {
  const minuteRanges = fc.array(fc.record({ start: fc.nat(600), length: fc.nat(300) }));
  const getTimestamp = (minute) => addMilliseconds('2026-03-09', minute * MS_PER_MINUTE);

  const property = fc.property(minuteRanges, (ranges) => {
    const attendances = ranges.map(({ start, length }) => ({
      clockInAt: getTimestamp(start),
      clockOutAt: getTimestamp(start + length),
    }));
    const minutes = ranges.flatMap(({ start, length }) =>
      Array.from({ length }, (_, index) => start + index),
    );

    assert.equal(calculateWorkedMs(attendances), new Set(minutes).size * MS_PER_MINUTE);
  });

  await fc.assert(property, { seed: 1 });
});

test('calculatePay rounds half a won up', () => {
  assert.equal(calculatePay(0.5, 180_001), 90_001);
});
