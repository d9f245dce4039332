import assert from 'node:assert/strict';
import { test } from 'node:test';

import { PAY_SETTINGS_DEFAULTS } from './paySettings.ts';
import { calculateSettlement, getOutstandingKrw } from './settlement.ts';
import { listPeriodDates } from './time.ts';

/** Returns the settlement of 19 days at 187,000, whose gross pay is 3,553,000. */
function calculateExample({ period = '2026-03', payments = [], settings } = {}) {
  const dates = listPeriodDates(period).slice(0, 19);
  const entries = dates.map((date) => ({ date, workUnits: 1, payKrw: 187_000 }));
  return calculateSettlement({
    period,
    entries,
    payments,
    settings: { ...PAY_SETTINGS_DEFAULTS, ...settings },
  });
}

test('the published 2026 example has a net pay of 3,186,890', () => {
  const settings = {
    deductionMode: 'dailyWorker',
    employmentInsurance: true,
    nationalPension: true,
    healthInsurance: true,
  };

  const { estimate } = calculateExample({ settings });

  assert.deepEqual(estimate.deductions, [
    { type: 'incomeTax', amountKrw: 18_980 },
    { type: 'localIncomeTax', amountKrw: 1890 },
    { type: 'employmentInsurance', amountKrw: 31_970 },
    { type: 'nationalPension', amountKrw: 168_760 },
    { type: 'healthInsurance', amountKrw: 127_730 },
    { type: 'longTermCare', amountKrw: 16_780 },
  ]);
  assert.equal(estimate.netKrw, 3_186_890);
});

test('the difference is the net pay minus every payment', () => {
  const payments = [{ amountKrw: 500_000 }, { amountKrw: 3_000_000 }];

  assert.equal(calculateExample({ payments }).estimate.differenceKrw, 53_000);
});

test('an overpaid month has nothing outstanding', () => {
  assert.equal(getOutstandingKrw(calculateExample({ payments: [{ amountKrw: 3_600_000 }] })), 0);
});

test('a month before the earliest rates has totals and no estimate', () => {
  assert.deepEqual(calculateExample({ period: '2025-12' }), {
    workUnits: 19,
    daysWorked: 19,
    grossKrw: 3_553_000,
    receivedKrw: 0,
    estimate: null,
  });
});
