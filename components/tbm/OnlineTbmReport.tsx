import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import { ErrorState } from '@/components/common/ErrorState';
import { Screen } from '@/components/common/Screen';
import { Skeleton } from '@/components/common/Skeleton';
import { TbmReportView } from '@/components/tbm/TbmReportView';
import { useAppSelector } from '@/hooks/useAppStore';
import { isPermanentError } from '@/services/apiErrors';
import { selectProject } from '@/store/projects/projectSelectors';
import { useGetTbmReportQuery } from '@/store/tbm/tbmApi';

/** A report that the phone does not hold: an old one, or one that a push message announced. */
export function OnlineTbmReport({ id }: { id: string }) {
  const { t } = useTranslation(['tbm', 'common']);
  const { currentData: report, error, isFetching, refetch } = useGetTbmReportQuery(id);
  const project = useAppSelector((state) => report && selectProject(state, report.projectId));

  if (isPermanentError(error)) {
    return (
      <Screen title={t('title')}>
        <EmptyState
          icon="document-outline"
          tone="neutral"
          title={t('notFound.title')}
          message={t('notFound.message')}
          action={{ label: t('common:goHome'), onPress: () => router.dismissTo('/') }}
        />
      </Screen>
    );
  }
  if (report && project) return <TbmReportView report={report} project={project} />;
  return (
    <Screen title={t('title')}>
      {error && !isFetching ? <ErrorState error={error} onRetry={refetch} /> : <Skeleton />}
    </Screen>
  );
}
