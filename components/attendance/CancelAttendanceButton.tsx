import type { Attendance } from '@harupum/domain/attendance';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useFormat } from '@/hooks/useFormat';
import { cancelAttendance } from '@/store/attendance/attendanceThunks';

export function CancelAttendanceButton({ attendance }: { attendance: Attendance }) {
  const { t } = useTranslation('home');
  const { formatTime } = useFormat();
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button
        label={t('cancel.action')}
        variant="tinted"
        compact
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        visible={isConfirming}
        destructive
        title={t('cancel.title')}
        message={t('cancel.message', { time: formatTime(attendance.clockInAt) })}
        confirmLabel={t('cancel.confirm')}
        cancelLabel={t('cancel.keep')}
        onConfirm={() => dispatch(cancelAttendance(attendance))}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
