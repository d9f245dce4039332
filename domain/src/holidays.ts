import * as holidaysByYear from '@hyunbinseo/holidays-kr/all';

// The package starts at 2018 and adds each year once the government has announced its holidays.
const HOLIDAY_NAMES = new Map<string, readonly string[]>(
  Object.values(holidaysByYear).flatMap((holidays) => Object.entries(holidays)),
);

export function isPublicHoliday(date: string): boolean {
  return HOLIDAY_NAMES.has(date);
}

/** Returns the official Korean name of the public holiday on `date`. */
export function findHolidayName(date: string): string | undefined {
  return HOLIDAY_NAMES.get(date)?.join(', ');
}
