import { fireEvent, screen } from '@testing-library/react-native';

import { createTestPhone } from '@/test/createTestPhone';
import { buildAttendance, buildEntry } from '@/test/factories/journal';
import { buildProject } from '@/test/factories/project';
import { startFakeApi } from '@/test/fakeApi/FakeApi';
import { enterText, pickDateTime, pressChip, pressSelectBox } from '@/test/formActions';
import { pressButton } from '@/test/pressButton';
import { renderApp } from '@/test/renderApp';

const project = buildProject();
const projectId = project.id;
const otherProject = buildProject({
  name: '판교 상가',
  defaultWageKrw: 200_000,
  joinedAt: '2025-12-01T00:00:00.000Z',
});
const attendance = buildAttendance({ projectId });

const JOURNAL_PATH = `/project/${projectId}`;
const SAVED_ENTRY_PATH = `/entry?projectId=${projectId}&date=2026-03-06`;

function startJournalApi(records) {
  return startFakeApi({
    projects: [project, otherProject],
    attendances: [attendance],
    journalEntries: [
      buildEntry({ projectId, workUnitsSource: 'suggested', attendanceId: attendance.id }),
      buildEntry({ projectId, date: '2026-03-05', workUnits: 1.5, notes: '3층 배근' }),
      buildEntry({ projectId, date: '2026-02-27', workUnits: 0 }),
      buildEntry({ projectId, date: '2025-06-02', notes: '기초 타설' }),
      buildEntry({ projectId: otherProject.id }),
    ],
    ...records,
  });
}

async function openPath(path, records) {
  return renderApp({ backend: await startJournalApi(records), path });
}

async function saveEntryForm(phone) {
  await pressButton('Save');
  await screen.findByRole('tab', { name: 'Journal' });
  await phone.runSync();
  return phone.network.findRequests('PUT', '*').map(({ body }) => body);
}

describe('Journal tab', () => {
  test("totals this month's entries of the project", async () => {
    await openPath(JOURNAL_PATH);

    expect(await screen.findByText('₩450,000')).toBeOnTheScreen();
    expect(screen.getByText('2 days')).toBeOnTheScreen();
  });

  test('displays one month at a time', async () => {
    await openPath(JOURNAL_PATH);

    await pressButton('Previous month');

    expect(await screen.findByRole('button', { name: /Feb 27/ })).toHaveTextContent(/Day off/);
    expect(screen.queryByText('Fri, Mar 6')).toBeNull();
  });

  test('starts a new entry in the displayed month', async () => {
    await openPath(`${JOURNAL_PATH}?period=2026-01`);

    await pressButton('Log a day');

    expect(await screen.findByText('Sat, Jan 31, 2026')).toBeOnTheScreen();
  });

  test('returns to the project list with one Back after an entry is saved', async () => {
    const phone = await openPath('/projects');
    await pressButton(/한빛아파트/);
    await pressButton(/Mar 6/);
    await saveEntryForm(phone);

    await pressButton('Back');

    expect(await screen.findByRole('heading', { name: 'Projects' })).toBeOnTheScreen();
  });

  test('marks an entry saved offline as pending', async () => {
    const phone = await openPath('/entry');
    phone.setOnline(false);

    await saveEntryForm(phone);

    expect(screen.getByRole('button', { name: /Mar 9/ })).toHaveTextContent(/Pending/);
  });
});

