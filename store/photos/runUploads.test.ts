import { getPhotoFilePath } from '@harupum/domain/photo';

import { selectDayRecords } from '@/store/journal/journalSelectors';
import { saveEntry } from '@/store/journal/journalThunks';
import { createPhotoWrites, queueEntryPhotos } from '@/store/photos/entryPhotos';
import { discardPickedPhotos, importPhoto } from '@/store/photos/photoFiles';
import { createDeletePhotoMutations } from '@/store/photos/photoMutations';
import {
  selectEntryPhotoIds,
  selectFailedUploads,
  selectUnsentPhotoCount,
  selectUpload,
} from '@/store/photos/photoSelectors';
import { retryUpload } from '@/store/photos/photoThunks';
import { runUploads } from '@/store/photos/runUploads';
import { removeProject } from '@/store/projects/projectThunks';
import { signOut } from '@/store/session/sessionThunks';
import { enqueueMutations } from '@/store/sync/queueThunks';
import { selectPendingCount } from '@/store/sync/syncSelectors';
import { createTestPhone } from '@/test/createTestPhone';
import { buildProject } from '@/test/factories/project';
import { startFakeApi } from '@/test/fakeApi/FakeApi';
import { TEST_JPEG } from '@/test/testJpeg';
import { waitUntil } from '@/test/waitUntil';

const project = buildProject();
const day = { projectId: project.id, date: '2026-03-09' };
let api;
let phone;

beforeEach(async () => {
  api = await startFakeApi({ projects: [project] });
  phone = await createTestPhone({ backend: api });
});

function pickPhoto() {
  return phone.dispatch(importPhoto(phone.deviceServices.disk.createCacheFile(TEST_JPEG)));
}

async function savePhotos(photoIds) {
  const edit = { ...day, wageKrw: 180_000, photoIds };
  await phone.dispatch(enqueueMutations(createPhotoWrites(phone.getState(), [], edit)));
  await phone.dispatch(queueEntryPhotos(edit));
  await phone.runSync();
}

async function attachPhoto() {
  const id = await pickPhoto();
  await savePhotos([id]);
  return id;
}

async function syncAndUpload() {
  await phone.runSync();
  await phone.dispatch(runUploads());
}

function listUploadRequests() {
  return phone.network.findRequests('POST', '/photos');
}

/** Starts a run whose request is held. The returned function completes the run. */
async function startHeldUpload() {
  const releaseRequests = phone.network.holdRequests('POST', '/photos');
  const run = phone.dispatch(runUploads());
  await waitUntil(() => listUploadRequests().length > 0);
  return async () => {
    releaseRequests();
    await run;
  };
}

function listServerPhotoIds() {
  return api.account
    .getTable('journalEntries')
    .list()
    .flatMap(({ photoIds }) => photoIds);
}

function listStoredFiles() {
  return [...phone.deviceServices.disk.contentsByUri.keys()].filter((uri) =>
    uri.includes('/photos/'),
  );
}

test('uploads a photo attached offline after a cache purge and a restart', async () => {
  phone.setOnline(false);
  const id = await attachPhoto();
  phone.deviceServices.disk.purgeCache();
  await phone.restart();

  phone.setOnline(true);
  await syncAndUpload();

  expect(listServerPhotoIds()).toEqual([id]);
});

test('uploads photos in the order of the form', async () => {
  const ids = [await pickPhoto(), await pickPhoto(), await pickPhoto()].reverse();
  await savePhotos(ids);

  await syncAndUpload();

  expect(listServerPhotoIds()).toEqual(ids);
});

test('moves an uploaded photo from the file store to the image cache', async () => {
  const id = await attachPhoto();

  await syncAndUpload();

  expect(listStoredFiles()).toEqual([]);
  expect(phone.deviceServices.photos.cachedImagesByKey.get(getPhotoFilePath(id))).toEqual(
    TEST_JPEG,
  );
});

test.each([
  ['pending', 503, 'service_unavailable'],
  ['rejected', 422, 'project_archived'],
])('waits while the entry is %s', async (_state, status, code) => {
  phone.network.respondWith('PUT', '/journal-entries/:id', status, { code, message: code });
  await attachPhoto();

  await syncAndUpload();

  expect(listUploadRequests()).toEqual([]);
});

test('sends a mutation while an upload is in progress', async () => {
  await attachPhoto();
  await startHeldUpload();

  await phone.dispatch(saveEntry(day, { workUnits: 1.5 }));
  await phone.runSync();

  expect(selectPendingCount(phone.getState())).toBe(0);
});

