import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/common/Screen';
import { FailedItemList } from '@/components/sync/FailedItemList';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectFailedItems } from '@/store/sync/syncSelectors';

export default function FailedItemsScreen() {
  const { t } = useTranslation('sync');
  const failedItems = useAppSelector(selectFailedItems);

  return (
    <Screen title={t('list.title')} scrollable={false}>
      <FailedItemList items={failedItems} />
    </Screen>
  );
}
