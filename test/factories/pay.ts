import type { Payment } from '@harupum/domain/payment';
import { PAY_SETTINGS_DEFAULTS, type PaySettings } from '@harupum/domain/paySettings';

/** Defaults to 100,000 for February 2026. */
export function buildPayment(fields: Pick<Payment, 'projectId'> & Partial<Payment>): Payment {
  return {
    id: crypto.randomUUID(),
    period: '2026-02',
    paidDate: '2026-02-20',
    amountKrw: 100_000,
    memo: '',
    ...fields,
  };
}

export function buildPaySettings(
  fields: Pick<PaySettings, 'projectId'> & Partial<PaySettings>,
): PaySettings {
  return { ...PAY_SETTINGS_DEFAULTS, ...fields };
}
