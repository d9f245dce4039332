import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { eq, sql } from 'drizzle-orm';
import { filterAsync } from 'es-toolkit';

import { requireSuccess } from '../../../dev/api/ApiClient.ts';
import { assertError } from '../../../test/server/assertions.ts';
import { collectChannelMessages } from '../../../test/server/channelMessages.ts';
import {
  addTestMember,
  context,
  createTestCompany,
  createTestProject,
  createTestTeam,
  createTestWorker,
  database,
  NOW,
  signedOut,
} from '../../../test/server/fixtures.ts';
import {
  createTestAttendance,
  createTestEntry,
  insertTestExpense,
  insertTestPayment,
  insertTestPhoto,
  pullChanges,
} from '../../../test/server/journal.ts';
import { countStoredFiles } from '../../../test/server/photos.ts';
import {
  createTestInvite,
  findProject,
  getMembershipUrl,
  insertAssignedTask,
  insertAttendedReport,
} from '../../../test/server/team.ts';
import { applications } from '../applications/table.ts';
import { findToken } from '../auth/queries.ts';
import { documents } from '../documents/table.ts';
import { listings } from '../listings/table.ts';
import { paySettings } from '../paySettings/table.ts';
import { photos } from '../photos/table.ts';
import { projects } from '../projects/table.ts';
import { pushTokens } from '../pushTokens/table.ts';
import { hashSecret } from '../secrets.ts';
import { tbmAttendees } from '../tbmReports/table.ts';

/** Reads the tables from the catalog, so that a table added later is searched too. */
async function findTablesContaining(...values) {
  const { rows } = await database.execute(
    sql`select tablename from pg_tables where schemaname = 'public'`,
  );
  const patterns = sql.param(values.map((value) => `%${value}%`));
  return filterAsync(
    rows.map(({ tablename }) => tablename),
    async (tableName) => {
      const { rowCount } = await database.execute(
        sql`select from ${sql.identifier(tableName)} as stored where stored::text like any(${patterns})`,
      );
      return rowCount > 0;
    },
  );
}

async function createOwnRecords(worker) {
  await createTestAttendance(worker);
  const entry = await createTestEntry(worker, { notes: '타설' });
  await insertTestExpense(entry);
  await insertTestPhoto(worker, entry);
  await insertTestPayment(worker);
  await insertAssignedTask(worker, 'done');
  await database
    .insert(paySettings)
    .values({ userId: worker.user.id, projectId: worker.project.id });
}

async function insertPayslip({ user, project }) {
  const company = await createTestCompany({ project });
  const ids = { id: randomUUID(), companyId: company.id, projectId: project.id, userId: user.id };
  const fileKey = randomUUID();
  await context.fileStorage.write(fileKey, Buffer.from('payslip'));
  await database
    .insert(documents)
    .values({ ...ids, type: 'payslip', period: '2026-02', fileKey, issuedAt: NOW });
}

async function insertListing(project) {
  const id = randomUUID();
  const terms = { trade: 'rebar', region: 'seoul', payMinKrw: 0, payMaxKrw: 0, workDays: [1] };
  await database
    .insert(listings)
    .values({ ...terms, id, projectId: project.id, description: '', open: true, publishedAt: NOW });
  return id;
}

/** Returns a leader with a row in every table that can refer to a user. */
async function createUserWithEveryRecord() {
  const team = await createTestTeam();
  const worker = { user: team.leader, project: team.project };
  const { user } = worker;
  await createOwnRecords(worker);
  await createOwnRecords({ user, project: await createTestProject(user) });
  await createTestInvite(team);
  await insertPayslip(worker);
  await insertAttendedReport(worker, 'submitted');

  const { project: formerProject } = await createTestWorker({ type: 'team' });
  await addTestMember(formerProject, user, { leftAt: NOW });
  await createOwnRecords({ user, project: formerProject });
  const listingId = await insertListing(formerProject);
  await database.insert(applications).values({ listingId, applicantId: user.id, createdAt: NOW });

  const { tokenId } = await findToken(database, user.token);
  await database.insert(pushTokens).values({ tokenId, platform: 'ios', pushToken: user.id });
  await requireSuccess(signedOut.post('/auth/request', { identifier: user.identifier }));
  return user;
}