describe('new entry', () => {
  test("logs a full day for today and Home's project by default", async () => {
    const phone = await openPath('/');

    await pressButton('Log a day');

    expect(await saveEntryForm(phone)).toEqual([
      { projectId, date: '2026-03-09', workUnits: 1, initialWageKrw: 180_000 },
    ]);
  });

  test('takes the wage of the chosen project', async () => {
    await openPath('/entry');
    await pressSelectBox('Project');

    await fireEvent(screen.getAllByLabelText('Project').at(-1), 'valueChange', otherProject.id);

    expect(await screen.findByText('₩200,000', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test('returns to the month of the saved date', async () => {
    const phone = await openPath('/entry');
    await pickDateTime('Date', '2026-01-15');

    await saveEntryForm(phone);

    expect(screen.getByText('Thu, Jan 15')).toBeOnTheScreen();
  });

  test('replaces a future date parameter with today', async () => {
    await openPath('/entry?date=2026-04-01');

    expect(await screen.findByText('Mon, Mar 9, 2026')).toBeOnTheScreen();
  });

  test('opens the existing entry of a chosen date', async () => {
    await openPath('/entry');
    await pickDateTime('Date', '2026-03-05');

    await pressButton('Edit this entry');

    expect(await screen.findByDisplayValue('3층 배근')).toBeOnTheScreen();
  });

  test('keeps typed notes while a date with an entry is chosen', async () => {
    await openPath('/entry');
    await enterText('Notes', '자재 정리');

    await pickDateTime('Date', '2026-03-05');
    await pickDateTime('Date', '2026-03-04');

    expect(await screen.findByDisplayValue('자재 정리')).toBeOnTheScreen();
  });

  test('cannot save over an entry that arrives from another phone', async () => {
    const phone = await openPath('/entry');
    await enterText('Notes', '자재 정리');

    phone.backend.account.seed({ journalEntries: [buildEntry({ projectId, date: '2026-03-09' })] });
    await phone.runSync();

    await screen.findByText('This day already has an entry');
    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  });

  test('offers to create a project when there is none', async () => {
    await renderApp({ path: '/entry' });

    expect(await screen.findByRole('button', { name: 'Create project' })).toBeOnTheScreen();
  });
});

describe('saved entry', () => {
  test('lists each attendance of the day', async () => {
    await openPath(SAVED_ENTRY_PATH, { attendances: [attendance, buildAttendance({ projectId })] });

    expect(await screen.findAllByRole('button', { name: /^Clock-in time/ })).toHaveLength(2);
  });

  test('suggests units from the edited times', async () => {
    await openPath(SAVED_ENTRY_PATH);

    await pickDateTime('Clock-out time', '19:00');

    expect(await screen.findByText('₩270,000')).toBeOnTheScreen();
  });

  test('keeps chosen units when the times change', async () => {
    await openPath(SAVED_ENTRY_PATH);
    await pressChip('2.0');

    await pickDateTime('Clock-out time', '19:00');

    await screen.findByText('12h');
    expect(screen.getByRole('radio', { name: '2.0' })).toBeChecked();
  });

  test('says that an end before the start is on the next day', async () => {
    await openPath(SAVED_ENTRY_PATH);

    await pickDateTime('Clock-out time', '05:00');

    expect(await screen.findByText('Ends next day')).toBeOnTheScreen();
  });

  test('requires both times of added hours', async () => {
    await openPath(SAVED_ENTRY_PATH);
    await pressButton('Add hours');

    await pressButton('Save');

    expect(await screen.findAllByText('This is required.')).toHaveLength(2);
  });

  test('deletes the attendance of removed hours', async () => {
    const phone = await openPath(SAVED_ENTRY_PATH);
    await pressButton('Remove these hours');

    await saveEntryForm(phone);

    expect(phone.network.findRequests('DELETE', `/attendances/${attendance.id}`)).toHaveLength(1);
  });

  test('sends only the changed field', async () => {
    const phone = await openPath(SAVED_ENTRY_PATH);

    await enterText('Daily wage', '200,000원');

    expect(await saveEntryForm(phone)).toEqual([
      { projectId, date: '2026-03-06', wageKrw: 200_000, initialWageKrw: 180_000 },
    ]);
  });

  test('rejects an abbreviated wage', async () => {
    await openPath(SAVED_ENTRY_PATH);
    await enterText('Daily wage', '18만');

    await pressButton('Save');

    expect(await screen.findByText(/full amount in digits/)).toBeOnTheScreen();
  });

  test('keeps the form when the phone cannot store the save', async () => {
    const phone = await openPath(SAVED_ENTRY_PATH);
    await enterText('Notes', '자재 정리');
    phone.deviceServices.keyValueStore.failWrites();

    await pressButton('Save');

    await screen.findByText(/couldn't save this/);
    expect(screen.getByDisplayValue('자재 정리')).toBeOnTheScreen();
  });

  test('asks before leaving with edits', async () => {
    await openPath(SAVED_ENTRY_PATH);
    await pressChip('2.0');

    await pressButton('Back');

    expect(await screen.findByText('Leave without saving?')).toBeOnTheScreen();
  });

  test('opens an entry of an earlier year directly after an offline restart', async () => {
    const phone = await createTestPhone({ backend: await startJournalApi() });
    phone.setOnline(false);
    await phone.restart();

    await renderApp({ phone, path: `/entry?projectId=${projectId}&date=2025-06-02` });

    expect(await screen.findByDisplayValue('기초 타설')).toBeOnTheScreen();
  });
});
