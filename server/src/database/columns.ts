import { MAX_AMOUNT_KRW } from '@harupum/domain/limits';
import { between } from 'drizzle-orm';
import { check, type CheckBuilder, customType, type PgColumn } from 'drizzle-orm/pg-core';

/** A `timestamptz` column whose value is an ISO 8601 string in UTC, as in the API. */
export const isoTimestamp = customType<{ data: string; driverData: string }>({
  dataType: () => 'timestamp(3) with time zone',
  fromDriver: (value) => new Date(value).toISOString(),
});

export function checkRange(name: string, column: PgColumn, min: number, max: number): CheckBuilder {
  return check(name, between(column, min, max).inlineParams());
}

export function checkMoney(name: string, column: PgColumn): CheckBuilder {
  return checkRange(name, column, 0, MAX_AMOUNT_KRW);
}
