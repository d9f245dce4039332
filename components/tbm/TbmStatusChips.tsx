import type { TbmReport } from '@harupum/domain/tbmReport';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/common/Row';
import { StatusChip } from '@/components/common/StatusChip';
import { PendingChip } from '@/components/sync/PendingChip';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectIsTbmReportPending } from '@/store/tbm/tbmSelectors';

export function TbmStatusChips({ report }: { report: TbmReport }) {
  const { t } = useTranslation('tbm');
  const isPending = useAppSelector((state) => selectIsTbmReportPending(state, report.id));

  return (
    <Row gap="xs" wrap>
      {report.status === 'draft' ? (
        <StatusChip icon="pencil" tone="primary" label={t('statuses.draft')} />
      ) : (
        <StatusChip icon="lock-closed" tone="success" label={t('statuses.submitted')} />
      )}
      {isPending && <PendingChip />}
    </Row>
  );
}
