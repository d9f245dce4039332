import assert from 'node:assert/strict';
import { test } from 'node:test';

import { eq } from 'drizzle-orm';

import { assertError } from '../../../test/server/assertions.ts';
import { collectChannelMessages } from '../../../test/server/channelMessages.ts';
import { createTestTeam, database, NOW, timeSource, TODAY } from '../../../test/server/fixtures.ts';
import {
  createTestAttendance,
  createTestEntry,
  pullChanges,
  putEntry,
} from '../../../test/server/journal.ts';
import { findProject, getMembershipUrl, insertAssignedTask } from '../../../test/server/team.ts';
import { tasks } from '../tasks/table.ts';

async function createTeam(fields) {
  const team = await createTestTeam(fields);
  const { project, member } = team;
  const memberUrl = getMembershipUrl(project, member);
  return { ...team, memberUrl, worker: { user: member, project } };
}

test("removal does not change the member's journal", async () => {
  const { leader, member, memberUrl, worker } = await createTeam();
  await createTestAttendance(worker);
  const expectedChanges = await pullChanges(member);

  await leader.delete(memberUrl);

  assert.deepEqual(await pullChanges(member), expectedChanges);
});

for (const caller of ['leader', 'member']) {
  test(`ending a membership as the ${caller} unassigns only the open tasks`, async () => {
    const team = await createTeam();
    await insertAssignedTask(team.worker, 'open');
    await insertAssignedTask(team.worker, 'done');

    await team[caller].delete(team.memberUrl);

    const assignedTasks = await database
      .select({ status: tasks.status })
      .from(tasks)
      .where(eq(tasks.assigneeId, team.member.id));
    assert.deepEqual(assignedTasks, [{ status: 'done' }]);
  });
}

test('removal publishes member.left to the project and to the removed user', async () => {
  const { leader, member, memberUrl, project } = await createTeam();

  const messages = await collectChannelMessages(() => leader.delete(memberUrl));

  const event = { type: 'member.left', projectId: project.id, id: member.id };
  assert.deepEqual(messages, [
    { kind: 'event', audience: { projectId: project.id }, event },
    { kind: 'event', audience: { userId: member.id }, event },
  ]);
});

test("a former member's project has its name and no leader, site or schedule", async () => {
  const site = { siteAddress: '경기 하남시', siteLat: 37.5, siteLng: 127, endDate: '2026-12-31' };
  const { member, memberUrl, project } = await createTeam(site);

  await member.delete(memberUrl);

  assert.partialDeepStrictEqual(await findProject(member, project), {
    name: '한빛아파트',
    leftAt: NOW,
    ownerId: null,
    siteAddress: '',
    siteLat: null,
    siteLng: null,
    startDate: TODAY,
    endDate: TODAY,
  });
});

test('a former member keeps the default wage of the day they left', async () => {
  const { leader, member, memberUrl, project, worker } = await createTeam();
  await member.delete(memberUrl);

  await leader.put(`/projects/${project.id}`, { defaultWageKrw: 250_000 });

  assert.equal((await findProject(member, project)).defaultWageKrw, 180_000);
  assert.equal((await createTestEntry(worker)).wageKrw, 180_000);
});

test('a member who is removed while clocked in can clock out', async () => {
  const { leader, memberUrl, worker } = await createTeam();
  const { id } = await createTestAttendance(worker, { clockOutAt: null });
  await leader.delete(memberUrl);

  const attendance = await createTestAttendance(worker, { id, clockOutAt: NOW });

  assert.equal(attendance.clockOutAt, NOW);
});

test('a former member cannot log a date after the day they left', async () => {
  const { member, memberUrl, worker } = await createTeam();
  await member.delete(memberUrl);
  timeSource.set('2026-03-10T09:00:00Z');

  assertError(await putEntry(worker, { date: '2026-03-10' }), 403, 'membership_ended');
});

test('leaving twice keeps the first leftAt', async () => {
  const { member, memberUrl, project } = await createTeam();
  await member.delete(memberUrl);
  timeSource.set('2026-03-10T09:00:00Z');

  await member.delete(memberUrl);

  assert.equal((await findProject(member, project)).leftAt, NOW);
});

test('an archived project refuses a removal', async () => {
  const { leader, memberUrl } = await createTeam({ status: 'archived' });

  assertError(await leader.delete(memberUrl), 422, 'project_archived');
});

test('transferring the leader role also transfers the ownership', async () => {
  const { leader, member, memberUrl, project } = await createTeam();

  await leader.patch(memberUrl, { role: 'leader' });

  const ownerId = member.id;
  assert.partialDeepStrictEqual(await findProject(member, project), { ownerId, role: 'leader' });
  assert.partialDeepStrictEqual(await findProject(leader, project), { ownerId, role: 'member' });
});

test('a leader can leave after transferring the role', async () => {
  const { leader, memberUrl, project } = await createTeam();
  await leader.patch(memberUrl, { role: 'leader' });

  await leader.delete(getMembershipUrl(project, leader));

  assert.equal((await findProject(leader, project)).leftAt, NOW);
});

test('the leader role cannot pass to a former member', async () => {
  const { leader, formerMember, project } = await createTeam();

  const response = await leader.patch(getMembershipUrl(project, formerMember), { role: 'leader' });

  assertError(response, 422, 'member_required');
});

test('a leader cannot become a member without a successor', async () => {
  const { leader, project } = await createTeam();

  const response = await leader.patch(getMembershipUrl(project, leader), { role: 'member' });

  assertError(response, 422, 'leader_transfer_required');
});

test('only one of a concurrent transfer and leave succeeds', async () => {
  const { leader, member, memberUrl } = await createTeam();

  const responses = await Promise.all([
    leader.patch(memberUrl, { role: 'leader' }),
    member.delete(memberUrl),
  ]);

  assert.equal(responses.filter(({ statusCode }) => statusCode === 422).length, 1);
});
