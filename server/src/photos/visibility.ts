import type { Project } from '@harupum/domain/project';

import { requireProjectAccess } from '../access/projectAccess.ts';
import type { Queryable } from '../database/database.ts';
import { createNotFoundError } from '../http/errors.ts';
import { findPhoto, type StoredPhoto } from './queries.ts';

/** A journal photo is visible to its owner alone, and a feed photo to the current members. */
export async function requireVisiblePhoto(
  database: Queryable,
  userId: string,
  id: string,
): Promise<{ photo: StoredPhoto; project: Project }> {
  const photo = await findPhoto(database, id);
  if (!photo || (photo.entryId !== null && photo.uploaderId !== userId)) {
    throw createNotFoundError('Photo', id);
  }

  const action = photo.entryId === null ? 'readTeamContent' : 'accessOwnRecords';
  const project = await requireProjectAccess(
    database,
    { userId, projectId: photo.projectId },
    action,
  );
  return { photo, project };
}