test('DELETE /account leaves no row or file of the user', async () => {
  const expectedFileCount = await countStoredFiles();
  const user = await createUserWithEveryRecord();

  await user.delete('/account');

  const { id, identifier } = user;
  assert.deepEqual(await findTablesContaining(id, identifier, hashSecret(identifier)), []);
  assert.equal(await countStoredFiles(), expectedFileCount);
});

test('DELETE /projects/:id leaves only the tombstones of a personal project', async () => {
  const expectedFileCount = await countStoredFiles();
  const worker = await createTestWorker();
  await createOwnRecords(worker);
  await insertTestPhoto(worker);

  await worker.user.delete(`/projects/${worker.project.id}`);

  assert.deepEqual(await findTablesContaining(worker.project.id), ['tombstones']);
  assert.equal(await countStoredFiles(), expectedFileCount);
});

test('DELETE /account signs the device out', async () => {
  const { user } = await createTestWorker();

  const messages = await collectChannelMessages(() => user.delete('/account'));

  assert.partialDeepStrictEqual(messages, [{ kind: 'signOut', userId: user.id }]);
  assertError(await user.get('/account'), 401, 'unauthorized');
});

test('DELETE /account returns 401 without a token', async () => {
  assertError(await signedOut.delete('/account'), 401, 'unauthorized');
});

test('DELETE /account keeps a feed photo and its files, without an uploader', async () => {
  const { member, project } = await createTestTeam();
  const photo = await insertTestPhoto({ user: member, project });
  const expectedFileCount = await countStoredFiles();

  await member.delete('/account');

  const rows = await database.select().from(photos).where(eq(photos.id, photo.id));
  assert.partialDeepStrictEqual(rows, [{ ...photo, uploaderId: null }]);
  assert.equal(await countStoredFiles(), expectedFileCount);
});

for (const [effect, status, expectedAttendees] of [
  ['anonymizes', 'submitted', [{ userId: null, confirmedAt: NOW }]],
  ['removes', 'draft', []],
]) {
  test(`DELETE /account ${effect} the attendee of a ${status} TBM report`, async () => {
    const { member, project } = await createTestTeam();
    const reportId = await insertAttendedReport({ user: member, project }, status);

    await member.delete('/account');

    const attendees = await database
      .select({ userId: tbmAttendees.userId, confirmedAt: tbmAttendees.confirmedAt })
      .from(tbmAttendees)
      .where(eq(tbmAttendees.reportId, reportId));
    assert.deepEqual(attendees, expectedAttendees);
  });
}

test('DELETE /account passes a team to its longest-standing member', async () => {
  const { leader, outsider: seniorMember, project } = await createTestTeam();
  await addTestMember(project, seniorMember, { joinedAt: '2026-01-05T00:00:00Z' });

  await leader.delete('/account');

  const expectedFields = { role: 'leader', ownerId: seniorMember.id, status: 'active' };
  assert.partialDeepStrictEqual(await findProject(seniorMember, project), expectedFields);
});

test('DELETE /account deletes a team that has no other member', async () => {
  const { user, project } = await createTestWorker({ type: 'team' });
  await insertListing(project);

  await user.delete('/account');

  assert.deepEqual(await findTablesContaining(project.id), []);
});

test('DELETE /account archives a linked team that has no other member', async () => {
  const { user, project } = await createTestWorker({ type: 'team' });
  await createTestCompany({ project });
  await insertListing(project);

  await user.delete('/account');

  const rows = await database.select().from(projects).where(eq(projects.id, project.id));
  assert.partialDeepStrictEqual(rows, [{ status: 'archived', archivedAt: NOW, ownerId: null }]);
  assert.deepEqual(await findTablesContaining(project.id), ['projects']);
});

test("the last leader's DELETE /account does not change a former member's journal", async () => {
  const { leader, member, project } = await createTestTeam();
  await createOwnRecords({ user: member, project });
  await member.delete(getMembershipUrl(project, member));
  const expectedChanges = await pullChanges(member);
  const expectedFileCount = await countStoredFiles();

  await requireSuccess(leader.delete('/account'));

  assert.deepEqual(await pullChanges(member), expectedChanges);
  assert.equal(await countStoredFiles(), expectedFileCount);
});

test('a team is deleted when all its members delete their accounts concurrently', async () => {
  const { leader, member, formerMember, project } = await createTestTeam();

  await Promise.all([leader, member, formerMember].map((user) => user.delete('/account')));

  assert.deepEqual(await findTablesContaining(project.id), []);
});
