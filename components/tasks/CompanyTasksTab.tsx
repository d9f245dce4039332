import type { Project } from '@harupum/domain/project';
import { TASK_TIMEFRAMES } from '@harupum/domain/task';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { EmptyState } from '@/components/common/EmptyState';
import { useRefreshAction } from '@/components/sync/useRefreshAction';
import { filterByTimeframe } from '@/components/tasks/filterByTimeframe';
import { flattenTaskGroups, TaskList } from '@/components/tasks/TaskList';
import { useAppSelector } from '@/hooks/useAppStore';
import { useToday } from '@/hooks/useNow';
import { selectProjectTasks } from '@/store/tasks/taskSelectors';

export function CompanyTasksTab({ project }: { project: Project }) {
  const { t } = useTranslation('tasks');
  const today = useToday();
  const refreshAction = useRefreshAction();
  const projectTasks = useAppSelector((state) => selectProjectTasks(state, project.id));
  const companyTasks = projectTasks.filter(({ source }) => source === 'company');
  const groups = TASK_TIMEFRAMES.map((timeframe) => ({
    title: t(`timeframes.${timeframe}`),
    tasks: filterByTimeframe(companyTasks, timeframe, today),
  }));

  return (
    <TaskList
      project={project}
      today={today}
      items={flattenTaskGroups(groups)}
      hasHistory
      source="company"
      header={
        companyTasks.length > 0 && (
          <Banner
            tone="accent"
            message={t('companyNotice', { companyName: project.companyName })}
          />
        )
      }
      emptyState={
        <EmptyState
          icon="business-outline"
          tone="accent"
          title={t('empty.companyTitle')}
          message={t('empty.companyMessage')}
          action={refreshAction}
        />
      }
    />
  );
}
