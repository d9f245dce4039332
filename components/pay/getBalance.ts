import type { Settlement } from '@harupum/domain/settlement';

export interface Balance {
  status: 'accruing' | 'outstanding' | 'paid' | 'overpaid' | 'noEstimate' | 'empty';
  amountKrw: number;
}

/** Returns a settlement's headline figure. Pay is outstanding only once its month has finished. */
export function getBalance(
  { grossKrw, receivedKrw, estimate }: Settlement,
  isMonthFinished: boolean,
): Balance {
  if (grossKrw === 0 && receivedKrw === 0) return { status: 'empty', amountKrw: 0 };
  if (!estimate) return { status: 'noEstimate', amountKrw: grossKrw };

  const { differenceKrw } = estimate;
  if (differenceKrw === 0) return { status: 'paid', amountKrw: receivedKrw };
  if (differenceKrw < 0) return { status: 'overpaid', amountKrw: -differenceKrw };
  return { status: isMonthFinished ? 'outstanding' : 'accruing', amountKrw: differenceKrw };
}
