import { projectFieldsSchema } from '@harupum/domain/project';
import { screen } from '@testing-library/react-native';

import { buildProject } from '@/test/factories/project';
import { pressButton } from '@/test/pressButton';
import { startRealServer } from '@/test/RealServer';
import { renderApp } from '@/test/renderApp';
import { createApiUser } from '@/test/testBackend';

// The fake position is this site point, so only a missing position makes `insideFence` false.
const project = buildProject({ defaultWageKrw: 180_000, siteLat: 37.5665, siteLng: 126.978 });

async function renderHomeWithProject() {
  const server = await startRealServer();
  const apiUser = await createApiUser(server);
  await apiUser.put(`/projects/${project.id}`, projectFieldsSchema.parse(project));
  return { server, apiUser, phone: await renderApp({ backend: server }) };
}

test('clocking out after 8 hours creates a journal entry of 1.0 units and 180,000', async () => {
  const { server, apiUser, phone } = await renderHomeWithProject();
  await pressButton('Clock In');
  await screen.findByText('On site');

  await server.setTime('2026-03-09T15:00:00+09:00');
  await pressButton('Clock Out');
  await pressButton('Done');
  await phone.runSync();

  expect(await screen.findByText('1.0 units · ₩180,000')).toBeOnTheScreen();
  const { body } = await apiUser.get('/journal-entries');
  expect(body.items).toMatchObject([{ date: '2026-03-09', workUnits: 1, payKrw: 180_000 }]);
});

test('an offline clock-in succeeds, and reaches a second device after reconnecting', async () => {
  const { server, phone } = await renderHomeWithProject();
  phone.setOnline(false);

  await pressButton('Clock In');
  expect(await screen.findByText('Clocked in at 07:00')).toBeOnTheScreen();
  await screen.findByText(/pending/);

  phone.setOnline(true);
  await screen.findByText('All sent');
  await renderApp({ backend: server });

  expect(await screen.findByText(/In at 07:00/)).toBeOnTheScreen();
});

test('a clock-in with location denied is saved with insideFence false', async () => {
  const { apiUser, phone } = await renderHomeWithProject();
  phone.deviceServices.location.permission = 'denied';

  await pressButton('Clock In');
  await screen.findByText('Position unavailable');
  await phone.runSync();

  const { body } = await apiUser.get('/attendances');
  expect(body.items).toMatchObject([{ clockOutAt: null, inLat: null, insideFence: false }]);
});
