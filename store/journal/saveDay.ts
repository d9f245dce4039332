import type { Attendance } from '@harupum/domain/attendance';
import type { EntryChanges, JournalEntry } from '@harupum/domain/journalEntry';
import { findJournalDateViolation } from '@harupum/domain/project';
import { differenceBy } from 'es-toolkit';

import {
  createDeleteAttendanceMutation,
  createSaveAttendanceMutation,
} from '@/store/attendance/attendanceThunks';
import {
  findUnchangedAttendance,
  getManualWorkUnits,
  getRowTimes,
  resolveManualWorkUnits,
  type DayEdit,
} from '@/store/journal/dayEdit';
import type { DayRecords } from '@/store/journal/dayRecords';
import { selectDayRecords } from '@/store/journal/journalSelectors';
import { createSaveEntryMutation } from '@/store/journal/journalThunks';
import { selectInitialWage, selectProject } from '@/store/projects/projectSelectors';
import type { Mutation } from '@/store/sync/mutations';
import { enqueueMutations } from '@/store/sync/queueThunks';
import type { AppThunk, RootState } from '@/store/types';

function createAttendanceWrites(
  state: RootState,
  originals: Attendance[],
  edit: DayEdit,
): Mutation[] {
  return edit.attendances
    .filter((row) => !findUnchangedAttendance(originals, row))
    .map((row) =>
      createSaveAttendanceMutation(state, row.id, {
        projectId: edit.projectId,
        inLat: null,
        inLng: null,
        ...originals.find(({ id }) => id === row.id),
        ...getRowTimes(originals, row, edit.date),
        source: 'manual',
        autoClosed: false,
      }),
    );
}

function createEntryWrites(
  state: RootState,
  original: JournalEntry | undefined,
  edit: DayEdit,
): Mutation[] {
  const { projectId, date, wageKrw, notes } = edit;
  const workUnits = resolveManualWorkUnits(edit, selectDayRecords(state, projectId, date));
  const originalWageKrw = original?.wageKrw ?? selectInitialWage(state, projectId);
  const changes: EntryChanges = {};
  if (workUnits !== null && workUnits !== getManualWorkUnits(original))
    changes.workUnits = workUnits;
  if (wageKrw !== originalWageKrw) changes.wageKrw = wageKrw;
  if (notes !== (original?.notes ?? '')) changes.notes = notes;
  return Object.keys(changes).length > 0 ? [createSaveEntryMutation(state, edit, changes)] : [];
}

/** Queues, as one item, the differences between `edit` and the records that the form displayed. */
export function saveDay(original: DayRecords, edit: DayEdit): AppThunk {
  return async (dispatch, getState, { timeSource }) => {
    const state = getState();
    const project = selectProject(state, edit.projectId);
    const violation = project && findJournalDateViolation(project, edit.date, timeSource.now());
    if (violation) throw violation;

    const removedAttendances = differenceBy(
      original.attendances,
      edit.attendances,
      ({ id }) => id,
    ).filter(({ clockOutAt }) => clockOutAt !== null);
    await dispatch(
      enqueueMutations([
        ...createAttendanceWrites(state, original.attendances, edit),
        ...createEntryWrites(state, original.entry, edit),
        // Deletions come last: an entry that is empty in between is deleted, with its wage.
        ...removedAttendances.map(createDeleteAttendanceMutation),
      ]),
    );
  };
}
