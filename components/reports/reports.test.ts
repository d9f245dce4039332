import { createAttendanceTimes } from '@harupum/domain/attendance';
import { createTimesheet } from '@harupum/domain/timesheet';
import { parse } from 'csv-parse/sync';

import { createStatementReport } from '@/components/reports/createStatementReport';
import { createTbmPdfReport } from '@/components/reports/createTbmPdfReport';
import { renderReport } from '@/components/reports/renderReport';
import {
  createTimesheetCsvFile,
  createTimesheetReport,
} from '@/components/reports/timesheetExports';
import { createI18n } from '@/i18n/createI18n';
import { buildAttendance, buildEntry } from '@/test/factories/journal';
import { buildMembership } from '@/test/factories/membership';
import { buildProject } from '@/test/factories/project';
import { buildTbmAttendee, buildTbmReport } from '@/test/factories/tbmReport';
import { buildUser } from '@/test/factories/user';

const NOW = new Date('2026-03-08T22:10:00.000Z');
const project = buildProject();
const projectId = project.id;

function createLocale(language) {
  return { language, t: createI18n(language).getFixedT(language, ['reports', 'tbm']) };
}

const locale = createLocale('en');

function createStatement(records, statementLocale = locale) {
  const defaults = {
    worker: buildUser(),
    period: '2026-03',
    entries: [buildEntry({ projectId })],
    attendances: [],
  };
  return createStatementReport({ ...defaults, project, ...records }, statementLocale);
}

describe('renderReport', () => {
  test('escapes the text in every part of a report', () => {
    const text = '<img src=x>';
    const table = {
      caption: text,
      columns: [{ heading: text, align: 'left' }],
      rows: [[text]],
      totalRow: [text],
    };
    const report = {
      title: text,
      subtitle: text,
      fileName: text,
      orientation: 'portrait',
      fields: [{ label: text, value: text }],
      sections: [{ heading: text, text }],
      table,
      notes: [text],
    };

    const { html } = renderReport(report, locale, NOW);

    expect(html).not.toContain('<img');
    expect(html.match(/&lt;img/g)).toHaveLength(12);
  });

  test('omits a field without a value', () => {
    expect(renderReport(createStatement({}), locale, NOW).html).not.toContain('Site address');
  });

  test("prints the Asia/Seoul creation time in the user's language", () => {
    const koreanLocale = createLocale('ko');

    const { html } = renderReport(createStatement({}, koreanLocale), koreanLocale, NOW);

    expect(html).toContain('2026년 3월 9일 (월) 07:10 출력');
  });
});

