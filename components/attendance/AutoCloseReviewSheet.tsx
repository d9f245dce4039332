import { createAttendanceTimes, isOvernight, type Attendance } from '@harupum/domain/attendance';
import { recomputeEntry } from '@harupum/domain/journalEntry';
import { getWorkDate } from '@harupum/domain/time';
import { calculateWorkedMs } from '@harupum/domain/workUnits';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { z } from 'zod';

import { FigureRow } from '@/components/common/FigureRow';
import { FieldPair } from '@/components/common/form/FieldPair';
import { FormSheet } from '@/components/common/form/FormSheet';
import { TimeField } from '@/components/common/form/TimeField';
import { ListRow } from '@/components/common/ListRow';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useFormat } from '@/hooks/useFormat';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { selectAttendanceDay, type ClosedAttendance } from '@/store/attendance/attendanceSelectors';
import { saveAttendanceTimes } from '@/store/attendance/attendanceThunks';
import { selectProject } from '@/store/projects/projectSelectors';

const timesSchema = z.object({ startTime: z.iso.time(), endTime: z.iso.time() });

interface AutoCloseReviewSheetProps {
  attendance: ClosedAttendance;
  onClose: () => void;
}

export function AutoCloseReviewSheet({ attendance, onClose }: AutoCloseReviewSheetProps) {
  const { t } = useTranslation('home');
  const { formatDate, formatDuration, formatMoney, formatTime, formatUnits } = useFormat();
  const dispatch = useAppDispatch();
  const project = useAppSelector((state) => selectProject(state, attendance.projectId));
  const day = useAppSelector((state) => selectAttendanceDay(state, attendance));
  const date = getWorkDate(attendance.clockInAt);

  const form = useSchemaForm({
    schema: timesSchema,
    initialValues: {
      startTime: formatTime(attendance.clockInAt),
      endTime: formatTime(attendance.clockOutAt),
    },
    errorFieldName: 'endTime',
    onSubmit: async ({ startTime, endTime }) => {
      await dispatch(
        saveAttendanceTimes(attendance, createAttendanceTimes(date, startTime, endTime)),
      );
      onClose();
      toast.success(t('review.confirmed'));
    },
  });

  const { startTime, endTime } = form.values;
  const editedAttendances: Attendance[] = [
    ...day.attendances.filter(({ id }) => id !== attendance.id),
    { ...attendance, ...createAttendanceTimes(date, startTime, endTime) },
  ];
  const editedEntry = day.entry && recomputeEntry(day.entry, editedAttendances);

  return (
    <FormSheet
      form={form}
      title={t('review.title')}
      submitLabel={t('review.confirm')}
      onClose={onClose}
    >
      <ListRow
        icon="calendar-outline"
        tone="warning"
        title={formatDate(date)}
        subtitle={project?.name}
      />
      <FieldPair>
        <TimeField name="startTime" label={t('review.clockInTime')} />
        <TimeField
          name="endTime"
          label={t('review.clockOutTime')}
          hint={isOvernight(startTime, endTime) ? t('review.nextDay') : undefined}
        />
      </FieldPair>
      {editedEntry && (
        <FigureRow
          figures={[
            {
              label: t('summary.hours'),
              value: formatDuration(calculateWorkedMs(editedAttendances)),
            },
            { label: t('summary.units'), value: formatUnits(editedEntry.workUnits) },
            { label: t('review.pay'), value: formatMoney(editedEntry.payKrw), tone: 'primary' },
          ]}
        />
      )}
    </FormSheet>
  );
}
