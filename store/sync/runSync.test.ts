import { createEmptyEntry } from '@harupum/domain/journalEntry';
import { MS_PER_HOUR } from '@harupum/domain/time';

import { selectOpenAttendance } from '@/store/attendance/attendanceSelectors';
import { clockIn, clockOut } from '@/store/attendance/attendanceThunks';
import { selectDayRecords } from '@/store/journal/journalSelectors';
import { saveEntry } from '@/store/journal/journalThunks';
import { StorageError } from '@/store/storage/JsonStorage';
import { discardFailedItem, retryFailedItem } from '@/store/sync/queueThunks';
import { selectFailedItems, selectPendingCount } from '@/store/sync/syncSelectors';
import { createTestPhone } from '@/test/createTestPhone';
import { buildProject } from '@/test/factories/project';
import { startFakeApi } from '@/test/fakeApi/FakeApi';
import { waitUntil } from '@/test/waitUntil';

const project = buildProject();
const dayKey = { projectId: project.id, date: '2026-03-06' };
const rejection = { code: 'project_archived', message: 'The project is archived' };

let api;
let phone;

beforeEach(async () => {
  api = await startFakeApi({ projects: [project] });
  phone = await createTestPhone({ backend: api });
});

function getEntry() {
  return selectDayRecords(phone.getState(), project.id, dayKey.date).entry;
}

async function saveAndSync(changes = { workUnits: 1 }) {
  await phone.dispatch(saveEntry(dayKey, changes));
  await phone.runSync();
}

async function createFailedItem() {
  const removeFault = phone.network.respondWith('PUT', '/journal-entries/:id', 422, rejection);
  await saveAndSync();
  removeFault();
  return selectFailedItems(phone.getState())[0];
}

test('an offline write is visible after a restart', async () => {
  phone.setOnline(false);
  await saveAndSync({ workUnits: 1.5 });

  await phone.restart();

  expect(getEntry().payKrw).toBe(270_000);
});

test('a write that cannot be stored rejects and is not displayed', async () => {
  phone.deviceServices.keyValueStore.failWrites();

  await expect(saveAndSync()).rejects.toThrow(StorageError);

  expect(getEntry()).toBeUndefined();
});

test('items are sent in the order of their writes', async () => {
  phone.setOnline(false);
  await Promise.all(['1', '2', '3'].map((notes) => saveAndSync({ notes })));
  phone.setOnline(true);

  await phone.runSync();

  const requests = phone.network.findRequests('PUT', '/journal-entries/:id');
  const sentNotes = requests.filter(({ status }) => status === 200).map(({ body }) => body.notes);
  expect(sentNotes).toEqual(['1', '2', '3']);
});

test('a sync removes sent items from storage', async () => {
  await saveAndSync();

  const keys = await phone.deviceServices.keyValueStore.getAllKeys();
  expect(keys.filter((key) => key.includes(':queue:'))).toEqual([]);
});

test.each([408, 429, 500, 503])('an item stays pending after a %i response', async (status) => {
  phone.network.respondWith('PUT', '*', status, { code: 'service_unavailable', message: 'Retry' });

  await saveAndSync();

  expect(selectPendingCount(phone.getState())).toBe(1);
});

test('an item stays pending after a 200 response from a captive portal', async () => {
  phone.network.serveCaptivePortal();

  await saveAndSync();

  expect(selectPendingCount(phone.getState())).toBe(1);
});

test('an item stays pending after a 403 response without an API error body', async () => {
  phone.network.respondWith('PUT', '*', 403, { error: 'Blocked by proxy' });

  await saveAndSync();

  expect(selectPendingCount(phone.getState())).toBe(1);
});

test('a clock-in whose response was lost is stored once', async () => {
  const removeFault = phone.network.dropResponses('PUT', '*');
  await phone.dispatch(clockIn(project.id));
  await phone.runSync();
  removeFault();

  await phone.runSync();

  expect(api.account.getTable('attendances').list()).toHaveLength(1);
  expect(selectPendingCount(phone.getState())).toBe(0);
});

