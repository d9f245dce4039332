import { getPeriod } from '@harupum/domain/time';
import { useTranslation } from 'react-i18next';

import { PendingApplicantsCards } from '@/components/applications/PendingApplicantsCards';
import { AutoCloseBanner } from '@/components/attendance/AutoCloseBanner';
import { LocationExplanationSheet } from '@/components/attendance/LocationExplanationSheet';
import { OpenAttendanceCard } from '@/components/attendance/OpenAttendanceCard';
import { useClockInPosition } from '@/components/attendance/useClockInPosition';
import { Row } from '@/components/common/Row';
import { Screen } from '@/components/common/Screen';
import { UnreadDocumentsCard } from '@/components/documents/UnreadDocumentsCard';
import { ClockControls } from '@/components/home/ClockControls';
import { CurrentMonthCard } from '@/components/home/CurrentMonthCard';
import { TodayCard } from '@/components/home/TodayCard';
import { FailedPhotosBanner } from '@/components/photos/FailedPhotosBanner';
import { NoProjectsState } from '@/components/projects/NoProjectsState';
import { SettingsButton } from '@/components/settings/SettingsButton';
import { FailedItemsBanner } from '@/components/sync/FailedItemsBanner';
import { SyncStatusChip } from '@/components/sync/SyncStatusChip';
import { TodayTasksCard } from '@/components/tasks/TodayTasksCard';
import { TbmConfirmationCards } from '@/components/tbm/TbmConfirmationCards';
import { useAppSelector } from '@/hooks/useAppStore';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useNow';
import { useSyncRefresh } from '@/hooks/useSyncRefresh';
import { selectAccount } from '@/store/account/accountSelectors';
import { selectOpenAttendance } from '@/store/attendance/attendanceSelectors';
import { selectCurrentProject } from '@/store/projects/projectSelectors';

export default function HomeScreen() {
  const { t } = useTranslation('home');
  const { formatDate } = useFormat();
  const today = useToday();
  const refresh = useSyncRefresh();
  const position = useClockInPosition();
  const account = useAppSelector(selectAccount);
  const project = useAppSelector(selectCurrentProject);
  const openAttendance = useAppSelector(selectOpenAttendance);

  return (
    <Screen
      {...refresh}
      title={formatDate(today)}
      subtitle={t('greeting', { name: account?.name })}
      headerAction={
        <Row gap="sm">
          <SyncStatusChip />
          <SettingsButton />
        </Row>
      }
      footer={
        project && (
          <ClockControls
            project={project}
            openAttendance={openAttendance}
            onClockedIn={position.requestPosition}
          />
        )
      }
    >
      <FailedItemsBanner />
      <FailedPhotosBanner />
      <AutoCloseBanner />
      <UnreadDocumentsCard />
      {project ? (
        <>
          {openAttendance ? (
            <OpenAttendanceCard
              attendance={openAttendance}
              project={project}
              isLocating={
                position.isExplanationVisible || position.locatingIds.includes(openAttendance.id)
              }
              onLocationGranted={() => position.requestPosition(openAttendance.id)}
            />
          ) : (
            <TodayCard project={project} today={today} />
          )}
          <TbmConfirmationCards />
          <PendingApplicantsCards />
          <TodayTasksCard />
          <CurrentMonthCard period={getPeriod(today)} />
        </>
      ) : (
        <NoProjectsState />
      )}
      {position.isExplanationVisible && (
        <LocationExplanationSheet onClose={position.closeExplanation} />
      )}
    </Screen>
  );
}
