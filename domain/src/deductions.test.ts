import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { calculateDeductions } from './deductions.ts';
import { PAY_SETTINGS_DEFAULTS } from './paySettings.ts';

const ALL_INSURANCE = { employmentInsurance: true, nationalPension: true, healthInsurance: true };

function calculateAmounts(period, dayPaysKrw, settings) {
  const deductions = calculateDeductions(period, dayPaysKrw, {
    ...PAY_SETTINGS_DEFAULTS,
    ...settings,
  });
  return Object.fromEntries(deductions.map(({ type, amountKrw }) => [type, amountKrw]));
}

test('the default settings deduct nothing', () => {
  assert.deepEqual(calculateDeductions('2026-03', [200_000], PAY_SETTINGS_DEFAULTS), []);
});

describe('daily-worker tax', () => {
  const settings = { deductionMode: 'dailyWorker' };

  for (const [dayPayKrw, dayCount, payCycle, incomeTax, localIncomeTax] of [
    [200_000, 5, 'monthly', 6750, 670],
    [187_000, 19, 'monthly', 18_980, 1890],
    [187_037, 1, 'monthly', 0, 0],
    [187_038, 1, 'monthly', 1000, 100],
    [180_000, 20, 'monthly', 16_200, 1620],
    [180_000, 20, 'daily', 0, 0],
    [200_000, 5, 'daily', 6750, 650],
  ]) {
    test(`${dayPayKrw} × ${dayCount} paid ${payCycle} is ${incomeTax} + ${localIncomeTax}`, () => {
      const dayPaysKrw = Array(dayCount).fill(dayPayKrw);

      const amounts = calculateAmounts('2026-03', dayPaysKrw, { ...settings, payCycle });

      assert.deepEqual(amounts, { incomeTax, localIncomeTax });
    });
  }

  test('a day below the allowance does not reduce the tax of another day', () => {
    assert.equal(calculateAmounts('2026-03', [90_000, 270_000], settings).incomeTax, 3240);
  });

  test('each day is rounded down before the days are summed', () => {
    assert.equal(calculateAmounts('2026-03', Array(20).fill(187_037), settings).incomeTax, 19_980);
  });
});

describe('business-income tax on 3,600,000', () => {
  for (const [period, payCycle, incomeTax, localIncomeTax] of [
    ['2026-11', 'monthly', 108_000, 10_800],
    ['2026-12', 'daily', 108_000, 10_800],
    ['2026-12', 'monthly', 72_000, 7200],
    ['2027-01', 'daily', 72_000, 7200],
  ]) {
    test(`is ${incomeTax} + ${localIncomeTax} for work in ${period} paid ${payCycle}`, () => {
      const settings = { deductionMode: 'businessIncome', payCycle };

      const amounts = calculateAmounts(period, Array(20).fill(180_000), settings);

      assert.deepEqual(amounts, { incomeTax, localIncomeTax });
    });
  }
});

test('business-income tax under 1,000 is not waived', () => {
  const amounts = calculateAmounts('2026-03', [30_000], { deductionMode: 'businessIncome' });

  assert.deepEqual(amounts, { incomeTax: 900, localIncomeTax: 90 });
});

describe('insurance', () => {
  test('0.9% of 3,600,000 has no floating-point error', () => {
    const amounts = calculateAmounts('2026-03', [3_600_000], { employmentInsurance: true });

    assert.deepEqual(amounts, { employmentInsurance: 32_400 });
  });

  test('work in December 2026 that is paid in 2027 has the 2026 premiums', () => {
    assert.deepEqual(calculateAmounts('2026-12', [3_553_000], ALL_INSURANCE), {
      employmentInsurance: 31_970,
      nationalPension: 168_760,
      healthInsurance: 127_730,
      longTermCare: 16_780,
    });
  });

  test('work in January 2027 has the 2027 premiums', () => {
    assert.deepEqual(calculateAmounts('2027-01', [3_600_000], ALL_INSURANCE), {
      employmentInsurance: 36_000,
      nationalPension: 180_000,
      healthInsurance: 129_420,
      longTermCare: 17_980,
    });
  });
});
