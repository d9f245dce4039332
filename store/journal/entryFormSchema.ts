import { expenseCategorySchema } from '@harupum/domain/expense';
import { dateSchema, idSchema, longTextSchema, mediumTextSchema } from '@harupum/domain/fields';
import { moneyTextSchema } from '@harupum/domain/input';
import { MAX_EXPENSES_PER_ENTRY, MAX_PHOTOS_PER_ENTRY } from '@harupum/domain/limits';
import { workUnitsSchema } from '@harupum/domain/workUnits';
import { compact } from 'es-toolkit';
import { z } from 'zod';

import { createAttendanceRow, getManualWorkUnits, type DaySnapshot } from '@/store/journal/dayEdit';
import type { DayKey } from '@/store/journal/dayRecords';
import { formatNumber } from '@/utils/format';

const timeSchema = z.iso.time({ precision: z.TimePrecision.Minute });

export const entryFormSchema = z.object({
  projectId: idSchema,
  date: dateSchema,
  attendances: z.array(
    z.object({
      id: z.string(),
      startTime: timeSchema,
      endTime: timeSchema,
      isConfirmed: z.boolean(),
    }),
  ),
  workUnits: workUnitsSchema.nullable(),
  wageKrw: moneyTextSchema,
  expenses: z
    .array(
      z.object({
        id: z.string(),
        category: expenseCategorySchema,
        amountKrw: moneyTextSchema,
        memo: mediumTextSchema,
      }),
    )
    .max(MAX_EXPENSES_PER_ENTRY),
  photoIds: z.array(z.string()).max(MAX_PHOTOS_PER_ENTRY),
  notes: longTextSchema,
});

export type EntryFormValues = z.input<typeof entryFormSchema>;

export function createEntryFormValues(
  dayKey: DayKey,
  { entry, attendances, expenses, photoIds }: DaySnapshot,
  projectWageKrw: number,
): EntryFormValues {
  return {
    ...dayKey,
    attendances: compact(attendances.map(createAttendanceRow)),
    workUnits: getManualWorkUnits(entry),
    wageKrw: formatNumber(entry?.wageKrw ?? projectWageKrw),
    expenses: expenses.map(({ id, category, amountKrw, memo }) => ({
      id,
      category,
      amountKrw: formatNumber(amountKrw),
      memo,
    })),
    photoIds,
    notes: entry?.notes ?? '',
  };
}
