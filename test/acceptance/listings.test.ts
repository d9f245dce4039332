import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createApiTeam } from '@/test/createApiTeam';
import { enterText } from '@/test/formActions';
import { LISTING_TERMS } from '@/test/listingTerms';
import { pressButton } from '@/test/pressButton';
import { startRealServer } from '@/test/RealServer';
import { renderApp } from '@/test/renderApp';

const WORKER_LOGIN = { identifier: 'applicant@example.com', name: '서민호', trade: '비계' };
const TASK = { title: '외부 비계 설치', dueDate: '2026-03-09' };

async function pressTab(name) {
  await fireEvent.press(await screen.findByRole('tab', { name }));
}

test('publishing a listing with payMin above payMax displays an error', async () => {
  const server = await startRealServer();
  const { leader, projectId } = await createApiTeam(server);
  await leader.put(`/listings/${crypto.randomUUID()}`, {
    ...LISTING_TERMS,
    projectId,
    open: false,
  });
  await renderApp({ backend: server, path: `/project/${projectId}?tab=team` });

  await pressButton(/Recruit members/);
  await enterText('Minimum daily pay', '300000');
  await enterText('Maximum daily pay', '200000');
  await fireEvent(screen.getByLabelText('Open for applications'), 'valueChange', true);
  await pressButton('Publish');

  expect(await screen.findByText("Minimum pay can't be more than maximum pay.")).toBeOnTheScreen();
  expect((await leader.get('/listings')).body.items).toEqual([]);
});

test("a worker who searches, applies and is accepted sees the leader's tasks", async () => {
  const server = await startRealServer();
  const { leader, projectId } = await createApiTeam(server);
  await leader.put(`/tasks/${crypto.randomUUID()}`, { ...TASK, projectId });
  await leader.put(`/listings/${crypto.randomUUID()}`, {
    ...LISTING_TERMS,
    projectId,
    trade: 'scaffolding',
  });

  const workerPhone = await renderApp({ backend: server, login: WORKER_LOGIN });
  await pressTab('Find teams');
  await enterText('Search by trade', '아시바');
  await waitFor(() =>
    expect(workerPhone.network.findRequests('GET', '/listings').at(-1).query.trade).toBe('아시바'),
  );
  await pressButton(/Scaffolding · Seoul/);
  await pressButton('Apply');
  await pressButton('Send application');
  await screen.findByRole('button', { name: 'Withdraw application' });

  await renderApp({ backend: server, path: `/project/${projectId}` });
  await pressTab('Team, 1 new');
  await pressButton('Accept');
  await pressButton('Add to team');
  await screen.findByText('서민호 joined the team');

  await renderApp({ phone: workerPhone, path: '/applications' });
  await pressButton(/Accepted/);
  await pressButton('Open project');
  await pressTab('Tasks');
  expect(await screen.findByText(TASK.title)).toBeOnTheScreen();
});
