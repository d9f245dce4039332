import { useAction } from '@/hooks/useAction';
import { useAppDispatch } from '@/hooks/useAppStore';
import { runSync } from '@/store/sync/runSync';

export interface Refresh {
  isRefreshing: boolean;
  onRefresh: () => void;
}

/** Returns the props for pull to refresh. */
export function useSyncRefresh(): Refresh {
  const dispatch = useAppDispatch();
  const [onRefresh, isRefreshing] = useAction(() => dispatch(runSync()));
  return { isRefreshing, onRefresh };
}
