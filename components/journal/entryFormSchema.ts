import { dateSchema, idSchema, longTextSchema } from '@harupum/domain/fields';
import { moneyTextSchema } from '@harupum/domain/input';
import { workUnitsSchema } from '@harupum/domain/workUnits';
import { compact } from 'es-toolkit';
import { z } from 'zod';

import { createAttendanceRow, getManualWorkUnits } from '@/store/journal/dayEdit';
import type { DayKey, DayRecords } from '@/store/journal/dayRecords';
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
  notes: longTextSchema,
});

export type EntryFormValues = z.input<typeof entryFormSchema>;

export function createEntryFormValues(
  dayKey: DayKey,
  { entry, attendances }: DayRecords,
  projectWageKrw: number,
): EntryFormValues {
  return {
    ...dayKey,
    attendances: compact(attendances.map(createAttendanceRow)),
    workUnits: getManualWorkUnits(entry),
    wageKrw: formatNumber(entry?.wageKrw ?? projectWageKrw),
    notes: entry?.notes ?? '',
  };
}
