import { screen, waitFor } from '@testing-library/react-native';

import { buildProject } from '@/test/factories/project';
import { buildTask } from '@/test/factories/task';
import { TEST_USER_ID } from '@/test/factories/user';
import { startFakeApi } from '@/test/fakeApi/FakeApi';
import { enterText, pressCheckbox, pressChip } from '@/test/formActions';
import { pressButton } from '@/test/pressButton';
import { renderApp } from '@/test/renderApp';

const OTHER_USER_ID = '00000000-0000-4000-8000-000000000002';
const LINKED = { companyId: crypto.randomUUID(), companyName: '한빛건설', companyVerified: true };

/** A `tab` of null opens Home. */
async function renderTasks(taskFields, { tab = 'tasks', ...projectFields } = {}) {
  const project = buildProject({ type: 'team', ...projectFields });
  const tasks = taskFields.map((fields) => buildTask({ projectId: project.id, ...fields }));
  const api = await startFakeApi({ projects: [project], tasks });
  const phone = await renderApp({
    backend: api,
    path: tab ? `/project/${project.id}?tab=${tab}` : '/',
  });
  return { api, phone, project };
}

test("today's tasks are grouped by source, each group with its progress", async () => {
  await renderTasks([{}, { doneAt: '2026-03-08T21:30:00.000Z' }, { source: 'company' }], LINKED);

  expect(await screen.findByRole('progressbar', { name: 'Team tasks' })).toHaveAccessibilityValue({
    now: 50,
  });
  expect(screen.getByRole('progressbar', { name: 'Company tasks' })).toHaveAccessibilityValue({
    now: 0,
  });
});

test('a task due tomorrow is listed under Upcoming', async () => {
  await renderTasks([{ dueDate: '2026-03-10' }]);
  await screen.findByText('No tasks today');

  await pressChip('Upcoming');

  expect(await screen.findByText('Me · Due Tue, Mar 10')).toBeOnTheScreen();
});

test("a push message's link displays a task that is due tomorrow", async () => {
  const id = crypto.randomUUID();

  await renderTasks([{ id, dueDate: '2026-03-10' }], { tab: `tasks&taskId=${id}` });

  expect(await screen.findByText('Me · Due Tue, Mar 10')).toBeOnTheScreen();
});

async function renderOlderTask() {
  await renderTasks([{ dueDate: '2026-01-05', doneAt: '2026-01-05T03:00:00.000Z' }]);
  await pressChip('Earlier');

  await pressButton('Show older tasks');
}

test('an older task that is loaded on request is read-only', async () => {
  await renderOlderTask();

  expect(await screen.findByRole('checkbox')).toBeDisabled();
});

test('an older task is not listed under Today', async () => {
  await renderOlderTask();
  await screen.findByRole('checkbox');

  await pressChip('Today');
  expect(screen.queryByRole('checkbox')).toBeNull();
});

test("Home lists only the user's own tasks of today", async () => {
  await renderTasks([{ title: 'Mine' }, { assigneeId: OTHER_USER_ID }, { dueDate: '2026-03-10' }], {
    tab: null,
  });

  expect(await screen.findByRole('checkbox')).toHaveTextContent(/Mine/);
});

test('a task that is checked offline is marked Done and Pending', async () => {
  const { phone } = await renderTasks([{}], { role: 'member' });
  phone.setOnline(false);

  await pressCheckbox(/Set wall forms/);
  expect(await screen.findByText('Done')).toBeOnTheScreen();
  expect(screen.getByText('Pending')).toBeOnTheScreen();
});

test('a task that is checked offline is sent with the time of the tap', async () => {
  const { api, phone } = await renderTasks([{}], { role: 'member' });
  phone.setOnline(false);
  await pressCheckbox(/Set wall forms/);
  await screen.findByText('Pending');

  await api.setTime('2026-03-10T00:00:00.000Z');
  phone.setOnline(true);
  await phone.runSync();

  expect(api.account.getTable('tasks').list()).toMatchObject([
    { status: 'done', doneAt: '2026-03-08T22:00:00.000Z' },
  ]);
});

test("a member has no control for another person's task", async () => {
  await renderTasks([{ assigneeId: OTHER_USER_ID }], { role: 'member' });

  expect(await screen.findByRole('checkbox')).toBeDisabled();
  expect(screen.queryByRole('button', { name: /Add task|Edit Set wall forms/ })).toBeNull();
});

test('a new task of a personal project is assigned to its owner', async () => {
  const { api } = await renderTasks([], { type: 'personal' });
  await pressButton('Add task');

  await enterText('Title', 'Buy nails');
  await pressButton('Save');

  await screen.findByRole('checkbox', { name: /Buy nails/ });
  expect(api.account.getTable('tasks').list()).toMatchObject([
    { assigneeId: TEST_USER_ID, dueDate: '2026-03-09' },
  ]);
});

test('an edit sends only the changed field', async () => {
  const { phone } = await renderTasks([{}]);
  await pressButton('Edit Set wall forms');

  await enterText('Title', 'Strip forms');
  await pressButton('Save');

  await screen.findByRole('checkbox', { name: /Strip forms/ });
  expect(phone.network.findRequests('PUT', '/tasks/:id')[0].body).toEqual({ title: 'Strip forms' });
});

test('saving a task offline asks for a connection and keeps the title', async () => {
  const { phone } = await renderTasks([]);
  phone.setOnline(false);
  await pressButton('Add task');

  await enterText('Title', 'Buy nails');
  await pressButton('Save');

  expect(await screen.findByText(/needs a connection/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Buy nails')).toBeOnTheScreen();
});

test('the leader deletes a task after confirming', async () => {
  await renderTasks([{}]);
  await pressButton('Edit Set wall forms');

  await pressButton('Delete task');
  await pressButton('Delete');

  expect(await screen.findByText('No tasks today')).toBeOnTheScreen();
});

test('the leader can change only the status of a company task', async () => {
  await renderTasks([{ source: 'company' }, { title: 'Team task' }], {
    ...LINKED,
    tab: 'company-tasks',
  });

  expect(await screen.findByRole('checkbox')).toBeEnabled();
  expect(screen.queryByRole('button', { name: /Add task|Edit Set wall forms/ })).toBeNull();
});

test('company tasks and their tab disappear when the company loses verification', async () => {
  const { api, phone, project } = await renderTasks([{ source: 'company' }], LINKED);
  await screen.findByRole('checkbox');

  api.account.seed({ projects: [{ ...project, companyVerified: false }] });
  await phone.runSync();

  await waitFor(() => expect(screen.queryByRole('checkbox')).toBeNull());
  expect(screen.queryByRole('tab', { name: 'Company Tasks' })).toBeNull();
});
