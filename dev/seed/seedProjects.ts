import { randomUUID } from 'node:crypto';

import type { Invite } from '@harupum/domain/invite';
import type { Project, ProjectInput } from '@harupum/domain/project';
import { addDays, addMilliseconds, createTimestamp, MS_PER_MINUTE } from '@harupum/domain/time';
import { omit } from 'es-toolkit';

import { requireSuccess } from '../api/ApiClient.ts';
import type { UserClient } from '../api/signInUser.ts';
import type { DemoProjects, FeatureSeedContext, SeedContext } from './seedContext.ts';

/** Creates a project as `owner` did on the morning of its start date. */
export async function seedProject(
  { timeSource }: SeedContext,
  owner: UserClient,
  fields: ProjectInput & { startDate: string },
): Promise<Project> {
  timeSource.fixedTime = createTimestamp(fields.startDate, '06:00');
  const project = await requireSuccess<Project>(owner.put(`/projects/${randomUUID()}`, fields));
  timeSource.fixedTime = null;
  return project;
}

export async function seedProjects(context: SeedContext): Promise<DemoProjects> {
  const { users, today } = context;
  const personalProject = await seedProject(context, users.worker, {
    name: '성수동 상가 리모델링',
    siteAddress: '서울 성동구 성수동2가',
    siteLat: 37.5446,
    siteLng: 127.0559,
    defaultWageKrw: 180_000,
    startDate: addDays(today, -45),
  });
  const teamProject = await seedProject(context, users.leader, {
    type: 'team',
    name: '한빛아파트 2공구',
    siteAddress: '경기 하남시 교산동',
    siteLat: 37.5219,
    siteLng: 127.2047,
    defaultWageKrw: 230_000,
    startDate: addDays(today, -120),
    endDate: addDays(today, 240),
  });
  return {
    personalProject,
    teamProject,
    teamMembers: Object.values(omit(users, ['leader', 'newUser'])),
  };
}

/** The members join with one invite, a minute apart, on the project's first morning. */
export async function seedMemberships({
  timeSource,
  users,
  teamProject,
  teamMembers,
}: FeatureSeedContext): Promise<void> {
  const invitedAt = createTimestamp(teamProject.startDate, '06:30');
  timeSource.fixedTime = invitedAt;
  const invite = await requireSuccess<Invite>(
    users.leader.post('/invites', { projectId: teamProject.id }),
  );
  for (const [index, member] of teamMembers.entries()) {
    timeSource.fixedTime = addMilliseconds(invitedAt, index * MS_PER_MINUTE);
    await requireSuccess(member.post('/memberships', { inviteCode: invite.code }));
  }
}
