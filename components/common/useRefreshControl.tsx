import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { colors } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';

export interface RefreshProps {
  /** Enables pull to refresh. If it returns a promise, the spinner stays until that settles. */
  onRefresh?: () => unknown;
  isRefreshing?: boolean;
}

export function useRefreshControl({
  onRefresh,
  isRefreshing = false,
}: RefreshProps): ReactElement<RefreshControlProps> | undefined {
  const [refreshContent, isPending] = useAction(async () => await onRefresh?.());
  if (!onRefresh) return undefined;

  return (
    <RefreshControl
      refreshing={isRefreshing || isPending}
      onRefresh={refreshContent}
      tintColor={colors.primary.fill}
      colors={[colors.primary.fill]}
    />
  );
}
