import assert from 'node:assert/strict';
import { test } from 'node:test';

import { calculateTotals } from './totals.ts';

const entry = { date: '2026-03-09', workUnits: 1, payKrw: 180_000 };

test('calculateTotals counts two entries of one date as one day', () => {
  assert.equal(calculateTotals([entry, entry], []).daysWorked, 1);
});

test('calculateTotals does not count a day off as a day worked', () => {
  assert.equal(calculateTotals([{ ...entry, workUnits: 0, payKrw: 0 }], []).daysWorked, 0);
});

test('calculateTotals does not deduct expenses from pay', () => {
  assert.equal(calculateTotals([entry], [{ amountKrw: 12_000 }]).payKrw, 180_000);
});
