import type { Project } from '@harupum/domain/project';
import { taskFieldsSchema, type Task, type TaskFields } from '@harupum/domain/task';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DeleteButton } from '@/components/common/DeleteButton';
import { ChipsField } from '@/components/common/form/ChipsField';
import { DateField } from '@/components/common/form/DateField';
import { FormSheet } from '@/components/common/form/FormSheet';
import { TextField } from '@/components/common/form/TextField';
import { useDeviceServices } from '@/contexts/DeviceServicesContext';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { removeTask, saveTask } from '@/store/tasks/taskThunks';
import { selectMembers } from '@/store/team/teamSelectors';
import { getChangedFields } from '@/utils/getChangedFields';

interface TaskFormSheetProps {
  project: Project;
  /** Omit to create a task. */
  task?: Task;
  defaultDueDate: string;
  onSaved: (task: Task) => void;
  onClose: () => void;
}

export function TaskFormSheet({
  project,
  task,
  defaultDueDate,
  onSaved,
  onClose,
}: TaskFormSheetProps) {
  const { t } = useTranslation(['tasks', 'common']);
  const dispatch = useAppDispatch();
  const { createId } = useDeviceServices();
  const members = useAppSelector((state) => selectMembers(state, project.id));
  // One id for the sheet's lifetime, so that a retry after a lost response creates one task.
  const [id] = useState(() => task?.id ?? createId());

  const initialValues: TaskFields = task ?? {
    projectId: project.id,
    title: '',
    assigneeId: project.type === 'personal' ? project.ownerId : null,
    dueDate: defaultDueDate,
  };
  const form = useSchemaForm({
    schema: taskFieldsSchema,
    initialValues,
    onSubmit: async (fields) => {
      onSaved(await dispatch(saveTask(id, task ? getChangedFields(task, fields) : fields)));
      onClose();
    },
  });
  const assigneeOptions = [
    { value: null, label: t('anyone') },
    ...members.map(({ userId, name }) => ({ value: userId, label: name })),
  ];

  return (
    <FormSheet
      form={form}
      title={t(task ? 'form.editTitle' : 'add')}
      submitLabel={t('common:save')}
      onClose={onClose}
    >
      <TextField name="title" label={t('form.title')} placeholder={t('form.titlePlaceholder')} />
      {project.type === 'team' && (
        <ChipsField name="assigneeId" label={t('form.assignee')} options={assigneeOptions} />
      )}
      <DateField name="dueDate" label={t('form.dueDate')} />
      {task && (
        <DeleteButton
          label={t('delete.action')}
          title={t('delete.title')}
          message={t('delete.message', { title: task.title })}
          onConfirm={() => dispatch(removeTask(id)).then(onClose)}
        />
      )}
    </FormSheet>
  );
}
