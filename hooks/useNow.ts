import { getWorkDate, MS_PER_SECOND } from '@harupum/domain/time';
import { useState } from 'react';

import { useTimeSource } from '@/contexts/TimeSourceContext';
import { useInterval } from '@/hooks/useInterval';

function useTimeValue<Value>(getValue: (now: Date) => Value): Value {
  const timeSource = useTimeSource();
  const [value, setValue] = useState(() => getValue(timeSource.now()));
  useInterval(() => setValue(getValue(timeSource.now())), MS_PER_SECOND);
  return value;
}

/** Returns the current time, and renders the component again every second. */
export function useNow(): Date {
  return useTimeValue((now) => now);
}

/** Returns the current work date, and renders the component again when it changes. */
export function useToday(): string {
  return useTimeValue(getWorkDate);
}
