import type { Payment } from '@harupum/domain/payment';
import type { PaySettings, PaySettingsInput } from '@harupum/domain/paySettings';
import { getOutstandingKrw } from '@harupum/domain/settlement';
import { isEmptyObject, omit } from 'es-toolkit';

import { putPaySettings } from '@/services/paySettingsService';
import { selectSettlement } from '@/store/pay/paySelectors';
import { enqueueMutations } from '@/store/sync/queueThunks';
import { runOnlineAction } from '@/store/sync/runOnlineAction';
import type { AppThunk } from '@/store/types';
import { getChangedFields } from '@/utils/getChangedFields';

export function savePaySettings(
  projectId: string,
  input: PaySettingsInput,
): AppThunk<Promise<PaySettings>> {
  return runOnlineAction((apiClient) => putPaySettings(apiClient, projectId, input));
}

export function addPayment(payment: Payment, maxReceivedKrw?: number): AppThunk {
  const input = { ...omit(payment, ['id']), maxReceivedKrw };
  return enqueueMutations([{ type: 'savePayment', payload: { payment, input } }]);
}

/** Adds a payment of the month's outstanding amount. A month without one gets no payment. */
export function addFullPayment(fields: Omit<Payment, 'amountKrw' | 'memo'>): AppThunk {
  return async (dispatch, getState) => {
    const settlement = selectSettlement(getState(), fields.period, fields.projectId);
    const amountKrw = getOutstandingKrw(settlement);
    if (amountKrw === 0) return;

    const maxReceivedKrw = settlement.receivedKrw + amountKrw;
    await dispatch(addPayment({ ...fields, amountKrw, memo: '' }, maxReceivedKrw));
  };
}

/** Queues only the `edited` fields that differ from `original`. */
export function savePaymentEdits(
  original: Payment,
  edited: Pick<Payment, 'amountKrw' | 'paidDate' | 'memo'>,
): AppThunk {
  const input = getChangedFields(original, edited);
  const payload = { payment: { ...original, ...edited }, input };
  return enqueueMutations(isEmptyObject(input) ? [] : [{ type: 'savePayment', payload }]);
}

export function removePayment(payment: Payment): AppThunk {
  return enqueueMutations([{ type: 'deletePayment', payload: { payment } }]);
}
