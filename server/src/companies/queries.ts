import type { CompanyInput } from '@harupum/domain/company';
import { eq } from 'drizzle-orm';

import type { Queryable } from '../database/database.ts';
import type { Transaction } from '../database/transaction.ts';
import { createNotFoundError } from '../http/errors.ts';
import { projects } from '../projects/table.ts';
import { publishProjectUpdate } from '../realtime/publishEvent.ts';
import { hashSecret } from '../secrets.ts';
import { companies } from './table.ts';

export type Company = Omit<typeof companies.$inferSelect, 'apiKeyHash'>;

const companyColumns = {
  id: companies.id,
  name: companies.name,
  registrationNumber: companies.registrationNumber,
  verified: companies.verified,
  createdAt: companies.createdAt,
};

/** The company starts unverified. */
export async function insertCompany(
  database: Queryable,
  company: CompanyInput & Pick<Company, 'id' | 'createdAt'>,
  apiKey: string,
): Promise<void> {
  await database.insert(companies).values({ ...company, apiKeyHash: hashSecret(apiKey) });
}

export function listCompanies(database: Queryable): Promise<Company[]> {
  return database.select(companyColumns).from(companies).orderBy(companies.createdAt);
}

export async function findCompanyByApiKey(
  database: Queryable,
  apiKey: string,
): Promise<Company | undefined> {
  const [company] = await database
    .select(companyColumns)
    .from(companies)
    .where(eq(companies.apiKeyHash, hashSecret(apiKey)));
  return company;
}

async function updateCompany(
  database: Queryable,
  companyId: string,
  changes: Partial<typeof companies.$inferInsert>,
): Promise<Company> {
  const [company] = await database
    .update(companies)
    .set(changes)
    .where(eq(companies.id, companyId))
    .returning(companyColumns);
  if (!company) throw createNotFoundError('Company', companyId);
  return company;
}

export function replaceApiKey(
  database: Queryable,
  companyId: string,
  apiKey: string,
): Promise<Company> {
  return updateCompany(database, companyId, { apiKeyHash: hashSecret(apiKey) });
}

/** Also notifies the members of each linked project, whose tabs depend on `verified`. */
export async function setCompanyVerified(
  transaction: Transaction,
  companyId: string,
  verified: boolean,
): Promise<Company> {
  const company = await updateCompany(transaction, companyId, { verified });
  const linkedProjects = await transaction
    .select({ projectId: projects.id })
    .from(projects)
    .where(eq(projects.companyId, companyId));
  for (const { projectId } of linkedProjects) {
    publishProjectUpdate(transaction, projectId);
  }
  return company;
}
