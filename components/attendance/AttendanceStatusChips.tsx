import type { Attendance } from '@harupum/domain/attendance';
import type { Project } from '@harupum/domain/project';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/common/Row';
import { StatusChip, type StatusChipProps } from '@/components/common/StatusChip';
import { getPositionStatus, type PositionStatus } from '@/store/attendance/getPositionStatus';

const POSITION_APPEARANCES: Record<PositionStatus | 'locating', Omit<StatusChipProps, 'label'>> = {
  locating: { icon: 'locate', tone: 'neutral' },
  inside: { icon: 'location', tone: 'success' },
  outside: { icon: 'navigate', tone: 'warning' },
  unavailable: { icon: 'help-circle', tone: 'neutral' },
  noSitePoint: { icon: 'location-outline', tone: 'neutral' },
};

interface AttendanceStatusChipsProps {
  attendance: Attendance;
  project: Project;
  /** True while the position of a new clock-in is being requested. */
  isLocating?: boolean;
}

export function AttendanceStatusChips({
  attendance,
  project,
  isLocating = false,
}: AttendanceStatusChipsProps) {
  const { t } = useTranslation('home');
  const positionStatus = isLocating ? 'locating' : getPositionStatus(attendance, project);
  const isManual = attendance.source === 'manual';
  // Times that were typed without a clock-in never had a position to check.
  const hasPositionChip = !isManual || attendance.inLat !== null;

  return (
    <Row wrap gap="xs">
      {attendance.clockOutAt === null && (
        <StatusChip icon="time" tone="clockedIn" label={t('status.clockedIn')} />
      )}
      {attendance.autoClosed && (
        <StatusChip icon="warning" tone="warning" label={t('status.needsReview')} />
      )}
      {isManual && <StatusChip icon="create-outline" label={t('status.manual')} />}
      {hasPositionChip && (
        <StatusChip
          {...POSITION_APPEARANCES[positionStatus]}
          label={t(`position.${positionStatus}`)}
        />
      )}
    </Row>
  );
}
