import { DomainError } from '@harupum/domain/errors';
import { canDeleteFeedPhoto, type Photo, type PhotoDetails } from '@harupum/domain/photo';
import type { Project } from '@harupum/domain/project';
import { eq } from 'drizzle-orm';
import { without } from 'es-toolkit';

import { requireAction } from '../access/projectAccess.ts';
import type { ServerContext } from '../context.ts';
import { findOwnEntry, upsertEntry } from '../journalEntries/queries.ts';
import { recomputeOrDeleteEntry } from '../journalEntries/writes.ts';
import { publishEvent } from '../realtime/publishEvent.ts';
import { publishJournalUpdate, type SyncWrite } from '../sync/syncWrite.ts';
import { insertTombstones } from '../sync/tombstones.ts';
import { deletePhotoFiles } from './deletePhotoFiles.ts';
import { notifyIssue } from './notifyIssue.ts';
import { findPhoto } from './queries.ts';
import { photos } from './table.ts';
import { requireVisiblePhoto } from './visibility.ts';

function publishFeedUpdate({ transaction }: SyncWrite, { id, projectId }: Photo): void {
  publishEvent(transaction, { projectId }, { type: 'photo.updated', projectId, id });
}

export async function updatePhoto(
  context: ServerContext,
  write: SyncWrite,
  id: string,
  changes: Partial<PhotoDetails>,
): Promise<Photo> {
  const { transaction, userId } = write;
  const { photo, project } = await requireVisiblePhoto(transaction, userId, id);
  if (photo.uploaderId !== userId) {
    throw new DomainError('forbidden', "The caller must be the photo's uploader");
  }

  const details = { caption: photo.caption, isIssue: photo.isIssue, ...changes };
  const updated = { ...photo, ...details };
  if (photo.entryId === null) {
    requireAction(project, 'writeAsMember');
    publishFeedUpdate(write, photo);
    if (updated.isIssue && !photo.isIssue) await notifyIssue(context, write, updated);
  }
  await transaction.update(photos).set(details).where(eq(photos.id, id));
  return updated;
}

async function removeFromEntry(write: SyncWrite, entryId: string, photoId: string): Promise<void> {
  const entry = await findOwnEntry(write, entryId);
  if (!entry) return;
  await upsertEntry(write, { ...entry, photoIds: without(entry.photoIds, photoId) });
  await recomputeOrDeleteEntry(write, entry);
  publishJournalUpdate(write, entry);
}

async function removeFromFeed(write: SyncWrite, photo: Photo, project: Project): Promise<void> {
  requireAction(project, 'writeAsMember');
  if (!canDeleteFeedPhoto(photo, project, write.userId)) {
    throw new DomainError(
      'forbidden',
      "The caller must be the photo's uploader or the project's leader",
    );
  }
  // This stops a repeated upload from restoring the photo. No sync page contains version 0.
  if (photo.uploaderId !== null) {
    await insertTombstones({ ...write, userId: photo.uploaderId, syncVersion: 0 }, [photo]);
  }
  publishFeedUpdate(write, photo);
}

/** A missing photo gets a tombstone too, because its upload may still be in progress. */
export async function deletePhoto(
  { fileStorage }: ServerContext,
  write: SyncWrite,
  id: string,
): Promise<void> {
  const { transaction, userId } = write;
  await insertTombstones(write, [{ id }]);
  if (!(await findPhoto(transaction, id))) return;

  const { photo, project } = await requireVisiblePhoto(transaction, userId, id);
  if (photo.entryId === null) await removeFromFeed(write, photo, project);
  else await removeFromEntry(write, photo.entryId, id);

  await transaction.delete(photos).where(eq(photos.id, id));
  deletePhotoFiles(transaction, fileStorage, [photo]);
}
