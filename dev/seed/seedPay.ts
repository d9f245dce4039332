import { randomUUID } from 'node:crypto';

import type { JournalEntry } from '@harupum/domain/journalEntry';
import type { Page } from '@harupum/domain/lists';
import type { PaymentInput } from '@harupum/domain/payment';
import type { PaySettings } from '@harupum/domain/paySettings';
import { calculateSettlement, getOutstandingKrw } from '@harupum/domain/settlement';
import { addMonths, getPeriod, getPeriodRange } from '@harupum/domain/time';

import { requireSuccess } from '../api/ApiClient.ts';
import type { UserClient } from '../api/signInUser.ts';
import type { DemoProjects, SeedContext } from './seedContext.ts';

const ADVANCE_KRW = 1_000_000;

async function fetchNetPay(
  worker: UserClient,
  settings: PaySettings,
  period: string,
): Promise<number> {
  const query = new URLSearchParams({ projectId: settings.projectId, ...getPeriodRange(period) });
  const { items: entries } = await requireSuccess<Page<JournalEntry>>(
    worker.get(`/journal-entries?${query}`),
  );
  return getOutstandingKrw(calculateSettlement({ period, entries, payments: [], settings }));
}

/**
 * On the team project, the worker has an advance for last month, is one day's wage short for the
 * month before, and is paid in full for earlier months.
 */
export async function seedPay({
  users: { worker },
  teamProject,
  today,
}: SeedContext & DemoProjects): Promise<void> {
  const { id: projectId, startDate, defaultWageKrw } = teamProject;
  const settings = await requireSuccess<PaySettings>(
    worker.put(`/pay-settings/${projectId}`, {
      deductionMode: 'dailyWorker',
      employmentInsurance: true,
      nationalPension: true,
      healthInsurance: true,
    }),
  );

  async function seedPayment(input: PaymentInput): Promise<void> {
    await requireSuccess(worker.put(`/payments/${randomUUID()}`, { projectId, ...input }));
  }

  const lastPeriod = addMonths(getPeriod(today), -1);
  for (let period = getPeriod(startDate); period < lastPeriod; period = addMonths(period, 1)) {
    const paymentPeriod = addMonths(period, 1);
    const shortfallKrw = paymentPeriod === lastPeriod ? defaultWageKrw : 0;
    const amountKrw = (await fetchNetPay(worker, settings, period)) - shortfallKrw;
    if (amountKrw > 0) {
      await seedPayment({ period, paidDate: `${paymentPeriod}-10`, amountKrw, memo: '계좌 이체' });
    }
  }
  await seedPayment({
    period: lastPeriod,
    paidDate: `${lastPeriod}-18`,
    amountKrw: ADVANCE_KRW,
    memo: '가불',
  });
}
