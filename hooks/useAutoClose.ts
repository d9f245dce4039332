import { MS_PER_MINUTE } from '@harupum/domain/time';
import { useEffect, useEffectEvent } from 'react';

import { useAction } from '@/hooks/useAction';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useInterval } from '@/hooks/useInterval';
import { useOnForeground } from '@/hooks/useOnForeground';
import { autoCloseDueAttendances } from '@/store/attendance/attendanceThunks';

/** Auto-closes a forgotten attendance on start, on foreground and once a minute. */
export function useAutoClose(): void {
  const dispatch = useAppDispatch();
  const [closeDueAttendances] = useAction(() => dispatch(autoCloseDueAttendances()));
  const handleMount = useEffectEvent(closeDueAttendances);

  useEffect(() => handleMount(), []);
  useOnForeground(closeDueAttendances);
  useInterval(closeDueAttendances, MS_PER_MINUTE);
}
