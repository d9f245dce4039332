import type { Project } from '@harupum/domain/project';
import { countConfirmations, type TbmReport } from '@harupum/domain/tbmReport';
import { compact } from 'es-toolkit';

import { listProjectFields, type Report, type ReportLocale } from '@/components/reports/report';
import { formatDateTime, formatFullDate } from '@/utils/format';

interface TbmRecords {
  report: TbmReport;
  project: Project;
  /** True while the submission or a confirmation has not reached the server. */
  isPending: boolean;
}

export function createTbmPdfReport(
  { report, project, isPending }: TbmRecords,
  locale: ReportLocale,
): Report {
  const { language, t } = locale;
  const { attendees, submittedAt } = report;
  const hazardList = report.hazards.map((hazard, index) => `${index + 1}. ${hazard}`).join('\n');
  const confirmationProgress = t('tbm:confirmation.progress', {
    confirmedCount: countConfirmations(attendees),
    attendeeCount: attendees.length,
  });

  return {
    title: t('tbm:title'),
    subtitle: formatFullDate(report.date, language),
    fileName: `${t('tbm:title')} ${report.date} ${project.name}`,
    orientation: 'portrait',
    fields: [
      ...listProjectFields(project, locale),
      {
        label: t('tbm.submittedAt'),
        value: submittedAt ? formatDateTime(submittedAt, language) : '',
      },
      { label: t('tbm.confirmation'), value: confirmationProgress },
    ],
    sections: [
      { heading: t('tbm:summary'), text: report.summary },
      { heading: t('tbm:hazards'), text: hazardList || t('tbm:blank') },
      { heading: t('tbm:measures'), text: report.measures || t('tbm:blank') },
    ],
    table: {
      caption: t('tbm:attendees'),
      columns: [
        { heading: t('number'), align: 'center', widthMm: 12 },
        { heading: t('name'), align: 'left' },
        { heading: t('trade'), align: 'left' },
        { heading: t('tbm.confirmedAt'), align: 'center', widthMm: 45 },
      ],
      rows: attendees.map(({ userId, name, trade, confirmedAt }, index) => [
        String(index + 1),
        userId === null ? t('tbm:deletedAccount') : name,
        trade,
        confirmedAt ? formatDateTime(confirmedAt, language) : t('tbm.unconfirmed'),
      ]),
    },
    notes: compact([t('tbm.note'), isPending && t('tbm.pendingNote')]),
  };
}
