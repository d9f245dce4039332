import type { Photo } from '@harupum/domain/photo';
import { and, ne } from 'drizzle-orm';

import type { ServerContext } from '../context.ts';
import { matchCurrentMembers } from '../memberships/queries.ts';
import { memberships } from '../memberships/table.ts';
import { queuePush } from '../push/queuePush.ts';
import type { SyncWrite } from '../sync/syncWrite.ts';

/** Queues a push message about an issue photo for each of the uploader's teammates. */
export async function notifyIssue(
  context: ServerContext,
  { transaction, userId }: SyncWrite,
  { projectId, caption }: Pick<Photo, 'projectId' | 'caption'>,
): Promise<void> {
  const teammates = await transaction
    .select({ id: memberships.userId })
    .from(memberships)
    .where(and(matchCurrentMembers(projectId), ne(memberships.userId, userId)));
  const recipientIds = teammates.map(({ id }) => id);
  queuePush(context, transaction, recipientIds, { type: 'issuePhoto', projectId, caption });
}
