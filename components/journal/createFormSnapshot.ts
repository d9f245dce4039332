import type { Project } from '@harupum/domain/project';

import type { DaySnapshot } from '@/store/journal/dayEdit';
import { EMPTY_DAY } from '@/store/journal/dayRecords';
import { createEntryFormValues, type EntryFormValues } from '@/store/journal/entryFormSchema';
import { selectDayRecords } from '@/store/journal/journalSelectors';
import { selectEntryPhotoIds } from '@/store/photos/photoSelectors';
import { getLastJournalDate } from '@/store/projects/getLastJournalDate';
import { selectProjectWage } from '@/store/projects/projectSelectors';
import type { RootState } from '@/store/types';

interface FormSnapshot {
  originalDay: DaySnapshot;
  originalValues: EntryFormValues;
}

function getDaySnapshot(
  state: RootState,
  projectId: string,
  date: string | undefined,
): DaySnapshot {
  const day = date ? selectDayRecords(state, projectId, date) : EMPTY_DAY;
  if (!day.entry) return { ...EMPTY_DAY, photoIds: [] };
  return { ...day, photoIds: selectEntryPhotoIds(state, projectId, day.entry.date) };
}

/** Returns the entry of `requestedDate` when there is one, and a new entry otherwise. */
export function createFormSnapshot(
  state: RootState,
  project: Project,
  requestedDate: string | undefined,
  today: string,
): FormSnapshot {
  const originalDay = getDaySnapshot(state, project.id, requestedDate);
  const lastDate = getLastJournalDate(project, today);
  const newEntryDate = requestedDate && requestedDate < lastDate ? requestedDate : lastDate;
  const dayKey = { projectId: project.id, date: originalDay.entry?.date ?? newEntryDate };
  return {
    originalDay,
    originalValues: createEntryFormValues(dayKey, originalDay, selectProjectWage(state, project)),
  };
}
