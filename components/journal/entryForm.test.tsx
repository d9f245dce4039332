import { fireEvent, screen } from '@testing-library/react-native';

import { loadEntryDrafts } from '@/store/journal/entryDrafts';
import { getPhotoFile } from '@/store/photos/photoFiles';
import { buildExpense } from '@/test/factories/expense';
import { buildAttendance, buildEntry } from '@/test/factories/journal';
import { buildPhoto } from '@/test/factories/photo';
import { buildProject } from '@/test/factories/project';
import { TEST_USER_ID } from '@/test/factories/user';
import { startFakeApi } from '@/test/fakeApi/FakeApi';
import { enterText, pickDateTime, pressSelectBox } from '@/test/formActions';
import { pressButton } from '@/test/pressButton';
import { renderApp } from '@/test/renderApp';
import { TEST_JPEG } from '@/test/testJpeg';
import { waitUntil } from '@/test/waitUntil';

const project = buildProject();
const projectId = project.id;
const attendance = buildAttendance({ projectId });
const photoId = crypto.randomUUID();
const entry = buildEntry({ projectId, attendanceId: attendance.id, photoIds: [photoId] });
const otherEntry = buildEntry({ projectId, date: '2026-03-05' });
const expense = buildExpense({ projectId });

async function openForm({ date = entry.date, expenses = [expense] } = {}) {
  const backend = await startFakeApi({
    projects: [project],
    attendances: [attendance],
    journalEntries: [entry, otherEntry],
    photos: [buildPhoto({ id: photoId, projectId, entryId: entry.id })],
    expenses,
  });
  const phone = await renderApp({ backend, path: `/entry?projectId=${projectId}&date=${date}` });
  await screen.findByLabelText('Notes');
  return phone;
}

async function submitForm(phone, buttonName = 'Save') {
  await pressButton(buttonName);
  await screen.findByRole('tab', { name: 'Journal' });
  await phone.runSync();
}

async function addGalleryPhoto(expectedLabel) {
  await pressButton('Gallery');
  await screen.findByText(expectedLabel);
  await screen.findByRole('button', { name: 'Save', busy: false });
}

async function pressGalleryAndHold(phone, methodName) {
  const heldMethod = jest.spyOn(phone.deviceServices.photos, methodName);
  heldMethod.mockReturnValueOnce(new Promise(() => undefined));
  await pressButton('Gallery');
  await waitUntil(() => heldMethod.mock.calls.length > 0);
}

async function restartApp(phone, path = '/') {
  // An ended process runs no unmount effect.
  phone.deviceServices.keyValueStore.stopWritesAfter(0);
  await phone.restart();
  await renderApp({ phone, path });
}

function listServerRecords(phone, tableName) {
  return phone.backend.account.getTable(tableName).list();
}

describe('expenses', () => {
  test('saves the category, amount and memo offline', async () => {
    const phone = await openForm({ expenses: [] });
    phone.setOnline(false);
    await pressButton('Add expense');
    await enterText('Amount', '₩3,200');
    await enterText('Memo', ' 버스 ');
    await pressSelectBox('Category');
    await fireEvent(screen.getAllByLabelText('Category').at(-1), 'valueChange', 'transport');
    await pressButton('OK');

    await submitForm(phone);
    phone.setOnline(true);
    await phone.runSync();

    expect(listServerRecords(phone, 'expenses')).toMatchObject([
      { entryId: entry.id, category: 'transport', amountKrw: 3200, memo: '버스' },
    ]);
  });

  test('sends only the changed field of an expense', async () => {
    const phone = await openForm();
    await enterText('Amount', '9000');

    await submitForm(phone);

    const bodies = phone.network.findRequests('PUT', '*').map(({ body }) => body);
    expect(bodies).toEqual([{ amountKrw: 9000 }]);
  });

  test('deletes a removed expense', async () => {
    const phone = await openForm();
    await pressButton('Remove expense 1');

    await submitForm(phone);

    expect(listServerRecords(phone, 'expenses')).toEqual([]);
  });

  test('requires an amount', async () => {
    await openForm();
    await pressButton('Add expense');

    await pressButton('Save');

    expect(await screen.findByText('This is required.')).toBeOnTheScreen();
  });

  test('offers no 31st expense', async () => {
    await openForm({ expenses: Array.from({ length: 30 }, () => buildExpense({ projectId })) });

    expect(screen.getByText('An entry holds up to 30 expenses.')).toBeOnTheScreen();
    expect(screen.queryByText('Add expense')).toBeNull();
  });
});