test('a 422 response fails its item with the reason and the next item is sent', async () => {
  phone.network.respondWith('PUT', '/journal-entries/:id', 422, rejection);
  phone.setOnline(false);
  await saveAndSync();
  await phone.dispatch(clockIn(project.id));
  phone.setOnline(true);

  await phone.runSync();

  expect(selectFailedItems(phone.getState())).toMatchObject([{ failure: rejection }]);
  expect(api.account.getTable('attendances').list()).toHaveLength(1);
});

test('a failed item is listed after a restart', async () => {
  const failedItem = await createFailedItem();

  await phone.restart();

  expect(selectFailedItems(phone.getState())).toEqual([failedItem]);
});

test('retryFailedItem sends the item again', async () => {
  await phone.dispatch(retryFailedItem(await createFailedItem()));
  await phone.runSync();

  expect(api.account.getTable('journalEntries').list()).toHaveLength(1);
});

test('discardFailedItem removes the item from storage', async () => {
  await phone.dispatch(discardFailedItem(await createFailedItem()));

  await phone.restart();

  expect(selectFailedItems(phone.getState())).toEqual([]);
});

test('a successful write removes the failed items of the same attendance', async () => {
  await phone.dispatch(clockIn(project.id));
  await phone.runSync();
  phone.timeSource.advance(8 * MS_PER_HOUR);
  const attendance = selectOpenAttendance(phone.getState());
  const removeFault = phone.network.respondWith('PUT', '*', 422, rejection);
  await phone.dispatch(clockOut(attendance));
  await waitUntil(() => selectFailedItems(phone.getState()).length === 1);
  removeFault();

  await phone.dispatch(clockOut(attendance));
  await phone.runSync();

  expect(selectFailedItems(phone.getState())).toEqual([]);
});

test('a sent item stays visible while the pull fails', async () => {
  phone.network.dropResponses('GET', '/sync');
  await saveAndSync({ notes: '거푸집 해체' });

  await phone.restart();

  expect(getEntry().notes).toBe('거푸집 해체');
});

test('a sent item is not sent again after a restart', async () => {
  phone.network.dropResponses('GET', '/sync');
  await saveAndSync();

  await phone.restart();
  await phone.runSync();

  expect(phone.network.findRequests('PUT', '*')).toHaveLength(1);
});

test('a pull does not overwrite an edit that was made while it ran', async () => {
  const releaseResponses = phone.network.holdResponses('GET', '/sync');
  await phone.dispatch(saveEntry(dayKey, { workUnits: 1 }));
  await waitUntil(() => selectPendingCount(phone.getState()) === 0);
  phone.network.respondWith('PUT', '*', 503, { code: 'service_unavailable', message: 'Retry' });
  await phone.dispatch(saveEntry(dayKey, { workUnits: 2 }));

  releaseResponses();
  await phone.runSync();

  expect(getEntry().workUnits).toBe(2);
});

/** Serves a page with an entry and `hasMore`, and calls `onNextPage` when the phone asks for more. */
async function pullFirstPage(onNextPage) {
  const entry = createEmptyEntry({ ...dayKey, userId: phone.getState().session.userId }, 180_000);
  const changes = { attendances: [], journalEntries: [entry], expenses: [], payments: [] };
  const page = { ...changes, deletedIds: [], cursor: '1000', hasMore: true };
  const removeFault = phone.network.respondWith('GET', '/sync', 200, page);
  const sync = phone.runSync();
  await waitUntil(() => phone.network.requests.some(({ query }) => query.cursor === page.cursor));
  onNextPage(removeFault);
  await sync;
}

test('a pull of several pages displays the records of the first', async () => {
  await pullFirstPage((removeFault) => removeFault());

  expect(getEntry()).toBeDefined();
});

test('a pull that ends before its last page displays none of its records', async () => {
  await pullFirstPage(() => phone.setOnline(false));

  expect(getEntry()).toBeUndefined();
});

test('concurrent runSync calls share one run', async () => {
  const initialCount = phone.network.findRequests('GET', '/sync').length;

  await Promise.all([phone.runSync(), phone.runSync(), phone.runSync()]);

  expect(phone.network.findRequests('GET', '/sync')).toHaveLength(initialCount + 1);
});
