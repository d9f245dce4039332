import { fireEvent, screen } from '@testing-library/react-native';

import { buildExpense } from '@/test/factories/expense';
import { buildAttendance, buildEntry } from '@/test/factories/journal';
import { buildProject } from '@/test/factories/project';
import { startFakeApi } from '@/test/fakeApi/FakeApi';
import { pressChip } from '@/test/formActions';
import { pressButton } from '@/test/pressButton';
import { renderApp } from '@/test/renderApp';
import { waitUntil } from '@/test/waitUntil';

const project = buildProject();
const projectId = project.id;
const sideProject = buildProject({
  name: '판교 상가',
  defaultWageKrw: 200_000,
  joinedAt: '2025-12-01T00:00:00.000Z',
});

const RECORDS = {
  projects: [project, sideProject],
  attendances: [buildAttendance({ projectId, autoClosed: true })],
  journalEntries: [
    buildEntry({ projectId, date: '2026-03-06' }),
    buildEntry({ projectId, date: '2026-03-05', workUnits: 1.5 }),
    buildEntry({ projectId: sideProject.id, date: '2026-03-05', workUnits: 0.5, wageKrw: 178_750 }),
    buildEntry({ projectId, date: '2025-06-02', workUnits: 2 }),
  ],
  expenses: [buildExpense({ projectId, date: '2026-03-06', amountKrw: 12_000 })],
};

async function openPath(path, records = RECORDS) {
  return renderApp({ backend: await startFakeApi(records), path });
}

async function syncSavedEntries(phone) {
  await phone.runSync();
  return phone.network.findRequests('PUT', '/journal-entries/:id').map(({ body }) => body);
}

describe('calendar', () => {
  test("displays this month's pay and expenses over all projects in exact won", async () => {
    await openPath('/career');

    expect(await screen.findByText('₩539,375')).toBeOnTheScreen();
    expect(screen.getByText('₩12,000')).toBeOnTheScreen();
  });

  test("displays each project's units in a day", async () => {
    await openPath('/career');

    const cell = await screen.findByRole('button', { name: /^Thu 5,/ });

    expect(cell).toHaveAccessibleName('Thu 5, 0.5 + 1.5 units, 판교 상가, 한빛아파트');
  });

  test("displays only the project's units in its Journal tab", async () => {
    await openPath(`/project/${projectId}`);

    const cell = await screen.findByRole('button', { name: /^Thu 5,/ });

    expect(cell).toHaveAccessibleName('Thu 5, 1.5 units, 한빛아파트');
  });

  test('marks an auto-closed day', async () => {
    await openPath('/career');

    expect(await screen.findByRole('button', { name: /^Fri 6,.*Needs review/ })).toBeOnTheScreen();
  });

  test('disables a future day', async () => {
    await openPath('/career');

    expect(await screen.findByRole('button', { name: 'Tue 10' })).toBeDisabled();
  });

  test('logs a past day in two taps while offline', async () => {
    const phone = await openPath('/career');
    phone.setOnline(false);

    await pressButton('Wed 4');
    await pressChip('1.5');

    expect(
      await screen.findByRole('button', { name: 'Wed 4, 1.5 units, 한빛아파트' }),
    ).toBeOnTheScreen();
  });

  test('logs a day for the chosen project at its wage', async () => {
    const phone = await openPath('/career');
    await pressButton('Wed 4');

    await pressChip('판교 상가');
    await pressChip('1.0');

    await screen.findByRole('button', { name: /^Wed 4,/ });
    expect(await syncSavedEntries(phone)).toEqual([
      { projectId: sideProject.id, date: '2026-03-04', workUnits: 1, initialWageKrw: 200_000 },
    ]);
  });

  test('fills the past weekdays that are empty and are not holidays', async () => {
    const phone = await openPath('/career');
    await pressButton('Fill several days');

    await pressButton('Select all empty weekdays');
    await pressButton('Next');
    await pressChip('1.0');

    await screen.findByRole('button', { name: /^Wed 4,/ });
    const savedDates = (await syncSavedEntries(phone)).map(({ date }) => date);
    expect(savedDates).toEqual(['2026-03-03', '2026-03-04', '2026-03-09']);
  });

  test('Undo empties the filled days', async () => {
    await openPath('/career');
    await pressButton('Fill several days');
    await pressButton('Select all empty weekdays');
    await pressButton('Next');
    await pressChip('1.0');

    await pressButton('Undo logging 3 days');

    expect(await screen.findByRole('button', { name: 'Wed 4' })).toBeOnTheScreen();
  });

  test('disables a day that has an entry while several days are selected', async () => {
    await openPath('/career');

    await pressButton('Fill several days');

    expect(screen.getByRole('checkbox', { name: /^Thu 5,/ })).toBeDisabled();
  });

  test('asks a user without a project to create one', async () => {
    await openPath('/career', {});

    await pressButton('Wed 4');

    expect(await screen.findByText('Create a project first')).toBeOnTheScreen();
  });
});

describe('summary', () => {
  test('totals each project over all time', async () => {
    await openPath('/career');

    await fireEvent.press(await screen.findByRole('tab', { name: 'Summary' }));

    expect(await screen.findByRole('button', { name: /^한빛아파트/ })).toHaveTextContent(
      /₩810,000/,
    );
  });

  test('limits the totals to the chosen year', async () => {
    await openPath('/career?tab=summary');

    await pressChip('2025');

    expect(screen.getByRole('button', { name: /^한빛아파트/ })).toHaveTextContent(/₩360,000/);
  });

  test("opens a month's calendar from its totals", async () => {
    await openPath('/career?tab=summary');

    await pressButton(/^June 2025/);

    expect(await screen.findByRole('button', { name: /^Mon 2,.*2.0 units/ })).toBeOnTheScreen();
  });

  test('displays an empty state without entries', async () => {
    await openPath('/career?tab=summary', {});

    expect(await screen.findByText('No work logged yet')).toBeOnTheScreen();
  });
});

describe('export', () => {
  test("shares the displayed month's entries", async () => {
    const { sharing } = (await openPath('/career?period=2025-06')).deviceServices;
    await pressButton('Share');

    await pressButton('Share CSV for Excel');

    await waitUntil(() => sharing.textFiles.length > 0);
    expect(sharing.textFiles).toEqual([
      {
        fileName: 'Harupum_entries_2025-06.csv',
        mimeType: 'text/csv',
        text: expect.stringMatching(/Notes\r\n2025-06-02,한빛아파트,,,2,180000,360000,0,,\r\n$/),
      },
    ]);
  });

  test('keeps the sheet open after sharing', async () => {
    const { sharing } = (await openPath('/career?period=2025-06')).deviceServices;
    await pressButton('Share');

    await pressButton('Share CSV for Excel');

    await waitUntil(() => sharing.textFiles.length > 0);
    expect(
      await screen.findByRole('button', { name: 'Share CSV for Excel', busy: false }),
    ).toBeEnabled();
  });

  test('disables sharing for a month without entries', async () => {
    await openPath('/career?period=2026-01');

    await pressButton('Share');

    expect(screen.getByRole('button', { name: 'Share CSV for Excel' })).toBeDisabled();
  });
});
