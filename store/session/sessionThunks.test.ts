import { waitFor } from '@testing-library/react-native';

import { ConnectionError } from '@/services/apiErrors';
import { removeAccount } from '@/store/account/accountThunks';
import { saveEntry } from '@/store/journal/journalThunks';
import { selectIsSessionExpired, selectIsSignedIn } from '@/store/session/sessionSelectors';
import { signOut } from '@/store/session/sessionThunks';
import { selectPendingCount } from '@/store/sync/syncSelectors';
import { createTestPhone } from '@/test/createTestPhone';
import { buildProject } from '@/test/factories/project';
import { TEST_USER_ID } from '@/test/factories/user';
import { startFakeApi } from '@/test/fakeApi/FakeApi';
import { waitUntil } from '@/test/waitUntil';

const project = buildProject();
const dates = ['2026-03-04', '2026-03-05', '2026-03-06'];

let api;
let phone;

beforeEach(async () => {
  api = await startFakeApi({ projects: [project] });
  phone = await createTestPhone({ backend: api });
});

async function queueEntriesOffline() {
  phone.setOnline(false);
  for (const date of dates) {
    await phone.dispatch(saveEntry({ projectId: project.id, date }, { workUnits: 1 }));
  }
  await phone.runSync();
}

async function expireSessionWithQueuedEntries() {
  await queueEntriesOffline();
  api.accountsByToken.clear();
  phone.setOnline(true);
  await phone.runSync();
}

async function listUserKeys() {
  const keys = await phone.deviceServices.keyValueStore.getAllKeys();
  return keys.filter((key) => key.includes(TEST_USER_ID));
}

test('a 401 response asks for sign-in and keeps the queue', async () => {
  await expireSessionWithQueuedEntries();

  expect(selectIsSessionExpired(phone.getState())).toBe(true);
  expect(selectPendingCount(phone.getState())).toBe(3);
});

test("a user's queue is not sent with another user's token", async () => {
  await expireSessionWithQueuedEntries();

  const otherUser = await phone.signIn({ identifier: 'other@example.com' });

  const tokens = phone.network
    .findRequests('PUT', '/journal-entries/:id')
    .map(({ token }) => token);
  expect(tokens).not.toContain(otherUser.token);
});

test('each queued item is sent once when its user signs in again', async () => {
  await expireSessionWithQueuedEntries();
  await phone.signIn({ identifier: 'other@example.com' });

  await phone.signIn();

  const requests = phone.network.findRequests('PUT', '/journal-entries/:id');
  expect(requests.filter(({ status }) => status === 200).map(({ body }) => body.date)).toEqual(
    dates,
  );
});

test('a missing token asks for sign-in and keeps the queue', async () => {
  await queueEntriesOffline();
  await phone.deviceServices.tokenStore.deleteToken();

  await phone.restart();

  expect(selectIsSessionExpired(phone.getState())).toBe(true);
  expect(selectPendingCount(phone.getState())).toBe(3);
});

test('a token that survived an uninstall is ignored', async () => {
  phone.deviceServices.keyValueStore.items.clear();

  await phone.restart();

  expect(selectIsSignedIn(phone.getState())).toBe(false);
});

test("signOut removes the user's storage keys while offline", async () => {
  await queueEntriesOffline();

  await phone.dispatch(signOut());

  expect(await listUserKeys()).toEqual([]);
});

test('signOut revokes the token on the server', async () => {
  const { token } = phone.getState().session;
  const findRevocations = () => phone.network.findRequests('DELETE', '/auth/token');

  await phone.dispatch(signOut());

  await waitUntil(() => findRevocations().length > 0);
  expect(findRevocations()).toMatchObject([{ token }]);
});

describe('an account deletion whose response was lost', () => {
  beforeEach(async () => {
    const restoreResponses = phone.network.dropResponses('DELETE', '/account');
    await expect(phone.dispatch(removeAccount())).rejects.toThrow(ConnectionError);
    restoreResponses();
  });

  test("removes the user's storage keys at the first sync after a restart", async () => {
    await phone.restart();

    await phone.runSync();

    await waitFor(async () => expect(await listUserKeys()).toEqual([]));
  });

  test('succeeds when the user repeats it', async () => {
    await phone.dispatch(removeAccount());

    expect(await listUserKeys()).toEqual([]);
  });
});

test('a 401 response keeps what was queued after a failed account deletion', async () => {
  phone.setOnline(false);
  await expect(phone.dispatch(removeAccount())).rejects.toThrow(ConnectionError);

  await expireSessionWithQueuedEntries();

  expect(selectIsSessionExpired(phone.getState())).toBe(true);
  expect(selectPendingCount(phone.getState())).toBe(3);
});
