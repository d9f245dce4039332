import { sortBy } from 'es-toolkit';
import { z } from 'zod';

import type { AttendanceTimes } from './attendance.ts';
import { getMinuteStartMs, MS_PER_HOUR } from './time.ts';

const WORK_UNIT_STEP = 0.5;
const MAX_WORK_UNITS = 3;
const FULL_DAY_FROM_MS = 4 * MS_PER_HOUR;
const OVERTIME_FROM_MS = 9 * MS_PER_HOUR;
const OVERTIME_BLOCK_MS = 3 * MS_PER_HOUR;

export const WORK_UNIT_OPTIONS = [0, 0.5, 1, 1.5, 2, 2.5, 3];

export const workUnitsSchema = z.number().min(0).max(MAX_WORK_UNITS).multipleOf(WORK_UNIT_STEP);

/** Only completed overtime blocks count, so 07:00-17:00 is 1.0. */
export function suggestWorkUnits(durationMs: number): number {
  if (durationMs < FULL_DAY_FROM_MS) return WORK_UNIT_STEP;
  const blockCount = Math.floor(Math.max(0, durationMs - OVERTIME_FROM_MS) / OVERTIME_BLOCK_MS);
  return Math.min(MAX_WORK_UNITS, 1 + blockCount * WORK_UNIT_STEP);
}

/**
 * Returns the length of the union of the closed attendances, so an overlap counts once. Seconds
 * are dropped from each time, so the result agrees with the displayed HH:mm.
 */
export function calculateWorkedMs(attendances: AttendanceTimes[]): number {
  let workedMs = 0;
  let countedUntilMs = -Infinity;
  for (const { clockInAt, clockOutAt } of sortBy(attendances, ['clockInAt'])) {
    if (clockOutAt === null) continue;
    const startMs = Math.max(getMinuteStartMs(clockInAt), countedUntilMs);
    countedUntilMs = Math.max(getMinuteStartMs(clockOutAt), countedUntilMs);
    workedMs += countedUntilMs - startMs;
  }
  return workedMs;
}

/** Returns 0 when none of a day's `attendances` is closed. */
export function suggestDayWorkUnits(attendances: AttendanceTimes[]): number {
  const hasClosedAttendance = attendances.some(({ clockOutAt }) => clockOutAt !== null);
  return hasClosedAttendance ? suggestWorkUnits(calculateWorkedMs(attendances)) : 0;
}

export function calculatePay(workUnits: number, wageKrw: number): number {
  return Math.round(workUnits * wageKrw);
}
