import { addDays } from '@harupum/domain/time';
import { WORK_UNIT_OPTIONS } from '@harupum/domain/workUnits';
import { parse } from 'csv-parse/sync';
import { sumBy } from 'es-toolkit';
import * as fc from 'fast-check';

import { createI18n } from '@/i18n/createI18n';
import { createCareerCsv } from '@/store/career/careerCsv';
import { selectCareer } from '@/store/career/careerSelectors';
import { buildExpense } from '@/test/factories/expense';
import { buildAttendance, buildEntry } from '@/test/factories/journal';
import { buildProject } from '@/test/factories/project';
import { buildState } from '@/test/factories/state';

const projects = ['한빛아파트, 2공구', '판교 "A동"', '성수동 상가'].map((name) =>
  buildProject({ name }),
);
const projectId = projects[0].id;
const i18n = createI18n('en');

function createCsv(state, { kind = 'entries', periodPrefix = '', language = 'en' } = {}) {
  const t = i18n.getFixedT(language, ['career', 'expenses']);
  return createCareerCsv(state, { kind, periodPrefix, language, t });
}

function readRows(state, options) {
  return parse(createCsv(state, options), { bom: true, columns: true });
}

function buildStateWithEntry(fields) {
  return buildState({ projects, journalEntries: [buildEntry({ projectId, ...fields })] });
}

test('starts with a UTF-8 BOM and Korean column names', () => {
  expect(createCsv(buildStateWithEntry(), { language: 'ko' })).toMatch(/^\uFEFF날짜,현장,/);
});

test('keeps a project name with a comma in one cell', () => {
  expect(readRows(buildStateWithEntry())[0].Project).toBe('한빛아파트, 2공구');
});

test.each(['=1+1', '+82 10', '-3층', '@SUM(A1)', '=1\n+2'])(
  'keeps the notes %j as text',
  (notes) => {
    expect(readRows(buildStateWithEntry({ notes }))[0].Notes).toBe(`'${notes}`);
  },
);

test('quotes notes that have a line break', () => {
  expect(createCsv(buildStateWithEntry({ notes: '배근\n타설' }))).toContain(',"배근\n타설"\r\n');
});

test("writes a day's Asia/Seoul times and its expenses in one row", () => {
  const entry = buildEntry({ projectId });
  const state = buildState({
    projects,
    journalEntries: [entry],
    attendances: [buildAttendance({ projectId })],
    expenses: [
      buildExpense({ projectId, category: 'meals', amountKrw: 12_000, memo: '국밥' }),
      buildExpense({ projectId, category: 'tools', amountKrw: 3_000, memo: '' }),
    ],
  });

  expect(readRows(state)).toMatchObject([
    {
      'Clock-in': '07:00',
      'Clock-out': '17:00',
      'Expenses (KRW)': '15000',
      'Expense details': 'Meals ₩12,000 국밥 / Tools ₩3,000',
    },
  ]);
});

test.each([
  ['2026-03', ['2026-03-01']],
  ['2026', ['2026-01-01', '2026-03-01']],
  ['', ['2025-12-31', '2026-01-01', '2026-03-01']],
])('periodPrefix %j exports %j', (periodPrefix, expectedDates) => {
  const journalEntries = ['2026-03-01', '2025-12-31', '2026-01-01'].map((date) =>
    buildEntry({ projectId, date }),
  );

  const rows = readRows(buildState({ projects, journalEntries }), { periodPrefix });

  expect(rows.map((row) => row.Date)).toEqual(expectedDates);
});

describe('for any set of entries', () => {
  const amounts = fc.nat(10_000_000);
  const daySets = fc.uniqueArray(
    fc.record({
      projectId: fc.constantFrom(...projects.map(({ id }) => id)),
      date: fc.nat(75).map((dayCount) => addDays('2025-11-25', dayCount)),
      workUnits: fc.constantFrom(...WORK_UNIT_OPTIONS),
      wageKrw: amounts,
      notes: fc.string({ unit: fc.constantFrom('가', ',', '"', '\n', '\r', '=') }),
      expenseAmounts: fc.array(amounts, { maxLength: 3 }),
    }),
    { selector: (day) => day.projectId + day.date, maxLength: 40, size: 'max' },
  );
  const periodPrefixes = fc.constantFrom('', '2025', '2026', '2026-01');

  async function assertProperty(check) {
    const property = fc.property(daySets, periodPrefixes, (days, periodPrefix) => {
      const state = buildState({
        projects,
        journalEntries: days.map(buildEntry),
        expenses: days.flatMap(({ projectId, date, expenseAmounts }) =>
          expenseAmounts.map((amountKrw) => buildExpense({ projectId, date, amountKrw })),
        ),
      });
      check(
        state,
        periodPrefix,
        days.filter(({ date }) => date.startsWith(periodPrefix)),
      );
    });
    await fc.assert(property, { seed: 1 });
  }

  const sumGroups = (groups) =>
    ['workUnits', 'payKrw', 'expensesKrw'].map((field) =>
      sumBy(groups, ({ totals }) => totals[field]),
    );
  const sumRows = (rows) =>
    ['Work units', 'Pay (KRW)', 'Expenses (KRW)'].map((column) =>
      sumBy(rows, (row) => Number(row[column])),
    );

  test('the totals by month, the totals by project and both CSV files agree', async () => {
    await assertProperty((state, periodPrefix, days) => {
      const expectedSums = [
        sumBy(days, (day) => day.workUnits),
        sumBy(days, (day) => Math.round(day.workUnits * day.wageKrw)),
        sumBy(
          days.flatMap((day) => day.expenseAmounts),
          Number,
        ),
      ];

      const career = selectCareer(state, periodPrefix);
      const summaryRows = readRows(state, { kind: 'summary', periodPrefix });

      expect(sumGroups([career])).toEqual(expectedSums);
      expect(sumGroups(career.months)).toEqual(expectedSums);
      expect(sumGroups(career.projects)).toEqual(expectedSums);
      expect(sumRows(readRows(state, { periodPrefix }))).toEqual(expectedSums);
      for (const group of ['Total', 'By project', 'By month']) {
        expect(sumRows(summaryRows.filter((row) => row.Group === group))).toEqual(expectedSums);
      }
    });
  });

  test('days worked is the number of distinct dates with units', async () => {
    await assertProperty((state, periodPrefix, days) => {
      const workedDates = new Set(days.filter((day) => day.workUnits > 0).map((day) => day.date));

      const [totalRow] = readRows(state, { kind: 'summary', periodPrefix });

      expect(Number(totalRow['Days worked'])).toBe(workedDates.size);
    });
  });
});
