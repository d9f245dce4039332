import { MS_PER_MINUTE } from '@harupum/domain/time';

import {
  formatDate,
  formatDateTime,
  formatDuration,
  formatFullDate,
  formatMoney,
  formatPeriod,
  formatUnits,
} from '@/utils/format';

test.each([
  [178_750, 'ko', '178,750원'],
  [178_750, 'en', '₩178,750'],
  [0, 'ko', '0원'],
  [1_234_567_890, 'ko', '1,234,567,890원'],
  [-120_000, 'en', '-₩120,000'],
])('formatMoney formats %d in %s as %s', (amountKrw, language, expected) => {
  expect(formatMoney(amountKrw, language)).toBe(expected);
});

test.each([
  [0, '0.0'],
  [1.5, '1.5'],
  [1.25, '1.25'],
  [2610, '2,610.0'],
])('formatUnits formats %d as %s', (workUnits, expected) => {
  expect(formatUnits(workUnits)).toBe(expected);
});

test.each([
  ['ko', '1월 8일 (금)'],
  ['en', 'Fri, Jan 8'],
])('formatDate includes the weekday in %s', (language, expected) => {
  expect(formatDate('2027-01-08', language)).toBe(expected);
});

test.each([
  ['ko', '2026년 12월 27일 (일)'],
  ['en', 'Sun, Dec 27, 2026'],
])('formatFullDate includes the year in %s', (language, expected) => {
  expect(formatFullDate('2026-12-27', language)).toBe(expected);
});

test.each([
  ['ko', '2027년 1월'],
  ['en', 'January 2027'],
])('formatPeriod names the month and year in %s', (language, expected) => {
  expect(formatPeriod('2027-01', language)).toBe(expected);
});

test('formatDateTime uses the Asia/Seoul date and time', () => {
  expect(formatDateTime('2027-01-07T22:30:00Z', 'ko')).toBe('1월 8일 (금) 07:30');
});

test.each([
  [510, 'ko', '8시간 30분'],
  [510, 'en', '8h 30m'],
  [480, 'en', '8h'],
  [59.9, 'en', '59m'],
  [-5, 'en', '0m'],
])('formatDuration formats %d minutes in %s as %s', (minutes, language, expected) => {
  expect(formatDuration(minutes * MS_PER_MINUTE, language)).toBe(expected);
});
