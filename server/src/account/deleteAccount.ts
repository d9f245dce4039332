import type { User } from '@harupum/domain/account';
import { isProjectLeader, type Project } from '@harupum/domain/project';
import { and, eq, exists, inArray, isNotNull } from 'drizzle-orm';
import { compact, sortBy } from 'es-toolkit';

import { signInCodes, signInTokens } from '../auth/table.ts';
import type { Transaction } from '../database/transaction.ts';
import { documents } from '../documents/table.ts';
import type { FileStorage } from '../files/FileStorage.ts';
import { matchMembership } from '../memberships/queries.ts';
import { memberships } from '../memberships/table.ts';
import { deletePhotoFiles } from '../photos/deletePhotoFiles.ts';
import { photos } from '../photos/table.ts';
import { deleteProjectIfUnused } from '../projects/deleteProject.ts';
import { listProjects, lockProject } from '../projects/queries.ts';
import { publishEvent, publishSignOut } from '../realtime/publishEvent.ts';
import { hashSecret } from '../secrets.ts';
import type { SyncWrite } from '../sync/syncWrite.ts';
import { tbmAttendees, tbmReports } from '../tbmReports/table.ts';
import { getUser } from './queries.ts';
import { releaseOwnership } from './releaseOwnership.ts';
import { users } from './table.ts';

/** Locks the user's projects in id order, so that two account deletions cannot deadlock. */
async function lockProjects({ transaction, userId }: SyncWrite): Promise<Project[]> {
  for (const { id } of sortBy(await listProjects(transaction, userId), ['id'])) {
    await lockProject(transaction, id);
  }
  // A role or a company link may have changed before its lock was granted.
  return listProjects(transaction, userId);
}

/** Deletes the journal photos and the documents. Feed photos stay, without an uploader. */
async function deleteOwnFiles(
  { transaction, userId }: SyncWrite,
  fileStorage: FileStorage,
): Promise<void> {
  const deletedPhotos = await transaction
    .delete(photos)
    .where(and(eq(photos.uploaderId, userId), isNotNull(photos.entryId)))
    .returning();
  const deletedDocuments = await transaction
    .delete(documents)
    .where(eq(documents.userId, userId))
    .returning();

  deletePhotoFiles(transaction, fileStorage, deletedPhotos);
  for (const { fileKey } of deletedDocuments) {
    transaction.afterCommit(() => fileStorage.delete(fileKey));
  }
}

/** A submitted report keeps its attendee row, whose `userId` the foreign key sets to null. */
async function removeFromTbmDrafts({ transaction, userId }: SyncWrite): Promise<void> {
  const draft = transaction
    .select({ id: tbmReports.id })
    .from(tbmReports)
    .where(and(eq(tbmReports.id, tbmAttendees.reportId), eq(tbmReports.status, 'draft')));
  await transaction.delete(tbmAttendees).where(and(eq(tbmAttendees.userId, userId), exists(draft)));
}

async function deleteMembership(
  { transaction, userId }: SyncWrite,
  projectId: string,
): Promise<void> {
  await transaction.delete(memberships).where(matchMembership({ projectId, userId }));
  await deleteProjectIfUnused(transaction, projectId);
  publishEvent(transaction, { projectId }, { type: 'member.left', projectId, id: userId });
}

async function deleteCredentials(transaction: Transaction, user: User): Promise<void> {
  const identifierHashes = compact([user.phone, user.email]).map(hashSecret);
  await transaction
    .delete(signInCodes)
    .where(inArray(signInCodes.identifierHash, identifierHashes));

  const deletedTokens = await transaction
    .delete(signInTokens)
    .where(eq(signInTokens.userId, user.id))
    .returning({ id: signInTokens.id });
  for (const token of deletedTokens) publishSignOut(transaction, user.id, token.id);
}

/** Deletes the user. Foreign keys delete or anonymize the rows that this module does not name. */
export async function deleteAccount(write: SyncWrite, fileStorage: FileStorage): Promise<void> {
  const { transaction, userId } = write;
  const projects = await lockProjects(write);

  // The files come first, because deleting a membership cascades to the rows that hold their keys.
  await deleteOwnFiles(write, fileStorage);
  await removeFromTbmDrafts(write);
  for (const project of projects) {
    if (isProjectLeader(project)) await releaseOwnership(write, project, fileStorage);
    await deleteMembership(write, project.id);
  }

  await deleteCredentials(transaction, await getUser(transaction, userId));
  await transaction.delete(users).where(eq(users.id, userId));
}
