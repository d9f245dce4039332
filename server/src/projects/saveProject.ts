import { DomainError } from '@harupum/domain/errors';
import {
  getArchivedAt,
  mergeProjectFields,
  type Project,
  type ProjectFields,
  type ProjectInput,
} from '@harupum/domain/project';
import { isEqual } from 'es-toolkit';

import { requireAction, requireProjectAccess } from '../access/projectAccess.ts';
import { publishProjectUpdate } from '../realtime/publishEvent.ts';
import type { SyncWrite } from '../sync/syncWrite.ts';
import { hasTombstone } from '../sync/tombstones.ts';
import { insertProject, lockProject, updateProject } from './queries.ts';

function requireAllowedChange(stored: Project, fields: ProjectFields): void {
  if (stored.type === 'team' && fields.type === 'personal') {
    throw new DomainError('project_type_irreversible', 'type cannot change from team to personal');
  }
  // An archived project accepts a restore, and a repeat of the request that archived it.
  const hasChanges = !isEqual({ ...stored, ...fields }, stored);
  if (fields.status === 'archived' && hasChanges) requireAction(stored, 'writeAsLeader');
}

/** Creates or updates a project. Returns undefined when the user has deleted it. */
export async function saveProject(
  write: SyncWrite,
  projectId: string,
  input: ProjectInput,
): Promise<Project | undefined> {
  const { transaction, userId, now } = write;
  const key = { projectId, userId };
  if (await hasTombstone(write, projectId)) return undefined;

  const isStored = await lockProject(transaction, projectId);
  const stored = isStored
    ? await requireProjectAccess(transaction, key, 'manageProject')
    : undefined;
  const { data: fields, error } = mergeProjectFields(stored, input);
  if (error) throw error;

  const timestamp = now.toISOString();
  const archivedAt = getArchivedAt(fields.status, stored?.archivedAt ?? null, timestamp);
  if (stored) {
    requireAllowedChange(stored, fields);
    await updateProject(transaction, projectId, { ...fields, archivedAt });
  } else {
    const project = { ...fields, archivedAt, id: projectId, ownerId: userId };
    await insertProject(transaction, project, timestamp);
  }

  publishProjectUpdate(transaction, projectId);
  return requireProjectAccess(transaction, key, 'manageProject');
}
