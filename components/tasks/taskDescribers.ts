import type { MutationDescribers } from '@/components/sync/mutationDescribers';
import type { TaskPayloads } from '@/store/tasks/taskMutations';

export const taskDescribers: MutationDescribers<TaskPayloads> = {
  saveTaskStatus: ({ status, projectId, title }, { t, getProjectName }) => ({
    icon: 'checkbox-outline',
    title: t(`tasks:mutations.${status}`),
    details: [getProjectName(projectId), title],
  }),
};
