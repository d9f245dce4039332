import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Column } from '@/components/common/Column';
import { Row } from '@/components/common/Row';
import {
  createTimesheetCsvFile,
  createTimesheetReport,
  type ProjectTimesheet,
} from '@/components/reports/timesheetExports';
import { useShareReport } from '@/components/reports/useShareReport';
import { useDeviceServices } from '@/contexts/DeviceServicesContext';
import { useAction } from '@/hooks/useAction';

export function TimesheetShareButtons(source: ProjectTimesheet) {
  const { t } = useTranslation('reports');
  const { sharing } = useDeviceServices();
  const [sharePdf, isSharingPdf] = useShareReport((locale) =>
    createTimesheetReport(source, locale),
  );
  const [shareCsv, isSharingCsv] = useAction(() =>
    sharing.shareTextFile(createTimesheetCsvFile(source, t)),
  );

  return (
    <Row>
      <Column fill>
        <Button
          label={t('shareCsv')}
          variant="tinted"
          loading={isSharingCsv}
          disabled={isSharingPdf}
          onPress={shareCsv}
        />
      </Column>
      <Column fill>
        <Button
          label={t('sharePdf')}
          loading={isSharingPdf}
          disabled={isSharingCsv}
          onPress={sharePdf}
        />
      </Column>
    </Row>
  );
}
