import type { MemberAttendance } from '@harupum/domain/membership';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/common/Row';
import { StatusChip } from '@/components/common/StatusChip';
import { useFormat } from '@/hooks/useFormat';

interface MemberAttendanceChipsProps {
  attendance: MemberAttendance | null;
  /** Without a site point, `insideFence` is false for every clock-in and is not displayed. */
  hasSitePoint: boolean;
}

export function MemberAttendanceChips({ attendance, hasSitePoint }: MemberAttendanceChipsProps) {
  const { t } = useTranslation('team');
  const { formatTime } = useFormat();
  if (!attendance) return <StatusChip icon="ellipse-outline" label={t('attendance.none')} />;

  const clockIn = formatTime(attendance.clockInAt);
  return (
    <Row wrap gap="xs">
      {attendance.clockOutAt === null ? (
        <StatusChip icon="time" tone="clockedIn" label={t('attendance.open', { clockIn })} />
      ) : (
        <StatusChip
          icon="checkmark-circle"
          tone="success"
          label={t('attendance.closed', { clockIn, clockOut: formatTime(attendance.clockOutAt) })}
        />
      )}
      {attendance.autoClosed && (
        <StatusChip icon="warning" tone="warning" label={t('attendance.needsReview')} />
      )}
      {hasSitePoint && !attendance.insideFence && (
        <StatusChip icon="help-circle" label={t('attendance.notOnSite')} />
      )}
    </Row>
  );
}
