import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { eq } from 'drizzle-orm';

import { assertError, countConcurrentStatuses } from '../../../test/server/assertions.ts';
import {
  context,
  createTestCompany,
  createTestTeam,
  createTestWorker,
  database,
  NOW,
  TODAY,
} from '../../../test/server/fixtures.ts';
import {
  createTestAttendance,
  createTestEntry,
  insertTestExpense,
  insertTestPayment,
  insertTestPhoto,
  listItems,
  pullChanges,
} from '../../../test/server/journal.ts';
import { photos } from '../photos/table.ts';
import { tasks } from '../tasks/table.ts';
import { projects } from './table.ts';

async function createJournalRecords(worker) {
  const attendance = await createTestAttendance(worker);
  const entry = await createTestEntry(worker);
  const photo = await insertTestPhoto(worker, entry);
  const ids = [
    attendance.id,
    entry.id,
    photo.id,
    await insertTestExpense(entry),
    await insertTestPayment(worker),
  ];
  return { photo, ids };
}

test("DELETE /projects/:id removes a personal project's row", async () => {
  const { user, project } = await createTestWorker();
  await createJournalRecords({ user, project });

  await user.delete(`/projects/${project.id}`);

  assert.equal(await database.$count(projects, eq(projects.id, project.id)), 0);
});

test('DELETE /projects/:id leaves a tombstone for every record', async () => {
  const { user, project } = await createTestWorker();
  const { ids } = await createJournalRecords({ user, project });

  await user.delete(`/projects/${project.id}`);

  const page = await pullChanges(user);
  assert.deepEqual(new Set(page.deletedIds), new Set([...ids, project.id]));
  assert.deepEqual(
    [...page.attendances, ...page.journalEntries, ...page.expenses, ...page.payments],
    [],
  );
});

test("DELETE /projects/:id removes the photos' files", async () => {
  const worker = await createTestWorker();
  const { photo } = await createJournalRecords(worker);

  await worker.user.delete(`/projects/${worker.project.id}`);

  assert.equal(await context.fileStorage.read(photo.fileKey), undefined);
  assert.equal(await context.fileStorage.read(photo.thumbnailFileKey), undefined);
});

test('DELETE /projects/:id makes a later write return 204 and change nothing', async () => {
  const { user, project } = await createTestWorker();
  await user.delete(`/projects/${project.id}`);

  const response = await user.put(`/projects/${project.id}`, project);

  assert.equal(response.statusCode, 204);
  assert.deepEqual(await listItems(user, '/projects'), []);
});

test('DELETE /projects/:id returns 204 when repeated', async () => {
  const { leader, project } = await createTestTeam();

  const statuses = await countConcurrentStatuses(2, () => leader.delete(`/projects/${project.id}`));

  assert.deepEqual(statuses, { 204: 2 });
});

test("DELETE /projects/:id does not change a member's journal", async () => {
  const { leader, member, project } = await createTestTeam();
  const { photo } = await createJournalRecords({ user: member, project });
  const expectedPage = await pullChanges(member);

  await leader.delete(`/projects/${project.id}`);

  assert.deepEqual(await pullChanges(member), expectedPage);
  assert.equal(await database.$count(photos, eq(photos.id, photo.id)), 1);
});

test('DELETE /projects/:id makes each member a former member', async () => {
  const { leader, member, project } = await createTestTeam();

  await leader.delete(`/projects/${project.id}`);

  assert.partialDeepStrictEqual(await listItems(member, '/projects'), [
    { name: project.name, leftAt: NOW },
  ]);
  assert.deepEqual(await listItems(leader, '/projects'), []);
});

test('DELETE /projects/:id removes the team content', async () => {
  const { leader, member, project } = await createTestTeam();
  await insertTestPhoto({ user: member, project });
  await database.insert(tasks).values({
    id: randomUUID(),
    projectId: project.id,
    title: '배근',
    dueDate: TODAY,
    source: 'team',
    createdAt: NOW,
  });

  await leader.delete(`/projects/${project.id}`);

  assert.equal(await database.$count(photos, eq(photos.projectId, project.id)), 0);
  assert.equal(await database.$count(tasks, eq(tasks.projectId, project.id)), 0);
});

for (const verified of [true, false]) {
  test(`DELETE /projects/:id returns 422 when a company with verified=${verified} is linked`, async () => {
    const { leader, project } = await createTestTeam();
    await createTestCompany({ project, verified });

    assertError(await leader.delete(`/projects/${project.id}`), 422, 'project_linked');
  });
}

test('DELETE /projects/:id leaves no tombstone when it is refused', async () => {
  const { member, project } = await createTestTeam();

  await member.delete(`/projects/${project.id}`);

  assert.deepEqual((await pullChanges(member)).deletedIds, []);
});
