import type { TimeSource } from '@harupum/domain/time';

/** A clock that moves only through `set` and `advance`. */
export class FakeTimeSource implements TimeSource {
  private timeMs: number;

  constructor(timestamp: string | Date = '2026-03-09T07:00:00+09:00') {
    this.timeMs = new Date(timestamp).getTime();
  }

  now(): Date {
    return new Date(this.timeMs);
  }

  set(timestamp: string | Date): void {
    this.timeMs = new Date(timestamp).getTime();
  }

  advance(durationMs: number): void {
    this.timeMs += durationMs;
  }
}
