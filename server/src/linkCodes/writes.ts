import type { CompanyProject } from '@harupum/domain/company';
import { DomainError } from '@harupum/domain/errors';
import { LINK_CODE_TTL_MS, type LinkCode } from '@harupum/domain/linkCode';
import { addMilliseconds } from '@harupum/domain/time';
import { and, eq, getTableColumns, gt } from 'drizzle-orm';

import { lockProjectAccess, requireActiveProject } from '../access/projectAccess.ts';
import type { Transaction } from '../database/transaction.ts';
import { type MembershipKey, updateProject } from '../projects/queries.ts';
import { projects } from '../projects/table.ts';
import { publishProjectUpdate } from '../realtime/publishEvent.ts';
import { generateInviteCode, hashSecret } from '../secrets.ts';
import { linkCodes } from './table.ts';

function requireUnlinkedProject({ companyId }: Pick<CompanyProject, 'companyId'>): void {
  if (companyId !== null) {
    throw new DomainError('project_linked', 'The project is already linked to a company');
  }
}

export async function createLinkCode(
  transaction: Transaction,
  key: MembershipKey,
  now: Date,
): Promise<LinkCode> {
  requireUnlinkedProject(await lockProjectAccess(transaction, key, 'writeAsTeamLeader'));
  const code = generateInviteCode();
  const expiresAt = addMilliseconds(now, LINK_CODE_TTL_MS);
  await transaction
    .insert(linkCodes)
    .values({ codeHash: hashSecret(code), projectId: key.projectId, expiresAt });
  return { code, expiresAt };
}

/** Links the code's project to the company, and deletes the code. */
export async function redeemLinkCode(
  transaction: Transaction,
  { companyId, linkCode }: { companyId: string; linkCode: string },
  now: Date,
): Promise<CompanyProject> {
  const codeFilter = eq(linkCodes.codeHash, hashSecret(linkCode));
  const [project] = await transaction
    .select(getTableColumns(projects))
    .from(linkCodes)
    .innerJoin(projects, eq(projects.id, linkCodes.projectId))
    .where(and(codeFilter, gt(linkCodes.expiresAt, now.toISOString())))
    .for('no key update', { of: projects });
  if (!project) {
    throw new DomainError('link_code_not_found', 'linkCode is unknown, used or expired');
  }
  requireUnlinkedProject(project);
  requireActiveProject(project);

  const { id: projectId } = project;
  const link = { companyId, linkedAt: now.toISOString() };
  await updateProject(transaction, projectId, link);
  await transaction.delete(linkCodes).where(codeFilter);
  publishProjectUpdate(transaction, projectId);
  return { ...project, ...link };
}
