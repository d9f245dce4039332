import { useTranslation } from 'react-i18next';

import type { ButtonAction } from '@/components/common/Button';
import { useSyncRefresh } from '@/hooks/useSyncRefresh';

/** Returns the action of an empty list to which only another person can add. */
export function useRefreshAction(): ButtonAction {
  const { t } = useTranslation();
  const { onRefresh, isRefreshing } = useSyncRefresh();
  return { label: t('checkAgain'), icon: 'refresh', onPress: onRefresh, loading: isRefreshing };
}
