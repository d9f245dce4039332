import type { Attendance } from '@harupum/domain/attendance';
import { isLinkedProject, type Project } from '@harupum/domain/project';
import { useTranslation } from 'react-i18next';

import { AllowLocationButton } from '@/components/attendance/AllowLocationButton';
import { AttendanceStatusChips } from '@/components/attendance/AttendanceStatusChips';
import { CancelAttendanceButton } from '@/components/attendance/CancelAttendanceButton';
import { LiveDuration } from '@/components/attendance/LiveDuration';
import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { Card } from '@/components/common/Card';
import { Column } from '@/components/common/Column';
import { Row } from '@/components/common/Row';
import { useFormat } from '@/hooks/useFormat';

interface OpenAttendanceCardProps {
  attendance: Attendance;
  project: Project;
  isLocating: boolean;
  onLocationGranted: () => void;
}

export function OpenAttendanceCard({
  attendance,
  project,
  isLocating,
  onLocationGranted,
}: OpenAttendanceCardProps) {
  const { t } = useTranslation('home');
  const { formatTime } = useFormat();
  const isUnconfirmed = !isLocating && !attendance.insideFence;

  return (
    <Card gap="sm">
      <Column gap="xxs">
        <AppText variant="caption" tone="secondary" tabular>
          {t('today.workedSoFar', { time: formatTime(attendance.clockInAt) })}
        </AppText>
        <Row wrap justify="space-between">
          <LiveDuration attendance={attendance} />
          <CancelAttendanceButton attendance={attendance} />
        </Row>
      </Column>
      <AttendanceStatusChips attendance={attendance} project={project} isLocating={isLocating} />
      {isUnconfirmed && isLinkedProject(project) && (
        <Banner tone="warning" message={t('position.companyReview')} />
      )}
      {isUnconfirmed && project.siteLat !== null && (
        <AllowLocationButton onGranted={onLocationGranted} />
      )}
    </Card>
  );
}
