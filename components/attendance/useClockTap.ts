import { isAutoCloseDue, type Attendance } from '@harupum/domain/attendance';
import { getWorkTime, MS_PER_SECOND } from '@harupum/domain/time';
import { noop } from 'es-toolkit';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { useTimeSource } from '@/contexts/TimeSourceContext';
import { useAction } from '@/hooks/useAction';
import { useAppDispatch } from '@/hooks/useAppStore';
import { clockIn, clockOut } from '@/store/attendance/attendanceThunks';
import { getAttendanceDayKey, type DayKey } from '@/store/journal/dayRecords';
import { savePreferences } from '@/store/preferences/preferencesThunks';

const MIN_TAP_INTERVAL_MS = 2 * MS_PER_SECOND;

export interface ClockTapOptions {
  projectId: string;
  openAttendance: Attendance | undefined;
  onClockedIn: (attendanceId: string) => void;
  onClockedOut: (dayKey: DayKey) => void;
}

/** Returns the clock button's handler. It gives feedback only after the tap is stored. */
export function useClockTap({
  projectId,
  openAttendance,
  onClockedIn,
  onClockedOut,
}: ClockTapOptions): () => void {
  const { t } = useTranslation('home');
  const dispatch = useAppDispatch();
  const timeSource = useTimeSource();
  const lastTapMsRef = useRef(-Infinity);

  async function storeClockIn(now: Date): Promise<void> {
    onClockedIn(await dispatch(clockIn(projectId)));
    toast.success(t('clock.clockedInAt', { time: getWorkTime(now) }));
  }

  async function storeClockOut(attendance: Attendance, now: Date): Promise<void> {
    await dispatch(clockOut(attendance));
    // An overdue attendance was auto-closed instead, and Home asks for its review.
    if (isAutoCloseDue(attendance, now)) return;
    onClockedOut(getAttendanceDayKey(attendance));
    toast.success(t('clock.clockedOutAt', { time: getWorkTime(now) }));
  }

  const [handleTap] = useAction(async () => {
    const now = timeSource.now();
    // The absolute value keeps the button usable after the device clock is set back.
    if (Math.abs(now.getTime() - lastTapMsRef.current) < MIN_TAP_INTERVAL_MS) return;

    if (openAttendance) await storeClockOut(openAttendance, now);
    else await storeClockIn(now);
    lastTapMsRef.current = now.getTime();

    // The tap is stored, so neither failure may be displayed as an error.
    notificationAsync(NotificationFeedbackType.Success).catch(noop);
    dispatch(savePreferences({ lastProjectId: projectId })).catch(noop);
  });
  return handleTap;
}
