import type { Project, ProjectInput } from '@harupum/domain/project';
import { isEmptyObject } from 'es-toolkit';

import { deleteProject } from '@/services/projectService';
import { getProjectChanges } from '@/store/projects/getProjectChanges';
import { enqueueMutations } from '@/store/sync/queueThunks';
import { runOnlineAction } from '@/store/sync/runOnlineAction';
import type { AppThunk } from '@/store/types';

/** `input` has every field for a new project, and only the changed fields for an edit. */
export function saveProject(id: string, input: ProjectInput): AppThunk {
  return enqueueMutations([{ type: 'saveProject', payload: { id, input } }]);
}

/** `original` is the project as the form first displayed it. An unchanged form queues nothing. */
export function saveProjectEdits(original: Project, edited: ProjectInput): AppThunk {
  return async (dispatch) => {
    const changes = getProjectChanges(original, edited);
    if (!isEmptyObject(changes)) await dispatch(saveProject(original.id, changes));
  };
}

export function removeProject(id: string): AppThunk<Promise<null>> {
  return runOnlineAction((apiClient) => deleteProject(apiClient, id));
}
