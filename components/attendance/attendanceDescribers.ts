import { getWorkDate } from '@harupum/domain/time';

import { describeDay, type MutationDescribers } from '@/components/sync/mutationDescribers';
import type { AttendancePayloads } from '@/store/attendance/attendanceMutations';

export const attendanceDescribers: MutationDescribers<AttendancePayloads> = {
  saveAttendance: ({ input }, context) => {
    const { projectId, clockInAt, clockOutAt } = input;
    const timestamps = clockOutAt ? [clockInAt, clockOutAt] : [clockInAt];
    return {
      icon: 'time-outline',
      title: context.t(clockOutAt ? 'sync:mutations.saveAttendance' : 'sync:mutations.clockIn'),
      details: [
        ...describeDay({ projectId, date: getWorkDate(clockInAt) }, context),
        timestamps.map(context.format.formatTime).join(' – '),
      ],
    };
  },
  deleteAttendance: ({ dayKey }, context) => ({
    icon: 'trash-outline',
    title: context.t('sync:mutations.deleteAttendance'),
    details: describeDay(dayKey, context),
  }),
};
