import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createTestPhone } from '@/test/createTestPhone';
import { buildEntry } from '@/test/factories/journal';
import { buildPhoto } from '@/test/factories/photo';
import { buildProject } from '@/test/factories/project';
import { TEST_USER_ID } from '@/test/factories/user';
import { startFakeApi } from '@/test/fakeApi/FakeApi';
import { pressButton } from '@/test/pressButton';
import { renderApp } from '@/test/renderApp';
import { TEST_JPEG } from '@/test/testJpeg';

const project = buildProject();
const teamProject = { ...project, type: 'team', role: 'member' };
const projectId = project.id;
const ENTRY_PATH = `/entry?projectId=${projectId}&date=2026-03-09`;
const TAB_PATH = `/project/${projectId}?tab=photos`;

async function openPath(path, records = {}) {
  const api = await startFakeApi({ projects: [project], ...records });
  return { api, phone: await renderApp({ backend: api, path }) };
}

function openFeed(photos = [], projectFields = {}) {
  return openPath(TAB_PATH, { projects: [{ ...teamProject, ...projectFields }], photos });
}

function buildEntryWithPhotos(photoCount) {
  const photoIds = Array.from({ length: photoCount }, () => crypto.randomUUID());
  return buildEntry({ projectId, date: '2026-03-09', workUnits: 1, photoIds });
}

async function postFromGallery(caption) {
  await pressButton('Gallery');
  await fireEvent.changeText(await screen.findByLabelText('Caption'), caption);
  await pressButton('Post');
}

function expectServerPhotos(api, expectedPhotos) {
  return waitFor(() => expect(api.account.getTable('photos').list()).toMatchObject(expectedPhotos));
}

