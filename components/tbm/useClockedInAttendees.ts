import { isEqual } from 'es-toolkit';
import type { FormikContextType } from 'formik';
import { useEffect, useEffectEvent } from 'react';

import { useAppDispatch } from '@/hooks/useAppStore';
import type { TbmDraft } from '@/store/tbm/tbmThunks';
import { fetchClockedInUserIds } from '@/store/team/teamThunks';

/**
 * Updates the attendees of a new report once, unless the leader has changed them. A clock-in sends
 * no event to the leader, so the form opens with those who had clocked in at the last sync.
 */
export function useClockedInAttendees(form: FormikContextType<TbmDraft>, isNew: boolean): void {
  const dispatch = useAppDispatch();

  const replaceAttendees = useEffectEvent((attendeeIds: string[]) => {
    const { values, initialValues, dirty } = form;
    if (!isEqual(values.attendeeIds, initialValues.attendeeIds)) return;
    if (isEqual(values.attendeeIds, attendeeIds)) return;

    // A reset keeps an untouched form from being saved as a draft.
    if (dirty) void form.setFieldValue('attendeeIds', attendeeIds);
    else form.resetForm({ values: { ...values, attendeeIds } });
  });

  const handleMount = useEffectEvent(async () => {
    const { projectId, date } = form.values;
    if (isNew) replaceAttendees(await dispatch(fetchClockedInUserIds(projectId, date)));
  });
  useEffect(() => void handleMount(), []);
}
