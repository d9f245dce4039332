import { randomUUID } from 'node:crypto';

import { DomainError } from '@harupum/domain/errors';
import { MAX_PHOTOS_PER_ENTRY } from '@harupum/domain/limits';
import type { Photo, PhotoInput } from '@harupum/domain/photo';

import { lockProjectAccess, requireJournalAccess } from '../access/projectAccess.ts';
import type { ServerContext } from '../context.ts';
import { isConnectionError } from '../database/isConnectionError.ts';
import { createNotFoundError } from '../http/errors.ts';
import { findOwnEntry, upsertEntry } from '../journalEntries/queries.ts';
import { publishEvent } from '../realtime/publishEvent.ts';
import { publishJournalUpdate, runSyncWrite, type SyncWrite } from '../sync/syncWrite.ts';
import { hasTombstone } from '../sync/tombstones.ts';
import { encodePhoto } from './encodePhoto.ts';
import { notifyIssue } from './notifyIssue.ts';
import { findPhoto, type StoredPhoto } from './queries.ts';
import { photos } from './table.ts';

type NewPhoto = PhotoInput & Pick<StoredPhoto, 'fileKey' | 'thumbnailFileKey'>;

async function addToEntry(
  write: SyncWrite,
  entryId: string,
  { id, projectId }: NewPhoto,
): Promise<void> {
  const entry = await findOwnEntry(write, entryId);
  if (entry?.projectId !== projectId) throw createNotFoundError('Journal entry', entryId);
  await requireJournalAccess(write.transaction, entry, write.now);
  if (entry.photoIds.length >= MAX_PHOTOS_PER_ENTRY) {
    throw new DomainError(
      'photo_limit_reached',
      `An entry can have at most ${MAX_PHOTOS_PER_ENTRY} photos`,
    );
  }
  await upsertEntry(write, { ...entry, photoIds: [...entry.photoIds, id] });
  publishJournalUpdate(write, entry);
}

async function addToFeed(context: ServerContext, write: SyncWrite, photo: NewPhoto): Promise<void> {
  const { transaction, userId } = write;
  const { id, projectId } = photo;
  await lockProjectAccess(transaction, { userId, projectId }, 'writeAsMember');
  publishEvent(transaction, { projectId }, { type: 'photo.added', projectId, id });
  if (photo.isIssue) await notifyIssue(context, write, photo);
}

async function findOrInsertPhoto(
  context: ServerContext,
  write: SyncWrite,
  photo: NewPhoto,
): Promise<StoredPhoto | undefined> {
  const { transaction, userId } = write;
  if (await hasTombstone(write, photo.id)) return undefined;
  const stored = await findPhoto(transaction, photo.id);
  if (stored && stored.uploaderId !== userId) throw createNotFoundError('Photo', photo.id);
  if (stored) return stored;

  if (photo.entryId) await addToEntry(write, photo.entryId, photo);
  else await addToFeed(context, write, photo);

  // A phone whose clock runs ahead must not pin its photo to the top of the feed.
  const createdAt = write.now.toISOString();
  const takenAt = photo.takenAt < createdAt ? photo.takenAt : createdAt;
  await transaction.insert(photos).values({ ...photo, uploaderId: userId, takenAt, createdAt });
  return findPhoto(transaction, photo.id);
}

/** A repeated `input.id` returns the stored photo, and a deleted one returns undefined. */
export async function addPhoto(
  context: ServerContext,
  userId: string,
  input: PhotoInput,
  filePath: string,
): Promise<Photo | undefined> {
  const { fileStorage } = context;
  const { full, thumbnail } = await encodePhoto(filePath);
  const photo = { ...input, fileKey: randomUUID(), thumbnailFileKey: randomUUID() };

  async function deleteFiles(): Promise<void> {
    await fileStorage.delete(photo.fileKey);
    await fileStorage.delete(photo.thumbnailFileKey);
  }

  try {
    // The files come first, so that no committed row lacks them.
    await fileStorage.write(photo.fileKey, full);
    await fileStorage.write(photo.thumbnailFileKey, thumbnail);
    const stored = await runSyncWrite(context, userId, (write) =>
      findOrInsertPhoto(context, write, photo),
    );
    if (stored?.fileKey !== photo.fileKey) await deleteFiles();
    return stored;
  } catch (error) {
    // After a lost connection the row may be committed, so the clean-up job decides.
    if (!isConnectionError(error)) await deleteFiles();
    throw error;
  }
}
