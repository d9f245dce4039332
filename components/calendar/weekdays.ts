import { isPublicHoliday } from '@harupum/domain/holidays';
import { getWeekday } from '@harupum/domain/time';

import type { TextTone } from '@/components/common/AppText';

const SUNDAY = 0;
const SATURDAY = 6;

/** Korean calendars print Sundays and holidays in red, and Saturdays in blue. */
export function getWeekdayTone(weekday: number): TextTone {
  if (weekday === SUNDAY) return 'danger';
  return weekday === SATURDAY ? 'primary' : 'secondary';
}

export function getDateTone(date: string): TextTone {
  return getWeekdayTone(isPublicHoliday(date) ? SUNDAY : getWeekday(date));
}

export function isBusinessDay(date: string): boolean {
  return ![SATURDAY, SUNDAY].includes(getWeekday(date)) && !isPublicHoliday(date);
}
