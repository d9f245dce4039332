import { MAX_MEMBERS_PER_PROJECT } from '@harupum/domain/limits';
import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import { buildEntry } from '@/test/factories/journal';
import { buildMembership } from '@/test/factories/membership';
import { buildProject } from '@/test/factories/project';
import { buildTbmReport } from '@/test/factories/tbmReport';
import { startFakeApi } from '@/test/fakeApi/FakeApi';
import { pressButton } from '@/test/pressButton';
import { renderApp } from '@/test/renderApp';

const project = buildProject({ type: 'team' });
const projectId = project.id;
const leader = buildMembership({ projectId, name: '박정식', trade: '철근' });
const TIMESHEET_PATH = `/project/${projectId}/timesheet`;
const TIMESHEET_API_PATH = '/projects/:id/timesheet';
const LEADER_ROW_LABEL = '박정식, 철근, 1.5 units; Fri, Mar 6: 1.5';

async function openPath(path, records = {}) {
  const api = await startFakeApi({
    projects: [project],
    memberships: [leader],
    journalEntries: [buildEntry({ projectId, workUnits: 1.5 })],
    ...records,
  });
  const phone = await renderApp({ backend: api, path });
  return { api, sharing: phone.deviceServices.sharing };
}

describe('timesheet', () => {
  test("opens from the leader's Team tab", async () => {
    await openPath(`/project/${projectId}?tab=team`);

    await pressButton(/Timesheet/);

    expect(await screen.findByLabelText(LEADER_ROW_LABEL)).toBeOnTheScreen();
  });

  test("is absent from a member's Team tab", async () => {
    const linkedProject = {
      ...project,
      role: 'member',
      companyId: 'company',
      companyName: '한빛건설',
      companyVerified: true,
      linkedAt: project.joinedAt,
    };

    await openPath(`/project/${projectId}?tab=team`, { projects: [linkedProject] });

    await screen.findByText('Leave team');
    expect(screen.queryByText('Timesheet')).toBeNull();
  });

  test('renders only some rows of the largest team', async () => {
    const members = range(MAX_MEMBERS_PER_PROJECT - 1).map((index) =>
      buildMembership({
        projectId,
        userId: crypto.randomUUID(),
        name: `팀원 ${index}`,
        role: 'member',
      }),
    );

    await openPath(TIMESHEET_PATH, { memberships: [leader, ...members] });

    expect((await screen.findAllByLabelText(/^팀원/)).length).toBeLessThan(40);
  });

  test('offers no sharing for a month without units', async () => {
    await openPath(`${TIMESHEET_PATH}?period=2026-02`);

    expect(await screen.findByText('No units this month')).toBeOnTheScreen();
    expect(screen.queryByText('Share PDF')).toBeNull();
  });

  test("displays an error, not the previous month's rows, when a month fails to load", async () => {
    const { api } = await openPath(TIMESHEET_PATH);
    await screen.findByLabelText(LEADER_ROW_LABEL);
    api.respondWith('GET', TIMESHEET_API_PATH, 503, {});

    await pressButton('Previous month');

    expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
    expect(screen.queryByLabelText(LEADER_ROW_LABEL)).toBeNull();
  });

  test('keeps the rows, with a warning, when a refresh fails', async () => {
    const { api } = await openPath(TIMESHEET_PATH);
    await screen.findByLabelText(LEADER_ROW_LABEL);
    api.respondWith('GET', TIMESHEET_API_PATH, 503, {});

    await pressButton('Refresh');

    expect(await screen.findByText(/may be out of date/)).toBeOnTheScreen();
    expect(screen.getByLabelText(LEADER_ROW_LABEL)).toBeOnTheScreen();
  });

  test('is shared as a CSV file', async () => {
    const { sharing } = await openPath(TIMESHEET_PATH);

    await pressButton('Share CSV');

    expect(sharing.textFiles).toMatchObject([{ fileName: 'Timesheet 2026-03 한빛아파트.csv' }]);
  });

  test('is shared as a landscape PDF', async () => {
    const { sharing } = await openPath(TIMESHEET_PATH);

    await pressButton('Share PDF');

    expect(sharing.pdfs).toMatchObject([
      { orientation: 'landscape', html: expect.stringContaining('박정식') },
    ]);
  });
});

test("the settlement screen shares the month's work statement", async () => {
  const { sharing } = await openPath(`/project/${projectId}/settlement`);

  await pressButton('Share work statement');

  expect(sharing.pdfs).toMatchObject([
    {
      fileName: 'Work statement 2026-03 한빛아파트.pdf',
      html: expect.stringContaining('₩270,000'),
    },
  ]);
});

describe('TBM report', () => {
  test('is shared as a PDF once submitted', async () => {
    const report = buildTbmReport({ projectId, status: 'submitted' });
    const { sharing } = await openPath(`/tbm/${report.id}`, { tbmReports: [report] });

    await pressButton('Share PDF');

    expect(sharing.pdfs[0].html).toContain(report.summary);
  });

  test('cannot be shared as a draft', async () => {
    const report = buildTbmReport({ projectId });

    await openPath(`/tbm/${report.id}`, {
      tbmReports: [report],
      projects: [{ ...project, role: 'member' }],
    });

    await screen.findByText(report.summary);
    expect(screen.queryByRole('button', { name: 'Share PDF' })).toBeNull();
  });
});
