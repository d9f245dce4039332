import assert from 'node:assert/strict';
import { test } from 'node:test';

import { MAX_FAILED_LOOKUPS_PER_HOUR, MAX_MEMBERS_PER_PROJECT } from '@harupum/domain/limits';
import { range } from 'es-toolkit';

import { assertError, countConcurrentStatuses } from '../../../test/server/assertions.ts';
import { collectChannelMessages } from '../../../test/server/channelMessages.ts';
import {
  createTestCompany,
  createTestTeam,
  createTestWorker,
  context,
  database,
  generateEmailAddress,
  logLines,
  NOW,
  signedOut,
  timeSource,
} from '../../../test/server/fixtures.ts';
import { listItems } from '../../../test/server/journal.ts';
import {
  createTestInvite,
  findMembership,
  getMembershipUrl,
  joinTeam,
} from '../../../test/server/team.ts';
import { users } from '../account/table.ts';
import { memberships } from '../memberships/table.ts';
import { invites } from './table.ts';

const UNKNOWN_CODE = 'ABCD2345';
const ONE_HOUR_LATER = '2026-03-09T10:00:00.000Z';
const SEVEN_DAYS_LATER = '2026-03-16T09:00:00.000Z';

async function createTeamWithInvite() {
  const team = await createTestTeam();
  const invitesUrl = `/invites?projectId=${team.project.id}`;
  return { ...team, invitesUrl, invite: await createTestInvite(team) };
}

async function insertMembers({ project, leader }, memberCount) {
  const userRows = range(memberCount).map(() => ({
    ...leader.user,
    id: crypto.randomUUID(),
    email: generateEmailAddress(),
  }));
  await database.insert(users).values(userRows);
  const fields = { projectId: project.id, role: 'member', joinedAt: NOW };
  await database.insert(memberships).values(userRows.map(({ id }) => ({ ...fields, userId: id })));
}

test('POST /invites returns a code and a link that are valid for 7 days', async () => {
  const { invite } = await createTeamWithInvite();

  assert.match(invite.code, /^[2-9A-HJ-NP-Z]{8}$/);
  assert.equal(invite.url, `${context.publicUrl}/join/${invite.code}`);
  assert.equal(invite.expiresAt, SEVEN_DAYS_LATER);
});

test('POST /invites refuses a personal project', async () => {
  const { user, project } = await createTestWorker();

  const response = await user.post('/invites', { projectId: project.id });

  assertError(response, 422, 'team_project_required');
});

test('an invite code is not stored in plain text', async () => {
  const { invite } = await createTeamWithInvite();

  const rows = await database.select().from(invites);

  assert.equal(JSON.stringify(rows).includes(invite.code), false);
});

test('an invite code is not logged', async () => {
  const { invite, outsider } = await createTeamWithInvite();

  await outsider.get(`/invites/${invite.code}`);
  await signedOut.get(`/join/${invite.code}`);

  assert.equal(logLines.join('').includes(invite.code), false);
});

test('GET /invites/:code returns the preview and no site or wage', async () => {
  const { invite, outsider, project } = await createTeamWithInvite();
  await createTestCompany({ project });

  const response = await outsider.get(`/invites/${invite.code.toLowerCase()}`);

  assert.deepEqual(response.json(), {
    projectId: project.id,
    projectName: '한빛아파트',
    leaderName: '박정식',
    memberCount: 2,
    companyName: '한빛건설',
    expiresAt: SEVEN_DAYS_LATER,
    isMember: false,
  });
});

test('POST /memberships accepts a pasted link', async () => {
  const { invite, leader, outsider } = await createTeamWithInvite();

  await outsider.post('/memberships', { inviteCode: invite.url });

  const expectedFields = { role: 'member', joinedAt: NOW, leftAt: null };
  assert.partialDeepStrictEqual(await findMembership(leader, outsider), expectedFields);
});

test('POST /memberships publishes member.joined to the project', async () => {
  const { invite, outsider } = await createTeamWithInvite();
  const { projectId } = invite;

  const messages = await collectChannelMessages(() => joinTeam(outsider, invite));

  const event = { type: 'member.joined', projectId, id: outsider.id };
  assert.deepEqual(messages, [{ kind: 'event', audience: { projectId }, event }]);
});

test('joining twice counts one use', async () => {
  const { invite, invitesUrl, leader, outsider } = await createTeamWithInvite();

  const statusCounts = await countConcurrentStatuses(2, () => joinTeam(outsider, invite));

  assert.deepEqual(statusCounts, { 200: 2 });
  assert.partialDeepStrictEqual(await listItems(leader, invitesUrl), [{ usedCount: 1 }]);
});

