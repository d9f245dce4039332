import { getPeriod } from '@harupum/domain/time';
import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { orderBy, sortBy, union } from 'es-toolkit';

import { filterDayRecords, type DayKey } from '@/store/journal/dayRecords';
import type { PhotoUpload } from '@/store/photos/uploadsSlice';
import type { QueueItem } from '@/store/sync/queueSlice';
import type { MonthRecords } from '@/store/sync/records';
import {
  selectFailedItems,
  selectMonth,
  selectMonths,
  selectPendingCount,
  selectRecords,
} from '@/store/sync/syncSelectors';
import type { RootState } from '@/store/types';

function listRecordIds(
  items: QueueItem[],
  type: 'deletePhoto' | 'saveEntry' | 'saveProject',
): string[] {
  return items
    .flatMap((item) => item.mutations)
    .flatMap((mutation) => (mutation.type === type ? mutation.payload.id : []));
}

const selectStoredUploads = createSelector(
  [(state: RootState) => state.uploads.uploadsById],
  (uploadsById): PhotoUpload[] => sortBy(Object.values(uploadsById), ['takenAt']),
);

/** The projects and entries that the server rejected and that the user can still retry. */
const selectRejectedIds = createSelector([selectFailedItems], (failedItems): string[] => [
  ...listRecordIds(failedItems, 'saveProject'),
  ...listRecordIds(failedItems, 'saveEntry'),
]);

/** The uploads whose photo and project are not deleted, oldest first. */
const selectUploads = createSelector(
  [
    selectStoredUploads,
    (state: RootState) => state.queue.items,
    (state: RootState) => selectRecords(state).projects,
    selectRejectedIds,
  ],
  (uploads, queueItems, projects, rejectedIds): PhotoUpload[] => {
    const deletedIds = new Set(listRecordIds(queueItems, 'deletePhoto'));
    const projectIds = new Set([...projects.map(({ id }) => id), ...rejectedIds]);
    return uploads.filter(({ id, projectId }) => !deletedIds.has(id) && projectIds.has(projectId));
  },
);

/** Returns the uploaded and the deleted photos, which the phone drops after its next pull. */
export function selectSettledUploadIds(state: RootState): string[] {
  const unsentUploads = new Set(selectUnsentUploads(state));
  return selectStoredUploads(state)
    .filter((upload) => !unsentUploads.has(upload))
    .map(({ id }) => id);
}

const selectUnsentUploads = createSelector([selectUploads], (uploads): PhotoUpload[] =>
  uploads.filter(({ uploadState }) => uploadState !== 'uploaded'),
);

export const selectFailedUploads = createSelector([selectUploads], (uploads): PhotoUpload[] =>
  uploads.filter(({ uploadState }) => uploadState === 'failed'),
);

/** Returns the pending uploads whose project and entry have been sent. */
export function selectReadyUploads(state: RootState): PhotoUpload[] {
  if (selectPendingCount(state) > 0) return [];
  const rejectedIds = selectRejectedIds(state);
  return selectUploads(state).filter(
    ({ uploadState, projectId, entryId }) =>
      uploadState === 'pending' && !rejectedIds.some((id) => id === projectId || id === entryId),
  );
}

export function selectUpload(state: RootState, id: string): PhotoUpload | undefined {
  return state.uploads.uploadsById[id];
}

/** Returns null unless photo `id` is being transferred. */
export function selectUploadPercent(
  { uploads: { progress } }: RootState,
  id: string,
): number | null {
  return progress?.id === id ? Math.round(progress.fraction * 100) : null;
}

/** Counts pending and failed photos. */
export function selectUnsentPhotoCount(state: RootState): number {
  return selectUnsentUploads(state).length;
}

export function selectHasUnsentPhotos(state: RootState, { projectId, date }: DayKey): boolean {
  return selectUnsentUploads(state).some(
    (upload) => upload.projectId === projectId && upload.date === date,
  );
}

function selectProjectIdArgument(_state: RootState, projectId: string): string {
  return projectId;
}

const selectProjectUploads = createSelector(
  [selectUploads, selectProjectIdArgument],
  (uploads, projectId): PhotoUpload[] => uploads.filter((upload) => upload.projectId === projectId),
);

/** Argument: `projectId`. Newest first. */
export const selectFeedUploads = createSelector([selectProjectUploads], (uploads): PhotoUpload[] =>
  orderBy(
    uploads.filter(({ date }) => date === null),
    ['takenAt'],
    ['desc'],
  ),
);

/** Arguments: `projectId` and `date`. The entry's photos, followed by its unsent ones. */
export const selectEntryPhotoIds = createSelector(
  [
    (state: RootState, _projectId: string, date: string) => selectMonth(state, getPeriod(date)),
    selectProjectUploads,
    selectProjectIdArgument,
    (_state: RootState, _projectId: string, date: string) => date,
  ],
  (month, uploads, projectId, date): string[] =>
    union(
      filterDayRecords(month, { projectId, date }).entry?.photoIds ?? [],
      uploads.filter((upload) => upload.date === date).map(({ id }) => id),
    ),
);

// Memoized per month, so that a write does not scan the whole history.
const listPhotoDates = weakMapMemoize((month: MonthRecords, projectId: string): string[] =>
  Object.values(month.journalEntries)
    .filter((entry) => entry.projectId === projectId && entry.photoIds.length > 0)
    .map(({ date }) => date),
);

/** Argument: `projectId`. The work dates that have a journal photo, latest first. */
export const selectPhotoDates = createSelector(
  [selectMonths, selectProjectUploads, selectProjectIdArgument],
  (months, uploads, projectId): string[] =>
    union(
      Object.values(months).flatMap((month) => listPhotoDates(month, projectId)),
      uploads.flatMap(({ date }) => date ?? []),
    )
      .sort()
      .reverse(),
);
