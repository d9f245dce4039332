import { randomUUID } from 'node:crypto';

import type { PaymentInput } from '@harupum/domain/payment';
import type { PaySettings } from '@harupum/domain/paySettings';
import { calculateSettlement, getOutstandingKrw } from '@harupum/domain/settlement';
import { addMonths, getPeriod } from '@harupum/domain/time';

import { requireSuccess } from '../api/ApiClient.ts';
import type { UserClient } from '../api/signInUser.ts';
import { fetchMonthEntries } from './fetchMonthEntries.ts';
import type { FeatureSeedContext } from './seedContext.ts';

const ADVANCE_KRW = 1_000_000;

async function fetchNetPay(
  worker: UserClient,
  settings: PaySettings,
  period: string,
): Promise<number> {
  const entries = await fetchMonthEntries(worker, settings.projectId, period);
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
}: FeatureSeedContext): Promise<void> {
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
