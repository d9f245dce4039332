import { getWorkTime } from '@harupum/domain/time';

import { useDisplayLanguage } from '@/hooks/useDisplayLanguage';
import {
  formatDate,
  formatDateTime,
  formatDuration,
  formatFullDate,
  formatMoney,
  formatMonth,
  formatNumber,
  formatPeriod,
  formatUnits,
  formatWeekday,
  WEEKDAY_NAMES,
} from '@/utils/format';

export interface Formatters {
  formatNumber: (value: number) => string;
  formatMoney: (amountKrw: number) => string;
  formatUnits: (workUnits: number) => string;
  formatDate: (date: string) => string;
  formatFullDate: (date: string) => string;
  formatMonth: (period: string) => string;
  formatPeriod: (period: string) => string;
  formatTime: (timestamp: string) => string;
  formatDateTime: (timestamp: string) => string;
  formatDuration: (durationMs: number) => string;
  formatWeekday: (weekday: number) => string;
  weekdayNames: readonly string[];
}

/** Returns the formatters of `utils/format`, bound to the current language. */
export function useFormat(): Formatters {
  const language = useDisplayLanguage();

  return {
    formatNumber,
    formatMoney: (amountKrw) => formatMoney(amountKrw, language),
    formatUnits,
    formatDate: (date) => formatDate(date, language),
    formatFullDate: (date) => formatFullDate(date, language),
    formatMonth: (period) => formatMonth(period, language),
    formatPeriod: (period) => formatPeriod(period, language),
    formatTime: getWorkTime,
    formatDateTime: (timestamp) => formatDateTime(timestamp, language),
    formatDuration: (durationMs) => formatDuration(durationMs, language),
    formatWeekday: (weekday) => formatWeekday(weekday, language),
    weekdayNames: WEEKDAY_NAMES[language],
  };
}
