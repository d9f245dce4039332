import { type Attendance, createAttendanceTimes } from '@harupum/domain/attendance';
import {
  applyEntryChanges,
  createEmptyEntry,
  type JournalEntry,
} from '@harupum/domain/journalEntry';

import { TEST_USER_ID } from './user';

const DEFAULT_WORK_DATE = '2026-03-06';

/** Defaults to 07:00-17:00 on the default date of `buildEntry`. */
export function buildAttendance(
  fields: Pick<Attendance, 'projectId'> & Partial<Attendance>,
): Attendance {
  return {
    id: crypto.randomUUID(),
    userId: TEST_USER_ID,
    ...createAttendanceTimes(DEFAULT_WORK_DATE, '07:00', '17:00'),
    inLat: null,
    inLng: null,
    insideFence: false,
    source: 'tap',
    autoClosed: false,
    ...fields,
  };
}

/** Defaults to 1.0 manual units at 180,000. The id and the pay are derived from `fields`. */
export function buildEntry(
  fields: Pick<JournalEntry, 'projectId'> & Partial<JournalEntry>,
): JournalEntry {
  const emptyEntry = createEmptyEntry(
    { userId: TEST_USER_ID, date: DEFAULT_WORK_DATE, ...fields },
    180_000,
  );
  return { ...applyEntryChanges(emptyEntry, { workUnits: 1, ...fields }), ...fields };
}
