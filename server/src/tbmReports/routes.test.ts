import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertError, assertFieldError } from '../../../test/server/assertions.ts';
import { collectChannelMessages } from '../../../test/server/channelMessages.ts';
import {
  createTestTeam,
  createTestWorker,
  NOW,
  timeSource,
} from '../../../test/server/fixtures.ts';
import { listItems } from '../../../test/server/journal.ts';
import { deliverPushMessages, registerTestPushToken } from '../../../test/server/push.ts';
import {
  confirmReport,
  createTestReport,
  putNewReport,
  testEachCaller,
} from '../../../test/server/teamContent.ts';

async function createTeamWithReport(fields = {}) {
  const team = await createTestTeam();
  await registerTestPushToken(team.member);
  const report = await createTestReport(team, fields);
  return { ...team, report, url: `/tbm-reports/${report.id}` };
}

async function createReportUrl(team) {
  return `/tbm-reports/${(await createTestReport(team)).id}`;
}

testEachCaller('GET /tbm-reports', [200, 200, 403, 404, 401], (client, { project }) =>
  client.get(`/tbm-reports?projectId=${project.id}`),
);
testEachCaller('GET /tbm-reports/:id', [200, 200, 403, 404, 401], async (client, team) =>
  client.get(await createReportUrl(team)),
);
testEachCaller('PUT /tbm-reports/:id with a new id', [200, 403, 403, 404, 401], putNewReport);
testEachCaller('PUT /tbm-reports/:id', [200, 403, 403, 404, 401], async (client, team) =>
  client.put(await createReportUrl(team), { status: 'submitted' }),
);
testEachCaller(
  'PUT /tbm-reports/:id/confirmation',
  [200, 200, 403, 404, 401],
  async (client, team) => confirmReport(client, await createTestReport(team)),
);
testEachCaller('DELETE /tbm-reports/:id', [204, 403, 403, 404, 401], async (client, team) =>
  client.delete(await createReportUrl(team)),
);

test('the recent scope has drafts and the last 14 days, and history has the rest', async () => {
  const team = await createTestTeam();
  const oldDraft = await createTestReport(team, { date: '2026-01-05' });
  const oldReport = await createTestReport(team, { date: '2026-02-22', status: 'submitted' });
  const recentReport = await createTestReport(team, { date: '2026-02-23', status: 'submitted' });

  assert.deepEqual(await listItems(team.member, '/tbm-reports?scope=recent'), [
    recentReport,
    oldDraft,
  ]);
  assert.deepEqual(await listItems(team.member, '/tbm-reports?scope=history'), [oldReport]);
});

test('a personal project has no TBM reports', async () => {
  const { user, project } = await createTestWorker();

  const response = await putNewReport(user, { project, leader: user, member: user });

  assertError(response, 422, 'team_project_required');
});

test('an attendee who was never a member is rejected', async () => {
  const { leader, outsider, url } = await createTeamWithReport();

  assertError(await leader.put(url, { attendeeIds: [outsider.id] }), 422, 'member_required');
});

test('a report with 31 hazards returns 422', async () => {
  const { leader, url } = await createTeamWithReport();

  assertFieldError(await leader.put(url, { hazards: Array(31).fill('감전') }), 'hazards');
});

test('a draft without a summary cannot be submitted', async () => {
  const { leader, url } = await createTeamWithReport({ summary: '' });

  assertFieldError(await leader.put(url, { status: 'submitted' }), 'summary');
});

for (const changes of [
  { date: '2026-03-08' },
  { summary: '해체' },
  { hazards: [] },
  { measures: '' },
  { attendeeIds: [] },
  { status: 'draft' },
]) {
  test(`a submitted report rejects a change of ${Object.keys(changes)}`, async () => {
    const { leader, url } = await createTeamWithReport({ status: 'submitted' });

    assertError(await leader.put(url, changes), 422, 'report_submitted');
  });
}

test('a submitted report cannot be deleted', async () => {
  const { leader, url } = await createTeamWithReport({ status: 'submitted' });

  assertError(await leader.delete(url), 422, 'report_submitted');
});

test('repeating an identical submission succeeds and keeps submittedAt', async () => {
  const { leader, report, url } = await createTeamWithReport({ status: 'submitted' });
  timeSource.set('2026-03-10T09:00:00Z');

  assert.deepEqual((await leader.put(url, report)).json(), report);
});

