import type { Language } from '@harupum/domain/account';
import {
  getWeekday,
  getWorkDate,
  getWorkTime,
  MS_PER_HOUR,
  MS_PER_MINUTE,
} from '@harupum/domain/time';

/** Indexed from 0 (Sunday). */
export const WEEKDAY_NAMES: Record<Language, readonly string[]> = {
  ko: ['일', '월', '화', '수', '목', '금', '토'],
  en: ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'],
};

const ENGLISH_MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];

const DURATION_UNITS: Record<Language, { hour: string; minute: string }> = {
  ko: { hour: '시간', minute: '분' },
  en: { hour: 'h', minute: 'm' },
};

function getMonthNumber(dateOrPeriod: string): number {
  return Number(dateOrPeriod.slice(5, 7));
}

function getEnglishMonthName(dateOrPeriod: string): string {
  return ENGLISH_MONTH_NAMES[getMonthNumber(dateOrPeriod) - 1] ?? '';
}

/** Inserts thousands separators into the integer part of `numberText`. */
export function groupDigits(numberText: string): string {
  return numberText.replace(/\d+/, (digits) => digits.replace(/\B(?=(\d{3})+$)/g, ','));
}

export function formatNumber(value: number): string {
  return groupDigits(String(value));
}

/** Returns `178,750원` or `₩178,750`. */
export function formatMoney(amountKrw: number, language: Language): string {
  const sign = amountKrw < 0 ? '-' : '';
  const digits = formatNumber(Math.abs(amountKrw));
  return language === 'ko' ? `${sign}${digits}원` : `${sign}₩${digits}`;
}

/** Returns `1.0`, or `1.25` when the value has a second decimal. */
export function formatUnits(workUnits: number): string {
  return groupDigits(workUnits.toFixed(2).replace(/0$/, ''));
}

/** Returns `금` or `Fri` for a `weekday` from 0 (Sunday) to 6. */
export function formatWeekday(weekday: number, language: Language): string {
  return WEEKDAY_NAMES[language][weekday] ?? '';
}

/** Returns `1월` or `Jan`. */
export function formatMonth(dateOrPeriod: string, language: Language): string {
  return language === 'ko'
    ? `${getMonthNumber(dateOrPeriod)}월`
    : getEnglishMonthName(dateOrPeriod).slice(0, 3);
}

/** Returns `1월 8일 (금)` or `Fri, Jan 8` for a YYYY-MM-DD `date`. */
export function formatDate(date: string, language: Language): string {
  const month = formatMonth(date, language);
  const day = Number(date.slice(8));
  const weekday = formatWeekday(getWeekday(date), language);
  return language === 'ko' ? `${month} ${day}일 (${weekday})` : `${weekday}, ${month} ${day}`;
}

/** Returns `2027년 1월 8일 (금)` or `Fri, Jan 8, 2027`. */
export function formatFullDate(date: string, language: Language): string {
  const year = date.slice(0, 4);
  const dateText = formatDate(date, language);
  return language === 'ko' ? `${year}년 ${dateText}` : `${dateText}, ${year}`;
}

/** Returns `2027년 1월` or `January 2027` for a YYYY-MM `period`. */
export function formatPeriod(period: string, language: Language): string {
  const year = period.slice(0, 4);
  return language === 'ko'
    ? `${year}년 ${formatMonth(period, language)}`
    : `${getEnglishMonthName(period)} ${year}`;
}

/** Returns the Asia/Seoul date and time, such as `1월 8일 (금) 07:30`. */
export function formatDateTime(timestamp: string, language: Language): string {
  const separator = language === 'ko' ? ' ' : ', ';
  return formatDate(getWorkDate(timestamp), language) + separator + getWorkTime(timestamp);
}

/** Returns `8시간 30분` or `8h 30m`, rounded down to minutes. A negative duration counts as 0. */
export function formatDuration(durationMs: number, language: Language): string {
  const clampedMs = Math.max(0, durationMs);
  const hours = Math.floor(clampedMs / MS_PER_HOUR);
  const minutes = Math.floor((clampedMs % MS_PER_HOUR) / MS_PER_MINUTE);
  const { hour, minute } = DURATION_UNITS[language];

  if (hours === 0) return `${minutes}${minute}`;
  return minutes === 0 ? `${hours}${hour}` : `${hours}${hour} ${minutes}${minute}`;
}
