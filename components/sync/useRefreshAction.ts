import type { ButtonAction } from '@/components/common/Button';
import { useSyncRefresh } from '@/hooks/useSyncRefresh';

/** Returns the action of an empty list to which only another person can add. */
export function useRefreshAction(label: string): ButtonAction {
  const { onRefresh, isRefreshing } = useSyncRefresh();
  return { label, icon: 'refresh', onPress: onRefresh, loading: isRefreshing };
}
