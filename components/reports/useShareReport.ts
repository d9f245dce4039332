import { useTranslation } from 'react-i18next';

import { renderReport } from '@/components/reports/renderReport';
import type { Report, ReportLocale } from '@/components/reports/report';
import { useDeviceServices } from '@/contexts/DeviceServicesContext';
import { useTimeSource } from '@/contexts/TimeSourceContext';
import { useAction } from '@/hooks/useAction';
import { useDisplayLanguage } from '@/hooks/useDisplayLanguage';

/** Returns a handler that shares the result of `createReport` as a PDF, and its pending state. */
export function useShareReport(
  createReport: (locale: ReportLocale) => Report,
): [shareReport: () => void, isSharing: boolean] {
  const { t } = useTranslation(['reports', 'tbm']);
  const locale = { t, language: useDisplayLanguage() };
  const { sharing } = useDeviceServices();
  const timeSource = useTimeSource();

  return useAction(async () => {
    await sharing.sharePdf(renderReport(createReport(locale), locale, timeSource.now()));
  });
}
