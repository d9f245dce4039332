import { randomUUID } from 'node:crypto';

import type { DocumentInput } from '@harupum/domain/document';
import type { LinkCode } from '@harupum/domain/linkCode';
import { addDays, addMonths, createTimestamp, getPeriod } from '@harupum/domain/time';

import { ApiClient, requireSuccess } from '../api/ApiClient.ts';
import { createDocumentForm } from '../api/createDocumentForm.ts';
import { createVerifiedCompany } from '../api/createVerifiedCompany.ts';
import { DEMO_COMPANY_API_KEY } from './demoCompany.ts';
import { createContractContent, createPayslipContent } from './demoDocuments.ts';
import { fetchMonthEntries } from './fetchMonthEntries.ts';
import { renderTablePdf, type TablePdf } from './renderTablePdf.ts';
import type { FeatureSeedContext } from './seedContext.ts';
import { TEST_LOGINS } from './testLogins.ts';

type CompanySeedContext = FeatureSeedContext & { company: ApiClient };

async function linkTeamProject(context: CompanySeedContext): Promise<void> {
  const { server, timeSource, users, teamProject, company } = context;
  timeSource.fixedTime = createTimestamp(teamProject.startDate, '06:40');
  await createVerifiedCompany(server.context, DEMO_COMPANY_API_KEY);
  const { code } = await requireSuccess<LinkCode>(
    users.leader.post('/link-codes', { projectId: teamProject.id }),
  );
  await requireSuccess(company.post('/company/projects', { linkCode: code }));
}

/** Issues a document to the worker and returns its id. */
async function issueDocument(
  { users, teamProject, company }: CompanySeedContext,
  { type, period }: Pick<DocumentInput, 'type' | 'period'>,
  content: TablePdf,
): Promise<string> {
  const id = randomUUID();
  const fields = { id, projectId: teamProject.id, userId: users.worker.id, type, period };
  const form = createDocumentForm(fields, await renderTablePdf(content));
  await requireSuccess(company.post('/company/documents', form));
  return id;
}

function issueContract(context: CompanySeedContext): Promise<string> {
  const { timeSource, teamProject } = context;
  timeSource.fixedTime = createTimestamp(teamProject.startDate, '09:00');
  const period = getPeriod(teamProject.startDate);
  const content = createContractContent(teamProject, TEST_LOGINS.worker);
  return issueDocument(context, { type: 'contract', period }, content);
}

async function issuePayslip(context: CompanySeedContext, period: string): Promise<string> {
  const { timeSource, users, teamProject } = context;
  timeSource.fixedTime = createTimestamp(`${addMonths(period, 1)}-01`, '00:00');
  const entries = await fetchMonthEntries(users.worker, teamProject.id, period);
  const content = createPayslipContent(teamProject, TEST_LOGINS.worker, { period, entries });
  return issueDocument(context, { type: 'payslip', period }, content);
}

/** The contract awaits acknowledgement, and only the latest payslip is unread. */
async function seedDocuments(context: CompanySeedContext): Promise<void> {
  const currentPeriod = getPeriod(context.today);
  const markRead = (id: string): Promise<void> =>
    requireSuccess(context.users.worker.put(`/documents/${id}/read`));

  await markRead(await issueContract(context));
  await markRead(await issuePayslip(context, addMonths(currentPeriod, -2)));
  await issuePayslip(context, addMonths(currentPeriod, -1));
}

async function seedCompanyTasks(context: CompanySeedContext): Promise<void> {
  const { timeSource, today, users, teamProject, company } = context;
  const yesterday = addDays(today, -1);
  const doneTaskId = randomUUID();
  const tasks = [
    { id: doneTaskId, title: '자재 반입로 정리', dueDate: yesterday, assigneeId: users.helper.id },
    {
      id: randomUUID(),
      title: '103동 7층 거푸집 검측 준비',
      dueDate: today,
      assigneeId: users.worker.id,
    },
    {
      id: randomUUID(),
      title: '개구부 덮개와 안전난간 점검',
      dueDate: today,
      assigneeId: users.scaffolder.id,
    },
    {
      id: randomUUID(),
      title: '정기 안전보건교육 참석',
      dueDate: addDays(today, 3),
      assigneeId: null,
    },
  ];

  timeSource.fixedTime = createTimestamp(yesterday, '16:00');
  for (const { id, ...fields } of tasks) {
    await requireSuccess(
      company.put(`/company/tasks/${id}`, { ...fields, projectId: teamProject.id }),
    );
  }
  await requireSuccess(users.helper.put(`/tasks/${doneTaskId}/status`, { status: 'done' }));
}

/** Runs after the journal's seed, because the payslips add up the worker's entries. */
export async function seedCompany(seedContext: FeatureSeedContext): Promise<void> {
  const headers = { authorization: `Bearer ${DEMO_COMPANY_API_KEY}` };
  const context = { ...seedContext, company: new ApiClient(seedContext.server.app, headers) };
  await linkTeamProject(context);
  await seedDocuments(context);
  await seedCompanyTasks(context);
}
