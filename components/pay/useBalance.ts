import { getPeriod } from '@harupum/domain/time';

import { useAppSelector } from '@/hooks/useAppStore';
import { useToday } from '@/hooks/useNow';
import { selectSettlement, selectTrackedProjects } from '@/store/pay/paySelectors';

export interface Balance {
  status: 'expected' | 'outstanding' | 'paid' | 'overpaid' | 'noEstimate' | 'empty';
  amountKrw: number;
}

/** Returns a settlement's headline figure. Only a month that Career lists is `outstanding`. */
export function useBalance(projectId: string, period: string): Balance {
  const { grossKrw, receivedKrw, estimate } = useAppSelector((state) =>
    selectSettlement(state, period, projectId),
  );
  const isTracked = useAppSelector(selectTrackedProjects).some(({ id }) => id === projectId);
  const isFinished = period < getPeriod(useToday());

  if (grossKrw === 0 && receivedKrw === 0) return { status: 'empty', amountKrw: 0 };
  if (!estimate) return { status: 'noEstimate', amountKrw: grossKrw };

  const { differenceKrw } = estimate;
  if (differenceKrw === 0) return { status: 'paid', amountKrw: receivedKrw };
  if (differenceKrw < 0) return { status: 'overpaid', amountKrw: -differenceKrw };
  return { status: isTracked && isFinished ? 'outstanding' : 'expected', amountKrw: differenceKrw };
}
