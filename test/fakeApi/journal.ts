import type { Attendance } from '@harupum/domain/attendance';
import type { Expense } from '@harupum/domain/expense';
import {
  createEmptyEntry,
  getEntryId,
  isEntryEmpty,
  type JournalEntry,
  recomputeEntry,
  resolveWage,
} from '@harupum/domain/journalEntry';
import type { PaySettings } from '@harupum/domain/paySettings';
import type { Project } from '@harupum/domain/project';
import { getWorkDate } from '@harupum/domain/time';

import type { FakeAccount } from './FakeAccount';

interface WorkDay {
  projectId: string;
  date: string;
  initialWageKrw?: number;
}

/** Returns the stored entry of the day, or a new entry that is not yet stored. */
export function findOrBuildEntry(
  account: FakeAccount,
  { projectId, date, initialWageKrw }: WorkDay,
): JournalEntry {
  const key = { userId: account.user.id, projectId, date };
  const wageKrw = resolveWage({
    initialWageKrw,
    memberWageKrw: account.getTable<PaySettings>('paySettings').find(projectId)?.wageKrw,
    defaultWageKrw: account.getTable<Project>('projects').get(projectId).defaultWageKrw,
  });
  return (
    account.getTable<JournalEntry>('journalEntries').find(getEntryId(key)) ??
    createEmptyEntry(key, wageKrw)
  );
}

export function listDayAttendances(account: FakeAccount, day: WorkDay): Attendance[] {
  return account
    .getTable<Attendance>('attendances')
    .list()
    .filter(
      ({ projectId, clockInAt }) =>
        projectId === day.projectId && getWorkDate(clockInAt) === day.date,
    );
}

/** Recomputes `entry` from its day's attendances and stores it. */
export function saveEntry(account: FakeAccount, entry: JournalEntry): JournalEntry {
  return account
    .getTable<JournalEntry>('journalEntries')
    .put(recomputeEntry(entry, listDayAttendances(account, entry)));
}

/** Like `saveEntry`, but deletes the entry when it holds no user data. */
export function saveOrDeleteEntry(account: FakeAccount, entry: JournalEntry): void {
  const entries = account.getTable<JournalEntry>('journalEntries');
  const recomputedEntry = recomputeEntry(entry, listDayAttendances(account, entry));
  const expenses = account
    .getTable<Expense>('expenses')
    .list()
    .filter(({ entryId }) => entryId === entry.id);
  if (!isEntryEmpty(recomputedEntry, expenses.length)) entries.put(recomputedEntry);
  else if (entries.find(entry.id)) entries.delete(entry.id);
}
