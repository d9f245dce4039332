import { randomUUID } from 'node:crypto';

import { SIGN_IN_CODE_TTL_MS } from '@harupum/domain/auth';
import { addMilliseconds } from '@harupum/domain/time';
import { replaceCode } from '@harupum/server/auth/queries';

import { requireSuccess } from '../../../dev/api/ApiClient.ts';
import { createTestDocument } from '../company.ts';
import {
  createTestCompany,
  createTestProject,
  database,
  generateEmailAddress,
  NOW,
} from '../fixtures.ts';
import {
  createTestAttendance,
  createTestEntry,
  insertTestExpense,
  insertTestPayment,
} from '../journal.ts';
import { createTeamWithApplicant } from '../listings.ts';
import { createTestPhoto } from '../photos.ts';
import { createTestInvite } from '../team.ts';
import { createTestReport, createTestTask } from '../teamContent.ts';

async function createSignInCode() {
  const verification = { identifier: generateEmailAddress(), code: '123456' };
  await replaceCode(database, verification, addMilliseconds(NOW, SIGN_IN_CODE_TTL_MS));
  return verification;
}

/** Creates a linked team with one record of every kind. */
export async function createSampleData() {
  const team = await createTeamWithApplicant();
  const { leader, project } = team;
  const worker = { user: leader, project };
  const company = await createTestCompany({ project });
  const unlinkedProject = await createTestProject(leader, { type: 'team' });
  const entry = await createTestEntry(worker, { workUnits: 1 });
  return {
    ...team,
    projectId: project.id,
    company,
    codeRequest: { identifier: generateEmailAddress() },
    codeVerification: await createSignInCode(),
    unlinkedProject,
    entry,
    fillId: randomUUID(),
    attendance: await createTestAttendance(worker),
    expense: { id: await insertTestExpense(entry) },
    payment: { id: await insertTestPayment(worker) },
    photo: await createTestPhoto(leader, { projectId: project.id }),
    task: await createTestTask(team),
    companyTask: await requireSuccess(
      company.put(`/company/tasks/${randomUUID()}`, {
        projectId: project.id,
        title: '안전 교육',
        dueDate: entry.date,
      }),
    ),
    report: await createTestReport(team),
    document: await createTestDocument(
      { ...team, company },
      { userId: leader.id, type: 'contract' },
    ),
    invite: await createTestInvite(team),
    linkCode: await requireSuccess(leader.post('/link-codes', { projectId: unlinkedProject.id })),
  };
}
