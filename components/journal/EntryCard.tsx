import type { Attendance } from '@harupum/domain/attendance';
import type { JournalEntry } from '@harupum/domain/journalEntry';
import type { Project } from '@harupum/domain/project';
import { getWorkDate } from '@harupum/domain/time';
import { sumBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import type { ViewProps } from 'react-native';

import { AttendanceStatusChips } from '@/components/attendance/AttendanceStatusChips';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Column } from '@/components/common/Column';
import { Row } from '@/components/common/Row';
import { StatusChip } from '@/components/common/StatusChip';
import { PendingChip } from '@/components/sync/PendingChip';
import { useAppSelector } from '@/hooks/useAppStore';
import { useFormat } from '@/hooks/useFormat';
import { selectDayRecords, selectIsDayPending } from '@/store/journal/journalSelectors';
import { selectEntryPhotoIds } from '@/store/photos/photoSelectors';

interface EntryCardProps extends Pick<ViewProps, 'style'> {
  entry: JournalEntry;
  project: Project;
  onPress: () => void;
}

export function EntryCard({ entry, project, onPress, style }: EntryCardProps) {
  const { t } = useTranslation(['journal', 'calendar']);
  const { formatDate, formatMoney, formatTime, formatUnits } = useFormat();
  const day = useAppSelector((state) => selectDayRecords(state, entry.projectId, entry.date));
  const isPending = useAppSelector((state) => selectIsDayPending(state, entry));
  const photoCount = useAppSelector(
    (state) => selectEntryPhotoIds(state, entry.projectId, entry.date).length,
  );
  const expensesKrw = sumBy(day.expenses, (expense) => expense.amountKrw);
  const isDayOff = entry.workUnits === 0 && day.attendances.length === 0;

  function formatTimeRange({ clockInAt, clockOutAt }: Attendance): string {
    const endsNextDay = clockOutAt !== null && getWorkDate(clockOutAt) !== entry.date;
    return t(endsNextDay ? 'overnightTimeRange' : 'timeRange', {
      startTime: formatTime(clockInAt),
      endTime: clockOutAt === null ? '' : formatTime(clockOutAt),
    });
  }

  return (
    <Card gap="xs" onPress={onPress} style={style}>
      <Row justify="space-between" wrap>
        <AppText variant="bodyBold">{formatDate(entry.date)}</AppText>
        <AppText variant="bodyBold" tabular>
          {formatMoney(entry.payKrw)}
        </AppText>
      </Row>
      <Row align="flex-start">
        <Column gap="xs" fill>
          {day.attendances.map((attendance) => (
            <Row key={attendance.id} gap="xs" wrap>
              <AppText variant="caption" tone="secondary" tabular>
                {formatTimeRange(attendance)}
              </AppText>
              <AttendanceStatusChips attendance={attendance} project={project} />
            </Row>
          ))}
          {entry.notes !== '' && (
            <AppText variant="caption" numberOfLines={2}>
              {entry.notes}
            </AppText>
          )}
          <Row gap="xs" wrap>
            {expensesKrw > 0 && (
              <StatusChip
                icon="receipt-outline"
                label={t('calendar:expenseTotal', { amount: formatMoney(expensesKrw) })}
              />
            )}
            {photoCount > 0 && (
              <StatusChip
                icon="image-outline"
                label={t('calendar:photoCount', { count: photoCount })}
              />
            )}
            {isPending && <PendingChip />}
          </Row>
        </Column>
        <AppText variant="label" tone={isDayOff ? 'secondary' : 'primary'} tabular>
          {isDayOff ? t('dayOff') : t('unitCount', { units: formatUnits(entry.workUnits) })}
        </AppText>
      </Row>
    </Card>
  );
}
