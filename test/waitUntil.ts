import { setTimeout as sleep } from 'node:timers/promises';

const DEFAULT_TIMEOUT_MS = 10_000;
const POLL_INTERVAL_MS = 10;

/** Resolves once `isConditionMet` returns true. For tests that render nothing. */
export async function waitUntil(
  isConditionMet: () => boolean | Promise<boolean>,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): Promise<void> {
  const deadline = Date.now() + timeoutMs;
  while (!(await isConditionMet())) {
    if (Date.now() > deadline) {
      throw new Error(`isConditionMet is still false after ${timeoutMs} ms: ${isConditionMet}`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
}
