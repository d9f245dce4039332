// Decides whether a verified company may read or write a project.
import type { CompanyProject } from '@harupum/domain/company';
import { and, eq } from 'drizzle-orm';

import type { Queryable } from '../database/database.ts';
import type { Transaction } from '../database/transaction.ts';
import { createNotFoundError } from '../http/errors.ts';
import { lockProject } from '../projects/queries.ts';
import { projects } from '../projects/table.ts';

export type LinkedProject = CompanyProject & { linkedAt: string };

interface LinkKey {
  companyId: string;
  projectId: string;
}

/** Throws 404 unless the project is linked to the company. */
export async function requireLinkedProject(
  database: Queryable,
  { companyId, projectId }: LinkKey,
): Promise<LinkedProject> {
  const [project] = await database
    .select()
    .from(projects)
    .where(and(eq(projects.id, projectId), eq(projects.companyId, companyId)));
  if (!project?.linkedAt) throw createNotFoundError('Project', projectId);
  return { ...project, linkedAt: project.linkedAt };
}

/** Like `requireLinkedProject`, but the answer holds until `transaction` ends. */
export async function lockLinkedProject(
  transaction: Transaction,
  key: LinkKey,
): Promise<LinkedProject> {
  await lockProject(transaction, key.projectId);
  return requireLinkedProject(transaction, key);
}
