// Each scenario starts with a backup of a user who has two projects and no records.
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { selectOpenAttendance } from '@/store/attendance/attendanceSelectors';
import { clockIn, clockOut } from '@/store/attendance/attendanceThunks';
import { deleteDay } from '@/store/journal/deleteDay';
import { saveEntry } from '@/store/journal/journalThunks';
import { saveProject } from '@/store/projects/projectThunks';

import { MS_PER_HOUR } from './JournalModel';
import { backUpUser, readServerJournal, timeSource } from './modelServer';
import { assertConverged, createProject, createScenario, syncPhones } from './scenario';
import { openDay } from './stepContext';

async function createRecoveryScenario() {
  const scenario = await createScenario();
  const [phone, otherPhone] = scenario.phones;
  const dayKey = { projectId: scenario.projects[0].id, date: '2026-03-31' };
  const readJournal = () => readServerJournal(phone.state.session.token);
  return { ...scenario, phone, otherPhone, dayKey, readJournal };
}

function listMutationsForReview(phone) {
  return phone.failedItems
    .filter(({ failure }) => failure.code === 'server_restored')
    .flatMap(({ mutations }) => mutations);
}

test('a phone sends an entry that the restored server lacks', async () => {
  const { phone, dayKey, restoreBackup, readJournal } = await createRecoveryScenario();
  await phone.runAction(saveEntry(dayKey, { workUnits: 1.5, wageKrw: 200_000, notes: '타설' }));
  const expectedEntries = phone.listRecords('journalEntries');
  await restoreBackup();

  await phone.runSync();

  assert.deepEqual((await readJournal()).journalEntries, expectedEntries);
});

test('a phone detects a restore after another phone has written to the restored server', async () => {
  const { phones, phone, otherPhone, dayKey, restoreBackup } = await createRecoveryScenario();
  await phone.runAction(saveEntry(dayKey, { workUnits: 1 }));
  await restoreBackup();
  await otherPhone.runAction(saveEntry({ ...dayKey, date: '2026-03-30' }, { workUnits: 1 }));

  await syncPhones(phones);

  assert.equal((await assertConverged(phones)).journalEntries.length, 2);
});

test('a phone re-creates a lost project that has no records', async () => {
  const { phone, restoreBackup } = await createRecoveryScenario();
  const project = await createProject(phone, 250_000);
  await restoreBackup();

  await phone.runSync();

  assert.partialDeepStrictEqual(phone.state.confirmedRecords.projects, [project]);
});

test("a phone closes the backup's open attendance before it sends a later clock-in", async () => {
  const { userId, phone, dayKey, readJournal } = await createRecoveryScenario();
  await phone.runAction(clockIn(dayKey.projectId));
  const restoreBackup = await backUpUser(userId);
  timeSource.advance(4 * MS_PER_HOUR);
  await phone.runAction(clockOut(selectOpenAttendance(phone.state)));
  await phone.runAction(clockIn(dayKey.projectId));
  await restoreBackup();

  await phone.runSync();

  assert.equal((await readJournal()).attendances.length, 2);
});

test('an unsent clock-in on a lost project fails, and succeeds on a retry', async () => {
  const { phone, restoreBackup, readJournal } = await createRecoveryScenario();
  const project = await createProject(phone, 250_000);
  await restoreBackup();
  await phone.runAction(clockIn(project.id));

  await phone.retryFailedItems();

  assert.equal((await readJournal()).attendances.length, 1);
});

test('a lost deletion is listed for review instead of being repeated', async () => {
  const { userId, phone, dayKey } = await createRecoveryScenario();
  await phone.runAction(saveEntry(dayKey, { workUnits: 1 }));
  const restoreBackup = await backUpUser(userId);
  await phone.runAction(deleteDay(openDay(phone, dayKey)));
  await restoreBackup();

  await phone.runSync();

  assert.partialDeepStrictEqual(listMutationsForReview(phone), [{ type: 'deleteEntry' }]);
  assert.equal(phone.listRecords('journalEntries').length, 1);
});

test('a lost edit is listed for review instead of overwriting a later one', async () => {
  const { phone, otherPhone, dayKey, restoreBackup } = await createRecoveryScenario();
  await phone.runAction(saveEntry(dayKey, { workUnits: 1 }));
  await restoreBackup();
  await otherPhone.runAction(saveEntry(dayKey, { workUnits: 2 }));

  await phone.runSync();

  assert.equal(listMutationsForReview(phone)[0].payload.input.workUnits, 1);
  assert.equal(phone.listRecords('journalEntries')[0].workUnits, 2);
});

test('an entry that was deleted after the restore is not sent again', async () => {
  const { phones, phone, otherPhone, dayKey, restoreBackup } = await createRecoveryScenario();
  await phone.runAction(saveEntry(dayKey, { workUnits: 1 }));
  await otherPhone.runSync();
  await restoreBackup();
  await otherPhone.runSync();
  await otherPhone.runAction(deleteDay(openDay(otherPhone, dayKey)));

  await syncPhones(phones);

  assert.deepEqual((await assertConverged(phones)).journalEntries, []);
});

test("a restore that lost only the phones' cursor lists no later edit for review", async () => {
  const { userId, phones, phone, otherPhone, dayKey } = await createRecoveryScenario();
  phone.network.addFault({ type: 'status503', target: 'pull', skipCount: 0 });
  await phone.runAction(saveEntry(dayKey, { workUnits: 1 }));
  const restoreBackup = await backUpUser(userId);
  await syncPhones(phones);
  await restoreBackup();
  await syncPhones(phones);

  await phone.runAction(saveEntry(dayKey, { workUnits: 2 }));
  await otherPhone.runSync();

  assert.deepEqual(listMutationsForReview(otherPhone), []);
});

test('an interrupted recovery lists a lost project edit once', async () => {
  const { phone, dayKey, restoreBackup } = await createRecoveryScenario();
  await phone.runAction(saveProject(dayKey.projectId, { defaultWageKrw: 200_000 }));
  await restoreBackup();
  phone.keyValueStore.stopWritesAfter(1);
  await phone.runSync();

  await phone.runSync();

  const listedWages = listMutationsForReview(phone).map(
    ({ payload }) => payload.input.defaultWageKrw,
  );
  assert.deepEqual(listedWages, [200_000]);
});
