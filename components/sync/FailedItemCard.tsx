import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { toast } from 'sonner-native';

import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Row } from '@/components/common/Row';
import { MutationSummary } from '@/components/sync/MutationSummary';
import { useAction } from '@/hooks/useAction';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useErrorBodyMessage } from '@/hooks/useErrorMessage';
import { useFormat } from '@/hooks/useFormat';
import type { FailedItem } from '@/store/sync/queueSlice';
import { retryFailedItem } from '@/store/sync/queueThunks';

interface FailedItemCardProps {
  item: FailedItem;
  onDiscard: () => void;
}

export function FailedItemCard({ item, onDiscard }: FailedItemCardProps) {
  const { t } = useTranslation('sync');
  const { formatDateTime } = useFormat();
  const getErrorBodyMessage = useErrorBodyMessage();
  const dispatch = useAppDispatch();
  const [retryItem] = useAction(async () => {
    await dispatch(retryFailedItem(item));
    toast.info(t('list.retrying'));
  });

  return (
    <Card>
      <AppText variant="small" tone="secondary" tabular>
        {t('list.savedAt', { dateTime: formatDateTime(item.createdAt) })}
      </AppText>
      {item.mutations.map((mutation, index) => (
        <MutationSummary key={index} mutation={mutation} />
      ))}
      <Banner tone="danger" message={getErrorBodyMessage(item.failure)} />
      <Row wrap>
        <Button
          label={t('list.discard')}
          variant="dangerTinted"
          compact
          style={styles.button}
          onPress={onDiscard}
        />
        <Button
          label={t('list.retry')}
          icon="refresh"
          variant="tinted"
          compact
          style={styles.button}
          onPress={retryItem}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
