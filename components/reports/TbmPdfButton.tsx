import type { Project } from '@harupum/domain/project';
import type { TbmReport } from '@harupum/domain/tbmReport';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/common/IconButton';
import { createTbmPdfReport } from '@/components/reports/createTbmPdfReport';
import { useShareReport } from '@/components/reports/useShareReport';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectIsTbmReportPending } from '@/store/tbm/tbmSelectors';

export function TbmPdfButton({ report, project }: { report: TbmReport; project: Project }) {
  const { t } = useTranslation('reports');
  const isPending = useAppSelector((state) => selectIsTbmReportPending(state, report.id));
  const [sharePdf, isSharing] = useShareReport((locale) =>
    createTbmPdfReport({ report, project, isPending }, locale),
  );

  return (
    <IconButton
      label={t('sharePdf')}
      icon="share-outline"
      disabled={isSharing}
      onPress={sharePdf}
    />
  );
}
