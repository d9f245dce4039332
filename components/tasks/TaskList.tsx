import type { Project } from '@harupum/domain/project';
import type { Task } from '@harupum/domain/task';
import { uniqBy } from 'es-toolkit';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HistoryFooter } from '@/components/common/HistoryFooter';
import { List } from '@/components/common/List';
import { TaskCard } from '@/components/tasks/TaskCard';
import { TaskProgress, type TaskGroup } from '@/components/tasks/TaskProgress';
import { spacing } from '@/constants/theme';
import { useSyncRefresh } from '@/hooks/useSyncRefresh';
import { useGetTaskHistoryInfiniteQuery } from '@/store/tasks/taskApi';

/** A group is displayed as the header of the tasks that follow it. */
type TaskListItem = Task | TaskGroup;

export function flattenTaskGroups(groups: TaskGroup[]): TaskListItem[] {
  return groups.flatMap((group) => (group.tasks.length > 0 ? [group, ...group.tasks] : []));
}

function getItemKey(item: TaskListItem): string {
  return 'tasks' in item ? item.title : item.id;
}

interface TaskListProps {
  project: Project;
  today: string;
  items: TaskListItem[];
  /** Offers to append the older tasks, of `source` when it is set. */
  hasHistory: boolean;
  source?: Task['source'];
  header: ReactNode;
  emptyState: ReactElement;
  onEdit?: (task: Task) => void;
}

export function TaskList({
  project,
  today,
  items,
  hasHistory,
  source,
  onEdit,
  ...listProps
}: TaskListProps) {
  const { t } = useTranslation('tasks');
  const refresh = useSyncRefresh();
  const [isHistoryRequested, setIsHistoryRequested] = useState(false);
  const history = useGetTaskHistoryInfiniteQuery(
    { projectId: project.id, source },
    { skip: !hasHistory || !isHistoryRequested },
  );
  const olderTasks = history.currentData?.pages.flatMap((page) => page.items) ?? [];

  return (
    <List
      {...refresh}
      {...listProps}
      data={uniqBy([...items, ...olderTasks], getItemKey)}
      keyExtractor={getItemKey}
      getItemType={(item) => ('tasks' in item ? 'group' : 'task')}
      renderItem={({ item }) =>
        'tasks' in item ? (
          <View style={styles.groupHeader}>
            <TaskProgress {...item} />
          </View>
        ) : (
          <TaskCard task={item} project={project} today={today} onEdit={onEdit} />
        )
      }
      footer={
        hasHistory && (
          <HistoryFooter
            query={history}
            onStart={() => setIsHistoryRequested(true)}
            label={t('showOlder')}
            endMessage={t('noOlder')}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  groupHeader: { paddingTop: spacing.sm, paddingHorizontal: spacing.xs },
});
