import { compact } from 'es-toolkit';

import { clockIn } from '@/store/attendance/attendanceThunks';
import { createAttendanceRow, getManualWorkUnits } from '@/store/journal/dayEdit';
import { selectDayRecords } from '@/store/journal/journalSelectors';
import { saveEntry } from '@/store/journal/journalThunks';
import { saveDay } from '@/store/journal/saveDay';
import { saveProject } from '@/store/projects/projectThunks';
import { selectPendingItems } from '@/store/sync/syncSelectors';
import { createTestPhone } from '@/test/createTestPhone';
import { buildAttendance, buildEntry } from '@/test/factories/journal';
import { buildProject } from '@/test/factories/project';
import { startFakeApi } from '@/test/fakeApi/FakeApi';

const LOGGED_DATE = '2026-03-06';
const TODAY = '2026-03-09';
const project = buildProject();
const projectId = project.id;
const attendance = buildAttendance({ projectId, clockInAt: '2026-03-05T22:00:42.000Z' });
const storedRow = createAttendanceRow(attendance);

function buildRow(startTime, endTime) {
  return { id: crypto.randomUUID(), startTime, endTime, isConfirmed: false };
}

async function createOfflinePhone({ attendanceFields, entryFields, projectFields } = {}) {
  const backend = await startFakeApi({
    projects: [{ ...project, ...projectFields }],
    attendances: [{ ...attendance, ...attendanceFields }],
    journalEntries: [
      buildEntry({
        projectId,
        workUnitsSource: 'suggested',
        attendanceId: attendance.id,
        ...entryFields,
      }),
    ],
  });
  const phone = await createTestPhone({ backend });
  phone.setOnline(false);
  return phone;
}

function getDay(phone, date) {
  return selectDayRecords(phone.getState(), projectId, date);
}

function editDay(phone, date, changes, original = getDay(phone, date)) {
  const displayedValues = {
    attendances: compact(original.attendances.map(createAttendanceRow)),
    workUnits: getManualWorkUnits(original.entry),
    wageKrw: original.entry?.wageKrw ?? project.defaultWageKrw,
    expenses: original.expenses,
    photoIds: [],
    notes: original.entry?.notes ?? '',
  };
  return phone.dispatch(
    saveDay({ ...original, photoIds: [] }, { projectId, date, ...displayedValues, ...changes }),
  );
}

function listQueuedTypes(phone) {
  return selectPendingItems(phone.getState()).map((item) => item.mutations.map(({ type }) => type));
}

test('queues times and notes as one item', async () => {
  const phone = await createOfflinePhone();

  await editDay(phone, TODAY, { attendances: [buildRow('07:00', '17:00')], notes: '3층 배근' });

  expect(listQueuedTypes(phone)).toEqual([['saveAttendance', 'saveEntry']]);
});

test('queues nothing for an unchanged day', async () => {
  const phone = await createOfflinePhone({ entryFields: { workUnitsSource: 'manual' } });

  await editDay(phone, LOGGED_DATE, {});

  expect(listQueuedTypes(phone)).toEqual([]);
});

test('leaves untouched tapped times as they are', async () => {
  const phone = await createOfflinePhone();

  await editDay(phone, LOGGED_DATE, { notes: '3층 배근' });

  expect(getDay(phone, LOGGED_DATE).attendances).toEqual([attendance]);
});

test('keeps a field that changed after the form opened', async () => {
  const phone = await createOfflinePhone();
  const original = getDay(phone, LOGGED_DATE);
  await phone.dispatch(saveEntry({ projectId, date: LOGGED_DATE }, { wageKrw: 200_000 }));

  await editDay(phone, LOGGED_DATE, { notes: '3층 배근' }, original);

  expect(getDay(phone, LOGGED_DATE).entry).toMatchObject({ wageKrw: 200_000, notes: '3층 배근' });
});

test('recomputes suggested units from edited times', async () => {
  const phone = await createOfflinePhone();

  await editDay(phone, LOGGED_DATE, { attendances: [{ ...storedRow, endTime: '19:00' }] });

  expect(getDay(phone, LOGGED_DATE).entry).toMatchObject({
    workUnits: 1.5,
    workUnitsSource: 'suggested',
  });
});

test('stores an end time before the start time on the next day', async () => {
  const phone = await createOfflinePhone();

  await editDay(phone, '2026-01-31', { attendances: [buildRow('20:00', '05:00')] });

  expect(getDay(phone, '2026-01-31').attendances).toMatchObject([
    { clockInAt: '2026-01-31T11:00:00.000Z', clockOutAt: '2026-01-31T20:00:00.000Z' },
  ]);
});

test.each([
  ['keeps', false],
  ['clears', true],
])('%s the auto-close flag when isConfirmed is %s', async (_effect, isConfirmed) => {
  const phone = await createOfflinePhone({ attendanceFields: { autoClosed: true } });

  await editDay(phone, LOGGED_DATE, { attendances: [{ ...storedRow, isConfirmed }], notes: '비' });

  expect(getDay(phone, LOGGED_DATE).attendances[0].autoClosed).toBe(!isConfirmed);
});

test("keeps the entry's wage when its only attendance is replaced", async () => {
  const phone = await createOfflinePhone({ entryFields: { wageKrw: 150_000 } });

  await editDay(phone, LOGGED_DATE, { attendances: [buildRow('08:00', '18:00')] });

  expect(getDay(phone, LOGGED_DATE)).toMatchObject({
    entry: { wageKrw: 150_000 },
    attendances: [{ source: 'manual' }],
  });
});

test('stores a new entry without times as a full day', async () => {
  const phone = await createOfflinePhone();

  await editDay(phone, TODAY, {});

  expect(getDay(phone, TODAY).entry).toMatchObject({ workUnits: 1, workUnitsSource: 'manual' });
});

test('keeps the units suggested for a note written while clocked in', async () => {
  const phone = await createOfflinePhone();
  await phone.dispatch(clockIn(projectId));

  await editDay(phone, TODAY, { notes: '3층 배근' });

  expect(getDay(phone, TODAY)).toMatchObject({
    entry: { workUnitsSource: 'suggested' },
    attendances: [{ clockOutAt: null }],
  });
});

test('keeps the wage of a queued entry when the default wage changes', async () => {
  const phone = await createOfflinePhone();
  await editDay(phone, TODAY, {});

  await phone.dispatch(saveProject(projectId, { defaultWageKrw: 250_000 }));

  expect(getDay(phone, TODAY).entry.wageKrw).toBe(180_000);
});

test('rejects a date after the project was archived', async () => {
  const phone = await createOfflinePhone({
    projectFields: { status: 'archived', archivedAt: '2026-03-07T00:00:00.000Z' },
  });

  await expect(editDay(phone, TODAY, {})).rejects.toMatchObject({ code: 'project_archived' });
});

test('deletes a replaced expense before it creates the replacement', async () => {
  const phone = await createOfflinePhone();
  const fields = { category: 'meals', amountKrw: 12_000, memo: '' };
  await editDay(phone, LOGGED_DATE, { expenses: [{ id: crypto.randomUUID(), ...fields }] });

  await editDay(phone, LOGGED_DATE, { expenses: [{ id: crypto.randomUUID(), ...fields }] });

  expect(listQueuedTypes(phone).at(-1)).toEqual(['deleteExpense', 'saveExpense']);
});
