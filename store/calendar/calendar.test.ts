import { addMonths } from '@harupum/domain/time';
import { range } from 'es-toolkit';

import { projectColors } from '@/constants/theme';
import { assignProjectColors } from '@/store/calendar/assignProjectColors';
import { selectCalendarMonth, selectProjectsForDates } from '@/store/calendar/calendarSelectors';
import { fillDays, undoFillDays } from '@/store/calendar/calendarThunks';
import { selectMonthEntries, selectMonthTotals } from '@/store/journal/journalSelectors';
import { createTestPhone } from '@/test/createTestPhone';
import { buildAttendance, buildEntry } from '@/test/factories/journal';
import { buildProject } from '@/test/factories/project';
import { buildState } from '@/test/factories/state';
import { startFakeApi } from '@/test/fakeApi/FakeApi';

const project = buildProject();
const projectId = project.id;

test('displaying a month reads no other month of a ten-year history', () => {
  const journalEntries = range(120).map((index) =>
    buildEntry({ projectId, date: `${addMonths('2016-04', index)}-01` }),
  );
  const { confirmedRecords, ...otherState } = buildState({ projects: [project], journalEntries });
  const readMonth = jest.fn(Reflect.get);
  const months = new Proxy(confirmedRecords.months, { get: readMonth });
  const state = { ...otherState, confirmedRecords: { ...confirmedRecords, months } };

  selectCalendarMonth(state, '2020-05');
  selectMonthTotals(state, '2020-05');

  expect(new Set(readMonth.mock.calls.map(([, period]) => period))).toEqual(new Set(['2020-05']));
});

test('an entry written while clocked in is not displayed as a day off', () => {
  const state = buildState({
    projects: [project],
    attendances: [
      buildAttendance({ projectId, clockInAt: '2026-03-08T22:00:00.000Z', clockOutAt: null }),
    ],
    journalEntries: [buildEntry({ projectId, date: '2026-03-09', workUnits: 0, notes: '3층' })],
  });

  expect(selectCalendarMonth(state, '2026-03').days).toContainEqual({
    date: '2026-03-09',
    projectUnits: [],
    markers: ['clockedIn', 'hasDetails'],
  });
});

describe('assignProjectColors', () => {
  const projects = range(projectColors.length + 1).map((index) =>
    buildProject({ joinedAt: `${2010 + index}-01-01T00:00:00.000Z` }),
  );
  const getColors = (...indexes) =>
    assignProjectColors(
      projects,
      indexes.map((index) => projects[index].id),
    ).map(({ color }) => color);

  test("keeps a project's colour when other projects are visible", () => {
    expect(getColors(0, 2)[1]).toBe(getColors(2)[0]);
  });

  test('separates two visible projects that have the same default colour', () => {
    const [firstColor, lastColor] = getColors(0, projectColors.length);

    expect(lastColor).not.toBe(firstColor);
  });
});

describe('selectProjectsForDates', () => {
  const archivedProject = buildProject({
    startDate: '2025-03-01',
    status: 'archived',
    archivedAt: '2025-08-31T09:00:00.000Z',
  });
  const sideProject = buildProject({ joinedAt: '2025-12-01T00:00:00.000Z' });
  const state = buildState({
    projects: [archivedProject, sideProject, project],
    journalEntries: [
      buildEntry({ projectId: sideProject.id, date: '2026-03-07' }),
      buildEntry({ projectId, date: '2026-03-08' }),
    ],
  });

  test("lists the active projects, Home's first", () => {
    expect(selectProjectsForDates(state, '2026-03', ['2026-03-06'])).toEqual([
      project,
      sideProject,
    ]);
  });

  test("lists the project of the day's entry first", () => {
    expect(selectProjectsForDates(state, '2026-03', ['2026-03-07'])[0]).toEqual(sideProject);
  });

  test("lists Home's new project before one that had ended by the date", () => {
    const endedProject = { ...sideProject, endDate: '2026-02-28' };
    const newProject = buildProject({ startDate: '2026-03-09' });
    const newState = buildState({ projects: [endedProject, newProject] });

    expect(selectProjectsForDates(newState, '2026-03', ['2026-03-06'])[0]).toEqual(newProject);
  });

  test('lists an archived project first when only it was running on the date', () => {
    expect(selectProjectsForDates(state, '2025-06', ['2025-06-02'])[0]).toEqual(archivedProject);
  });
});

describe('fillDays', () => {
  const dayKeys = ['2026-03-05', '2026-03-06'].map((date) => ({ projectId, date }));
  const existingEntry = buildEntry({ projectId, date: '2026-03-06', workUnits: 2 });

  async function createPhone(records) {
    return createTestPhone({ backend: await startFakeApi({ projects: [project], ...records }) });
  }

  async function syncUnitsByDate(phone) {
    await phone.runSync();
    return Object.fromEntries(
      selectMonthEntries(phone.getState(), '2026-03').map(({ date, workUnits }) => [
        date,
        workUnits,
      ]),
    );
  }

  test('leaves a day that has an entry unchanged', async () => {
    const phone = await createPhone({ journalEntries: [existingEntry] });

    await phone.dispatch(fillDays(dayKeys, 1));

    expect(await syncUnitsByDate(phone)).toEqual({ '2026-03-05': 1, '2026-03-06': 2 });
  });

  test('skips a day that has an open attendance', async () => {
    const attendance = buildAttendance({
      projectId,
      clockInAt: '2026-03-08T21:30:00.000Z',
      clockOutAt: null,
    });
    const phone = await createPhone({ attendances: [attendance] });

    await phone.dispatch(fillDays([{ projectId, date: '2026-03-09' }], 1));

    expect(await syncUnitsByDate(phone)).toEqual({});
  });

  test('undoFillDays deletes only the entries that were filled', async () => {
    const phone = await createPhone({ journalEntries: [existingEntry] });
    const filledDayKeys = await phone.dispatch(fillDays(dayKeys, 1));

    await phone.dispatch(undoFillDays(filledDayKeys));

    expect(await syncUnitsByDate(phone)).toEqual({ '2026-03-06': 2 });
  });
});
