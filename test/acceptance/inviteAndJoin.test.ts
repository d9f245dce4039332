import { fireEvent, screen } from '@testing-library/react-native';

import { buildProject } from '@/test/factories/project';
import { enterText } from '@/test/formActions';
import { pressButton } from '@/test/pressButton';
import { startRealServer } from '@/test/RealServer';
import { renderApp } from '@/test/renderApp';
import { createApiUser } from '@/test/testBackend';

const LEADER_LOGIN = { identifier: 'leader@example.com', name: '박정식', trade: '철근' };
const WORKER_LOGIN = { identifier: 'worker@example.com', name: '이만수', trade: '비계' };
const TASK = { title: '3층 슬래브 배근', dueDate: '2026-03-09' };

async function createTeamWithTask(server) {
  const leader = await createApiUser(server, LEADER_LOGIN);
  const project = buildProject({ type: 'team' });
  await leader.put(`/projects/${project.id}`, project);
  await leader.put(`/tasks/${crypto.randomUUID()}`, { ...TASK, projectId: project.id });
  return project;
}

async function createInviteCode(server, project) {
  await renderApp({
    backend: server,
    login: LEADER_LOGIN,
    path: `/project/${project.id}?tab=team`,
  });
  await pressButton('Invite members');
  return (await screen.findByText(/^\w{4}-\w{4}$/)).props.children;
}

test("a user who enters an invite code appears in Team and sees the leader's tasks", async () => {
  const server = await startRealServer();
  const project = await createTeamWithTask(server);
  const code = await createInviteCode(server, project);
  await renderApp({ backend: server, login: WORKER_LOGIN });

  await pressButton('Join with an invite code');
  await enterText('Invite code', code);
  await pressButton('Continue');
  await screen.findByText(project.name);
  await pressButton('Join');

  expect(await screen.findByText('이만수 (you)')).toBeOnTheScreen();
  expect(screen.getByText('Members (2)')).toBeOnTheScreen();
  await fireEvent.press(screen.getByRole('tab', { name: 'Tasks' }));
  expect(await screen.findByText(TASK.title)).toBeOnTheScreen();
});
