import type { Mutation } from '@/store/sync/mutations';
import type { QueueItem } from '@/store/sync/queueSlice';

function getAttendanceId(mutation: Mutation): string | null {
  const isAttendanceWrite =
    mutation.type === 'saveAttendance' || mutation.type === 'deleteAttendance';
  return isAttendanceWrite ? mutation.payload.id : null;
}

/**
 * An attendance write carries the whole state, so it replaces earlier failed writes to that
 * attendance. A failed item that holds anything else, such as notes, is kept.
 */
export function isSupersededBy(failedItem: QueueItem, sentItem: QueueItem): boolean {
  const sentIds = sentItem.mutations.map(getAttendanceId);
  return failedItem.mutations
    .map(getAttendanceId)
    .every((id) => id !== null && sentIds.includes(id));
}
