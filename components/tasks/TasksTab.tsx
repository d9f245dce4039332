import type { Project } from '@harupum/domain/project';
import {
  getTaskTimeframe,
  TASK_TIMEFRAMES,
  taskSourceSchema,
  type Task,
  type TaskTimeframe,
} from '@harupum/domain/task';
import { canEditTeamContent } from '@harupum/domain/teamContent';
import { addDays } from '@harupum/domain/time';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonAction } from '@/components/common/Button';
import { ChipGroup } from '@/components/common/ChipGroup';
import { EmptyState } from '@/components/common/EmptyState';
import { InactiveProjectBanner } from '@/components/projects/InactiveProjectBanner';
import { useRefreshAction } from '@/components/sync/useRefreshAction';
import { filterByTimeframe } from '@/components/tasks/filterByTimeframe';
import { TaskFormSheet } from '@/components/tasks/TaskFormSheet';
import { flattenTaskGroups, TaskList } from '@/components/tasks/TaskList';
import { useAppSelector } from '@/hooks/useAppStore';
import { useToday } from '@/hooks/useNow';
import { selectProjectTasks } from '@/store/tasks/taskSelectors';

export function TasksTab({ project }: { project: Project }) {
  const { t } = useTranslation('tasks');
  const today = useToday();
  const refreshAction = useRefreshAction();
  // A push message names its task, which may be due on a later day.
  const { taskId } = useLocalSearchParams<{ taskId?: string }>();
  const [selectedTimeframe, setSelectedTimeframe] = useState<TaskTimeframe>('today');
  const [openForm, setOpenForm] = useState<{ task?: Task } | null>(null);
  const projectTasks = useAppSelector((state) => selectProjectTasks(state, project.id));

  const canEdit = canEditTeamContent(project);
  const addAction: ButtonAction = { label: t('add'), icon: 'add', onPress: () => setOpenForm({}) };
  function selectTimeframe(value: TaskTimeframe): void {
    setSelectedTimeframe(value);
    if (taskId) router.setParams({ taskId: undefined });
  }

  const linkedTask = projectTasks.find(({ id }) => id === taskId);
  const timeframe = linkedTask ? getTaskTimeframe(linkedTask, today) : selectedTimeframe;
  const tasks = filterByTimeframe(projectTasks, timeframe, today);
  const sourceGroups = taskSourceSchema.options.map((source) => ({
    title: project.type === 'personal' ? t('personalTasks') : t(`sources.${source}`),
    tasks: tasks.filter((task) => task.source === source),
  }));

  return (
    <>
      <TaskList
        project={project}
        today={today}
        items={timeframe === 'today' ? flattenTaskGroups(sourceGroups) : tasks}
        hasHistory={timeframe === 'earlier'}
        onEdit={(task) => setOpenForm({ task })}
        header={
          <>
            <InactiveProjectBanner project={project} />
            <ChipGroup
              label={t('timeframe')}
              options={TASK_TIMEFRAMES.map((value) => ({ value, label: t(`timeframes.${value}`) }))}
              value={timeframe}
              onChange={selectTimeframe}
            />
            {canEdit && tasks.length > 0 && <Button {...addAction} variant="tinted" />}
          </>
        }
        emptyState={
          <EmptyState
            icon="checkbox-outline"
            title={t(`empty.${timeframe}`)}
            message={t(canEdit ? 'empty.leaderMessage' : 'empty.memberMessage')}
            action={canEdit ? addAction : refreshAction}
          />
        }
      />
      {openForm && (
        <TaskFormSheet
          project={project}
          task={openForm.task}
          defaultDueDate={timeframe === 'upcoming' ? addDays(today, 1) : today}
          onSaved={(task) => selectTimeframe(getTaskTimeframe(task, today))}
          onClose={() => setOpenForm(null)}
        />
      )}
    </>
  );
}