test.each([
  ['a lost response', (network) => network.dropResponses('POST', '/photos')],
  ['a captive portal', (network) => network.serveCaptivePortal()],
  [
    'status 500',
    (network) =>
      network.respondWith('POST', '/photos', 500, { code: 'internal_error', message: '' }),
  ],
])('keeps a photo pending after %s', async (_fault, addFault) => {
  const id = await attachPhoto();
  addFault(phone.network);

  await syncAndUpload();

  expect(selectUpload(phone.getState(), id).uploadState).toBe('pending');
});

test.each([0, 1, 2, 3])(
  'ends with one photo when the app is ended after %i storage writes of a run',
  async (writeCount) => {
    const id = await attachPhoto();
    const { keyValueStore } = phone.deviceServices;
    const writes = [jest.spyOn(keyValueStore, 'setItem'), jest.spyOn(keyValueStore, 'removeItems')];
    keyValueStore.stopWritesAfter(writeCount);
    void phone.dispatch(runUploads());
    await waitUntil(() => writes.flatMap(({ mock }) => mock.calls).length > writeCount);

    await phone.restart();
    await syncAndUpload();

    expect(selectDayRecords(phone.getState(), project.id, day.date).entry.photoIds).toEqual([id]);
    expect(selectUpload(phone.getState(), id)).toBeUndefined();
    expect(listStoredFiles()).toEqual([]);
  },
);

test("does not upload a photo with the next user's token", async () => {
  await savePhotos([await pickPhoto(), await pickPhoto()]);
  const ownerToken = phone.getState().session.token;
  const completeRun = await startHeldUpload();

  await phone.signIn({ identifier: 'other@example.com' });
  await completeRun();
  await syncAndUpload();

  expect(listUploadRequests().map(({ token }) => token)).toEqual([ownerToken]);
});

test('resumes after the owner signs in again', async () => {
  const id = await attachPhoto();
  api.accountsByToken.clear();
  await phone.dispatch(runUploads());

  await phone.signIn();
  await syncAndUpload();

  expect(listServerPhotoIds()).toEqual([id]);
});

test('stores nothing when an upload completes after sign-out', async () => {
  const id = await attachPhoto();
  const completeRun = await startHeldUpload();

  await phone.dispatch(signOut());
  await completeRun();

  expect([...phone.deviceServices.keyValueStore.items.keys()].join()).not.toContain(id);
  expect(phone.deviceServices.photos.cachedImagesByKey.size).toBe(0);
});

test("marks a photo as failed after a reverse proxy's 413 page", async () => {
  await attachPhoto();
  phone.network.respondWith('POST', '/photos', 413, '<html></html>');

  await syncAndUpload();

  expect(selectFailedUploads(phone.getState())).toMatchObject([
    { failure: { code: 'photo_too_large' } },
  ]);
});

test('continues with the next photo when a file is missing', async () => {
  const ids = [await pickPhoto(), await pickPhoto()];
  await savePhotos(ids);
  phone.deviceServices.disk.contentsByUri.delete(listStoredFiles()[0]);

  await syncAndUpload();

  expect(listServerPhotoIds()).toEqual([ids[1]]);
});

test('retryUpload re-creates an entry that another phone deleted', async () => {
  const id = await attachPhoto();
  api.account.getTable('journalEntries').deleteWhere(() => true);
  await syncAndUpload();

  await phone.dispatch(retryUpload(selectFailedUploads(phone.getState())[0]));
  await syncAndUpload();

  expect(listServerPhotoIds()).toEqual([id]);
});

test('a photo deleted during its upload stays deleted', async () => {
  const id = await attachPhoto();
  const completeRun = await startHeldUpload();

  await phone.dispatch(enqueueMutations(createDeletePhotoMutations([id], day)));
  await phone.runSync();
  await completeRun();

  expect(selectEntryPhotoIds(phone.getState(), project.id, day.date)).toEqual([]);
  expect(listStoredFiles()).toEqual([]);
});

test("deletes a deleted project's unsent photos", async () => {
  await attachPhoto();

  await phone.dispatch(removeProject(project.id));
  await phone.runSync();

  expect(selectUnsentPhotoCount(phone.getState())).toBe(0);
  expect(listStoredFiles()).toEqual([]);
});

test('discardPickedPhotos keeps the file of a queued photo', async () => {
  const ids = [await attachPhoto(), await pickPhoto()];

  await phone.dispatch(discardPickedPhotos(ids));

  expect(listStoredFiles()).toEqual([expect.stringContaining(ids[0])]);
});