describe('work statement', () => {
  test("lists a day's times, source, units, wage and pay", () => {
    const { table } = createStatement({ attendances: [buildAttendance({ projectId })] });

    expect(table.rows).toEqual([
      ['Fri, Mar 6', '07:00', '17:00', 'Tapped', '1.0', '₩180,000', '₩180,000'],
    ]);
  });

  test.each([
    ['Tapped on site', { insideFence: true }],
    ['Typed in', { insideFence: true, source: 'manual' }],
    ['17:00 (auto)', { autoClosed: true }],
    ['05:00 next day', createAttendanceTimes('2026-03-06', '20:00', '05:00')],
  ])('prints "%s" for an attendance with %j', (expectedCell, fields) => {
    const { table } = createStatement({ attendances: [buildAttendance({ projectId, ...fields })] });

    expect(table.rows[0]).toContain(expectedCell);
  });

  test.each([
    ['Typed in', 1],
    ['Day off', 0],
  ])('prints "%s" for %d units without an attendance', (expectedCell, workUnits) => {
    const { table } = createStatement({ entries: [buildEntry({ projectId, workUnits })] });

    expect(table.rows[0]).toContain(expectedCell);
  });

  test("lists a day's attendances in time order", () => {
    const evening = buildAttendance({
      projectId,
      ...createAttendanceTimes('2026-03-06', '18:00', '19:00'),
    });

    const { table } = createStatement({ attendances: [evening, buildAttendance({ projectId })] });

    expect(table.rows[0]).toContain('07:00\n18:00');
  });

  test.each([
    ['an open attendance', { projectId, clockOutAt: null }],
    ["another project's attendance", { projectId: buildProject().id }],
  ])('omits %s', (_description, fields) => {
    const { table } = createStatement({ attendances: [buildAttendance(fields)] });

    expect(table.rows[0]).not.toContain('07:00');
  });

  test('marks units that differ from the suggested units', () => {
    const { table, notes } = createStatement({
      entries: [buildEntry({ projectId, workUnits: 2 })],
      attendances: [buildAttendance({ projectId })],
    });

    expect(table.rows[0]).toContain('* 2.0');
    expect(notes).toContainEqual(expect.stringMatching(/^\* /));
  });

  test('totals the units and the pay', () => {
    const entries = [
      buildEntry({ projectId }),
      buildEntry({ projectId, date: '2026-03-02', workUnits: 1.5 }),
    ];

    const { table } = createStatement({ entries });

    expect(table.totalRow).toEqual(['Total', '', '', '', '2.5', '', '₩450,000']);
  });

  test("omits the worker's notes", () => {
    const report = createStatement({ entries: [buildEntry({ projectId, notes: '병원 예약' })] });

    expect(JSON.stringify(report)).not.toContain('병원 예약');
  });
});

describe('timesheet', () => {
  function createSource(memberFields = {}) {
    const members = [
      buildMembership({ projectId, name: '김성호', trade: '철근', ...memberFields }),
    ];
    const items = [buildEntry({ projectId, date: '2026-03-31', workUnits: 1.5 })];
    return { project, timesheet: createTimesheet('2026-03', { members, items }) };
  }

  function createCsvRecords(memberFields) {
    return parse(createTimesheetCsvFile(createSource(memberFields), locale.t).text, {
      bom: true,
      columns: true,
    });
  }

  test('the CSV has a row for each member and a total row', () => {
    const figures = { '2026-03-30': '', '2026-03-31': '1.5', Units: '1.5', 'Days worked': '1' };

    expect(createCsvRecords({})).toMatchObject([
      { Name: '김성호', ...figures },
      { Name: 'Total', ...figures },
    ]);
  });

  test('the CSV keeps a name that looks like a formula as text', () => {
    expect(createCsvRecords({ name: '=1+1, 김' })[0].Name).toBe("'=1+1, 김");
  });

  test('the PDF has a cell for each date, then the totals', () => {
    const { table } = createTimesheetReport(createSource(), locale);

    expect(table.rows).toEqual([['김성호', '철근', ...Array(30).fill(''), '1.5', '1.5', '1']]);
  });

  test('the PDF marks a former member', () => {
    const { table } = createTimesheetReport(createSource({ leftAt: NOW.toISOString() }), locale);

    expect(table.rows[0][0]).toBe('김성호 (Left team)');
  });
});

describe('TBM report', () => {
  test('lists each attendee with the Asia/Seoul confirmation time', () => {
    const attendees = [
      buildTbmAttendee({ name: '김성호', trade: '철근', confirmedAt: NOW.toISOString() }),
      buildTbmAttendee({ userId: null, name: '', trade: '' }),
    ];
    const report = buildTbmReport({ projectId, status: 'submitted', attendees });

    const { table } = createTbmPdfReport({ report, project, isPending: false }, locale);

    expect(table.rows).toEqual([
      ['1', '김성호', '철근', 'Mon, Mar 9, 07:10'],
      ['2', 'Deleted account', '', 'Not confirmed'],
    ]);
  });

  test('notes changes that have not reached the server', () => {
    const report = buildTbmReport({ projectId, status: 'submitted' });

    const { notes } = createTbmPdfReport({ report, project, isPending: true }, locale);

    expect(notes).toContainEqual(expect.stringContaining('not been sent'));
  });
});