describe('date change', () => {
  test("moves the entry and applies the form's other edits to the new date", async () => {
    const phone = await openForm();
    await enterText('Notes', '3층 배근');
    await enterText('Amount', '9000');
    await pickDateTime('Date', '2026-02-27');

    await submitForm(phone);

    expect(listServerRecords(phone, 'journalEntries')).toMatchObject([
      otherEntry,
      { date: '2026-02-27', notes: '3층 배근', photoIds: [photoId] },
    ]);
    expect(listServerRecords(phone, 'expenses')).toMatchObject([
      { date: '2026-02-27', amountKrw: 9000 },
    ]);
  });

  test('queues nothing and asks for a connection offline', async () => {
    const phone = await openForm();
    phone.setOnline(false);
    await enterText('Notes', '3층 배근');
    await pickDateTime('Date', '2026-02-27');

    await pressButton('Save');

    await screen.findByText(/Check your signal/);
    expect(phone.getState().queue.items).toEqual([]);
  });

  test('succeeds on a second Save after a lost response', async () => {
    const phone = await openForm();
    await pickDateTime('Date', '2026-02-27');
    phone.network.dropResponses('POST', '/journal-entries/:id/move');
    await pressButton('Save');
    await screen.findByText(/Check your signal/);

    await submitForm(phone);

    expect(screen.getByText('Fri, Feb 27')).toBeOnTheScreen();
  });

  test('refuses a date that has an entry', async () => {
    await openForm();

    await pickDateTime('Date', otherEntry.date);

    await screen.findByText(/That date already has an entry/);
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('waits for an unsent photo', async () => {
    const phone = await openForm();
    phone.setOnline(false);
    await addGalleryPhoto('Photos 2/10');
    await submitForm(phone);
    await pressButton(/Mar 6/);

    await pickDateTime('Date', '2026-02-27');

    await screen.findByText(/once this entry's photos are sent/);
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });
});

describe('deletion', () => {
  test('deletes an edited entry with its attendance, expense and photo', async () => {
    const phone = await openForm();
    await enterText('Notes', '3층 배근');
    await pressButton('Delete entry');

    await submitForm(phone, 'Delete');

    const tableNames = ['journalEntries', 'attendances', 'expenses', 'photos'];
    expect(tableNames.flatMap((tableName) => listServerRecords(phone, tableName))).toEqual([
      otherEntry,
    ]);
  });

  test('keeps an expense that another phone added after the form opened', async () => {
    const phone = await openForm();
    const addedExpense = buildExpense({ projectId });
    phone.backend.account.seed({ expenses: [addedExpense] });
    await phone.runSync();
    await pressButton('Delete entry');

    await submitForm(phone, 'Delete');

    expect(listServerRecords(phone, 'expenses')).toEqual([addedExpense]);
  });
});

describe('unfinished form', () => {
  test('reopens with its note after the process is ended in the gallery', async () => {
    const phone = await openForm({ date: '2026-03-09' });
    await enterText('Notes', '3층 배근');
    await pressGalleryAndHold(phone, 'pickFromGallery');

    await restartApp(phone);

    expect(await screen.findByDisplayValue('3층 배근')).toBeOnTheScreen();
  });

  test("reopens without edits to receive the gallery's selection", async () => {
    const phone = await openForm({ date: '2026-03-09' });
    await pressGalleryAndHold(phone, 'pickFromGallery');
    phone.deviceServices.photos.pendingSelection = [TEST_JPEG];

    await restartApp(phone);

    expect(await screen.findByText('Photos 1/10')).toBeOnTheScreen();
  });

  test('asks before leaving while a photo is being imported', async () => {
    const phone = await openForm();
    await enterText('Notes', '3층 배근');
    await pressGalleryAndHold(phone, 'resizePhoto');

    await pressButton('Back');

    expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
  });

  test('uploads the photos picked before and during the restart', async () => {
    const phone = await openForm({ date: '2026-03-09' });
    await addGalleryPhoto('Photos 1/10');
    phone.deviceServices.photos.pendingSelection = [TEST_JPEG];
    await restartApp(phone);
    await screen.findByText('Photos 2/10');
    await screen.findByRole('button', { name: 'Save', busy: false });

    await submitForm(phone);

    await waitUntil(() => listServerRecords(phone, 'photos').length === 3);
    expect(listServerRecords(phone, 'journalEntries').at(-1).photoIds).toHaveLength(2);
  });

  test("keeps another phone's changes to the fields that the user did not edit", async () => {
    const phone = await openForm();
    await enterText('Memo', '함바');
    phone.backend.account.seed({
      journalEntries: [{ ...entry, notes: '야간' }],
      expenses: [{ ...expense, amountKrw: 9000 }],
    });
    await phone.runSync();
    await restartApp(phone);
    await screen.findByDisplayValue('함바');

    await submitForm(phone);

    const bodies = phone.network.findRequests('PUT', '*').map(({ body }) => body);
    expect(bodies).toEqual([{ memo: '함바' }]);
  });

  test('has no draft after Save', async () => {
    const phone = await openForm();
    await enterText('Notes', '3층 배근');

    await submitForm(phone);

    expect(await phone.dispatch(loadEntryDrafts())).toEqual([]);
  });

  test('loses its draft and picked files when it is discarded after a restart', async () => {
    const phone = await openForm({ date: '2026-03-09' });
    await addGalleryPhoto('Photos 1/10');
    const [{ values }] = await phone.dispatch(loadEntryDrafts());
    await restartApp(phone);
    await screen.findByText('Photos 1/10');

    await pressButton('Back');
    await pressButton('Leave');

    const pickedFile = getPhotoFile(TEST_USER_ID, values.photoIds[0]);
    await waitUntil(() => !phone.deviceServices.fileStore.hasFile(pickedFile));
    expect(await phone.dispatch(loadEntryDrafts())).toEqual([]);
  });

  test('has no draft after its project is deleted', async () => {
    const phone = await openForm();
    await enterText('Notes', '3층 배근');

    phone.backend.account.getTable('projects').delete(projectId);
    await phone.runSync();

    expect(await phone.dispatch(loadEntryDrafts())).toEqual([]);
  });

  test("reopens only after the user leaves a link's screen", async () => {
    const phone = await openForm();
    await enterText('Notes', '3층 배근');
    await restartApp(phone, `/project/${projectId}`);
    await screen.findByRole('tab', { name: 'Journal' });

    await pressButton('Back');

    expect(await screen.findByDisplayValue('3층 배근')).toBeOnTheScreen();
  });
});
