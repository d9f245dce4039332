import { sum, sumBy } from 'es-toolkit';

import { type DeductionRates, findDeductionRates, type Rate } from './deductionRates.ts';
import type { PaySettingsFields } from './paySettings.ts';
import { addMonths } from './time.ts';

const TRUNCATION_UNIT_KRW = 10;
/** A payment's daily-worker tax is waived below this amount. */
const MIN_DAILY_WORKER_TAX_KRW = 1000;

/** Pension and health premiums usually start at this many days in a month on one site. */
export const MIN_INSURED_DAY_COUNT = 8;

export interface Deduction {
  type:
    | 'incomeTax'
    | 'localIncomeTax'
    | 'employmentInsurance'
    | 'nationalPension'
    | 'healthInsurance'
    | 'longTermCare';
  amountKrw: number;
}

/** Rounds down to 1 won. */
function applyRate(amountKrw: number, [numerator, denominator]: Rate): number {
  return Math.floor((amountKrw * numerator) / denominator);
}

function truncateAmount(amountKrw: number): number {
  return amountKrw - (amountKrw % TRUNCATION_UNIT_KRW);
}

function calculateCharge(baseKrw: number, rate: Rate): number {
  return truncateAmount(applyRate(baseKrw, rate));
}

function calculateDailyWorkerTax(dayPaysKrw: number[], rates: DeductionRates): number {
  const taxKrw = sumBy(dayPaysKrw, (payKrw) =>
    applyRate(Math.max(0, payKrw - rates.dailyAllowanceKrw), rates.dailyWorkerTax),
  );
  return taxKrw < MIN_DAILY_WORKER_TAX_KRW ? 0 : truncateAmount(taxKrw);
}

/** Tax is withheld from each payment, so the waiver and the truncation apply per payment. */
function calculateTaxes(
  dayPaysKrw: number[],
  { deductionMode, payCycle }: PaySettingsFields,
  rates: DeductionRates,
): Deduction[] {
  if (deductionMode === 'none') return [];

  const dayPaysByPayment =
    payCycle === 'daily' ? dayPaysKrw.map((payKrw) => [payKrw]) : [dayPaysKrw];
  const incomeTaxesKrw = dayPaysByPayment.map((paymentDayPaysKrw) =>
    deductionMode === 'dailyWorker'
      ? calculateDailyWorkerTax(paymentDayPaysKrw, rates)
      : calculateCharge(sum(paymentDayPaysKrw), rates.businessIncomeTax),
  );
  const localTaxesKrw = incomeTaxesKrw.map((taxKrw) =>
    calculateCharge(taxKrw, rates.localIncomeTax),
  );
  return [
    { type: 'incomeTax', amountKrw: sum(incomeTaxesKrw) },
    { type: 'localIncomeTax', amountKrw: sum(localTaxesKrw) },
  ];
}

function calculatePremiums(
  grossKrw: number,
  settings: PaySettingsFields,
  rates: DeductionRates,
): Deduction[] {
  const premiums: Deduction[] = [];
  for (const type of ['employmentInsurance', 'nationalPension'] as const) {
    if (settings[type]) premiums.push({ type, amountKrw: calculateCharge(grossKrw, rates[type]) });
  }
  if (settings.healthInsurance) {
    const healthKrw = calculateCharge(grossKrw, rates.healthInsurance);
    premiums.push(
      { type: 'healthInsurance', amountKrw: healthKrw },
      { type: 'longTermCare', amountKrw: calculateCharge(healthKrw, rates.longTermCare) },
    );
  }
  return premiums;
}

/**
 * Returns the deductions that `settings` enables for work month `period`, or null when no rates
 * cover it. `dayPaysKrw` has the gross pay of each day.
 */
export function calculateDeductions(
  period: string,
  dayPaysKrw: number[],
  settings: PaySettingsFields,
): Deduction[] | null {
  const paymentPeriod = settings.payCycle === 'monthly' ? addMonths(period, 1) : period;
  const paymentMonthRates = findDeductionRates(paymentPeriod);
  const workMonthRates = findDeductionRates(period);
  if (!paymentMonthRates || !workMonthRates) return null;

  return [
    ...calculateTaxes(dayPaysKrw, settings, paymentMonthRates),
    ...calculatePremiums(sum(dayPaysKrw), settings, workMonthRates),
  ];
}
