import { screen, waitFor } from '@testing-library/react-native';

import { saveEntry } from '@/store/journal/journalThunks';
import { selectFailedItems } from '@/store/sync/syncSelectors';
import { createTestPhone } from '@/test/createTestPhone';
import { buildProject } from '@/test/factories/project';
import { startFakeApi } from '@/test/fakeApi/FakeApi';
import { pressButton } from '@/test/pressButton';
import { renderApp } from '@/test/renderApp';

const NOTES = '3층 슬래브 배근';
const project = buildProject();

async function renderWithFailedEntry({ path = '/failed-items', code = 'project_archived' } = {}) {
  const api = await startFakeApi({ projects: [project] });
  const phone = await createTestPhone({ backend: api });
  const restoreRoute = api.respondWith('PUT', '/journal-entries/:id', 422, {
    code,
    message: 'Server message',
  });
  await phone.dispatch(
    saveEntry({ projectId: project.id, date: '2026-03-06' }, { workUnits: 1.5, notes: NOTES }),
  );
  await phone.runSync();
  await renderApp({ phone, path });
  return { api, phone, restoreRoute };
}

test("Home's banner opens the list", async () => {
  await renderWithFailedEntry({ path: '/' });
  await screen.findByText("1 record couldn't be sent.");

  await pressButton('View');

  expect(await screen.findByRole('heading', { name: 'Failed items' })).toBeOnTheScreen();
});

test('an item displays its content and the reason', async () => {
  await renderWithFailedEntry();

  expect(await screen.findByText(NOTES)).toBeOnTheScreen();
  expect(screen.getByText('1.5 units')).toBeOnTheScreen();
  expect(screen.getByText('This project is archived.')).toBeOnTheScreen();
});

test("an unknown error code displays the server's message", async () => {
  await renderWithFailedEntry({ code: 'code_of_a_newer_server' });

  expect(await screen.findByText('Server message')).toBeOnTheScreen();
});

test('Retry sends the item again', async () => {
  const { api, restoreRoute } = await renderWithFailedEntry();
  restoreRoute();

  await pressButton('Retry');

  await waitFor(() =>
    expect(api.account.getTable('journalEntries').list()).toMatchObject([{ notes: NOTES }]),
  );
  expect(await screen.findByText('No failed items')).toBeOnTheScreen();
});

test('an item that is rejected again is listed once', async () => {
  const { phone } = await renderWithFailedEntry();

  await pressButton('Retry');

  await waitFor(() => expect(selectFailedItems(phone.getState())).toMatchObject([{ sequence: 2 }]));
  expect(await screen.findAllByText(NOTES)).toHaveLength(1);
});

test('Discard removes the item from the phone after a confirmation', async () => {
  const { phone } = await renderWithFailedEntry();

  await pressButton('Discard');
  await pressButton('Discard item');
  await screen.findByText('No failed items');
  await phone.restart();

  expect(selectFailedItems(phone.getState())).toEqual([]);
});

test('a cancelled Discard keeps the item', async () => {
  const { phone } = await renderWithFailedEntry();

  await pressButton('Discard');
  await pressButton('Cancel');

  expect(selectFailedItems(phone.getState())).toHaveLength(1);
});
