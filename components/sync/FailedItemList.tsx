import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { EmptyState } from '@/components/common/EmptyState';
import { List } from '@/components/common/List';
import { FailedItemCard } from '@/components/sync/FailedItemCard';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useSyncRefresh } from '@/hooks/useSyncRefresh';
import type { FailedItem } from '@/store/sync/queueSlice';
import { discardFailedItem } from '@/store/sync/queueThunks';

export function FailedItemList({ items }: { items: FailedItem[] }) {
  const { t } = useTranslation(['sync', 'common']);
  const dispatch = useAppDispatch();
  const refresh = useSyncRefresh();
  // Held here because the list recycles cards, and their state with them.
  const [itemToDiscard, setItemToDiscard] = useState<FailedItem | null>(null);

  return (
    <>
      <List
        {...refresh}
        data={items}
        keyExtractor={(item) => String(item.sequence)}
        renderItem={({ item }) => (
          <FailedItemCard item={item} onDiscard={() => setItemToDiscard(item)} />
        )}
        header={
          items.length > 0 && (
            <AppText variant="caption" tone="secondary">
              {t('list.explanation')}
            </AppText>
          )
        }
        emptyState={
          <EmptyState
            icon="cloud-done-outline"
            tone="success"
            title={t('list.emptyTitle')}
            action={{ label: t('common:goHome'), onPress: () => router.dismissTo('/') }}
          />
        }
      />
      {itemToDiscard && (
        <ConfirmSheet
          destructive
          title={t('list.discardTitle')}
          message={t('list.discardMessage')}
          confirmLabel={t('list.discardConfirm')}
          onConfirm={() => dispatch(discardFailedItem(itemToDiscard))}
          onClose={() => setItemToDiscard(null)}
        />
      )}
    </>
  );
}
