import { useTranslation } from 'react-i18next';

import { StatusChip } from '@/components/common/StatusChip';

/** Marks a record with a change that is still in the queue. */
export function PendingChip() {
  const { t } = useTranslation();

  return <StatusChip icon="cloud-upload-outline" label={t('pending')} />;
}
