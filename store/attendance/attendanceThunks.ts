import {
  autoCloseAttendance,
  getAttendanceState,
  isAutoCloseDue,
  type Attendance,
  type AttendanceState,
} from '@harupum/domain/attendance';
import { DomainError } from '@harupum/domain/errors';
import { isPositionUsable } from '@harupum/domain/geofence';
import { MS_PER_MINUTE } from '@harupum/domain/time';

import { createDeleteAttendanceMutation } from '@/store/attendance/attendanceMutations';
import {
  selectAttendance,
  selectOpenAttendance,
  selectOpenAttendances,
} from '@/store/attendance/attendanceSelectors';
import { selectInitialWage, selectProject } from '@/store/projects/projectSelectors';
import type { Mutation } from '@/store/sync/mutations';
import { enqueueMutations } from '@/store/sync/queueThunks';
import type { AppThunk, RootState } from '@/store/types';

// The permission prompt can stay open for hours, and a later position is not the clock-in's.
const MAX_POSITION_DELAY_MS = 5 * MS_PER_MINUTE;

export function createSaveAttendanceMutation(
  state: RootState,
  id: string,
  attendance: AttendanceState,
): Mutation {
  const initialWageKrw = selectInitialWage(state, attendance.projectId);
  return {
    type: 'saveAttendance',
    payload: { id, input: { ...getAttendanceState(attendance), initialWageKrw } },
  };
}

function saveAttendance(id: string, attendance: AttendanceState): AppThunk {
  return (dispatch, getState) =>
    dispatch(enqueueMutations([createSaveAttendanceMutation(getState(), id, attendance)]));
}

export function autoCloseDueAttendances(): AppThunk {
  return async (dispatch, getState, { timeSource }) => {
    for (const attendance of selectOpenAttendances(getState())) {
      if (!isAutoCloseDue(attendance, timeSource.now())) continue;
      await dispatch(saveAttendance(attendance.id, autoCloseAttendance(attendance)));
    }
  };
}

/** Stores the tap and resolves to the attendance's id. `recordClockInPosition` follows it. */
export function clockIn(projectId: string): AppThunk<Promise<string>> {
  return async (dispatch, getState, { deviceServices, timeSource }) => {
    const clockInAt = timeSource.now().toISOString();
    await dispatch(autoCloseDueAttendances());
    const openAttendance = selectOpenAttendance(getState());
    if (openAttendance) {
      throw new DomainError('attendance_already_open', `Attendance ${openAttendance.id} is open`);
    }

    const id = deviceServices.createId();
    await dispatch(
      saveAttendance(id, {
        projectId,
        clockInAt,
        clockOutAt: null,
        inLat: null,
        inLng: null,
        source: 'tap',
        autoClosed: false,
      }),
    );
    return id;
  };
}

/** Adds the device's position to the attendance, unless it is unusable or the clock-in was cancelled. */
export function recordClockInPosition(attendanceId: string): AppThunk {
  return async (dispatch, getState, { deviceServices, timeSource }) => {
    const position = await deviceServices.location.getPosition();
    const attendance = selectAttendance(getState(), attendanceId);
    const project = attendance && selectProject(getState(), attendance.projectId);
    if (!position || !project || !isPositionUsable(position, project.geofenceM)) return;
    const delayMs = timeSource.now().getTime() - Date.parse(attendance.clockInAt);
    if (delayMs > MAX_POSITION_DELAY_MS) return;

    await dispatch(
      saveAttendance(attendanceId, {
        ...attendance,
        inLat: position.latitude,
        inLng: position.longitude,
      }),
    );
  };
}

export function clockOut(attendance: Attendance): AppThunk {
  return (dispatch, _getState, { timeSource }) => {
    const now = timeSource.now();
    if (isAutoCloseDue(attendance, now)) return dispatch(autoCloseDueAttendances());

    // The device clock may have been set back since the clock-in.
    const clockOutAt = new Date(
      Math.max(now.getTime(), Date.parse(attendance.clockInAt)),
    ).toISOString();
    return dispatch(saveAttendance(attendance.id, { ...attendance, clockOutAt }));
  };
}

export function cancelAttendance(attendance: Attendance): AppThunk {
  return enqueueMutations([createDeleteAttendanceMutation(attendance)]);
}

/** Confirms or corrects the times of `attendance`, which clears its auto-close flag. */
export function saveAttendanceTimes(
  attendance: Attendance,
  times: { clockInAt: string; clockOutAt: string },
): AppThunk {
  return async (dispatch, _getState, { timeSource }) => {
    if (times.clockOutAt > timeSource.now().toISOString()) {
      throw new DomainError('date_in_future', `clockOutAt ${times.clockOutAt} is in the future`);
    }
    await dispatch(
      saveAttendance(attendance.id, {
        ...attendance,
        ...times,
        source: 'manual',
        autoClosed: false,
      }),
    );
  };
}
