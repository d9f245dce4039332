import { createAttendanceTimes } from '@harupum/domain/attendance';
import { getWorkTime } from '@harupum/domain/time';
import { compact } from 'es-toolkit';

import { describeMutation } from '@/components/sync/describeMutation';
import { createI18n } from '@/i18n/createI18n';
import { formatFullDate, formatMoney, formatUnits } from '@/utils/format';

const context = {
  t: createI18n('en').getFixedT('en', 'sync'),
  format: {
    formatFullDate: (date) => formatFullDate(date, 'en'),
    formatMoney: (amountKrw) => formatMoney(amountKrw, 'en'),
    formatTime: getWorkTime,
    formatUnits,
  },
  getProjectName: (projectId) => (projectId === 'known' ? '한빛아파트' : undefined),
};
const dayKey = { projectId: 'known', date: '2026-03-06' };
const times = createAttendanceTimes(dayKey.date, '07:00', '17:00');
const DAY_LINES = ['한빛아파트', 'Fri, Mar 6, 2026'];

function getLines(type, payload) {
  const { title, details } = describeMutation({ type, payload }, context);
  return [title, ...compact(details)];
}

test.each([
  ['saveAccount', { input: { name: '김철수' } }, ['Profile and settings', '김철수']],
  [
    'saveProject',
    { id: 'known', input: { defaultWageKrw: 200_000 } },
    ['Project details', '한빛아파트', 'Daily wage ₩200,000'],
  ],
  [
    'saveAttendance',
    { input: { projectId: 'known', ...times } },
    ['Work times', ...DAY_LINES, '07:00 – 17:00'],
  ],
  ['deleteAttendance', { dayKey }, ['Deleting work times', ...DAY_LINES]],
  [
    'saveEntry',
    { input: { ...dayKey, workUnits: 0, notes: '우천' } },
    ['Journal entry', ...DAY_LINES, '0.0 units', '우천'],
  ],
  ['deleteEntry', { dayKey }, ['Deleting a journal entry', ...DAY_LINES]],
])('describes the content of %s', (type, payload, expectedLines) => {
  expect(getLines(type, payload)).toEqual(expectedLines);
});

test('describes an open attendance as a clock-in', () => {
  const input = { projectId: 'known', ...times, clockOutAt: null };

  expect(getLines('saveAttendance', { input })).toEqual(['Clock-in', ...DAY_LINES, '07:00']);
});

test('omits the name of a deleted project', () => {
  const payload = { dayKey: { ...dayKey, projectId: 'deleted' } };

  expect(getLines('deleteEntry', payload)).toEqual([
    'Deleting a journal entry',
    'Fri, Mar 6, 2026',
  ]);
});
