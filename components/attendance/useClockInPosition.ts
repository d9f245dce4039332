import { useState } from 'react';

import { useAppDispatch } from '@/hooks/useAppStore';
import { useErrorToast } from '@/hooks/useErrorToast';
import { recordClockInPosition } from '@/store/attendance/attendanceThunks';
import { needsLocationExplanation, savePreferences } from '@/store/preferences/preferencesThunks';

interface ClockInPosition {
  /** The attendances whose position is still being requested. */
  locatingIds: string[];
  isExplanationVisible: boolean;
  requestPosition: (attendanceId: string) => void;
  closeExplanation: () => void;
}

/** Adds the position to a stored clock-in. The first time, an explanation precedes the request. */
export function useClockInPosition(): ClockInPosition {
  const dispatch = useAppDispatch();
  const showError = useErrorToast();
  const [locatingIds, setLocatingIds] = useState<string[]>([]);
  const [deferredAttendanceId, setDeferredAttendanceId] = useState<string | null>(null);

  function trackRequest(attendanceId: string, request: Promise<void>): void {
    setLocatingIds((ids) => [...ids, attendanceId]);
    request
      .catch(showError)
      .finally(() => setLocatingIds((ids) => ids.filter((id) => id !== attendanceId)));
  }

  async function recordOrDeferPosition(attendanceId: string): Promise<void> {
    if (await dispatch(needsLocationExplanation())) setDeferredAttendanceId(attendanceId);
    else await dispatch(recordClockInPosition(attendanceId));
  }

  function closeExplanation(): void {
    if (deferredAttendanceId === null) return;
    setDeferredAttendanceId(null);
    dispatch(savePreferences({ isLocationExplained: true })).catch(showError);
    trackRequest(deferredAttendanceId, dispatch(recordClockInPosition(deferredAttendanceId)));
  }

  return {
    locatingIds,
    isExplanationVisible: deferredAttendanceId !== null,
    requestPosition: (attendanceId) =>
      trackRequest(attendanceId, recordOrDeferPosition(attendanceId)),
    closeExplanation,
  };
}
