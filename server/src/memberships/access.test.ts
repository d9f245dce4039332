import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createAttendanceTimes } from '@harupum/domain/attendance';
import { createTimestamp } from '@harupum/domain/time';

import { createTestTeam, NOW, timeSource, TODAY } from '../../../test/server/fixtures.ts';
import { createTestAttendance, listItems } from '../../../test/server/journal.ts';
import {
  createTestInvite,
  findMembership,
  getMembershipUrl,
  joinTeam,
} from '../../../test/server/team.ts';

const CALLERS = ['leader', 'member', 'formerMember', 'outsider', 'signedOut'];

/** `expectedStatuses` is in the order of `CALLERS`. */
const ROUTES = [
  {
    name: 'POST /invites',
    expectedStatuses: [200, 403, 403, 404, 401],
    sendRequest: (client, { project }) => client.post('/invites', { projectId: project.id }),
  },
  {
    name: 'GET /invites',
    expectedStatuses: [200, 403, 403, 404, 401],
    sendRequest: (client, { project }) => client.get(`/invites?projectId=${project.id}`),
  },
  {
    name: 'DELETE /invites',
    expectedStatuses: [204, 403, 403, 404, 401],
    sendRequest: (client, { project }) => client.delete(`/invites?projectId=${project.id}`),
  },
  {
    name: 'GET /invites/:code',
    expectedStatuses: [200, 200, 200, 200, 401],
    sendRequest: (client, { invite }) => client.get(`/invites/${invite.code}`),
  },
  {
    name: 'DELETE /invites/:code',
    expectedStatuses: [204, 403, 403, 404, 401],
    sendRequest: (client, { invite }) => client.delete(`/invites/${invite.code}`),
  },
  {
    name: 'GET /memberships',
    expectedStatuses: [200, 200, 403, 404, 401],
    sendRequest: (client, { project }) => client.get(`/memberships?projectId=${project.id}`),
  },
  {
    name: 'POST /memberships',
    expectedStatuses: [200, 200, 200, 200, 401],
    sendRequest: (client, { invite }) => joinTeam(client, invite),
  },
  {
    name: "PATCH of the member's membership",
    expectedStatuses: [200, 403, 403, 404, 401],
    sendRequest: (client, { project, member }) =>
      client.patch(getMembershipUrl(project, member), { role: 'leader' }),
  },
  {
    name: "DELETE of the member's membership",
    expectedStatuses: [204, 204, 403, 404, 401],
    sendRequest: (client, { project, member }) => client.delete(getMembershipUrl(project, member)),
  },
  {
    name: "DELETE of the leader's membership",
    expectedStatuses: [422, 403, 403, 404, 401],
    sendRequest: (client, { project, leader }) => client.delete(getMembershipUrl(project, leader)),
  },
  {
    name: "DELETE of the former member's membership",
    expectedStatuses: [204, 403, 204, 404, 401],
    sendRequest: (client, { project, formerMember }) =>
      client.delete(getMembershipUrl(project, formerMember)),
  },
];

for (const { name, expectedStatuses, sendRequest } of ROUTES) {
  for (const [index, caller] of CALLERS.entries()) {
    test(`${name} returns ${expectedStatuses[index]} for ${caller}`, async () => {
      const team = await createTestTeam();
      const invite = await createTestInvite(team);

      const response = await sendRequest(team[caller], { ...team, invite });

      assert.equal(response.statusCode, expectedStatuses[index]);
    });
  }
}

async function createTeamWithAttendance(times) {
  const team = await createTestTeam({ siteLat: 37.5, siteLng: 127 });
  const worker = { user: team.member, project: team.project };
  await createTestAttendance(worker, { ...times, inLat: 37.5, inLng: 127 });
  return team;
}

test("the leader sees a member's times, and no coordinates, wage or contact", async () => {
  const times = createAttendanceTimes(TODAY, '07:00', '17:00');
  const { leader, member, project } = await createTeamWithAttendance(times);

  assert.deepEqual(await findMembership(leader, member), {
    projectId: project.id,
    userId: member.id,
    name: '이만수',
    trade: '철근',
    role: 'member',
    joinedAt: NOW,
    leftAt: null,
    latestAttendance: { ...times, insideFence: true, autoClosed: false },
  });
});

test("a member sees a teammate's name, trade and role, and no attendance", async () => {
  const { leader, member, project } = await createTestTeam();
  await createTestAttendance({ user: leader, project });

  const expectedFields = { name: '박정식', trade: '철근', role: 'leader', latestAttendance: null };
  assert.partialDeepStrictEqual(await findMembership(member, leader), expectedFields);
});

test("the leader does not see a member's attendance on another project", async () => {
  const { member } = await createTeamWithAttendance({});
  const otherTeam = await createTestTeam();
  await joinTeam(member, await createTestInvite(otherTeam));

  assert.equal((await findMembership(otherTeam.leader, member)).latestAttendance, null);
});

test("latestAttendance omits yesterday's closed attendance", async () => {
  const times = createAttendanceTimes('2026-03-08', '07:00', '17:00');
  const { leader, member } = await createTeamWithAttendance(times);

  assert.equal((await findMembership(leader, member)).latestAttendance, null);
});

test('latestAttendance keeps an open night shift after midnight', async () => {
  const times = { clockInAt: createTimestamp(TODAY, '18:00'), clockOutAt: null };
  const { leader, member } = await createTeamWithAttendance(times);

  timeSource.set('2026-03-10T02:00:00+09:00');

  assert.partialDeepStrictEqual((await findMembership(leader, member)).latestAttendance, times);
});

test('latestAttendance prefers the open attendance to a closed one', async () => {
  const times = { clockInAt: createTimestamp(TODAY, '17:00'), clockOutAt: null };
  const { leader, member, project } = await createTeamWithAttendance(times);

  await createTestAttendance({ user: member, project });

  assert.partialDeepStrictEqual((await findMembership(leader, member)).latestAttendance, times);
});

test('GET /memberships lists nothing for a former member', async () => {
  const { formerMember } = await createTestTeam();

  assert.deepEqual(await listItems(formerMember, '/memberships'), []);
});
