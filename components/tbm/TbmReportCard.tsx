import { countConfirmations, type TbmReport } from '@harupum/domain/tbmReport';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Column } from '@/components/common/Column';
import { Divider } from '@/components/common/Divider';
import { Icon } from '@/components/common/Icon';
import { Row } from '@/components/common/Row';
import { StatusChip } from '@/components/common/StatusChip';
import { openTbmReport } from '@/components/tbm/openTbmReport';
import { TbmStatusChips } from '@/components/tbm/TbmStatusChips';
import { useAppSelector } from '@/hooks/useAppStore';
import { useFormat } from '@/hooks/useFormat';
import { selectUnconfirmedTbmReports } from '@/store/tbm/tbmSelectors';

export function TbmReportCard({ report }: { report: TbmReport }) {
  const { t } = useTranslation('tbm');
  const { formatFullDate } = useFormat();
  const { id, date, summary, hazards, attendees } = report;
  const needsConfirmation = useAppSelector(selectUnconfirmedTbmReports).includes(report);

  return (
    <Card onPress={() => openTbmReport({ id })}>
      <Column gap="xs">
        <Row justify="space-between" wrap>
          <AppText variant="bodyBold">{formatFullDate(date)}</AppText>
          <TbmStatusChips report={report} />
        </Row>
        <AppText tone={summary ? 'default' : 'secondary'} numberOfLines={2}>
          {summary || t('blank')}
        </AppText>
        {hazards.length > 0 && (
          <AppText variant="caption" tone="secondary" numberOfLines={1}>
            {hazards.join(', ')}
          </AppText>
        )}
      </Column>
      <Divider />
      <Row wrap>
        <Icon name="people-outline" />
        <AppText variant="label" tabular>
          {t('confirmation.progress', {
            confirmedCount: countConfirmations(attendees),
            attendeeCount: attendees.length,
          })}
        </AppText>
        {needsConfirmation && (
          <StatusChip icon="alert-circle" tone="warning" label={t('confirmation.needed')} />
        )}
      </Row>
    </Card>
  );
}
