// The guarantees that the user is given, stated without product code.
import assert from 'node:assert/strict';

import { isEqual, pick, range, xor } from 'es-toolkit';

import {
  type AttendanceModel,
  type DayModel,
  getSeoulDate,
  isOverdue,
  type JournalModel,
  MS_PER_HOUR,
} from './JournalModel';

const UNITS_FROM_HOURS = [
  [21, 3],
  [18, 2.5],
  [15, 2],
  [12, 1.5],
  [4, 1],
  [0, 0.5],
];

function assertOneOf(name: string, actual: unknown, allowedValues: unknown[]): void {
  assert.ok(
    allowedValues.some((value) => isEqual(value, actual)),
    `${name} must be one of ${JSON.stringify(allowedValues)}, got ${JSON.stringify(actual)}`,
  );
}

function assertSameIds(name: string, actualIds: string[], expectedIds: Iterable<string>): void {
  const differingIds = xor(actualIds, [...expectedIds]);
  const problems = differingIds.map((id) => (actualIds.includes(id) ? 'unexpected' : 'lost'));
  assert.ok(problems.length === 0, `${name} ${differingIds}: ${problems}`);
}

/** In descending precedence: typed times, the first clock-out tap, auto-close. */
function listAllowedTimes({ clockInAt, clockOutTaps, typedTimes }: AttendanceModel, now: Date) {
  if (!typedTimes.allowedValues.includes(null)) {
    return typedTimes.allowedValues.map((times) => ({ ...times, autoClosed: false }));
  }
  if (clockOutTaps.length > 0 || !isOverdue(clockInAt, now)) {
    return [{ clockInAt, clockOutAt: clockOutTaps[0] ?? null, autoClosed: false }];
  }
  const clockOutAt = new Date(Date.parse(clockInAt) + 9 * MS_PER_HOUR).toISOString();
  return [{ clockInAt, clockOutAt, autoClosed: true }];
}

function assertAttendances(model: JournalModel, { attendances }, failedIds, now: Date): void {
  // Only a clock-in can be refused: once the user has closed the attendance, it must be stored.
  const refusedIds = failedIds.filter((id) => model.attendances.get(id)?.clockOutTaps.length === 0);
  const storedIds = attendances.map(({ id }) => id);
  assertSameIds('attendances', [...storedIds, ...refusedIds], model.attendances.keys());

  for (const attendance of attendances) {
    const expected = model.attendances.get(attendance.id);
    const times = pick(attendance, ['clockInAt', 'clockOutAt', 'autoClosed']);
    assert.equal(attendance.projectId, expected.projectId);
    assertOneOf('Attendance times', times, listAllowedTimes(expected, now));
  }
  const openAttendances = attendances.filter(({ clockOutAt }) => clockOutAt === null);
  assertOneOf('The open attendance count', openAttendances.length, [0, 1]);
}

function assertAmounts(model: JournalModel, journal, resource: 'expenses' | 'payments'): void {
  const storedIds = journal[resource].map(({ id }) => id);
  assertSameIds(resource, storedIds, model[resource].keys());
  for (const record of journal[resource]) {
    const { fixedFields, amountKrw, memo } = model[resource].get(record.id);
    assert.partialDeepStrictEqual(record, fixedFields);
    assertOneOf(`${resource}.amountKrw`, record.amountKrw, amountKrw.allowedValues);
    assertOneOf(`${resource}.memo`, record.memo, memo.allowedValues);
  }
}

/** A minute that two attendances cover counts once. */
function calculateUnits(attendances): number {
  if (attendances.length === 0) return 0;
  const workedMinutes = new Set(
    attendances.flatMap(({ clockInAt, clockOutAt }) =>
      range(Date.parse(clockInAt), Date.parse(clockOutAt), 60_000),
    ),
  );
  return UNITS_FROM_HOURS.find(([hours]) => workedMinutes.size >= hours * 60)[1];
}

function assertDay(day: DayModel, entries, closedAttendances, expenses): void {
  const [entry] = entries;
  const hasRecords = closedAttendances.length + expenses.length > 0;
  const typedUnits = entry?.workUnitsSource === 'manual' ? entry.workUnits : null;
  assertOneOf(`The entry count of ${day.date}`, entries.length, hasRecords ? [1] : [0, 1]);
  assertOneOf(`The typed units of ${day.date}`, typedUnits, day.typedUnits.allowedValues);
  assertOneOf(`The notes of ${day.date}`, entry?.notes ?? '', day.notes.allowedValues);
  if (!entry) return;

  const allowedWages = day.wageKrw.allowedValues;
  if (!allowedWages.includes(null)) {
    assertOneOf(`The wage of ${day.date}`, entry.wageKrw, allowedWages);
  }
  const expectedUnits = typedUnits ?? calculateUnits(closedAttendances);
  assertOneOf(`The units of ${day.date}`, entry.workUnits, [expectedUnits]);
  assertOneOf(`The pay of ${day.date}`, entry.payKrw, [expectedUnits * entry.wageKrw]);
}

function assertDays(model: JournalModel, { attendances, journalEntries, expenses }): void {
  const groupByDay = (records) => Map.groupBy(records, (record) => model.getDay(record));
  const closedAttendances = attendances
    .filter(({ clockOutAt }) => clockOutAt !== null)
    .map((attendance) => ({ ...attendance, date: getSeoulDate(attendance.clockInAt) }));
  const groups = [journalEntries, closedAttendances, expenses].map(groupByDay);
  for (const day of model.days.values()) {
    assertDay(day, ...groups.map((recordsByDay) => recordsByDay.get(day) ?? []));
  }
}

/** `failedIds` are the attendances whose clock-in a phone lists as failed. */
export function assertJournal(model: JournalModel, journal, failedIds: string[], now: Date): void {
  assertAttendances(model, journal, failedIds, now);
  assertAmounts(model, journal, 'expenses');
  assertAmounts(model, journal, 'payments');
  assertDays(model, journal);
}
