import { mergeAttendance, type AttendanceState } from '@harupum/domain/attendance';

import type { Mutation } from '@/store/sync/mutations';
import type { QueueItem } from '@/store/sync/queueSlice';

/** A retried clock-in is sent later than a failed position or clock-out, but contains neither. */
function isEarlierState(sent: AttendanceState, failed: AttendanceState): boolean {
  const merged = mergeAttendance(failed, sent);
  const lacksPosition = sent.clockOutAt === null && sent.inLat !== merged.inLat;
  return (
    lacksPosition || sent.clockInAt !== merged.clockInAt || sent.clockOutAt !== merged.clockOutAt
  );
}

function isAttendanceWrite(
  mutation: Mutation,
): mutation is Mutation<'saveAttendance' | 'deleteAttendance'> {
  return mutation.type === 'saveAttendance' || mutation.type === 'deleteAttendance';
}

function isReplacedBy(failed: Mutation, sent: Mutation): boolean {
  if (!isAttendanceWrite(failed) || !isAttendanceWrite(sent)) return false;
  if (failed.payload.id !== sent.payload.id) return false;
  if (failed.type === 'deleteAttendance' || sent.type === 'deleteAttendance') return true;
  return !isEarlierState(sent.payload.input, failed.payload.input);
}

/**
 * An attendance write carries the whole state, so it replaces earlier failed writes to that
 * attendance. A failed item that holds anything else, such as notes, is kept.
 */
export function isSupersededBy(failedItem: QueueItem, sentItem: QueueItem): boolean {
  return failedItem.mutations.every((failed) =>
    sentItem.mutations.some((sent) => isReplacedBy(failed, sent)),
  );
}
