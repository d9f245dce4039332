// Creates tasks and TBM reports in route tests, and checks who may call their routes.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { requireSuccess } from '../../dev/api/ApiClient.ts';
import { createTestTeam, TODAY } from './fixtures.ts';

const CALLER_NAMES = ['leader', 'member', 'formerMember', 'outsider', 'signedOut'];

/** Defines one test per caller. `expectedStatuses` has the order of `CALLER_NAMES`. */
export function testEachCaller(route, expectedStatuses, sendRequest) {
  CALLER_NAMES.forEach((callerName, index) => {
    test(`${route} returns ${expectedStatuses[index]} for ${callerName}`, async () => {
      const team = await createTestTeam();

      const response = await sendRequest(team[callerName], team);

      assert.equal(response.statusCode, expectedStatuses[index], response.body);
    });
  });
}

/** Sends a new task, by default due today and assigned to `member`. */
export function putNewTask(client, { project, member }, fields = {}) {
  const defaults = {
    projectId: project.id,
    title: '거푸집 설치',
    assigneeId: member.id,
    dueDate: TODAY,
  };
  return client.put(`/tasks/${randomUUID()}`, { ...defaults, ...fields });
}

export function createTestTask(team, fields = {}) {
  return requireSuccess(putNewTask(team.leader, team, fields));
}

/** Sends a new report, by default today's draft, attended by `leader` and `member`. */
export function putNewReport(client, { project, leader, member }, fields = {}) {
  return client.put(`/tbm-reports/${randomUUID()}`, {
    projectId: project.id,
    date: TODAY,
    summary: '거푸집 설치',
    hazards: ['떨어짐'],
    measures: '안전대 체결',
    attendeeIds: [leader.id, member.id],
    ...fields,
  });
}

export function createTestReport(team, fields = {}) {
  return requireSuccess(putNewReport(team.leader, team, fields));
}

export function confirmReport(client, { id, revision }) {
  return client.put(`/tbm-reports/${id}/confirmation`, { revision });
}
