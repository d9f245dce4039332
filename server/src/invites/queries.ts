import { DomainError } from '@harupum/domain/errors';
import type { InvitePreview, InviteSummary } from '@harupum/domain/invite';
import { and, desc, eq, gt, type SQL } from 'drizzle-orm';

import { requireActiveProject } from '../access/projectAccess.ts';
import { users } from '../account/table.ts';
import { companies } from '../companies/table.ts';
import type { Queryable } from '../database/database.ts';
import { matchCurrentMembers, matchMembership } from '../memberships/queries.ts';
import { memberships } from '../memberships/table.ts';
import { projects } from '../projects/table.ts';
import { hashSecret } from '../secrets.ts';
import { invites } from './table.ts';

export interface InviteUse {
  code: string;
  userId: string;
}

function createUnknownInviteError(): DomainError {
  return new DomainError('invite_not_found', 'The invite code is unknown or revoked');
}

export function matchInvite(code: string): SQL {
  return eq(invites.codeHash, hashSecret(code));
}

export async function getInviteProjectId(database: Queryable, code: string): Promise<string> {
  const [invite] = await database.select().from(invites).where(matchInvite(code));
  if (!invite) throw createUnknownInviteError();
  return invite.projectId;
}

export function listValidInvites(
  database: Queryable,
  projectId: string,
  now: Date,
): Promise<InviteSummary[]> {
  return database
    .select()
    .from(invites)
    .where(and(eq(invites.projectId, projectId), gt(invites.expiresAt, now.toISOString())))
    .orderBy(desc(invites.expiresAt));
}

/** Returns the preview of invite `code`. Throws unless it admits the user or they are a member. */
export async function requireUsableInvite(
  database: Queryable,
  { code, userId }: InviteUse,
  now: Date,
): Promise<InvitePreview> {
  const [invite] = await database
    .select({
      projectId: invites.projectId,
      createdAt: invites.createdAt,
      expiresAt: invites.expiresAt,
      projectName: projects.name,
      projectStatus: projects.status,
      leaderName: users.name,
      companyName: companies.name,
    })
    .from(invites)
    .innerJoin(projects, eq(projects.id, invites.projectId))
    .innerJoin(users, eq(users.id, projects.ownerId))
    .leftJoin(companies, and(eq(companies.id, projects.companyId), eq(companies.verified, true)))
    .where(matchInvite(code));
  if (!invite) throw createUnknownInviteError();

  const { projectId } = invite;
  const [membership] = await database
    .select()
    .from(memberships)
    .where(matchMembership({ projectId, userId }));
  const memberCount = await database.$count(memberships, matchCurrentMembers(projectId));
  if (membership?.leftAt === null) return { ...invite, memberCount, isMember: true };

  if (invite.expiresAt <= now.toISOString()) {
    throw new DomainError('invite_expired', `The invite expired at ${invite.expiresAt}`);
  }
  if (membership?.removedAt && invite.createdAt <= membership.removedAt) {
    throw new DomainError('invite_predates_removal', "The invite predates the caller's removal");
  }
  requireActiveProject({ status: invite.projectStatus });
  return { ...invite, memberCount, isMember: false };
}
