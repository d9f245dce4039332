/** An integer fraction, because in floating point 3,600,000 × 0.009 is less than 32,400. */
export type Rate = readonly [numerator: number, denominator: number];

/** The worker's share of each deduction. docs/pay.md names the statutes. */
export interface DeductionRates {
  /** The first day of a month. */
  effectiveDate: string;
  dailyAllowanceKrw: number;
  /** Of a day's pay above `dailyAllowanceKrw`. */
  dailyWorkerTax: Rate;
  businessIncomeTax: Rate;
  /** Of the income tax. */
  localIncomeTax: Rate;
  employmentInsurance: Rate;
  nationalPension: Rate;
  healthInsurance: Rate;
  /** Of the health premium. */
  longTermCare: Rate;
}

/** Latest first. */
const DEDUCTION_RATES: DeductionRates[] = [
  {
    effectiveDate: '2027-01-01',
    dailyAllowanceKrw: 150_000,
    dailyWorkerTax: [27, 1000],
    businessIncomeTax: [2, 100],
    localIncomeTax: [10, 100],
    employmentInsurance: [10, 1000],
    nationalPension: [500, 10_000],
    healthInsurance: [3595, 100_000],
    longTermCare: [9994, 71_900],
  },
  {
    effectiveDate: '2026-01-01',
    dailyAllowanceKrw: 150_000,
    dailyWorkerTax: [27, 1000],
    businessIncomeTax: [3, 100],
    localIncomeTax: [10, 100],
    employmentInsurance: [9, 1000],
    nationalPension: [475, 10_000],
    healthInsurance: [3595, 100_000],
    longTermCare: [9448, 71_900],
  },
];

/** Returns undefined when `period` (YYYY-MM) precedes the earliest `effectiveDate`. */
export function findDeductionRates(period: string): DeductionRates | undefined {
  return DEDUCTION_RATES.find(({ effectiveDate }) => effectiveDate <= `${period}-01`);
}
