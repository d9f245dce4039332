import type { Task } from '@harupum/domain/task';
import { useTranslation } from 'react-i18next';

import { ProgressHeader } from '@/components/common/ProgressHeader';

export interface TaskGroup {
  title: string;
  tasks: Task[];
}

export function TaskProgress({ title, tasks }: TaskGroup) {
  const { t } = useTranslation('tasks');
  const doneCount = tasks.filter(({ status }) => status === 'done').length;

  return (
    <ProgressHeader
      title={title}
      label={t('progress', { doneCount, taskCount: tasks.length })}
      value={doneCount}
      max={tasks.length}
    />
  );
}
