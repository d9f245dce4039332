import type { Language } from '@harupum/domain/account';
import type { Listing } from '@harupum/domain/listing';
import { REGION_LABELS } from '@harupum/domain/regions';
import { TRADES } from '@harupum/domain/trades';

import { formatMoney, formatNumber, formatWeekday } from '@/utils/format';

export const WEEKDAYS_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

const MIN_RANGE_DAY_COUNT = 3;
const RANGE_SEPARATORS: Record<Language, string> = { ko: '~', en: '–' };

/** Returns `철근 · 경기` or `Rebar · Gyeonggi`. */
export function formatListingTitle({ trade, region }: Listing, language: Language): string {
  return `${TRADES[trade].labels[language]} · ${REGION_LABELS[region][language]}`;
}

/** Returns `200,000~250,000원` or `₩200,000–250,000`, and one amount when both are equal. */
export function formatPayRange(
  { payMinKrw, payMaxKrw }: Pick<Listing, 'payMinKrw' | 'payMaxKrw'>,
  language: Language,
): string {
  if (payMinKrw === payMaxKrw) return formatMoney(payMinKrw, language);
  const amounts =
    language === 'ko'
      ? [formatNumber(payMinKrw), formatMoney(payMaxKrw, language)]
      : [formatMoney(payMinKrw, language), formatNumber(payMaxKrw)];
  return amounts.join(RANGE_SEPARATORS[language]);
}

/** Returns `Mon–Sat` for three or more consecutive days, and otherwise `Mon, Wed, Fri`. */
export function formatWorkDays(workDays: number[], language: Language): string {
  const isWorkDay = WEEKDAYS_FROM_MONDAY.map((weekday) => workDays.includes(weekday));
  const names = WEEKDAYS_FROM_MONDAY.filter((weekday) => workDays.includes(weekday)).map(
    (weekday) => formatWeekday(weekday, language),
  );
  const isConsecutive = isWorkDay.lastIndexOf(true) - isWorkDay.indexOf(true) + 1 === names.length;
  return isConsecutive && names.length >= MIN_RANGE_DAY_COUNT
    ? [names[0], names.at(-1)].join(RANGE_SEPARATORS[language])
    : names.join(', ');
}
