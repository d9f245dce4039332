import { DomainError } from '@harupum/domain/errors';
import { and, eq, isNull, or } from 'drizzle-orm';

import { requireProjectAccess } from '../access/projectAccess.ts';
import { attendances } from '../attendances/table.ts';
import type { Transaction } from '../database/transaction.ts';
import { expenses } from '../expenses/table.ts';
import type { FileStorage } from '../files/FileStorage.ts';
import { invites } from '../invites/table.ts';
import { journalEntries } from '../journalEntries/table.ts';
import { linkCodes } from '../linkCodes/table.ts';
import { listings } from '../listings/table.ts';
import { matchCurrentMembers, matchMembership } from '../memberships/queries.ts';
import { memberships } from '../memberships/table.ts';
import { payments } from '../payments/table.ts';
import { deletePhotoFiles } from '../photos/deletePhotoFiles.ts';
import { photos } from '../photos/table.ts';
import { publishProjectUpdate } from '../realtime/publishEvent.ts';
import { publishJournalUpdate, type SyncWrite } from '../sync/syncWrite.ts';
import { hasTombstone, insertTombstones } from '../sync/tombstones.ts';
import { tasks } from '../tasks/table.ts';
import { tbmReports } from '../tbmReports/table.ts';
import { lockProject, updateProject } from './queries.ts';
import { EMPTY_SITE } from './redactProject.ts';
import { projects } from './table.ts';

// Expenses precede their entries, whose cascade would delete them without returning the ids.
const REPLICATED_TABLES = [expenses, journalEntries, attendances, payments];
const TEAM_CONTENT_TABLES = [tasks, tbmReports, invites, linkCodes, listings];

/** Deletes the feed photos and the leader's journal photos, with their files. */
async function deletePhotos(
  write: SyncWrite,
  projectId: string,
  fileStorage: FileStorage,
): Promise<void> {
  const { transaction, userId } = write;
  const deletedPhotos = await transaction
    .delete(photos)
    .where(
      and(
        eq(photos.projectId, projectId),
        or(isNull(photos.entryId), eq(photos.uploaderId, userId)),
      ),
    )
    .returning();

  const ownPhotos = deletedPhotos.filter(({ uploaderId }) => uploaderId === userId);
  await insertTombstones(write, ownPhotos);
  deletePhotoFiles(transaction, fileStorage, deletedPhotos);
}

async function deleteOwnRecords(write: SyncWrite, projectId: string): Promise<void> {
  const { transaction, userId } = write;
  for (const table of REPLICATED_TABLES) {
    const deletedRecords = await transaction
      .delete(table)
      .where(and(eq(table.userId, userId), eq(table.projectId, projectId)))
      .returning({ id: table.id });
    await insertTombstones(write, deletedRecords);
  }
  await transaction.delete(memberships).where(matchMembership({ projectId, userId }));
  publishJournalUpdate(write, { projectId, id: projectId });
}

/** Deletes the team content and ends the remaining memberships. */
async function deleteTeam(write: SyncWrite, projectId: string): Promise<void> {
  const { transaction, now } = write;
  for (const table of TEAM_CONTENT_TABLES) {
    await transaction.delete(table).where(eq(table.projectId, projectId));
  }
  const endedMemberships = await transaction
    .update(memberships)
    .set({ leftAt: now.toISOString() })
    .where(matchCurrentMembers(projectId))
    .returning({ userId: memberships.userId });

  // The project has no current member now, so each user is addressed directly.
  for (const userId of [write.userId, ...endedMemberships.map((member) => member.userId)]) {
    publishProjectUpdate(transaction, projectId, { userId });
  }
}

/** Deletes a locked project's row once no membership and no company refers to it. */
export async function deleteProjectIfUnused(
  transaction: Transaction,
  projectId: string,
): Promise<void> {
  if ((await transaction.$count(memberships, eq(memberships.projectId, projectId))) > 0) return;
  await transaction
    .delete(projects)
    .where(and(eq(projects.id, projectId), isNull(projects.companyId)));
}

/**
 * Deletes the leader's own records and the team content. The project's row stays, without an
 * owner or a site, while it has former members, because their journals refer to it.
 */
export async function deleteLockedProject(
  write: SyncWrite,
  projectId: string,
  fileStorage: FileStorage,
): Promise<void> {
  await deletePhotos(write, projectId, fileStorage);
  await deleteOwnRecords(write, projectId);
  await deleteTeam(write, projectId);
  await updateProject(write.transaction, projectId, { ...EMPTY_SITE, ownerId: null });
  await deleteProjectIfUnused(write.transaction, projectId);
}

/** Deletes an unlinked project that the user leads. A repeat changes nothing. */
export async function deleteProject(
  write: SyncWrite,
  projectId: string,
  fileStorage: FileStorage,
): Promise<void> {
  const { transaction, userId } = write;
  if (await hasTombstone(write, projectId)) return;
  await insertTombstones(write, [{ id: projectId }]);
  if (!(await lockProject(transaction, projectId))) return;

  const project = await requireProjectAccess(transaction, { projectId, userId }, 'manageProject');
  if (project.companyId !== null) {
    throw new DomainError('project_linked', 'A linked project can be archived but not deleted');
  }
  await deleteLockedProject(write, projectId, fileStorage);
}
