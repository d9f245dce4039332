import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { use, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column } from '@/components/common/Column';
import { ErrorState } from '@/components/common/ErrorState';
import { ScreenPaddingContext } from '@/components/common/ScreenPaddingContext';
import { Skeleton } from '@/components/common/Skeleton';
import { useRefreshControl, type RefreshProps } from '@/components/common/useRefreshControl';
import { spacing } from '@/constants/theme';

type ForwardedPropName =
  | 'data'
  | 'renderItem'
  | 'keyExtractor'
  | 'getItemType'
  | 'extraData'
  | 'numColumns'
  | 'onEndReached';

interface ListProps<Item> extends Pick<FlashListProps<Item>, ForwardedPropName>, RefreshProps {
  header?: ReactNode;
  footer?: ReactNode;
  emptyState: ReactElement | null;
  /** While there are no items, displays a skeleton instead of `emptyState`. */
  loading?: boolean;
  /** While there are no items, displays this error with `onRefresh` as its retry. */
  error?: unknown;
}

/** The virtualized body of a `<Screen scrollable={false}>`. */
export function List<Item>({
  header,
  footer,
  emptyState,
  loading = false,
  error,
  onRefresh,
  isRefreshing,
  ...listProps
}: ListProps<Item>) {
  const contentPadding = use(ScreenPaddingContext);
  const refreshControl = useRefreshControl({ onRefresh, isRefreshing });

  function renderEmptyContent(): ReactElement | null {
    if (loading) return <Skeleton />;
    return error && onRefresh ? <ErrorState error={error} onRetry={onRefresh} /> : emptyState;
  }

  return (
    <FlashList
      {...listProps}
      contentContainerStyle={contentPadding}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // Otherwise an item that is added at the top appears outside the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
      ItemSeparatorComponent={ItemSeparator}
      ListHeaderComponent={header ? <Column style={styles.header}>{header}</Column> : null}
      ListFooterComponent={footer ? <Column style={styles.footer}>{footer}</Column> : null}
      ListEmptyComponent={renderEmptyContent()}
    />
  );
}

function ItemSeparator() {
  return <View style={styles.separator} />;
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.md },
  footer: { paddingTop: spacing.md },
  separator: { height: spacing.md },
});
