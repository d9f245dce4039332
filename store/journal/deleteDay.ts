import { createDeleteAttendanceMutation } from '@/store/attendance/attendanceMutations';
import type { DaySnapshot } from '@/store/journal/dayEdit';
import { createDeleteExpenseMutation } from '@/store/journal/expenseMutations';
import { createDeleteEntryMutation } from '@/store/journal/journalMutations';
import { createDeletePhotoMutations } from '@/store/photos/photoMutations';
import { enqueueMutations } from '@/store/sync/queueThunks';
import type { AppThunk } from '@/store/types';

/** Deletes the records that the form displayed. Those that another phone has added remain. */
export function deleteDay({ entry, attendances, expenses, photoIds }: DaySnapshot): AppThunk {
  return async (dispatch) => {
    if (!entry) return;
    const closedAttendances = attendances.filter(({ clockOutAt }) => clockOutAt !== null);
    await dispatch(
      enqueueMutations([
        ...closedAttendances.map(createDeleteAttendanceMutation),
        ...expenses.map(createDeleteExpenseMutation),
        ...createDeletePhotoMutations(photoIds, entry),
        createDeleteEntryMutation(entry),
      ]),
    );
  };
}
