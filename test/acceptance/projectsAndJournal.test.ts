import { createAttendanceTimes } from '@harupum/domain/attendance';
import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { enterText, pressChip } from '@/test/formActions';
import { pressButton } from '@/test/pressButton';
import { startRealServer } from '@/test/RealServer';
import { renderApp } from '@/test/renderApp';
import { createApiUser } from '@/test/testBackend';

const PHONE_NUMBER = '010-1234-5678';

async function signUp(server) {
  await enterText('Mobile number', PHONE_NUMBER);
  await pressButton('Get code');
  const [codeInput] = await screen.findAllByLabelText('Sign-in code');
  await userEvent.paste(codeInput, await server.readSignInCode(PHONE_NUMBER));
  await enterText('Name', '김철수');
  await enterText('Trade', '철근');
  await pressButton('Get started');
}

async function startServerWithProject() {
  const server = await startRealServer();
  const worker = await createApiUser(server);
  const projectId = crypto.randomUUID();
  await worker.put(`/projects/${projectId}`, {
    name: '한빛아파트',
    defaultWageKrw: 180_000,
    startDate: '2026-03-01',
  });
  return { server, worker, projectId };
}

function putEightHourAttendance(worker, projectId) {
  const times = createAttendanceTimes('2026-03-06', '07:00', '15:00');
  return worker.put(`/attendances/${crypto.randomUUID()}`, { projectId, ...times });
}

test('a new personal project is tagged Personal and has an empty journal', async () => {
  const server = await startRealServer();
  const phone = await renderApp({ backend: server, login: null });
  await signUp(server);

  await pressButton('Create project');
  await enterText('Project name', '한빛아파트');
  await enterText('Daily wage', '180000');
  await pressButton('Save');
  await screen.findByRole('heading', { name: 'Projects' });
  await phone.runSync();

  expect(phone.getState().confirmedRecords.projects).toMatchObject([{ defaultWageKrw: 180_000 }]);
  expect(screen.getByRole('button', { name: /한빛아파트/ })).toHaveTextContent(/Personal/);
  await pressButton(/한빛아파트/);
  expect(await screen.findByText('No entries in Mar')).toBeOnTheScreen();
});

test('editing an 8-hour entry to 1.5 units gives pay of 270,000', async () => {
  const { server, worker, projectId } = await startServerWithProject();
  await putEightHourAttendance(worker, projectId);
  const phone = await renderApp({ backend: server, path: `/project/${projectId}` });

  await pressButton(/Mar 6/);
  await pressChip('1.5');
  expect(await screen.findByText('₩270,000')).toBeOnTheScreen();
  await pressButton('Save');
  await screen.findByRole('tab', { name: 'Journal' });
  await phone.runSync();

  expect(screen.getByRole('button', { name: /Mar 6/ })).toHaveTextContent(/₩270,000/);
  const { body } = await worker.get('/journal-entries');
  expect(body.items).toMatchObject([{ workUnits: 1.5, payKrw: 270_000 }]);
});

test("a 12,000 meals expense appears in Career's month total and leaves the pay unchanged", async () => {
  const { server, worker, projectId } = await startServerWithProject();
  await putEightHourAttendance(worker, projectId);
  const phone = await renderApp({ backend: server, path: `/project/${projectId}` });

  await pressButton(/Mar 6/);
  await pressButton('Add expense');
  await enterText('Amount', '12000');
  await pressButton('Save');
  await screen.findByRole('tab', { name: 'Journal' });
  await phone.runSync();
  await pressButton('Back');
  await fireEvent.press(await screen.findByRole('tab', { name: 'Career' }));

  expect((await screen.findByText('Pay for Mar')).parent).toHaveTextContent(/₩180,000/);
  expect(screen.getByText('Expenses').parent).toHaveTextContent(/₩12,000/);
  const { body } = await worker.get('/sync');
  expect(body.expenses).toMatchObject([{ category: 'meals', amountKrw: 12_000 }]);
});

test('a personal project has no Documents tab', async () => {
  const { server, projectId } = await startServerWithProject();

  await renderApp({ backend: server, path: `/project/${projectId}?tab=documents` });

  expect(await screen.findByRole('tab', { name: 'Journal' })).toBeSelected();
  expect(screen.queryByRole('tab', { name: 'Documents' })).toBeNull();
});
