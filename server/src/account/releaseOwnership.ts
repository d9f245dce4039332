import { getArchivedAt, type Project } from '@harupum/domain/project';
import { and, eq } from 'drizzle-orm';

import type { FileStorage } from '../files/FileStorage.ts';
import { invites } from '../invites/table.ts';
import { listings } from '../listings/table.ts';
import { transferLeaderRole } from '../memberships/changeRole.ts';
import { matchCurrentMembers } from '../memberships/queries.ts';
import { memberships } from '../memberships/table.ts';
import { deleteLockedProject } from '../projects/deleteProject.ts';
import { updateProject } from '../projects/queries.ts';
import type { SyncWrite } from '../sync/syncWrite.ts';

/** The company keeps its reports. Invites and the listing go, because no leader can admit anyone. */
async function archiveLinkedProject(
  { transaction, now }: SyncWrite,
  project: Project,
): Promise<void> {
  const archivedAt = getArchivedAt('archived', project.archivedAt, now.toISOString());
  await updateProject(transaction, project.id, { status: 'archived', archivedAt });
  await transaction.delete(invites).where(eq(invites.projectId, project.id));
  await transaction.delete(listings).where(eq(listings.projectId, project.id));
}

/**
 * Passes a locked `project` to its longest-standing member. Without one, it is deleted, or
 * archived when it is linked.
 */
export async function releaseOwnership(
  write: SyncWrite,
  project: Project,
  fileStorage: FileStorage,
): Promise<void> {
  const [successor] = await write.transaction
    .select({ projectId: memberships.projectId, userId: memberships.userId })
    .from(memberships)
    .where(and(matchCurrentMembers(project.id), eq(memberships.role, 'member')))
    .orderBy(memberships.joinedAt, memberships.userId)
    .limit(1);

  if (successor) return transferLeaderRole(write.transaction, successor);
  if (project.companyId !== null) return archiveLinkedProject(write, project);
  return deleteLockedProject(write, project.id, fileStorage);
}
