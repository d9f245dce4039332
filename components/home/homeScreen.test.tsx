import { createTimestamp, MS_PER_HOUR, MS_PER_MINUTE } from '@harupum/domain/time';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { clockIn } from '@/store/attendance/attendanceThunks';
import { selectCurrentProject } from '@/store/projects/projectSelectors';
import { createTestPhone } from '@/test/createTestPhone';
import { buildAttendance, buildEntry } from '@/test/factories/journal';
import { buildProject } from '@/test/factories/project';
import { startFakeApi } from '@/test/fakeApi/FakeApi';
import { pressButton } from '@/test/pressButton';
import { renderApp } from '@/test/renderApp';

const project = buildProject({ joinedAt: '2026-02-01T00:00:00.000Z' });
const otherProject = buildProject({ name: '판교 물류센터' });
const SWITCHER_LABEL = `${project.name}, change project`;

async function renderHome(records = {}) {
  return renderApp({
    backend: await startFakeApi({ projects: [project, otherProject], ...records }),
  });
}

function buildOpenAttendance(projectId) {
  return buildAttendance({
    projectId,
    clockInAt: createTimestamp('2026-03-09', '06:30'),
    clockOutAt: null,
  });
}

describe('without a project', () => {
  test('offers to create one instead of the clock button', async () => {
    await renderApp();

    expect(await screen.findByRole('button', { name: 'Create project' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Clock In' })).toBeNull();
  });

  test('displays a loading state on a new phone until the first pull', async () => {
    const phone = await createTestPhone({ login: null });
    const restoreRoute = phone.network.respondWith('GET', '/sync', 503);
    await phone.signIn();
    restoreRoute();
    phone.network.holdRequests('GET', '/sync');
    await phone.restart();

    await renderApp({ phone });

    expect(await screen.findByRole('progressbar')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Create project' })).toBeNull();
  });
});

describe('project switcher', () => {
  async function switchToOtherProject() {
    await pressButton(SWITCHER_LABEL);
    await fireEvent.press(await screen.findByRole('radio', { name: otherProject.name }));
    await screen.findByRole('button', { name: `${otherProject.name}, change project` });
  }

  test('clocks in on the chosen project', async () => {
    const phone = await renderHome();
    await switchToOtherProject();

    await pressButton('Clock In');

    await waitFor(() =>
      expect(phone.network.findRequests('PUT', '/attendances/:id')[0].body.projectId).toBe(
        otherProject.id,
      ),
    );
  });

  test('keeps the choice after a restart', async () => {
    const phone = await renderHome();
    await switchToOtherProject();

    await phone.restart();

    expect(selectCurrentProject(phone.getState()).id).toBe(otherProject.id);
  });

  test('displays the project of the open attendance', async () => {
    await renderHome({ attendances: [buildOpenAttendance(otherProject.id)] });

    expect(await screen.findByText(otherProject.name)).toBeOnTheScreen();
  });

  test('asks to clock out first while an attendance is open', async () => {
    await renderHome({ attendances: [buildOpenAttendance(project.id)] });

    await pressButton(SWITCHER_LABEL);

    expect(await screen.findByText(/Clock out first/)).toBeOnTheScreen();
  });
});

describe('figures', () => {
  test('updates the duration as time passes', async () => {
    const phone = await renderHome({ attendances: [buildOpenAttendance(project.id)] });
    await screen.findByText('30m');

    phone.timeSource.advance(2 * MS_PER_HOUR + 5 * MS_PER_MINUTE);

    expect(await screen.findByText('2h 35m')).toBeOnTheScreen();
  });

  test("includes the day's earlier attendance in the duration", async () => {
    const earlierAttendance = buildAttendance({
      projectId: project.id,
      clockInAt: createTimestamp('2026-03-09', '04:00'),
      clockOutAt: createTimestamp('2026-03-09', '06:00'),
    });

    await renderHome({ attendances: [earlierAttendance, buildOpenAttendance(project.id)] });

    expect(await screen.findByText('2h 30m')).toBeOnTheScreen();
  });

  test("totals this month's entries over all projects", async () => {
    await renderHome({
      journalEntries: [
        buildEntry({ projectId: project.id, date: '2026-02-28' }),
        buildEntry({ projectId: project.id, date: '2026-03-01' }),
        buildEntry({ projectId: otherProject.id, date: '2026-03-02', workUnits: 1.5 }),
      ],
    });

    expect(await screen.findByText('₩450,000')).toBeOnTheScreen();
    expect(screen.getByText('2.5 units · 2 days worked')).toBeOnTheScreen();
  });

  test("displays today's entry", async () => {
    await renderHome({
      journalEntries: [buildEntry({ projectId: project.id, date: '2026-03-09' })],
    });

    expect(await screen.findByText('1.0 units · ₩180,000')).toBeOnTheScreen();
  });
});

describe('sync state', () => {
  async function renderHomeWithPendingItem() {
    const phone = await renderHome();
    phone.setOnline(false);
    await phone.dispatch(clockIn(project.id));
    return phone;
  }

  test('counts the pending items while offline', async () => {
    await renderHomeWithPendingItem();

    expect(await screen.findByText('1 pending')).toBeOnTheScreen();
  });

  test('reports that everything is sent after reconnecting', async () => {
    const phone = await renderHomeWithPendingItem();
    await screen.findByText('1 pending');

    phone.setOnline(true);

    expect(await screen.findByText('All sent')).toBeOnTheScreen();
  });
});
