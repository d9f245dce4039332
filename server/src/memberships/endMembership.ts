import { DomainError } from '@harupum/domain/errors';
import { and, eq } from 'drizzle-orm';

import { lockProjectAccess, requireAction } from '../access/projectAccess.ts';
import type { Transaction } from '../database/transaction.ts';
import type { MembershipKey } from '../projects/queries.ts';
import { publishEvent } from '../realtime/publishEvent.ts';
import { tasks } from '../tasks/table.ts';
import { hasCurrentMembership, matchMembership } from './queries.ts';
import { memberships } from './table.ts';

async function unassignOpenTasks(
  transaction: Transaction,
  { projectId, userId }: MembershipKey,
): Promise<void> {
  await transaction
    .update(tasks)
    .set({ assigneeId: null })
    .where(
      and(eq(tasks.assigneeId, userId), eq(tasks.projectId, projectId), eq(tasks.status, 'open')),
    );
}

/** Ends membership `key`: the caller leaves, or the leader removes a member. The journal stays. */
export async function endMembership(
  transaction: Transaction,
  callerId: string,
  key: MembershipKey,
  now: Date,
): Promise<void> {
  const { projectId, userId } = key;
  const isRemoval = userId !== callerId;
  const project = await lockProjectAccess(
    transaction,
    { projectId, userId: callerId },
    isRemoval ? 'manageProject' : 'accessOwnRecords',
  );
  if (!(await hasCurrentMembership(transaction, key))) return;

  requireAction(project, 'writeAsMember');
  if (userId === project.ownerId) {
    throw new DomainError('leader_transfer_required', 'The leader must transfer the role to leave');
  }

  const leftAt = now.toISOString();
  await transaction
    .update(memberships)
    .set({
      leftAt,
      lastDefaultWageKrw: project.defaultWageKrw,
      ...(isRemoval && { removedAt: leftAt }),
    })
    .where(matchMembership(key));
  await unassignOpenTasks(transaction, key);

  // The project's audience no longer includes the user.
  for (const audience of [{ projectId }, { userId }]) {
    publishEvent(transaction, audience, { type: 'member.left', projectId, id: userId });
  }
}
