// Every write locks the applicant first, which orders it with the others and with account deletion.
import { randomUUID } from 'node:crypto';

import type { Application, Decision } from '@harupum/domain/application';
import { DomainError } from '@harupum/domain/errors';
import { and, eq } from 'drizzle-orm';

import { lockProjectAccess, requireProjectAccess } from '../access/projectAccess.ts';
import { lockUser } from '../account/queries.ts';
import type { ServerContext } from '../context.ts';
import type { Transaction } from '../database/transaction.ts';
import { getListing } from '../listings/queries.ts';
import { listings } from '../listings/table.ts';
import { addMember } from '../memberships/addMember.ts';
import { hasCurrentMembership } from '../memberships/queries.ts';
import { lockProject, type MembershipKey } from '../projects/queries.ts';
import { queuePush } from '../push/queuePush.ts';
import { publishEvent } from '../realtime/publishEvent.ts';
import {
  type ApplicationKey,
  findApplication,
  findOwnApplication,
  getApplication,
  lockApplicant,
} from './queries.ts';
import { applications } from './table.ts';

interface ApplicationRequest {
  id: string;
  /** The caller. */
  userId: string;
}

function publishApplicationUpdate(
  transaction: Transaction,
  { id, applicantId, listing }: Application,
): void {
  const { projectId, leaderId } = listing;
  for (const userId of [applicantId, leaderId]) {
    publishEvent(transaction, { userId }, { type: 'application.updated', projectId, id });
  }
}

function requireSentStatus({ id, status }: Application): void {
  if (status !== 'sent') {
    throw new DomainError('application_decided', `Application ${id} is already ${status}`);
  }
}

/** A repeat changes nothing, except that an accepted applicant who has since left applies anew. */
export async function submitApplication(
  transaction: Transaction,
  context: ServerContext,
  key: ApplicationKey,
): Promise<Application> {
  const applicant = await lockUser(transaction, key.applicantId);
  const { projectId } = await getListing(transaction, key.listingId);
  await lockProject(transaction, projectId);
  if (await hasCurrentMembership(transaction, { projectId, userId: applicant.id })) {
    throw new DomainError('already_member', "The caller is already a member of the listing's team");
  }

  const stored = await findOwnApplication(transaction, key);
  if (stored && stored.status !== 'accepted') return stored;

  // Read again under the project's lock, after any concurrent closing or change of leader.
  const { open, leaderId } = await getListing(transaction, key.listingId);
  if (!open) throw new DomainError('listing_closed', `Listing ${key.listingId} is closed`);

  const id = stored?.id ?? randomUUID();
  const fields = { status: 'sent', createdAt: context.timeSource.now().toISOString() } as const;
  await transaction
    .insert(applications)
    .values({ id, ...key, ...fields })
    .onConflictDoUpdate({ target: applications.id, set: fields });

  const application = await getApplication(transaction, id);
  publishApplicationUpdate(transaction, application);
  queuePush(context, transaction, [leaderId], {
    type: 'applicationReceived',
    projectId,
    applicantName: applicant.name,
  });
  return application;
}

/** Accepting also adds the member. A repeat changes nothing, so it readmits no removed member. */
export async function decideApplication(
  transaction: Transaction,
  context: ServerContext,
  { id, userId }: ApplicationRequest,
  status: Decision,
): Promise<Application> {
  await lockApplicant(transaction, id);
  const stored = await getApplication(transaction, id);
  const { projectId } = stored.listing;
  await lockProjectAccess(transaction, { projectId, userId }, 'writeAsTeamLeader');
  if (stored.status === status) return stored;
  requireSentStatus(stored);

  await transaction.update(applications).set({ status }).where(eq(applications.id, id));
  if (status === 'accepted') {
    await addMember(
      transaction,
      { projectId, userId: stored.applicantId },
      context.timeSource.now(),
    );
  }

  const application = await getApplication(transaction, id);
  publishApplicationUpdate(transaction, application);
  const type = status === 'accepted' ? 'applicationAccepted' : 'applicationDeclined';
  queuePush(context, transaction, [stored.applicantId], { type, projectId });
  return application;
}

/** Accepts the application, if any, of a user who has joined the project with an invite. */
export async function acceptMemberApplication(
  transaction: Transaction,
  { projectId, userId }: MembershipKey,
): Promise<void> {
  await transaction
    .update(applications)
    .set({ status: 'accepted' })
    .from(listings)
    .where(
      and(
        eq(listings.projectId, projectId),
        eq(applications.listingId, listings.id),
        eq(applications.applicantId, userId),
      ),
    );
}

export async function withdrawApplication(
  transaction: Transaction,
  { id, userId }: ApplicationRequest,
): Promise<void> {
  await lockApplicant(transaction, id);
  const application = await findApplication(transaction, id);
  if (!application) return;

  if (application.applicantId !== userId) {
    const { projectId } = application.listing;
    await requireProjectAccess(transaction, { projectId, userId }, 'readTeamContent');
    throw new DomainError('forbidden', 'Only the applicant can withdraw an application');
  }
  requireSentStatus(application);

  await transaction.delete(applications).where(eq(applications.id, id));
  publishApplicationUpdate(transaction, application);
}
