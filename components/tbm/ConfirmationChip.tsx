import { getWorkDate } from '@harupum/domain/time';
import { useTranslation } from 'react-i18next';

import { StatusChip } from '@/components/common/StatusChip';
import { useFormat } from '@/hooks/useFormat';

interface ConfirmationChipProps {
  confirmedAt: string | null;
  reportDate: string;
}

export function ConfirmationChip({ confirmedAt, reportDate }: ConfirmationChipProps) {
  const { t } = useTranslation('tbm');
  const { formatTime, formatDateTime } = useFormat();

  if (confirmedAt === null)
    return <StatusChip icon="time-outline" label={t('confirmation.unconfirmed')} />;
  const time =
    getWorkDate(confirmedAt) === reportDate ? formatTime(confirmedAt) : formatDateTime(confirmedAt);
  return (
    <StatusChip icon="checkmark" tone="success" label={t('confirmation.confirmedAt', { time })} />
  );
}
