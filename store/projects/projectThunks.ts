import type { ProjectInput } from '@harupum/domain/project';

import { deleteProject } from '@/services/projectService';
import { enqueueMutations } from '@/store/sync/queueThunks';
import { runOnlineAction } from '@/store/sync/runOnlineAction';
import type { AppThunk } from '@/store/types';

/** `input` has every field for a new project, and only the changed fields for an edit. */
export function saveProject(id: string, input: ProjectInput): AppThunk {
  return enqueueMutations([{ type: 'saveProject', payload: { id, input } }]);
}

export function removeProject(id: string): AppThunk<Promise<null>> {
  return runOnlineAction((apiClient) => deleteProject(apiClient, id));
}
