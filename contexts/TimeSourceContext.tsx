import { systemTimeSource, type TimeSource } from '@harupum/domain/time';
import { createContext, use } from 'react';

export const TimeSourceContext = createContext<TimeSource>(systemTimeSource);

/** For event handlers. React Compiler caches renders, so a render reads `useNow` or `useToday`. */
export function useTimeSource(): TimeSource {
  return use(TimeSourceContext);
}
