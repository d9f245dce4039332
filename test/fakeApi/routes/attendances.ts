import {
  type Attendance,
  attendanceInputSchema,
  autoCloseAttendance,
  isAutoCloseDue,
  mergeAttendance,
} from '@harupum/domain/attendance';
import { resolveInsideFence } from '@harupum/domain/geofence';
import type { Project } from '@harupum/domain/project';
import { getWorkDate } from '@harupum/domain/time';

import type { FakeAccount } from '../FakeAccount';
import { createPage, type FakeRoutes, isInDateRange } from '../fakeRoute';
import { findOrBuildEntry, saveOrDeleteEntry } from '../journal';

function updateDayEntry(
  account: FakeAccount,
  { projectId, clockInAt }: Attendance,
  initialWageKrw?: number,
) {
  const date = getWorkDate(clockInAt);
  saveOrDeleteEntry(account, findOrBuildEntry(account, { projectId, date, initialWageKrw }));
}

export const routes: FakeRoutes = {
  'GET /attendances': ({ account, query }) => {
    const attendances = account.getTable<Attendance>('attendances').list();
    return createPage(
      attendances.filter(({ clockInAt }) => isInDateRange(getWorkDate(clockInAt), query)),
      query,
    );
  },

  'PUT /attendances/:id': ({ account, getParam, body, now }) => {
    const id = getParam('id');
    const input = attendanceInputSchema.parse(body);
    const attendances = account.getTable<Attendance>('attendances');
    if (attendances.isDeleted(id)) return undefined;

    const stored = attendances.find(id);
    const incoming = isAutoCloseDue(input, new Date(now)) ? autoCloseAttendance(input) : input;
    const state = mergeAttendance(stored, incoming);
    const project = account.getTable<Project>('projects').get(state.projectId);
    const attendance = attendances.put({
      ...state,
      id,
      userId: account.user.id,
      insideFence: resolveInsideFence(stored, state, project),
    });
    if (stored) updateDayEntry(account, stored, input.initialWageKrw);
    updateDayEntry(account, attendance, input.initialWageKrw);
    return attendance;
  },

  'DELETE /attendances/:id': ({ account, getParam }) => {
    const attendances = account.getTable<Attendance>('attendances');
    const stored = attendances.find(getParam('id'));
    attendances.delete(getParam('id'));
    if (stored) updateDayEntry(account, stored);
  },
};
