import assert from 'node:assert/strict';
import { test } from 'node:test';

import { MAX_MEMBERS_PER_PROJECT } from '@harupum/domain/limits';
import { range } from 'es-toolkit';

import { signInUser } from '../../../dev/api/signInUser.ts';
import { assertError, countConcurrentStatuses } from '../../../test/server/assertions.ts';
import { collectChannelMessages } from '../../../test/server/channelMessages.ts';
import { database, generateEmailAddress, NOW, server } from '../../../test/server/fixtures.ts';
import { listItems } from '../../../test/server/journal.ts';
import { createRecruitingTeam, createTeamWithApplicant } from '../../../test/server/listings.ts';
import { deliverPushMessages, registerTestPushToken } from '../../../test/server/push.ts';
import { findMembership, getMembershipUrl } from '../../../test/server/team.ts';
import { users } from '../account/table.ts';
import { memberships } from '../memberships/table.ts';
import { APPLICATION_PAGE_SIZE } from './queries.ts';
import { applications } from './table.ts';

function postApplication(client, listing) {
  return client.post('/applications', { listingId: listing.id });
}

function insertUsers(userCount) {
  const fields = { language: 'ko', notificationSettings: {}, createdAt: NOW };
  const rows = range(userCount).map(() => ({ ...fields, email: generateEmailAddress() }));
  return database.insert(users).values(rows).returning();
}

test("the leader sees an applicant's name, trade and phone number", async () => {
  const { leader, listing } = await createRecruitingTeam();
  const applicant = await signInUser(server, '010-1234-5678', { name: '서민호', trade: '비계' });

  const { id } = (await postApplication(applicant, listing)).json();

  assert.deepEqual(await listItems(leader, '/applications'), [
    {
      id,
      listingId: listing.id,
      applicantId: applicant.id,
      status: 'sent',
      createdAt: NOW,
      applicantName: '서민호',
      applicantTrade: '비계',
      applicantContact: '+821012345678',
      listing,
    },
  ]);
});

for (const caller of ['member', 'formerMember', 'outsider']) {
  test(`GET /applications hides an application from ${caller}`, async () => {
    const team = await createTeamWithApplicant();

    assert.deepEqual(await listItems(team[caller], '/applications'), []);
  });
}

test('an applicant does not see another application to the same listing', async () => {
  const { applicant, application, outsider, listing } = await createTeamWithApplicant();

  await postApplication(outsider, listing);

  assert.deepEqual(await listItems(applicant, '/applications'), [application]);
});

test('received applications pass to the next leader', async () => {
  const { leader, member, project } = await createTeamWithApplicant();

  await leader.patch(getMembershipUrl(project, member), { role: 'leader' });

  assert.equal((await listItems(leader, '/applications')).length, 0);
  assert.equal((await listItems(member, '/applications')).length, 1);
});

for (const query of ['scope=own', 'status=declined']) {
  test(`GET /applications?${query} omits a received application that is sent`, async () => {
    const { leader } = await createTeamWithApplicant();

    assert.deepEqual(await listItems(leader, `/applications?${query}`), []);
  });
}

test('GET /applications continues on a second page', async () => {
  const { leader, listing } = await createRecruitingTeam();
  const applicants = await insertUsers(APPLICATION_PAGE_SIZE + 1);
  await database
    .insert(applications)
    .values(
      applicants.map(({ id }) => ({ listingId: listing.id, applicantId: id, createdAt: NOW })),
    );
  const { items, nextCursor } = (await leader.get('/applications')).json();

  items.push(...(await listItems(leader, `/applications?cursor=${nextCursor}`)));

  assert.deepEqual(
    items.map(({ applicantId }) => applicantId).sort(),
    applicants.map(({ id }) => id).sort(),
  );
});

test('concurrent repeats of an application are stored once', async () => {
  const { leader, outsider, listing } = await createRecruitingTeam();

  const statuses = await countConcurrentStatuses(4, () => postApplication(outsider, listing));

  assert.deepEqual(statuses, { 200: 4 });
  assert.equal((await listItems(leader, '/applications')).length, 1);
});

test('concurrent repeats of an application send one push message', async () => {
  const { leader, outsider, listing } = await createRecruitingTeam();
  await registerTestPushToken(leader);

  await countConcurrentStatuses(4, () => postApplication(outsider, listing));

  assert.equal((await deliverPushMessages(leader)).length, 1);
});

test('only the applicant and the leader get the realtime event', async () => {
  const { leader, outsider, listing } = await createRecruitingTeam();

  const messages = await collectChannelMessages(() => postApplication(outsider, listing));

  assert.deepEqual(
    messages.map(({ audience }) => audience),
    [{ userId: outsider.id }, { userId: leader.id }],
  );
});

test('applying to a closed listing returns listing_closed', async () => {
  const { outsider, listing } = await createRecruitingTeam({ open: false });

  assertError(await postApplication(outsider, listing), 422, 'listing_closed');
});

test('applying to an archived project returns listing_closed', async () => {
  const { leader, outsider, project, listing } = await createRecruitingTeam();
  await leader.put(`/projects/${project.id}`, { status: 'archived' });

  assertError(await postApplication(outsider, listing), 422, 'listing_closed');
});