test('a leader who uses their own invite stays the leader', async () => {
  const { invite, leader } = await createTeamWithInvite();
  timeSource.set(ONE_HOUR_LATER);

  const response = await joinTeam(leader, invite);

  assert.partialDeepStrictEqual(response.json(), { role: 'leader', joinedAt: NOW });
});

const REFUSALS = [
  ['expiry', 422, 'invite_expired', () => timeSource.set(SEVEN_DAYS_LATER)],
  [
    'revocation',
    404,
    'invite_not_found',
    ({ leader, invite }) => leader.delete(`/invites/${invite.code}`),
  ],
  [
    'revocation of all invites',
    404,
    'invite_not_found',
    ({ leader, invitesUrl }) => leader.delete(invitesUrl),
  ],
  [
    'archiving',
    422,
    'project_archived',
    ({ leader, project }) => leader.put(`/projects/${project.id}`, { status: 'archived' }),
  ],
];

for (const [cause, expectedStatus, expectedCode, invalidateInvite] of REFUSALS) {
  test(`an invite gives ${expectedCode} after ${cause}`, async () => {
    const team = await createTeamWithInvite();
    const { invite, outsider } = team;

    await invalidateInvite(team);

    assertError(await outsider.get(`/invites/${invite.code}`), expectedStatus, expectedCode);
    assertError(await joinTeam(outsider, invite), expectedStatus, expectedCode);
  });
}

test('GET /invites omits an expired invite', async () => {
  const { invitesUrl, leader } = await createTeamWithInvite();

  timeSource.set(SEVEN_DAYS_LATER);

  assert.deepEqual(await listItems(leader, invitesUrl), []);
});

test('a member who left can rejoin with an earlier invite', async () => {
  const { invite, member, project } = await createTeamWithInvite();
  await member.delete(getMembershipUrl(project, member));

  const response = await joinTeam(member, invite);

  assert.equal(response.json().leftAt, null);
});

test('a removed member cannot rejoin with an earlier invite', async () => {
  const { invite, leader, member, project } = await createTeamWithInvite();
  await leader.delete(getMembershipUrl(project, member));

  assertError(await joinTeam(member, invite), 422, 'invite_predates_removal');
});

test('a removed member can rejoin with a later invite', async () => {
  const team = await createTestTeam();
  await team.leader.delete(getMembershipUrl(team.project, team.member));
  timeSource.set(ONE_HOUR_LATER);

  const response = await joinTeam(team.member, await createTestInvite(team));

  assert.partialDeepStrictEqual(response.json(), { joinedAt: ONE_HOUR_LATER, leftAt: null });
});

test('concurrent joins do not exceed the member limit', async () => {
  const team = await createTeamWithInvite();
  // With the leader and the member, the team is one short of the limit.
  await insertMembers(team, MAX_MEMBERS_PER_PROJECT - 3);
  const callers = [team.outsider, team.formerMember];

  const counts = await countConcurrentStatuses(2, (index) => joinTeam(callers[index], team.invite));

  assert.deepEqual(counts, { 200: 1, 422: 1 });
});

const UNKNOWN_CODE_REQUESTS = [
  ['GET /invites/:code', 404, (client) => client.get(`/invites/${UNKNOWN_CODE}`)],
  ['DELETE /invites/:code', 204, (client) => client.delete(`/invites/${UNKNOWN_CODE}`)],
  ['POST /memberships', 404, (client) => joinTeam(client, { code: UNKNOWN_CODE })],
];

for (const [route, expectedStatus, sendRequest] of UNKNOWN_CODE_REQUESTS) {
  test(`${route} returns 429 after 30 unknown codes`, async () => {
    const { user } = await createTestWorker();

    const requestCount = MAX_FAILED_LOOKUPS_PER_HOUR + 1;
    const statusCounts = await countConcurrentStatuses(requestCount, () => sendRequest(user));

    assert.deepEqual(statusCounts, { [expectedStatus]: MAX_FAILED_LOOKUPS_PER_HOUR, 429: 1 });
  });
}

test('GET /join/:code displays the code and links to the app without a token', async () => {
  const { body } = await signedOut.get('/join/abcd2345');

  assert.match(body, /초대 코드 <strong>ABCD-2345</);
  assert.match(body, /href="harupum:\/\/join\/ABCD2345"/);
});

test('GET /join/:code returns a 404 page that does not repeat a malformed code', async () => {
  const response = await signedOut.get(`/join/${encodeURIComponent('<b>ABCD')}`);

  assert.equal(response.statusCode, 404);
  assert.match(response.body, /초대 링크가 올바르지 않아요/);
  assert.doesNotMatch(response.body, /ABCD/);
});
