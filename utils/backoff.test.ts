import { calculateRetryDelayMs } from '@/utils/backoff';

test('the delay doubles with each failure', () => {
  expect([1, 2, 3].map((failureCount) => calculateRetryDelayMs(failureCount, 1))).toEqual([
    2000, 4000, 8000,
  ]);
});

test('the delay is at most a minute', () => {
  expect(calculateRetryDelayMs(5000, 1)).toBe(60_000);
});

test('jitter shortens the delay by at most half', () => {
  expect(calculateRetryDelayMs(3, 0)).toBe(4000);
});
