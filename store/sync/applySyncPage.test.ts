import { createAttendanceTimes } from '@harupum/domain/attendance';

import { applySyncPage } from '@/store/sync/applySyncPage';
import { EMPTY_LISTS } from '@/store/sync/records';
import { buildAttendance } from '@/test/factories/journal';

const emptyPage = {
  attendances: [],
  journalEntries: [],
  expenses: [],
  payments: [],
  deletedIds: [],
};
const marchAttendance = buildAttendance({ projectId: crypto.randomUUID() });
const februaryTimes = createAttendanceTimes('2026-02-27', '07:00', '17:00');
const records = applySyncPage(
  { ...EMPTY_LISTS, months: {} },
  { ...emptyPage, attendances: [marchAttendance] },
);

test('removes the records in deletedIds', () => {
  const { months } = applySyncPage(records, { ...emptyPage, deletedIds: [marchAttendance.id] });

  expect(months['2026-03'].attendances).toEqual({});
});

test('moves a record whose date is now in another month', () => {
  const movedAttendance = { ...marchAttendance, ...februaryTimes };

  const { months } = applySyncPage(records, { ...emptyPage, attendances: [movedAttendance] });

  expect(Object.values(months['2026-02'].attendances)).toEqual([movedAttendance]);
  expect(Object.values(months['2026-03'].attendances)).toEqual([]);
});

test('keeps the identity of a month that did not change', () => {
  const otherAttendance = { ...marchAttendance, ...februaryTimes, id: crypto.randomUUID() };

  const { months } = applySyncPage(records, { ...emptyPage, attendances: [otherAttendance] });

  expect(months['2026-03']).toBe(records.months['2026-03']);
});
