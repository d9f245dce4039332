import type { Task } from '@harupum/domain/task';
import { getWorkDate } from '@harupum/domain/time';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { CheckboxRow } from '@/components/common/CheckboxRow';
import { Row } from '@/components/common/Row';
import { StatusChip } from '@/components/common/StatusChip';
import { PendingChip } from '@/components/sync/PendingChip';
import { useAction } from '@/hooks/useAction';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useFormat } from '@/hooks/useFormat';
import { selectIsTaskPending } from '@/store/tasks/taskSelectors';
import { saveTaskStatus } from '@/store/tasks/taskThunks';

interface TaskCheckboxProps {
  task: Task;
  today: string;
  /** The assignee, or on Home the project. */
  caption: string | undefined;
  readOnly?: boolean;
}

export function TaskCheckbox({ task, today, caption, readOnly }: TaskCheckboxProps) {
  const { t } = useTranslation('tasks');
  const dispatch = useAppDispatch();
  const { formatDate, formatFullDate, formatTime } = useFormat();
  const isPending = useAppSelector((state) => selectIsTaskPending(state, task.id));
  const { title, dueDate, doneAt } = task;
  const isDone = task.status === 'done';
  const [toggleStatus] = useAction(() => dispatch(saveTaskStatus(task, isDone ? 'open' : 'done')));

  function formatTiming(): string | null {
    if (doneAt === null) return dueDate === today ? null : t('due', { date: formatDate(dueDate) });
    const doneDate = getWorkDate(doneAt);
    if (doneDate === today) return formatTime(doneAt);
    const isThisYear = doneDate.slice(0, 4) === today.slice(0, 4);
    return isThisYear ? formatDate(doneDate) : formatFullDate(doneDate);
  }
  const details = compact([caption, formatTiming()]).join(' · ');

  return (
    <CheckboxRow checked={isDone} tone="success" readOnly={readOnly} onPress={toggleStatus}>
      <AppText variant="bodyBold" tone={isDone ? 'secondary' : 'default'}>
        {title}
      </AppText>
      <Row gap="xs" wrap>
        {isDone && <StatusChip icon="checkmark" tone="success" label={t('done')} />}
        {!isDone && dueDate < today && (
          <StatusChip icon="alarm-outline" tone="warning" label={t('overdue')} />
        )}
        {details !== '' && (
          <AppText variant="caption" tone="secondary" tabular>
            {details}
          </AppText>
        )}
        {isPending && <PendingChip />}
      </Row>
    </CheckboxRow>
  );
}
