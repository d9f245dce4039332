// Creates and reads team records in route tests.
import { randomUUID } from 'node:crypto';

import type { Invite } from '@harupum/domain/invite';
import type { Membership } from '@harupum/domain/membership';
import type { Project } from '@harupum/domain/project';
import { tasks } from '@harupum/server/tasks/table';
import { tbmAttendees, tbmReports } from '@harupum/server/tbmReports/table';

import { type ApiClient, type ApiResponse, requireSuccess } from '../../dev/api/ApiClient.ts';
import type { UserClient } from '../../dev/api/signInUser.ts';
import { database, NOW, type TestTeam, type TestWorker, TODAY } from './fixtures.ts';
import { listItems } from './journal.ts';

export function getMembershipUrl(project: Project, user: UserClient): string {
  return `/memberships/${project.id}/${user.id}`;
}

export function createTestInvite({ leader, project }: TestTeam): Promise<Invite> {
  return requireSuccess(leader.post('/invites', { projectId: project.id }));
}

export function joinTeam(client: ApiClient, invite: Invite): Promise<ApiResponse> {
  return client.post('/memberships', { inviteCode: invite.code });
}

/** Returns the membership of `user` as `client` sees it. */
export async function findMembership(
  client: ApiClient,
  user: UserClient,
): Promise<Membership | undefined> {
  const memberships = await listItems<Membership>(client, '/memberships');
  return memberships.find(({ userId }) => userId === user.id);
}

/** Returns `project` as `client` sees it. */
export async function findProject(
  client: ApiClient,
  project: Project,
): Promise<Project | undefined> {
  return (await listItems<Project>(client, '/projects')).find(({ id }) => id === project.id);
}

export async function insertAssignedTask(
  { user, project }: TestWorker,
  status: 'open' | 'done',
): Promise<void> {
  await database.insert(tasks).values({
    id: randomUUID(),
    projectId: project.id,
    title: '3층 슬래브 배근',
    assigneeId: user.id,
    dueDate: TODAY,
    source: 'team',
    status,
    doneAt: status === 'done' ? NOW : null,
    createdAt: NOW,
  });
}

/** Inserts a TBM report whose only attendee is `user`, and returns its id. */
export async function insertAttendedReport(
  { user, project }: TestWorker,
  status: 'draft' | 'submitted',
): Promise<string> {
  const reportId = randomUUID();
  await database.insert(tbmReports).values({
    id: reportId,
    projectId: project.id,
    date: TODAY,
    summary: '3층 슬래브 배근',
    hazards: ['추락'],
    measures: '안전대 체결',
    status,
    submittedAt: status === 'submitted' ? NOW : null,
    createdAt: NOW,
  });
  await database.insert(tbmAttendees).values({ reportId, userId: user.id, confirmedAt: NOW });
  return reportId;
}
