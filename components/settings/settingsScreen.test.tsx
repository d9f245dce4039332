import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { errorsStrings } from '@/i18n/strings/errors';
import { saveAccount } from '@/store/account/accountThunks';
import { importPhoto } from '@/store/photos/photoFiles';
import { queueFeedPhoto } from '@/store/photos/photoThunks';
import { createTestPhone } from '@/test/createTestPhone';
import { buildEntry } from '@/test/factories/journal';
import { buildProject } from '@/test/factories/project';
import { startFakeApi } from '@/test/fakeApi/FakeApi';
import { enterText, pressChip } from '@/test/formActions';
import { pressButton } from '@/test/pressButton';
import { startRealServer } from '@/test/RealServer';
import { renderApp } from '@/test/renderApp';
import { TEST_JPEG } from '@/test/testJpeg';

async function openSettingsOffline(options) {
  const phone = await createTestPhone(options);
  phone.setOnline(false);
  return renderApp({ phone, path: '/settings' });
}

async function turnOffSwitch(name) {
  await fireEvent(await screen.findByRole('switch', { name }), 'valueChange', false);
  await screen.findByRole('switch', { name, checked: false });
}

async function sendAccountChanges(phone) {
  phone.setOnline(true);
  await phone.runSync();
  return phone.network.findRequests('PATCH', '/account').at(-1).body;
}

async function confirmDeletion() {
  await pressButton(/Delete account/);
  await pressButton('Continue to delete');
  await pressButton('Delete permanently');
}

function listUserKeys(phone, userId) {
  return [...phone.deviceServices.keyValueStore.items.keys()].filter((key) => key.includes(userId));
}

test("Home's avatar opens Settings", async () => {
  await renderApp();

  await pressButton('Settings');

  expect(await screen.findByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

test('sends only the changed field of a profile that was edited offline', async () => {
  const phone = await openSettingsOffline();
  await pressButton('Edit profile');

  await enterText('Name', '박영수');
  await pressButton('Save');

  await screen.findByText('박영수');
  expect(await sendAccountChanges(phone)).toEqual({ name: '박영수' });
});

describe('language', () => {
  test('is kept after a restart', async () => {
    const phone = await openSettingsOffline();
    await pressChip('한국어');
    await screen.findByText('설정');

    await phone.restart();
    await renderApp({ phone, path: '/settings' });

    expect(await screen.findByRole('heading', { name: '설정' })).toBeOnTheScreen();
  });

  test.each([
    ['English', 'en'],
    ['휴대폰 설정', 'ko'],
  ])("%s on a Korean phone sets the account's language to %s", async (label, language) => {
    const phone = await renderApp({ language: 'ko', path: '/settings' });

    await pressChip(label);

    await waitFor(() =>
      expect(phone.network.findRequests('PATCH', '/account')).toMatchObject([
        { body: { language } },
      ]),
    );
  });
});

describe('notifications', () => {
  test('sends only the switch that was changed offline', async () => {
    const phone = await openSettingsOffline();

    await turnOffSwitch('Documents');

    expect(await sendAccountChanges(phone)).toEqual({ notificationSettings: { documents: false } });
  });

  test.each([
    ['undetermined', 'Allow'],
    ['denied', 'Open settings'],
  ])('a permission that is %s offers %s', async (permission, name) => {
    const phone = await createTestPhone();
    phone.deviceServices.notifications.permission = permission;

    await renderApp({ phone, path: '/settings' });

    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  });
});

describe('sign-out', () => {
  test('warns about unsent records', async () => {
    await openSettingsOffline();
    await turnOffSwitch('Documents');

    await pressButton(/Sign out/);

    expect(await screen.findByText('1 unsent record')).toBeOnTheScreen();
  });

  test('counts a failed item as unsent', async () => {
    const phone = await renderApp({ path: '/settings' });
    phone.backend.respondWithError('PATCH', '/account', 'forbidden');
    await phone.dispatch(saveAccount({ name: '박영수' }));
    await phone.runSync();

    await pressButton(/Sign out/);

    expect(await screen.findByText('1 unsent record')).toBeOnTheScreen();
  });

  test('warns about unsent photos', async () => {
    const project = buildProject({ type: 'team' });
    const backend = await startFakeApi({ projects: [project] });
    const { dispatch, deviceServices } = await openSettingsOffline({ backend });
    const photoId = await dispatch(importPhoto(deviceServices.disk.createCacheFile(TEST_JPEG)));
    await dispatch(queueFeedPhoto(photoId, project.id, { caption: '', isIssue: false }));

    await pressButton(/Sign out/);

    expect(await screen.findByText('1 unsent photo')).toBeOnTheScreen();
  });

  test('works offline', async () => {
    await openSettingsOffline();
    await turnOffSwitch('Documents');

    await pressButton(/Sign out/);
    await pressButton('Discard and sign out');

    expect(await screen.findByRole('button', { name: 'Get code' })).toBeOnTheScreen();
  });
});

describe('account deletion', () => {
  test('offers the CSV export first', async () => {
    const project = buildProject();
    const journalEntries = [buildEntry({ projectId: project.id })];
    const backend = await startFakeApi({ projects: [project], journalEntries });
    const { deviceServices } = await openSettingsOffline({ backend });

    await pressButton(/Delete account/);
    await pressButton('Save my records first');
    await pressButton(/Share CSV/);

    await waitFor(() => expect(deviceServices.sharing.textFiles[0].text).toContain(project.name));
  });

  test('deletes the account on the real server', async () => {
    const phone = await renderApp({ backend: await startRealServer(), path: '/settings' });

    await confirmDeletion();

    await screen.findByRole('button', { name: 'Get code' });
    expect(phone.network.findRequests('DELETE', '/account')).toMatchObject([{ status: 204 }]);
  });

  test("removes the user's data from the phone", async () => {
    const phone = await renderApp({ path: '/settings' });
    const { userId } = phone.getState().session;

    await confirmDeletion();

    await waitFor(() => expect(listUserKeys(phone, userId)).toEqual([]));
  });

  test("keeps the user's data when offline", async () => {
    const phone = await openSettingsOffline();
    const { userId } = phone.getState().session;

    await confirmDeletion();

    await screen.findAllByText(errorsStrings.en.offline);
    expect(listUserKeys(phone, userId)).not.toEqual([]);
  });
});

test.each([
  ['Sign-in', { login: null }],
  ['Settings', { path: '/settings' }],
])('%s opens the privacy notice', async (_screenName, options) => {
  await renderApp(options);

  await pressButton(/Privacy notice/);

  expect(await screen.findByRole('heading', { name: 'Who sees it' })).toBeOnTheScreen();
});
