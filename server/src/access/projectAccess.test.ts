import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createAttendanceTimes } from '@harupum/domain/attendance';

import {
  createTestCompany,
  createTestProject,
  createTestTeam,
  createTestWorker,
  database,
  TODAY,
} from '../../../test/server/fixtures.ts';
import { putAttendance, putEntry } from '../../../test/server/journal.ts';
import { listAccessibleProjects, requireProjectAccess } from './projectAccess.ts';

const TOMORROW = '2026-03-10';

function checkAccess(user, project, action) {
  return requireProjectAccess(database, { userId: user.id, projectId: project.id }, action).then(
    () => 'allowed',
    (error) => error.code,
  );
}

// The action, then its result for a member, for a former member and for an archived project's leader.
for (const [action, memberResult, formerMemberResult, archivedResult] of [
  ['accessOwnRecords', 'allowed', 'allowed', 'allowed'],
  ['readOwnDocuments', 'allowed', 'allowed', 'allowed'],
  ['readTeamContent', 'allowed', 'membership_ended', 'allowed'],
  ['readCompanyContent', 'allowed', 'membership_ended', 'allowed'],
  ['writeAsMember', 'allowed', 'membership_ended', 'project_archived'],
  ['writeAsLeader', 'leader_required', 'membership_ended', 'project_archived'],
  ['writeAsTeamLeader', 'leader_required', 'membership_ended', 'project_archived'],
  ['manageProject', 'leader_required', 'membership_ended', 'allowed'],
]) {
  test(`${action} depends on the caller's membership`, async () => {
    const { project, leader, member, formerMember, outsider } = await createTestTeam();
    await createTestCompany({ project });

    const results = await Promise.all(
      [leader, member, formerMember, outsider].map((user) => checkAccess(user, project, action)),
    );

    assert.deepEqual(results, ['allowed', memberResult, formerMemberResult, 'not_found']);
  });

  test(`${action} on an archived project gives ${archivedResult}`, async () => {
    const { user, project } = await createTestWorker({ type: 'team', status: 'archived' });
    await createTestCompany({ project });

    assert.equal(await checkAccess(user, project, action), archivedResult);
  });
}

for (const action of ['readOwnDocuments', 'readCompanyContent']) {
  test(`${action} is refused while the company is not verified`, async () => {
    const { member, project } = await createTestTeam();
    await createTestCompany({ project, verified: false });

    assert.equal(await checkAccess(member, project, action), 'company_not_verified');
  });
}

test('writeAsTeamLeader is refused on a personal project', async () => {
  const { user, project } = await createTestWorker();

  assert.equal(await checkAccess(user, project, 'writeAsTeamLeader'), 'team_project_required');
});

test('listAccessibleProjects omits a project that the user left', async () => {
  const { formerMember } = await createTestTeam();
  const ownProject = await createTestProject(formerMember);

  const projects = await listAccessibleProjects(
    database,
    { userId: formerMember.id },
    'readTeamContent',
  );

  assert.deepEqual(projects, [ownProject]);
});

test('listAccessibleProjects rejects a requested project that the user left', async () => {
  const { formerMember, project } = await createTestTeam();
  const key = { userId: formerMember.id, projectId: project.id };

  await assert.rejects(listAccessibleProjects(database, key, 'readTeamContent'), {
    code: 'membership_ended',
  });
});

for (const [role, status, date, statusCode, code] of [
  ['member', 'active', TOMORROW, 200],
  ['member', 'active', '2026-03-11', 422, 'date_in_future'],
  ['member', 'archived', TODAY, 200],
  ['member', 'archived', TOMORROW, 422, 'project_archived'],
  ['formerMember', 'active', TODAY, 200],
  ['formerMember', 'active', TOMORROW, 403, 'membership_ended'],
  ['outsider', 'active', TODAY, 404, 'not_found'],
] as const) {
  test(`a journal record of ${role} dated ${date} on an ${status} project gets ${statusCode}`, async () => {
    const team = await createTestTeam({ status });
    const worker = { user: team[role], project: team.project };

    const responses = [
      await putEntry(worker, { date }),
      await putAttendance(worker, createAttendanceTimes(date, '07:00', '15:00')),
    ];

    for (const response of responses) {
      assert.deepEqual([response.statusCode, response.json().code], [statusCode, code]);
    }
  });
}
