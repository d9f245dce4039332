import {
  getArchivedAt,
  mergeProjectFields,
  type Project,
  type ProjectFields,
  type ProjectInput,
} from '@harupum/domain/project';

import { putProject } from '@/services/projectService';
import type { MutationContext, MutationHandlers } from '@/store/sync/mutationHandlers';

export interface ProjectPayloads {
  saveProject: { id: string; input: ProjectInput };
}

function createProject(
  id: string,
  fields: ProjectFields,
  { userId, createdAt }: MutationContext,
): Project {
  return {
    ...fields,
    id,
    ownerId: userId,
    archivedAt: getArchivedAt(fields.status, null, createdAt),
    companyId: null,
    companyName: null,
    companyVerified: false,
    linkedAt: null,
    role: 'leader',
    joinedAt: createdAt,
    leftAt: null,
  };
}

export const projectMutations: MutationHandlers<ProjectPayloads> = {
  saveProject: {
    applyChange(records, { id, input }, context) {
      const stored = records.projects.find((project) => project.id === id);
      const fields = mergeProjectFields(stored, input).data;
      // Another phone's write can invalidate the edit; the server then rejects it.
      if (!fields) return;

      if (stored) {
        const archivedAt = getArchivedAt(fields.status, stored.archivedAt, context.createdAt);
        Object.assign(stored, fields, { archivedAt });
      } else {
        records.projects.push(createProject(id, fields, context));
      }
    },
    sendRequest: (apiClient, { id, input }) => putProject(apiClient, id, input),
  },
};
