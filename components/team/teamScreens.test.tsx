import { createTimestamp } from '@harupum/domain/time';
import { act, screen, waitFor } from '@testing-library/react-native';
import { getStringAsync, setStringAsync } from 'expo-clipboard';

import { savePreferences } from '@/store/preferences/preferencesThunks';
import { selectCurrentProject } from '@/store/projects/projectSelectors';
import { saveProject } from '@/store/projects/projectThunks';
import { selectClockedInUserIds } from '@/store/team/teamSelectors';
import { joinTeam } from '@/store/team/teamThunks';
import { createTestPhone } from '@/test/createTestPhone';
import { buildAttendance } from '@/test/factories/journal';
import { buildMembership } from '@/test/factories/membership';
import { buildProject } from '@/test/factories/project';
import { startFakeApi } from '@/test/fakeApi/FakeApi';
import { enterText } from '@/test/formActions';
import { pressButton } from '@/test/pressButton';
import { renderApp } from '@/test/renderApp';
import { createApiUser } from '@/test/testBackend';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn(), setStringAsync: jest.fn() }));

const OPEN_ATTENDANCE = {
  clockInAt: createTimestamp('2026-03-09', '06:50'),
  clockOutAt: null,
  insideFence: true,
  autoClosed: false,
};

/** The team has the user and 이만수, who is clocked in. */
async function openTeamTab(projectFields = {}) {
  const project = buildProject({ type: 'team', ...projectFields });
  const teammate = buildMembership({
    projectId: project.id,
    userId: crypto.randomUUID(),
    name: '이만수',
    trade: '비계',
    role: project.role === 'leader' ? 'member' : 'leader',
    latestAttendance: OPEN_ATTENDANCE,
  });
  const memberships = [buildMembership({ projectId: project.id, role: project.role }), teammate];
  const api = await startFakeApi({ projects: [project], memberships });
  const phone = await renderApp({ backend: api, path: `/project/${project.id}?tab=team` });
  await phone.runSync();
  return { api, phone, project, teammate };
}

async function openInviteSheet() {
  const { api, phone } = await openTeamTab();
  await pressButton('Invite members');
  const code = (await screen.findByText(/^\w{4}-\w{4}$/)).props.children;
  return { phone, code, invites: api.account.getTable('invites') };
}

/** Returns an invite from another user, who leads 판교 상가. */
async function startApiWithInvite() {
  const api = await startFakeApi();
  await createApiUser(api);
  const leader = await createApiUser(api, { identifier: 'leader@example.com', name: '박정식' });
  const project = buildProject({ type: 'team', name: '판교 상가' });
  await leader.put(`/projects/${project.id}`, project);
  return { api, invite: (await leader.post('/invites', { projectId: project.id })).body };
}

describe('Team tab', () => {
  test('converts a personal project offline', async () => {
    const { phone } = await openTeamTab({ type: 'personal' });
    phone.setOnline(false);

    await pressButton('Make it a team project');
    await pressButton('Change to Team');

    expect(await screen.findByRole('button', { name: 'Invite members' })).toBeOnTheScreen();
  });

  test('displays who is clocked in to the leader', async () => {
    await openTeamTab();

    expect(await screen.findByText('1 of 2')).toBeOnTheScreen();
    expect(screen.getByText('In since 06:50')).toBeOnTheScreen();
  });

  test('refetches the attendances every 30 seconds', async () => {
    const setIntervalSpy = jest.spyOn(globalThis, 'setInterval');
    const { api, teammate } = await openTeamTab();
    const [handleTick] = setIntervalSpy.mock.calls.findLast(([, delayMs]) => delayMs === 30_000);
    setIntervalSpy.mockRestore();
    api.account.seed({ memberships: [{ ...teammate, latestAttendance: null }] });

    await act(handleTick);

    expect(await screen.findByText('0 of 2')).toBeOnTheScreen();
  });

  test("does not count yesterday's clock-in while offline", async () => {
    const { phone } = await openTeamTab();
    phone.setOnline(false);

    phone.timeSource.set('2026-03-10T07:00:00+09:00');
    await phone.runSync();

    expect(await screen.findByText('0 of 2')).toBeOnTheScreen();
    expect(screen.getByText(/may be out of date/)).toBeOnTheScreen();
  });

  test('selects the clocked-in leader and member while offline', async () => {
    const { api, phone, project, teammate } = await openTeamTab();
    const attendance = buildAttendance({ projectId: project.id, ...OPEN_ATTENDANCE });
    api.account.seed({ attendances: [attendance] });
    await phone.runSync();

    phone.setOnline(false);
    await phone.runSync();

    const userIds = selectClockedInUserIds(phone.getState(), project.id, '2026-03-09');
    expect(userIds).toEqual([attendance.userId, teammate.userId]);
  });

  test('displays roles but no leader control to a member', async () => {
    await openTeamTab({ role: 'member' });

    expect(await screen.findByText('Leader · 비계')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Invite members|이만수/ })).toBeNull();
  });

  test('lets a member leave, and keeps the project in the list', async () => {
    await openTeamTab({ role: 'member' });

    await pressButton('Leave team');
    await pressButton('Leave');

    expect(await screen.findByText('Former team')).toBeOnTheScreen();
  });

  test('lets the leader remove a member', async () => {
    await openTeamTab();

    await pressButton(/이만수/);
    await pressButton('Remove from team');
    await pressButton('Remove');

    expect(await screen.findByText('Members (1)')).toBeOnTheScreen();
  });

  test('offers to leave after the leader role is transferred', async () => {
    await openTeamTab();

    await pressButton(/이만수/);
    await pressButton('Make leader');
    await pressButton('Transfer the role');

    expect(await screen.findByRole('button', { name: 'Leave team' })).toBeOnTheScreen();
  });
});

