import { isOvernight, type Attendance } from '@harupum/domain/attendance';
import type { Project } from '@harupum/domain/project';
import { calculateWorkedMs } from '@harupum/domain/workUnits';
import { useTranslation } from 'react-i18next';

import { AttendanceStatusChips } from '@/components/attendance/AttendanceStatusChips';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Column } from '@/components/common/Column';
import { FieldPair } from '@/components/common/form/FieldPair';
import { SwitchField } from '@/components/common/form/SwitchField';
import { TimeField } from '@/components/common/form/TimeField';
import { IconButton } from '@/components/common/IconButton';
import { Row } from '@/components/common/Row';
import { StatusChip } from '@/components/common/StatusChip';
import { useFormat } from '@/hooks/useFormat';
import { useFormField } from '@/hooks/useFormField';
import { getRowTimes, hasBothTimes, type AttendanceRow } from '@/store/journal/dayEdit';

interface AttendanceRowFieldsProps {
  /** The path of the row in the form. */
  name: string;
  date: string;
  project: Project;
  originalAttendances: Attendance[];
  onRemove: () => void;
}

export function AttendanceRowFields({
  name,
  date,
  project,
  originalAttendances,
  onRemove,
}: AttendanceRowFieldsProps) {
  const { t } = useTranslation('journal');
  const { formatDuration } = useFormat();
  const { value: row } = useFormField<AttendanceRow>(name);
  const attendance = originalAttendances.find(({ id }) => id === row.id);
  const times = hasBothTimes(row) ? getRowTimes(originalAttendances, row, date) : null;

  return (
    <Card gap="xs">
      <FieldPair>
        <TimeField name={`${name}.startTime`} label={t('entry.startTime')} />
        <TimeField
          name={`${name}.endTime`}
          label={t('entry.endTime')}
          defaultTime={row.startTime || undefined}
        />
      </FieldPair>
      <Row>
        <Column fill>
          <Row wrap aria-live="polite">
            {times && (
              <AppText variant="label" tabular>
                {formatDuration(calculateWorkedMs([times]))}
              </AppText>
            )}
            {times && isOvernight(row.startTime, row.endTime) && (
              <StatusChip icon="moon" tone="primary" label={t('entry.nextDay')} />
            )}
            {attendance && <AttendanceStatusChips attendance={attendance} project={project} />}
          </Row>
        </Column>
        <IconButton
          icon="trash-outline"
          tone="neutral"
          label={t('entry.removeTimes')}
          onPress={onRemove}
        />
      </Row>
      {attendance?.autoClosed && (
        <SwitchField name={`${name}.isConfirmed`} label={t('entry.confirmTimes')} />
      )}
    </Card>
  );
}
