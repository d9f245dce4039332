import assert from 'node:assert/strict';
import { test } from 'node:test';

import { findHolidayName, isPublicHoliday } from './holidays.ts';

test('findHolidayName names a lunar holiday', () => {
  assert.equal(findHolidayName('2026-02-17'), '설날');
});

test('isPublicHoliday includes a substitute holiday', () => {
  assert.equal(isPublicHoliday('2026-03-02'), true);
});

test('isPublicHoliday returns false for a year without data', () => {
  assert.equal(isPublicHoliday('1999-01-01'), false);
});
