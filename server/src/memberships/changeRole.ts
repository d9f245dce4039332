import { DomainError } from '@harupum/domain/errors';
import type { Membership, Role } from '@harupum/domain/membership';
import { and, eq } from 'drizzle-orm';

import { lockProjectAccess } from '../access/projectAccess.ts';
import type { Transaction } from '../database/transaction.ts';
import { linkCodes } from '../linkCodes/table.ts';
import { type MembershipKey, updateProject } from '../projects/queries.ts';
import { publishProjectUpdate } from '../realtime/publishEvent.ts';
import { getMembership, matchCurrentMembers, matchMembership } from './queries.ts';
import { memberships } from './table.ts';

/** Makes a current member the leader and the owner. The caller must hold the project's lock. */
export async function transferLeaderRole(
  transaction: Transaction,
  key: MembershipKey,
): Promise<void> {
  const { projectId, userId } = key;
  // The unique index allows one leader, so the demotion comes first.
  await transaction
    .update(memberships)
    .set({ role: 'member' })
    .where(and(matchCurrentMembers(projectId), eq(memberships.role, 'leader')));
  await transaction.update(memberships).set({ role: 'leader' }).where(matchMembership(key));
  await updateProject(transaction, projectId, { ownerId: userId });
  // A link is permanent, and the new leader can neither see nor revoke an earlier code.
  await transaction.delete(linkCodes).where(eq(linkCodes.projectId, projectId));
  publishProjectUpdate(transaction, projectId);
}

export async function changeRole(
  transaction: Transaction,
  callerId: string,
  key: MembershipKey,
  role: Role,
): Promise<Membership> {
  await lockProjectAccess(transaction, { ...key, userId: callerId }, 'writeAsLeader');
  const membership = await getMembership(transaction, key);
  if (membership.leftAt !== null) {
    throw new DomainError('member_required', `User ${key.userId} is not a current member`);
  }
  if (membership.role === role) return membership;
  if (role === 'member') {
    const message = 'The leader becomes a member by setting role to leader on another member';
    throw new DomainError('leader_transfer_required', message);
  }

  await transferLeaderRole(transaction, key);
  return { ...membership, role };
}
