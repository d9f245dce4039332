import type { Attendance } from '@harupum/domain/attendance';
import { useTranslation } from 'react-i18next';

import { ConfirmButton } from '@/components/common/ConfirmButton';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useFormat } from '@/hooks/useFormat';
import { cancelAttendance } from '@/store/attendance/attendanceThunks';

export function CancelAttendanceButton({ attendance }: { attendance: Attendance }) {
  const { t } = useTranslation('home');
  const { formatTime } = useFormat();
  const dispatch = useAppDispatch();

  return (
    <ConfirmButton
      label={t('cancel.action')}
      variant="tinted"
      compact
      confirmation={{
        title: t('cancel.title'),
        message: t('cancel.message', { time: formatTime(attendance.clockInAt) }),
        confirmLabel: t('cancel.confirm'),
        cancelLabel: t('cancel.keep'),
        destructive: true,
      }}
      onConfirm={() => dispatch(cancelAttendance(attendance))}
    />
  );
}
