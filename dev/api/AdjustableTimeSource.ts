import type { TimeSource } from '@harupum/domain/time';

/** Follows the system clock, except while `fixedTime` is set. */
export class AdjustableTimeSource implements TimeSource {
  fixedTime: string | null = null;

  now(): Date {
    return new Date(this.fixedTime ?? Date.now());
  }
}
