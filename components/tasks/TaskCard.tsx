import { isActiveProject, type Project } from '@harupum/domain/project';
import { canChangeTaskStatus, type Task } from '@harupum/domain/task';
import { canEditTeamContent } from '@harupum/domain/teamContent';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { Column } from '@/components/common/Column';
import { IconButton } from '@/components/common/IconButton';
import { Row } from '@/components/common/Row';
import { TaskCheckbox } from '@/components/tasks/TaskCheckbox';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectUserId } from '@/store/session/sessionSelectors';
import { selectProjectTasks } from '@/store/tasks/taskSelectors';
import { selectMemberships } from '@/store/team/teamSelectors';

interface TaskCardProps {
  task: Task;
  project: Project;
  today: string;
  onEdit?: (task: Task) => void;
}

export function TaskCard({ task, project, today, onEdit }: TaskCardProps) {
  const { t } = useTranslation('tasks');
  const userId = useAppSelector(selectUserId);
  const memberships = useAppSelector((state) => selectMemberships(state, project.id));
  // A task from the online history is not in the store, which could not display a change to it.
  const isRecent = useAppSelector((state) =>
    selectProjectTasks(state, project.id).some(({ id }) => id === task.id),
  );
  const canToggle =
    isRecent &&
    userId !== null &&
    isActiveProject(project) &&
    canChangeTaskStatus(task, { userId, role: project.role });
  const canEdit = isRecent && task.source === 'team' && canEditTeamContent(project);

  function getAssigneeName(): string | undefined {
    if (project.type === 'personal') return undefined;
    if (task.assigneeId === null) return t('anyone');
    if (task.assigneeId === userId) return t('me');
    return memberships.find((membership) => membership.userId === task.assigneeId)?.name;
  }

  return (
    <Card>
      <Row gap="none">
        <Column fill>
          <TaskCheckbox
            task={task}
            today={today}
            caption={getAssigneeName()}
            readOnly={!canToggle}
          />
        </Column>
        {canEdit && onEdit && (
          <IconButton
            icon="create-outline"
            tone="neutral"
            label={t('editTask', { title: task.title })}
            onPress={() => onEdit(task)}
          />
        )}
      </Row>
    </Card>
  );
}
