import { formatPayRange, formatWorkDays } from '@/utils/formatListing';

test.each([
  [200_000, 250_000, 'ko', '200,000~250,000원'],
  [200_000, 250_000, 'en', '₩200,000–250,000'],
  [160_000, 160_000, 'ko', '160,000원'],
])('formatPayRange formats %d to %d in %s as %s', (payMinKrw, payMaxKrw, language, expected) => {
  expect(formatPayRange({ payMinKrw, payMaxKrw }, language)).toBe(expected);
});

test.each([
  [[1, 2, 3, 4, 5, 6], 'Mon–Sat'],
  [[0, 1, 2, 3, 4, 5, 6], 'Mon–Sun'],
  [[0, 6], 'Sat, Sun'],
  [[0, 1, 2], 'Mon, Tue, Sun'],
  [[3], 'Wed'],
])('formatWorkDays formats %j as %s', (workDays, expected) => {
  expect(formatWorkDays(workDays, 'en')).toBe(expected);
});
