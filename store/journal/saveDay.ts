import type { Attendance } from '@harupum/domain/attendance';
import type { EntryChanges, JournalEntry } from '@harupum/domain/journalEntry';
import { findJournalDateViolation } from '@harupum/domain/project';
import { differenceBy, isEmptyObject } from 'es-toolkit';

import { createDeleteAttendanceMutation } from '@/store/attendance/attendanceMutations';
import { createSaveAttendanceMutation } from '@/store/attendance/attendanceThunks';
import { createExpenseWrites } from '@/store/journal/createExpenseWrites';
import {
  findUnchangedAttendance,
  getManualWorkUnits,
  getRowTimes,
  resolveManualWorkUnits,
  type DayEdit,
  type DaySnapshot,
} from '@/store/journal/dayEdit';
import { selectDayRecords } from '@/store/journal/journalSelectors';
import { createSaveEntryMutation } from '@/store/journal/journalThunks';
import { moveEntry } from '@/store/journal/moveEntry';
import { createPhotoWrites, queueEntryPhotos } from '@/store/photos/entryPhotos';
import { selectInitialWage, selectProject } from '@/store/projects/projectSelectors';
import { findRecord } from '@/store/sync/monthRecords';
import type { Mutation } from '@/store/sync/mutations';
import { enqueueMutations } from '@/store/sync/queueThunks';
import { selectRecords } from '@/store/sync/syncSelectors';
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
  if (workUnits !== null && workUnits !== getManualWorkUnits(original)) {
    changes.workUnits = workUnits;
  }
  if (wageKrw !== originalWageKrw) changes.wageKrw = wageKrw;
  if (notes !== (original?.notes ?? '')) changes.notes = notes;
  return isEmptyObject(changes) ? [] : [createSaveEntryMutation(state, edit, changes)];
}

function createAttendanceDeletions(
  state: RootState,
  originals: Attendance[],
  edit: DayEdit,
): Mutation[] {
  return (
    differenceBy(originals, edit.attendances, ({ id }) => id)
      .filter(({ clockOutAt }) => clockOutAt !== null)
      // The current record has the new date when the entry has moved.
      .map((original) => findRecord(selectRecords(state), 'attendances', original.id) ?? original)
      .map(createDeleteAttendanceMutation)
  );
}

/**
 * Queues, as one item, the differences between `edit` and the records that the form displayed.
 * A saved entry moves to `edit.date` first; when that fails, nothing is saved.
 */
export function saveDay(original: DaySnapshot, edit: DayEdit): AppThunk {
  return async (dispatch, getState, { timeSource }) => {
    const project = selectProject(getState(), edit.projectId);
    const violation = project && findJournalDateViolation(project, edit.date, timeSource.now());
    if (violation) throw violation;
    if (original.entry && original.entry.date !== edit.date) {
      await dispatch(moveEntry(original.entry, edit.date));
    }

    const state = getState();
    await dispatch(
      enqueueMutations([
        ...createAttendanceWrites(state, original.attendances, edit),
        ...createEntryWrites(state, original.entry, edit),
        ...createExpenseWrites(original.expenses, edit),
        // Deletions follow the writes: an entry that is empty in between is deleted, with its wage.
        ...createAttendanceDeletions(state, original.attendances, edit),
        ...createPhotoWrites(state, original.photoIds, edit),
      ]),
    );
    await dispatch(queueEntryPhotos(edit));
  };
}
