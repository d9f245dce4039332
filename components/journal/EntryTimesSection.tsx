import type { Attendance } from '@harupum/domain/attendance';
import type { Project } from '@harupum/domain/project';
import { getWorkTime } from '@harupum/domain/time';
import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { Column } from '@/components/common/Column';
import { AttendanceRowFields } from '@/components/journal/AttendanceRowFields';
import { useDeviceServices } from '@/contexts/DeviceServicesContext';
import { useAppSelector } from '@/hooks/useAppStore';
import type { AttendanceRow } from '@/store/journal/dayEdit';
import type { EntryFormValues } from '@/store/journal/entryFormSchema';
import { selectDayRecords } from '@/store/journal/journalSelectors';

const STANDARD_DAY_TIMES = { startTime: '07:00', endTime: '17:00' };
const EMPTY_TIMES = { startTime: '', endTime: '' };

interface EntryTimesSectionProps {
  project: Project;
  originalAttendances: Attendance[];
}

export function EntryTimesSection({ project, originalAttendances }: EntryTimesSectionProps) {
  const { t } = useTranslation('journal');
  const { createId } = useDeviceServices();
  const { values, setFieldValue } = useFormikContext<EntryFormValues>();
  const day = useAppSelector((state) => selectDayRecords(state, project.id, values.date));
  const openAttendance = day.attendances.find(({ clockOutAt }) => clockOutAt === null);
  const rows = values.attendances;

  function setRows(nextRows: AttendanceRow[]): void {
    void setFieldValue('attendances', nextRows);
  }

  function addRow(): void {
    const times = rows.length === 0 && !openAttendance ? STANDARD_DAY_TIMES : EMPTY_TIMES;
    setRows([...rows, { id: createId(), ...times, isConfirmed: false }]);
  }

  return (
    <Column>
      {rows.map((row, index) => (
        <AttendanceRowFields
          key={row.id}
          name={`attendances.${index}`}
          date={values.date}
          project={project}
          originalAttendances={originalAttendances}
          onRemove={() => setRows(rows.filter(({ id }) => id !== row.id))}
        />
      ))}
      {openAttendance && (
        <Banner
          tone="clockedIn"
          message={t('entry.clockedInSince', { time: getWorkTime(openAttendance.clockInAt) })}
        />
      )}
      <Button variant="tinted" icon="time-outline" label={t('entry.addTimes')} onPress={addRow} />
    </Column>
  );
}
