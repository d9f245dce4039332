import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { signOut } from '@/store/session/sessionThunks';
import { createTestPhone } from '@/test/createTestPhone';
import { emitAppStateChange } from '@/test/emitAppStateChange';
import { buildProject } from '@/test/factories/project';
import { startFakeApi } from '@/test/fakeApi/FakeApi';
import { pressButton } from '@/test/pressButton';
import { renderApp } from '@/test/renderApp';
import { waitUntil } from '@/test/waitUntil';

const PUSH_TOKEN = { platform: 'android', pushToken: 'device-token' };
const PROJECT_FORM_PATH = '/project/new';

const addLinkListener = jest.spyOn(jest.requireMock('expo-linking'), 'addEventListener');

function findProjectForm() {
  return screen.findByRole('heading', { name: 'New project' });
}

function findSignInScreen() {
  return screen.findByRole('button', { name: 'Get code' });
}

/** `openLink` calls the app's and the router's link listeners, as the system would. */
async function renderSignInScreen() {
  const { mock } = addLinkListener.mockClear();
  const phone = await renderApp({ login: null });
  await findSignInScreen();
  const openLink = (url) =>
    act(() => Promise.all(mock.calls.map(([, listener]) => listener({ url }))));
  return { phone, openLink };
}

async function createPushPhone(projectType) {
  const api = await startFakeApi({ projects: [buildProject({ type: projectType })] });
  const phone = await createTestPhone({ backend: api });
  const { notifications } = phone.deviceServices;
  Object.assign(notifications, { pushToken: PUSH_TOKEN, permission: 'undetermined' });
  return { phone, notifications };
}

function findPushTokenRequests(phone) {
  return phone.network.findRequests('PUT', '/account/push-token');
}

function waitForRegistration(phone) {
  return waitUntil(() => findPushTokenRequests(phone).some(({ status }) => status === 204));
}

describe('realtime', () => {
  test('an event updates the open screen', async () => {
    const api = await startFakeApi();
    const phone = await renderApp({ backend: api, path: '/projects' });
    await waitUntil(() => api.realtime.connectionCount === 1);
    await phone.runSync();
    const project = buildProject({ name: '3공구' });
    api.account.seed({ projects: [project] });

    api.realtime.emitEvent({ type: 'project.updated', projectId: project.id, id: project.id });

    expect(await screen.findByText('3공구')).toBeOnTheScreen();
  });

  test('signing out closes the socket', async () => {
    const api = await startFakeApi();
    const phone = await renderApp({ backend: api });
    await waitUntil(() => api.realtime.connectionCount === 1);

    await phone.dispatch(signOut());

    await waitFor(() => expect(api.realtime.connectionCount).toBe(0));
  });
});

describe('push registration', () => {
  test('sends the push token without a prompt for a user who has no team', async () => {
    const { phone, notifications } = await createPushPhone('personal');

    await renderApp({ phone });

    await waitForRegistration(phone);
    await phone.runSync();
    expect(findPushTokenRequests(phone)).toMatchObject([{ body: PUSH_TOKEN }]);
    expect(notifications.promptCount).toBe(0);
  });

  test('prompts a team member for permission', async () => {
    const { phone, notifications } = await createPushPhone('team');

    await renderApp({ phone });

    await waitFor(() => expect(notifications.promptCount).toBe(1));
  });

  test('sends a push token that becomes available later at the next foreground', async () => {
    const phone = await renderApp();
    phone.deviceServices.notifications.pushToken = PUSH_TOKEN;

    emitAppStateChange('active');

    await waitFor(() => expect(findPushTokenRequests(phone)).toHaveLength(1));
  });

  test("names the notification channel in the user's language", async () => {
    const phone = await renderApp({ language: 'ko' });

    expect(phone.deviceServices.notifications.channelName).toBe('알림');
  });
});

describe('notification taps', () => {
  test('a tap opens its screen', async () => {
    const phone = await renderApp();

    phone.deviceServices.notifications.tapNotification(PROJECT_FORM_PATH);

    expect(await findProjectForm()).toBeOnTheScreen();
  });

  test('a tap that launches the app opens its screen above Home', async () => {
    const phone = await createTestPhone();
    phone.deviceServices.notifications.tapNotification(PROJECT_FORM_PATH);

    await renderApp({ phone });

    await findProjectForm();
    expect(router.canGoBack()).toBe(true);
  });

  test('a tap while signed out opens its screen after sign-in', async () => {
    const phone = await renderApp({ login: null });
    await findSignInScreen();
    phone.deviceServices.notifications.tapNotification(PROJECT_FORM_PATH);

    await phone.signIn();

    expect(await findProjectForm()).toBeOnTheScreen();
  });
});

describe('links while signed out', () => {
  test('the launch link opens above Home after sign-in and the profile step', async () => {
    const phone = await renderApp({ login: null, path: PROJECT_FORM_PATH });
    await findSignInScreen();

    await phone.signIn({ identifier: 'new@example.com', name: '', trade: '' });
    await fireEvent.changeText(await screen.findByLabelText('Name'), '김성호');
    await pressButton('Get started');

    await findProjectForm();
    expect(router.canGoBack()).toBe(true);
  });

  test('a link that arrives on the sign-in screen opens after sign-in', async () => {
    const { phone, openLink } = await renderSignInScreen();
    await openLink('harupum://project/new');

    await phone.signIn();

    expect(await findProjectForm()).toBeOnTheScreen();
  });

  test('a link that arrives on the sign-in screen keeps the typed number', async () => {
    const { openLink } = await renderSignInScreen();
    await fireEvent.changeText(await screen.findByLabelText('Mobile number'), '010');

    await openLink('harupum://project/new');

    expect(screen.getByLabelText('Mobile number')).toHaveDisplayValue('010');
  });

  test('a link does not open again at the next sign-in', async () => {
    const phone = await renderApp({ path: PROJECT_FORM_PATH });
    await findProjectForm();
    await phone.dispatch(signOut());
    await findSignInScreen();

    await phone.signIn();

    expect(await screen.findByRole('button', { name: 'Create project' })).toBeOnTheScreen();
  });
});
