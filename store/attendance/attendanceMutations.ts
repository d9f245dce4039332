import { mergeAttendance, type Attendance, type AttendanceInput } from '@harupum/domain/attendance';
import { resolveInsideFence } from '@harupum/domain/geofence';

import { deleteAttendance, putAttendance } from '@/services/attendanceService';
import {
  getAttendanceDayKey,
  pruneEntry,
  upsertEntry,
  type DayKey,
} from '@/store/journal/dayRecords';
import { findRecord, putRecord, removeRecord } from '@/store/sync/monthRecords';
import type { MutationHandlers } from '@/store/sync/mutationHandlers';
import type { Mutation } from '@/store/sync/mutations';

export interface AttendancePayloads {
  saveAttendance: { id: string; input: AttendanceInput };
  /** `dayKey` describes the item to the user if it fails. */
  deleteAttendance: { id: string; dayKey: DayKey };
}

export function createDeleteAttendanceMutation(attendance: Attendance): Mutation {
  return {
    type: 'deleteAttendance',
    payload: { id: attendance.id, dayKey: getAttendanceDayKey(attendance) },
  };
}

export const attendanceMutations: MutationHandlers<AttendancePayloads> = {
  saveAttendance: {
    applyChange(records, { id, input }, { userId }) {
      const stored = findRecord(records, 'attendances', id);
      const merged = mergeAttendance(stored, input);
      const project = records.projects.find((candidate) => candidate.id === merged.projectId);
      const insideFence = project !== undefined && resolveInsideFence(stored, merged, project);
      const dayKey = getAttendanceDayKey(merged);

      if (stored && getAttendanceDayKey(stored).date !== dayKey.date) {
        removeRecord(records, 'attendances', id);
        pruneEntry(records, getAttendanceDayKey(stored));
      }
      putRecord(records, 'attendances', { ...merged, id, userId, insideFence });
      if (merged.clockOutAt !== null) {
        upsertEntry(records, { ...dayKey, userId }, input.initialWageKrw);
      }
    },
    sendRequest: (apiClient, { id, input }) => putAttendance(apiClient, id, input),
  },
  deleteAttendance: {
    applyChange(records, { id }) {
      const stored = findRecord(records, 'attendances', id);
      if (!stored) return;
      removeRecord(records, 'attendances', id);
      pruneEntry(records, getAttendanceDayKey(stored));
    },
    sendRequest: (apiClient, { id }) => deleteAttendance(apiClient, id),
  },
};
