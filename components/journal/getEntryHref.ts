import type { Href } from 'expo-router';

import type { DayKey } from '@/store/journal/dayRecords';

/** The route edits the day's entry when `date` has one, and starts a new entry otherwise. */
export function getEntryHref({ projectId, date }: Partial<DayKey>): Href {
  return { pathname: '/entry', params: { projectId, date } };
}
