import type { Attendance } from '@harupum/domain/attendance';
import type { Expense } from '@harupum/domain/expense';
import {
  getEntryId,
  type JournalEntry,
  journalEntryInputSchema,
} from '@harupum/domain/journalEntry';
import type { Photo } from '@harupum/domain/photo';
import { addMilliseconds } from '@harupum/domain/time';

import type { FakeAccount } from '../FakeAccount';
import type { FakeRoutes } from '../fakeRoute';
import { listDayAttendances } from '../journal';

function moveRecords(account: FakeAccount, stored: JournalEntry, moved: JournalEntry): void {
  const offsetMs = Date.parse(moved.date) - Date.parse(stored.date);
  for (const attendance of listDayAttendances(account, stored)) {
    if (attendance.clockOutAt === null) continue;
    account.getTable<Attendance>('attendances').put({
      ...attendance,
      clockInAt: addMilliseconds(attendance.clockInAt, offsetMs),
      clockOutAt: addMilliseconds(attendance.clockOutAt, offsetMs),
      source: 'manual',
      autoClosed: false,
    });
  }

  const expenses = account.getTable<Expense>('expenses');
  for (const expense of expenses.list().filter(({ entryId }) => entryId === stored.id)) {
    expenses.put({ ...expense, entryId: moved.id, date: moved.date });
  }

  const photos = account.getTable<Photo>('photos');
  for (const photo of photos.list().filter(({ entryId }) => entryId === stored.id)) {
    photos.put({ ...photo, entryId: moved.id });
  }
}

export const routes: FakeRoutes = {
  'POST /journal-entries/:id/move': ({ account, getParam, body }) => {
    const { date } = journalEntryInputSchema.pick({ date: true }).parse(body);
    const entries = account.getTable<JournalEntry>('journalEntries');
    const stored = entries.get(getParam('id'));
    const moved = { ...stored, date, id: getEntryId({ ...stored, date }) };
    moveRecords(account, stored, moved);
    entries.delete(stored.id);
    return entries.put(moved);
  },
};
