import { randomUUID } from 'node:crypto';

import type { CompanyDocument, DocumentInput } from '@harupum/domain/document';
import { setCompanyVerified } from '@harupum/server/companies/queries';
import { runTransaction } from '@harupum/server/database/transaction';

import { type ApiResponse, requireSuccess } from '../../dev/api/ApiClient.ts';
import { createDocumentForm } from '../../dev/api/createDocumentForm.ts';
import { TEST_PDF } from '../testPdf.ts';
import {
  type CompanyClient,
  context,
  createTestCompany,
  createTestTeam,
  type TestTeam,
} from './fixtures.ts';

export type LinkedTeam = TestTeam & { company: CompanyClient };

export async function createLinkedTeam(): Promise<LinkedTeam> {
  const team = await createTestTeam();
  return { ...team, company: await createTestCompany({ project: team.project }) };
}

export async function unverifyCompany({ id }: CompanyClient): Promise<void> {
  await runTransaction(context, (transaction) => setCompanyVerified(transaction, id, false));
}

/** Sends a document, by default a new payslip for `member`. */
export function postDocument(
  { company, project, member }: LinkedTeam,
  fields: Partial<DocumentInput> = {},
  file: Buffer = TEST_PDF,
): Promise<ApiResponse> {
  const ids = { id: randomUUID(), projectId: project.id, userId: member.id };
  const form = createDocumentForm({ ...ids, type: 'payslip', period: '2026-02', ...fields }, file);
  return company.post('/company/documents', form);
}

export function createTestDocument(
  team: LinkedTeam,
  fields?: Partial<DocumentInput>,
): Promise<CompanyDocument> {
  return requireSuccess(postDocument(team, fields));
}