test('an attendee can confirm a submitted report, for themselves only', async () => {
  const { leader, member, report, url } = await createTeamWithReport({ status: 'submitted' });

  await confirmReport(member, report);

  assert.deepEqual((await leader.get(url)).json().attendees, [
    { userId: leader.id, name: '박정식', trade: '철근', confirmedAt: null },
    { userId: member.id, name: '이만수', trade: '철근', confirmedAt: NOW },
  ]);
});

test('a repeated confirmation keeps the first time', async () => {
  const { member, report } = await createTeamWithReport();
  const firstResponse = await confirmReport(member, report);
  timeSource.set('2026-03-10T09:00:00Z');

  assert.deepEqual((await confirmReport(member, report)).json(), firstResponse.json());
});

test('a confirmation stores the time of an offline tap', async () => {
  const { member, url } = await createTeamWithReport();
  const confirmedAt = '2026-03-09T09:05:00.000Z';
  timeSource.set('2026-03-10T09:00:00Z');

  await member.put(`${url}/confirmation`, { revision: 1, confirmedAt });

  assert.equal((await member.get(url)).json().attendees[1].confirmedAt, confirmedAt);
});

test('a member who is not an attendee cannot confirm', async () => {
  const { member, report } = await createTeamWithReport({ attendeeIds: [] });

  assertError(await confirmReport(member, report), 403, 'forbidden');
});

for (const changes of [{ summary: '해체' }, { hazards: ['감전'] }, { measures: '전원 차단' }]) {
  test(`a change of ${Object.keys(changes)} starts a revision without confirmations`, async () => {
    const { leader, member, report, url } = await createTeamWithReport();
    await confirmReport(member, report);

    await leader.put(url, changes);

    assert.deepEqual((await leader.get(url)).json(), { ...report, ...changes, revision: 2 });
  });
}

test("submitting with another date and attendee list keeps an attendee's confirmation", async () => {
  const { leader, member, report, url } = await createTeamWithReport();
  await confirmReport(member, report);

  await leader.put(url, {
    ...report,
    date: '2026-03-08',
    attendeeIds: [member.id],
    status: 'submitted',
  });

  const { revision, attendeeIds, confirmedIds } = (await leader.get(url)).json();
  assert.deepEqual([revision, attendeeIds, confirmedIds], [1, [member.id], [member.id]]);
});

test('a confirmation of an older revision is rejected', async () => {
  const { leader, member, report, url } = await createTeamWithReport();
  await leader.put(url, { hazards: ['감전'] });

  assertError(await confirmReport(member, report), 422, 'report_revision_outdated');
});

test('a confirmation that races with an edit never counts for the new revision', async () => {
  const { leader, member, report, url } = await createTeamWithReport();

  await Promise.all([leader.put(url, { hazards: ['감전'] }), confirmReport(member, report)]);

  assert.deepEqual((await leader.get(url)).json().confirmedIds, []);
});

test('a confirmation publishes tbm.updated to the project', async () => {
  const { member, report } = await createTeamWithReport();

  const [message] = await collectChannelMessages(() => confirmReport(member, report));

  assert.deepEqual(message.event, {
    type: 'tbm.updated',
    projectId: report.projectId,
    id: report.id,
  });
});

test('a draft without a hazard sends no push message', async () => {
  const { member } = await createTeamWithReport({ hazards: [] });

  assert.deepEqual(await deliverPushMessages(member), []);
});

test('successive saves of a draft send an attendee one push message', async () => {
  const { leader, member, report, url } = await createTeamWithReport();

  for (const summary of ['해', '해체', '해체 작업']) await leader.put(url, { summary });

  const messageUrls = (await deliverPushMessages(member)).map((message) => message.url);
  assert.deepEqual(messageUrls, [`/tbm/${report.id}`]);
});

test('an attendee whose confirmation is cleared gets one more push message', async () => {
  const { leader, member, report, url } = await createTeamWithReport();
  await confirmReport(member, report);

  for (const summary of ['해', '해체']) await leader.put(url, { summary });

  assert.equal((await deliverPushMessages(member)).length, 2);
});