test("applying to one's own team returns already_member", async () => {
  const { member, listing } = await createRecruitingTeam();

  assertError(await postApplication(member, listing), 422, 'already_member');
});

test('applying again leaves a declined application declined', async () => {
  const { leader, applicant, listing, applicationUrl } = await createTeamWithApplicant();
  await leader.patch(applicationUrl, { status: 'declined' });

  assert.equal((await postApplication(applicant, listing)).json().status, 'declined');
});

for (const [status, otherStatus, expectedRole] of [
  ['accepted', 'declined', 'member'],
  ['declined', 'accepted', undefined],
]) {
  test(`an applicant who is ${status} has role ${expectedRole}`, async () => {
    const { leader, applicant, applicationUrl } = await createTeamWithApplicant();

    await leader.patch(applicationUrl, { status });

    assert.equal((await findMembership(leader, applicant))?.role, expectedRole);
  });

  test(`an applicant who is ${status} twice gets one push message`, async () => {
    const { leader, applicant, applicationUrl } = await createTeamWithApplicant();
    await registerTestPushToken(applicant);

    const statuses = await countConcurrentStatuses(2, () =>
      leader.patch(applicationUrl, { status }),
    );

    assert.deepEqual(statuses, { 200: 2 });
    assert.deepEqual(
      (await deliverPushMessages(applicant)).map(({ url }) => url),
      ['/applications'],
    );
  });

  test(`the leader no longer sees the contact of an applicant who is ${status}`, async () => {
    const { leader, applicationUrl } = await createTeamWithApplicant();

    await leader.patch(applicationUrl, { status });

    assert.partialDeepStrictEqual(await listItems(leader, '/applications'), [
      { status, applicantContact: null },
    ]);
  });

  test(`an application that is ${status} cannot be ${otherStatus}`, async () => {
    const { leader, applicationUrl } = await createTeamWithApplicant();
    await leader.patch(applicationUrl, { status });

    const response = await leader.patch(applicationUrl, { status: otherStatus });

    assertError(response, 422, 'application_decided');
  });

  test(`an application that is ${status} cannot be withdrawn`, async () => {
    const { leader, applicant, applicationUrl } = await createTeamWithApplicant();
    await leader.patch(applicationUrl, { status });

    assertError(await applicant.delete(applicationUrl), 422, 'application_decided');
  });
}

test('an application stays sent when the team is full', async () => {
  const { leader, applicant, project, applicationUrl } = await createTeamWithApplicant();
  const newMembers = await insertUsers(MAX_MEMBERS_PER_PROJECT - 2);
  await database.insert(memberships).values(
    newMembers.map(({ id }) => ({
      projectId: project.id,
      userId: id,
      role: 'member',
      joinedAt: NOW,
    })),
  );

  const response = await leader.patch(applicationUrl, { status: 'accepted' });

  assertError(response, 422, 'member_limit_reached');
  assert.partialDeepStrictEqual(await listItems(applicant, '/applications'), [{ status: 'sent' }]);
});

test("joining with an invite accepts only that user's application to that team", async () => {
  const { leader, applicant, application, outsider, project, listing } =
    await createTeamWithApplicant();
  await postApplication(outsider, listing);
  await postApplication(applicant, (await createRecruitingTeam()).listing);
  const { code } = (await leader.post('/invites', { projectId: project.id })).json();

  await applicant.post('/memberships', { inviteCode: code });

  for (const user of [leader, applicant]) {
    const accepted = await listItems(user, '/applications?status=accepted');
    assert.deepEqual(
      accepted.map(({ id }) => id),
      [application.id],
    );
  }
});

async function createTeamWithRemovedApplicant() {
  const team = await createTeamWithApplicant();
  await team.leader.patch(team.applicationUrl, { status: 'accepted' });
  await team.leader.delete(getMembershipUrl(team.project, team.applicant));
  return team;
}

test('repeating an acceptance does not readmit a removed member', async () => {
  const { leader, applicant, applicationUrl } = await createTeamWithRemovedApplicant();

  await leader.patch(applicationUrl, { status: 'accepted' });

  assert.equal((await findMembership(leader, applicant)).leftAt, NOW);
});

test('an accepted applicant who is no longer a member can apply again', async () => {
  const { applicant, application, listing } = await createTeamWithRemovedApplicant();

  assert.deepEqual((await postApplication(applicant, listing)).json(), application);
});

test('withdrawing an application is idempotent', async () => {
  const { leader, applicant, applicationUrl } = await createTeamWithApplicant();

  const statuses = await countConcurrentStatuses(2, () => applicant.delete(applicationUrl));

  assert.deepEqual(statuses, { 204: 2 });
  assert.deepEqual(await listItems(leader, '/applications'), []);
});

test('only one of a concurrent acceptance and withdrawal succeeds', async () => {
  const { leader, applicant, applicationUrl } = await createTeamWithApplicant();

  const responses = await Promise.all([
    leader.patch(applicationUrl, { status: 'accepted' }),
    applicant.delete(applicationUrl),
  ]);

  assert.match(responses.map(({ statusCode }) => statusCode).join(), /^(200,422|404,204)$/);
});
