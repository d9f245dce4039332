import { DomainError } from '@harupum/domain/errors';
import { MAX_MEMBERS_PER_PROJECT } from '@harupum/domain/limits';

import type { Transaction } from '../database/transaction.ts';
import type { MembershipKey } from '../projects/queries.ts';
import { publishEvent } from '../realtime/publishEvent.ts';
import { hasCurrentMembership, matchCurrentMembers } from './queries.ts';
import { memberships } from './table.ts';

/**
 * Adds a member or readmits a former one, and does nothing for a current member. The caller must
 * hold the project's lock and have checked that it is an active team project.
 */
export async function addMember(
  transaction: Transaction,
  { projectId, userId }: MembershipKey,
  now: Date,
): Promise<void> {
  if (await hasCurrentMembership(transaction, { projectId, userId })) return;

  const memberCount = await transaction.$count(memberships, matchCurrentMembers(projectId));
  if (memberCount >= MAX_MEMBERS_PER_PROJECT) {
    const message = `A project can have at most ${MAX_MEMBERS_PER_PROJECT} members`;
    throw new DomainError('member_limit_reached', message);
  }

  const fields = { joinedAt: now.toISOString(), leftAt: null, lastDefaultWageKrw: null };
  await transaction
    .insert(memberships)
    .values({ projectId, userId, role: 'member', ...fields })
    .onConflictDoUpdate({ target: [memberships.projectId, memberships.userId], set: fields });
  publishEvent(transaction, { projectId }, { type: 'member.joined', projectId, id: userId });
}
