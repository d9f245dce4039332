const BASE_DELAY_MS = 1000;
const MAX_DELAY_MS = 60_000;

/**
 * Doubles with each failure, up to a minute. `jitter` (0-1) selects a point in the upper half of
 * that range, so that phones do not all retry at once after an outage.
 */
export function calculateRetryDelayMs(failureCount: number, jitter = Math.random()): number {
  const delayMs = Math.min(MAX_DELAY_MS, BASE_DELAY_MS * 2 ** failureCount);
  return (delayMs * (1 + jitter)) / 2;
}
