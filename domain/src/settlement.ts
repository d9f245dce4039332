import { sumBy } from 'es-toolkit';

import { calculateDeductions, type Deduction } from './deductions.ts';
import type { JournalEntry } from './journalEntry.ts';
import type { Payment } from './payment.ts';
import type { PaySettingsFields } from './paySettings.ts';
import { calculateTotals } from './totals.ts';

export interface PayEstimate {
  deductions: Deduction[];
  netKrw: number;
  /** `netKrw` minus the payments received; negative when they exceed it. */
  differenceKrw: number;
}

export interface Settlement {
  workUnits: number;
  daysWorked: number;
  grossKrw: number;
  receivedKrw: number;
  /** Null for a month before the earliest deduction rates. */
  estimate: PayEstimate | null;
}

/** One member's records of one project and work month. */
interface SettlementInput {
  period: string;
  entries: Pick<JournalEntry, 'date' | 'workUnits' | 'payKrw'>[];
  payments: Pick<Payment, 'amountKrw'>[];
  settings: PaySettingsFields;
}

export function calculateSettlement({
  period,
  entries,
  payments,
  settings,
}: SettlementInput): Settlement {
  const { workUnits, daysWorked, payKrw: grossKrw } = calculateTotals(entries, []);
  const receivedKrw = sumBy(payments, (payment) => payment.amountKrw);
  const totals = { workUnits, daysWorked, grossKrw, receivedKrw };

  const dayPaysKrw = entries.map((entry) => entry.payKrw);
  const deductions = calculateDeductions(period, dayPaysKrw, settings);
  if (!deductions) return { ...totals, estimate: null };

  const netKrw = grossKrw - sumBy(deductions, (deduction) => deduction.amountKrw);
  return { ...totals, estimate: { deductions, netKrw, differenceKrw: netKrw - receivedKrw } };
}

/** Returns 0 for a month that is paid, overpaid or without an estimate. */
export function getOutstandingKrw({ estimate }: Settlement): number {
  return Math.max(0, estimate?.differenceKrw ?? 0);
}
