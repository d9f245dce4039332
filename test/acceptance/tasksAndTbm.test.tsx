import { screen } from '@testing-library/react-native';

import { createApiTeam, MEMBER_LOGIN } from '@/test/createApiTeam';
import { enterText, pressCheckbox, pressChip } from '@/test/formActions';
import { pressButton } from '@/test/pressButton';
import { startRealServer } from '@/test/RealServer';
import { renderApp } from '@/test/renderApp';

test("a task that its assignee marks done shows as Done in the leader's list", async () => {
  const server = await startRealServer();
  const { projectId } = await createApiTeam(server);
  const path = `/project/${projectId}?tab=tasks`;
  const leaderPhone = await renderApp({ backend: server, path });
  await pressButton('Add task');
  await enterText('Title', 'Set wall forms');
  await pressChip(MEMBER_LOGIN.name);
  await pressButton('Save');
  await screen.findByText('0 of 1 done');

  const memberPhone = await renderApp({ backend: server, login: MEMBER_LOGIN });
  await pressCheckbox(/Set wall forms/);
  await screen.findByText('Done');
  await memberPhone.runSync();
  await renderApp({ phone: leaderPhone, path });

  expect(await screen.findByText('Done')).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: /Set wall forms/ })).toBeChecked();
});

test('submitting a TBM report removes its edit controls', async () => {
  const server = await startRealServer();
  const { projectId, member } = await createApiTeam(server);
  const phone = await renderApp({ backend: server, path: `/project/${projectId}?tab=tbm` });
  await pressButton('New TBM report');
  await enterText('Work summary', 'Wall forms');
  await pressCheckbox('Fall');
  await pressCheckbox(/Select all/);

  await pressButton('Submit');
  await pressButton('Submit and lock');
  await screen.findByText('0 of 2 confirmed');
  await phone.runSync();

  expect(screen.getByText('Submitted')).toBeOnTheScreen();
  expect(screen.queryByDisplayValue('Wall forms')).toBeNull();
  expect(screen.queryByRole('checkbox')).toBeNull();
  expect(screen.queryByRole('button', { name: /^(Submit|Delete draft)$/ })).toBeNull();
  const { body } = await member.get('/tbm-reports');
  expect(body.items).toMatchObject([{ summary: 'Wall forms', status: 'submitted' }]);
});