describe('invite', () => {
  test('copies the code', async () => {
    const { code } = await openInviteSheet();

    await pressButton('Copy code');

    expect(setStringAsync).toHaveBeenCalledWith(code);
  });

  test('shares the link', async () => {
    const { phone, invites } = await openInviteSheet();

    await pressButton('Share invite link');

    const { messages } = phone.deviceServices.sharing;
    expect(messages).toEqual([expect.stringContaining(invites.list()[0].url)]);
  });

  test('revokes the displayed code', async () => {
    const { code, invites } = await openInviteSheet();

    await pressButton('Revoke');
    await pressButton('Revoke code');

    await waitFor(() =>
      expect(screen.queryByText(code, { includeHiddenElements: true })).not.toBeOnTheScreen(),
    );
    expect(invites.list()).toEqual([]);
  });

  test('revokes codes that are no longer displayed', async () => {
    const { invites } = await openInviteSheet();
    await pressButton('Close');

    await pressButton('Revoke all');
    await pressButton('Revoke codes');

    await screen.findByText('Invite codes revoked');
    expect(invites.list()).toEqual([]);
  });
});

describe('Join team', () => {
  test('displays the project of a link before joining', async () => {
    const { api, invite } = await startApiWithInvite();

    const phone = await renderApp({ backend: api, path: `/join/${invite.code}` });

    expect(await screen.findByText('판교 상가')).toBeOnTheScreen();
    expect(screen.getByText('Who sees what')).toBeOnTheScreen();
    expect(phone.network.findRequests('POST', '/memberships')).toEqual([]);
  });

  test("makes the joined project Home's project", async () => {
    const { api, invite } = await startApiWithInvite();
    const phone = await createTestPhone({ backend: api });
    const ownProject = buildProject();
    await phone.dispatch(saveProject(ownProject.id, ownProject));
    await phone.dispatch(savePreferences({ lastProjectId: ownProject.id }));

    await phone.dispatch(joinTeam(invite.code));

    expect(selectCurrentProject(phone.getState()).id).toBe(invite.projectId);
  });

  test('looks up a pasted link', async () => {
    const { api, invite } = await startApiWithInvite();
    getStringAsync.mockResolvedValue(invite.url);
    await renderApp({ backend: api, path: '/projects' });

    await pressButton('Join team');
    await pressButton('Paste');

    expect(await screen.findByText('판교 상가')).toBeOnTheScreen();
  });

  test.each([
    ['invite_not_found', /No invite has this code/],
    ['invite_expired', /This invite has expired/],
  ])('displays %s beside the code', async (errorCode, expectedMessage) => {
    const api = await startFakeApi();
    api.respondWithError('GET', '/invites/:code', errorCode);

    await renderApp({ backend: api, path: '/join/ABCD2345' });

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('ABCD2345')).toBeOnTheScreen();
  });

  test('rejects a malformed code without a request', async () => {
    const phone = await renderApp({ path: '/join' });

    await enterText('Invite code', 'ABC');
    await pressButton('Continue');

    expect(await screen.findByText(/Enter the 8-character code/)).toBeOnTheScreen();
    expect(phone.network.findRequests('GET', '/invites/:code')).toEqual([]);
  });
});
