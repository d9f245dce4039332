import { groupDigits } from '@/utils/format';

const DIGITS_PATTERN = /^\d{1,15}$/;
const GROUPED_DIGITS_PATTERN = /^\d{1,3}(,\d{3})*$/;

function countCommas(text: string): number {
  return text.split(',').length - 1;
}

/**
 * Groups the digits of a money field after an edit. Other text, such as `18만`, `1.5` or `1,5`,
 * stays as typed, so that validation rejects it instead of reading another amount.
 */
export function formatMoneyInput(text: string, previousText: string): string {
  const hasOnlyInsertedCommas =
    GROUPED_DIGITS_PATTERN.test(previousText) &&
    Math.abs(text.length - previousText.length) <= 1 &&
    countCommas(text) <= countCommas(previousText);
  const digits = hasOnlyInsertedCommas ? text.replaceAll(',', '') : text;
  return DIGITS_PATTERN.test(digits) ? groupDigits(digits) : text;
}
