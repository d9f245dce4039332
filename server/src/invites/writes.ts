import { DomainError } from '@harupum/domain/errors';
import { type Invite, INVITE_VALID_DAYS } from '@harupum/domain/invite';
import type { Membership } from '@harupum/domain/membership';
import { addMilliseconds, MS_PER_DAY } from '@harupum/domain/time';
import { eq, sql } from 'drizzle-orm';

import { lockProjectAccess } from '../access/projectAccess.ts';
import { lockUser } from '../account/queries.ts';
import { acceptMemberApplication } from '../applications/writes.ts';
import type { ServerContext } from '../context.ts';
import { runTransaction, type Transaction } from '../database/transaction.ts';
import { addMember } from '../memberships/addMember.ts';
import { getMembership } from '../memberships/queries.ts';
import { lockProject, type MembershipKey } from '../projects/queries.ts';
import { limitFailedLookups } from '../rateLimits/rateLimits.ts';
import { generateInviteCode, hashSecret } from '../secrets.ts';
import { getInviteProjectId, type InviteUse, matchInvite, requireUsableInvite } from './queries.ts';
import { invites } from './table.ts';

export async function createInvite(
  transaction: Transaction,
  key: MembershipKey,
  now: Date,
): Promise<Omit<Invite, 'url'>> {
  await lockProjectAccess(transaction, key, 'writeAsTeamLeader');
  const code = generateInviteCode();
  const fields = {
    projectId: key.projectId,
    createdBy: key.userId,
    createdAt: now.toISOString(),
    expiresAt: addMilliseconds(now, INVITE_VALID_DAYS * MS_PER_DAY),
    usedCount: 0,
  };
  await transaction.insert(invites).values({ ...fields, codeHash: hashSecret(code) });
  return { ...fields, code };
}

async function deleteInvite(transaction: Transaction, { code, userId }: InviteUse): Promise<void> {
  const projectId = await getInviteProjectId(transaction, code);
  await lockProjectAccess(transaction, { projectId, userId }, 'writeAsTeamLeader');
  await transaction.delete(invites).where(matchInvite(code));
}

/** An unknown code succeeds but counts as a failed look-up, so that this cannot test guesses. */
export async function revokeInvite(context: ServerContext, use: InviteUse): Promise<void> {
  try {
    await limitFailedLookups(context, use.userId, () =>
      runTransaction(context, (transaction) => deleteInvite(transaction, use)),
    );
  } catch (error) {
    if (!(error instanceof DomainError && error.code === 'invite_not_found')) throw error;
  }
}

export async function revokeProjectInvites(
  transaction: Transaction,
  key: MembershipKey,
): Promise<void> {
  await lockProjectAccess(transaction, key, 'writeAsTeamLeader');
  await transaction.delete(invites).where(eq(invites.projectId, key.projectId));
}

/** Makes the user a member of the invite's project. A repeat changes nothing. */
export async function redeemInvite(
  transaction: Transaction,
  { code, userId }: InviteUse,
  now: Date,
): Promise<Membership> {
  await lockUser(transaction, userId);
  // The invite is checked under the project's lock, after any concurrent revocation or removal.
  await lockProject(transaction, await getInviteProjectId(transaction, code));
  const { projectId, isMember } = await requireUsableInvite(transaction, { code, userId }, now);

  if (!isMember) {
    await addMember(transaction, { projectId, userId }, now);
    await acceptMemberApplication(transaction, { projectId, userId });
    await transaction
      .update(invites)
      .set({ usedCount: sql`${invites.usedCount} + 1` })
      .where(matchInvite(code));
  }
  return getMembership(transaction, { projectId, userId });
}
