import type { Project } from '@harupum/domain/project';
import { canEditTeamContent } from '@harupum/domain/teamContent';
import { uniqBy } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonAction } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { HistoryFooter } from '@/components/common/HistoryFooter';
import { List } from '@/components/common/List';
import { InactiveProjectBanner } from '@/components/projects/InactiveProjectBanner';
import { useRefreshAction } from '@/components/sync/useRefreshAction';
import { openTbmReport } from '@/components/tbm/openTbmReport';
import { TbmReportCard } from '@/components/tbm/TbmReportCard';
import { useDeviceServices } from '@/contexts/DeviceServicesContext';
import { useAppSelector } from '@/hooks/useAppStore';
import { useSyncRefresh } from '@/hooks/useSyncRefresh';
import { useGetTbmHistoryInfiniteQuery } from '@/store/tbm/tbmApi';
import { selectProjectTbmReports } from '@/store/tbm/tbmSelectors';

export function TbmTab({ project }: { project: Project }) {
  const { t } = useTranslation('tbm');
  const { createId } = useDeviceServices();
  const refresh = useSyncRefresh();
  const refreshAction = useRefreshAction();
  const recentReports = useAppSelector((state) => selectProjectTbmReports(state, project.id));
  const [isHistoryRequested, setIsHistoryRequested] = useState(false);
  const history = useGetTbmHistoryInfiniteQuery(project.id, { skip: !isHistoryRequested });

  const olderReports = history.currentData?.pages.flatMap((page) => page.items) ?? [];
  const reports = uniqBy([...recentReports, ...olderReports], ({ id }) => id);
  const canEdit = canEditTeamContent(project);
  const addAction: ButtonAction = {
    label: t('add'),
    icon: 'add',
    onPress: () => openTbmReport({ id: createId(), projectId: project.id }),
  };

  return (
    <List
      {...refresh}
      data={reports}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <TbmReportCard report={item} />}
      header={
        <>
          <InactiveProjectBanner project={project} />
          {canEdit && reports.length > 0 && <Button {...addAction} variant="tinted" />}
        </>
      }
      emptyState={
        <EmptyState
          icon="shield-checkmark-outline"
          title={t('empty.title')}
          message={t(canEdit ? 'empty.leaderMessage' : 'empty.memberMessage')}
          action={canEdit ? addAction : refreshAction}
        />
      }
      footer={
        <HistoryFooter
          query={history}
          onStart={() => setIsHistoryRequested(true)}
          label={t('showOlder')}
          endMessage={t('noOlder')}
        />
      }
    />
  );
}
