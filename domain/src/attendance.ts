import { z } from 'zod';

import {
  idSchema,
  latitudeSchema,
  longitudeSchema,
  moneySchema,
  timestampSchema,
} from './fields.ts';
import { addDays, addMilliseconds, createTimestamp, MS_PER_HOUR } from './time.ts';
import { createIssue } from './validation.ts';

export const AUTO_CLOSE_AFTER_MS = 16 * MS_PER_HOUR;
const AUTO_CLOSED_DURATION_MS = 9 * MS_PER_HOUR;
const MAX_DURATION_MS = 24 * MS_PER_HOUR;

const attendanceSourceSchema = z.enum(['tap', 'manual']);

export const attendanceSchema = z.object({
  id: z.string(),
  projectId: z.string(),
  userId: z.string(),
  clockInAt: z.string(),
  clockOutAt: z.string().nullable(),
  inLat: z.number().nullable(),
  inLng: z.number().nullable(),
  insideFence: z.boolean(),
  source: attendanceSourceSchema,
  autoClosed: z.boolean(),
});
export type Attendance = z.infer<typeof attendanceSchema>;

/** The fields that a phone writes. Each write carries all of them. */
export type AttendanceState = Omit<Attendance, 'id' | 'userId' | 'insideFence'>;
export type AttendanceTimes = Pick<Attendance, 'clockInAt' | 'clockOutAt'>;

/** Returns 0 while the attendance is open. */
function getDurationMs({ clockInAt, clockOutAt }: AttendanceTimes): number {
  return clockOutAt === null ? 0 : Date.parse(clockOutAt) - Date.parse(clockInAt);
}

export const attendanceInputSchema = z
  .object({
    projectId: idSchema,
    clockInAt: timestampSchema,
    clockOutAt: timestampSchema.nullable().default(null),
    inLat: latitudeSchema.nullable().default(null),
    inLng: longitudeSchema.nullable().default(null),
    source: attendanceSourceSchema.default('tap'),
    autoClosed: z.boolean().default(false),
    initialWageKrw: moneySchema.optional(),
  })
  .refine(
    ({ inLat, inLng }) => (inLat === null) === (inLng === null),
    createIssue('incompleteCoordinates', 'inLat'),
  )
  .refine((input) => getDurationMs(input) >= 0, createIssue('clockOutBeforeClockIn', 'clockOutAt'))
  .refine(
    (input) => input.clockOutAt !== null || (input.source === 'tap' && !input.autoClosed),
    createIssue('clockOutRequired', 'clockOutAt'),
  )
  .refine(
    (input) => getDurationMs(input) <= MAX_DURATION_MS,
    createIssue('attendanceTooLong', 'clockOutAt'),
  );
export type AttendanceInput = z.infer<typeof attendanceInputSchema>;

/** Copies only the fields that a phone writes from `attendance`. */
export function getAttendanceState(attendance: AttendanceState): AttendanceState {
  const { projectId, clockInAt, clockOutAt, inLat, inLng, source, autoClosed } = attendance;
  return { projectId, clockInAt, clockOutAt, inLat, inLng, source, autoClosed };
}

export function isAutoCloseDue({ clockInAt, clockOutAt }: AttendanceTimes, now: Date): boolean {
  return clockOutAt === null && now.getTime() - Date.parse(clockInAt) > AUTO_CLOSE_AFTER_MS;
}

/** Closes `attendance` 9 hours after its clock-in and flags it for review. */
export function autoCloseAttendance<State extends AttendanceState>(attendance: State): State {
  const clockOutAt = addMilliseconds(attendance.clockInAt, AUTO_CLOSED_DURATION_MS);
  return { ...attendance, clockOutAt, autoClosed: true };
}

const PRECEDENCE = { open: 0, autoClosed: 1, closedByTap: 2, manual: 3 };

function getPrecedence(state: AttendanceState): number {
  if (state.clockOutAt === null) return PRECEDENCE.open;
  if (state.source === 'manual') return PRECEDENCE.manual;
  return state.autoClosed ? PRECEDENCE.autoClosed : PRECEDENCE.closedByTap;
}

function shouldReplaceTimes(stored: AttendanceState, incoming: AttendanceState): boolean {
  const precedence = getPrecedence(incoming);
  if (precedence !== getPrecedence(stored)) return precedence > getPrecedence(stored);
  if (precedence === PRECEDENCE.closedByTap && incoming.clockOutAt && stored.clockOutAt) {
    return incoming.clockOutAt < stored.clockOutAt;
  }
  return precedence === PRECEDENCE.manual;
}

/**
 * Merges two versions of one attendance. The version with the higher precedence supplies the
 * times; the project and the first position never change.
 */
export function mergeAttendance(
  stored: AttendanceState | undefined,
  incoming: AttendanceState,
): AttendanceState {
  const first = stored ?? incoming;
  const times = shouldReplaceTimes(first, incoming) ? incoming : first;
  const position = first.inLat === null ? incoming : first;
  return {
    projectId: first.projectId,
    clockInAt: times.clockInAt,
    clockOutAt: times.clockOutAt,
    source: times.source,
    autoClosed: times.autoClosed && times.source !== 'manual',
    inLat: position.inLat,
    inLng: position.inLng,
  };
}

/** An `endTime` (HH:mm) before `startTime` is on the next day. */
export function isOvernight(startTime: string, endTime: string): boolean {
  return endTime < startTime;
}

/** Converts the Asia/Seoul times (HH:mm) typed for work date `date` to timestamps. */
export function createAttendanceTimes(
  date: string,
  startTime: string,
  endTime: string,
): { clockInAt: string; clockOutAt: string } {
  const endDate = isOvernight(startTime, endTime) ? addDays(date, 1) : date;
  return {
    clockInAt: createTimestamp(date, startTime),
    clockOutAt: createTimestamp(endDate, endTime),
  };
}
