// Access to `Records.months`. The functions that write expect an Immer draft.
import { getPeriod, getWorkDate } from '@harupum/domain/time';

import type {
  MonthRecords,
  Records,
  ReplicatedRecords,
  ReplicatedResource,
} from '@/store/sync/records';

type PeriodGetters = {
  [Resource in ReplicatedResource]: (record: ReplicatedRecords[Resource]) => string;
};

const PERIOD_GETTERS: PeriodGetters = {
  attendances: (attendance) => getPeriod(getWorkDate(attendance.clockInAt)),
  journalEntries: (entry) => getPeriod(entry.date),
  expenses: (expense) => getPeriod(expense.date),
  payments: (payment) => payment.period,
};

export const REPLICATED_RESOURCES = Object.keys(PERIOD_GETTERS) as ReplicatedResource[];

export function createEmptyMonth(): MonthRecords {
  return { attendances: {}, journalEntries: {}, expenses: {}, payments: {} };
}

export function findRecord<Resource extends ReplicatedResource>(
  records: Records,
  resource: Resource,
  id: string,
): ReplicatedRecords[Resource] | undefined {
  return Object.values(records.months).find((month) => id in month[resource])?.[resource][id];
}

export function removeRecord(records: Records, resource: ReplicatedResource, id: string): void {
  for (const month of Object.values(records.months)) delete month[resource][id];
}

/** Writes `record` to its month. When its month may have changed, call `removeRecord` first. */
export function putRecord<Resource extends ReplicatedResource>(
  records: Records,
  resource: Resource,
  record: ReplicatedRecords[Resource],
): void {
  const period = PERIOD_GETTERS[resource](record);
  const month = (records.months[period] ??= createEmptyMonth());
  const recordsById: Record<string, ReplicatedRecords[Resource]> = month[resource];
  recordsById[record.id] = record;
}
