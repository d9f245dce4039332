import type { Attendance } from '@harupum/domain/attendance';
import { calculateWorkedMs } from '@harupum/domain/workUnits';

import { AppText } from '@/components/common/AppText';
import { useAppSelector } from '@/hooks/useAppStore';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { selectAttendanceDay } from '@/store/attendance/attendanceSelectors';

/** The time worked on the open `attendance`'s day. Only this text renders again every second. */
export function LiveDuration({ attendance }: { attendance: Attendance }) {
  const { formatDuration } = useFormat();
  const now = useNow().toISOString();
  const { attendances } = useAppSelector((state) => selectAttendanceDay(state, attendance));
  const workedMs = calculateWorkedMs(
    attendances.map(({ clockInAt, clockOutAt }) => ({ clockInAt, clockOutAt: clockOutAt ?? now })),
  );

  return (
    <AppText variant="display" tabular>
      {formatDuration(workedMs)}
    </AppText>
  );
}