describe('entry form', () => {
  test('uploads a photo saved offline on reconnect, after a cache purge and a restart', async () => {
    const { api, phone } = await openPath(ENTRY_PATH);
    phone.setOnline(false);
    await pressButton('Take photo');
    await pressButton('Shutter');
    await screen.findByText('Photos 1/10');
    await pressButton('Save');
    await screen.findByRole('tab', { name: 'Photos' });

    phone.deviceServices.disk.purgeCache();
    await phone.restart();
    await renderApp({ phone });
    phone.setOnline(true);

    await expectServerPhotos(api, [{ entryId: expect.any(String) }]);
  });

  test('stops at ten photos', async () => {
    const { phone } = await openPath(ENTRY_PATH, { journalEntries: [buildEntryWithPhotos(8)] });
    phone.deviceServices.photos.gallerySelection = Array(3).fill(TEST_JPEG);

    await pressButton('Gallery');

    expect(await screen.findByText('Photos 10/10')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Gallery' })).toBeNull();
  });

  test('reports an unreadable file and adds the other photos', async () => {
    const { phone } = await openPath(ENTRY_PATH);
    phone.deviceServices.photos.gallerySelection = [Buffer.from('text'), TEST_JPEG];

    await pressButton('Gallery');

    expect(await screen.findByText(/This photo can't be read/)).toBeOnTheScreen();
    expect(await screen.findByText('Photos 1/10')).toBeOnTheScreen();
  });

  test('leads to the system settings when the camera is denied', async () => {
    const { phone } = await openPath(ENTRY_PATH);
    phone.deviceServices.camera.permission = 'denied';

    await pressButton('Take photo');
    await pressButton('Open settings');

    expect(phone.deviceServices.openSystemSettings).toHaveBeenCalled();
  });
});

describe('Photos tab', () => {
  test("opens a personal project's photos in the viewer while offline", async () => {
    const { phone } = await openPath(`/project/${projectId}`, {
      journalEntries: [buildEntryWithPhotos(2)],
    });
    phone.setOnline(false);

    await fireEvent.press(await screen.findByRole('tab', { name: 'Photos' }));
    await pressButton('Photo 1');
    await pressButton('Next photo');

    expect(screen.getByText('2 / 2')).toBeOnTheScreen();
  });

  test('shows a former member their journal photos instead of the feed', async () => {
    await openFeed([buildPhoto({ projectId })], { leftAt: '2026-03-01T00:00:00.000Z' });

    expect(await screen.findByText('No journal photos yet')).toBeOnTheScreen();
  });

  test('posts a photo as an issue', async () => {
    const { api } = await openFeed();

    await pressButton('Gallery');
    await fireEvent(await screen.findByRole('switch', { name: 'Issue' }), 'valueChange', true);
    await pressButton('Post');

    await expectServerPhotos(api, [{ isIssue: true, entryId: null }]);
  });

  test('lists an unsent photo first', async () => {
    const { phone } = await openFeed([buildPhoto({ projectId, caption: 'Floor 6' })]);
    const sentPhoto = await screen.findByRole('button', { name: 'View photo' });
    phone.setOnline(false);

    await postFromGallery('Floor 7');
    await screen.findByText('Pending');

    // The list recycles its cells, so the viewer tells the order and the element tree does not.
    await fireEvent.press(sentPhoto);
    expect(screen.getByText('2 / 2')).toBeOnTheScreen();
  });

  test('loads the next page after a failed attempt, without further scrolling', async () => {
    const photos = Array.from({ length: 21 }, () => buildPhoto({ projectId }));
    const api = await startFakeApi({ projects: [teamProject], photos });
    const phone = await createTestPhone({ backend: api });
    // A completed sync would refetch the feed without Try again.
    phone.network.holdRequests('GET', '/sync');
    await renderApp({ phone, path: TAB_PATH });
    const [firstPhoto] = await screen.findAllByRole('button', { name: 'View photo' });
    const removeFault = api.respondWithError('GET', '/photos', 'internal_error');
    await fireEvent(firstPhoto, 'endReached');
    await screen.findByText("Couldn't load the team's photos.");
    removeFault();

    await pressButton('Try again');

    await fireEvent.press(firstPhoto);
    expect(await screen.findByText('1 / 21')).toBeOnTheScreen();
  });

  test('filters the feed for issues', async () => {
    await openFeed([
      buildPhoto({ projectId, caption: 'Rebar done' }),
      buildPhoto({ projectId, caption: 'Broken rail', isIssue: true }),
    ]);
    await screen.findByText('Rebar done');

    await fireEvent.press(screen.getByRole('radio', { name: 'Issues' }));

    expect(await screen.findByText('Broken rail')).toBeOnTheScreen();
    expect(screen.queryByText('Rebar done')).toBeNull();
  });

  test("does not offer a member to delete a teammate's photo", async () => {
    await openFeed([buildPhoto({ projectId })]);

    await screen.findByText('이만수');

    expect(screen.queryByRole('button', { name: 'Delete photo' })).toBeNull();
  });

  test("lets the leader delete a member's photo", async () => {
    await openFeed([buildPhoto({ projectId })], { role: 'leader' });

    await pressButton('Delete photo');
    await pressButton('Delete');

    expect(await screen.findByText('No team photos yet')).toBeOnTheScreen();
  });

  test('lets the uploader edit the caption', async () => {
    await openFeed([buildPhoto({ projectId, uploaderId: TEST_USER_ID })]);

    await pressButton('Edit caption');
    await fireEvent.changeText(screen.getByLabelText('Caption'), 'Rail repaired');
    await pressButton('Save');

    expect(await screen.findByText('Rail repaired')).toBeOnTheScreen();
  });
});

describe('failed upload', () => {
  async function openFromHome() {
    const { api, phone } = await openFeed();
    const removeFault = phone.network.respondWith('POST', '/photos', 422, {
      code: 'project_archived',
      message: '',
    });
    await postFromGallery('Floor 7');
    await screen.findByText('Failed');
    removeFault();
    await phone.restart();
    await renderApp({ phone });
    await pressButton('View photos');
    return api;
  }

  test('can be retried from Home', async () => {
    const api = await openFromHome();

    await pressButton('Try again');

    await expectServerPhotos(api, [{ caption: 'Floor 7' }]);
  });

  test('can be deleted from Home', async () => {
    await openFromHome();

    await pressButton('Delete photo');
    await pressButton('Delete');

    expect(await screen.findByText('No failed photos')).toBeOnTheScreen();
  });
});
