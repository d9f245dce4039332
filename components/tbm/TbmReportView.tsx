import { isActiveProject, type Project } from '@harupum/domain/project';
import { isUnconfirmedAttendee, type TbmReport } from '@harupum/domain/tbmReport';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { toast } from 'sonner-native';

import { AppText } from '@/components/common/AppText';
import { Avatar } from '@/components/common/Avatar';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Row } from '@/components/common/Row';
import { Screen } from '@/components/common/Screen';
import { TbmPdfButton } from '@/components/reports/TbmPdfButton';
import { FailedItemsBanner } from '@/components/sync/FailedItemsBanner';
import { ConfirmationChip } from '@/components/tbm/ConfirmationChip';
import { ConfirmationProgress } from '@/components/tbm/ConfirmationProgress';
import { TbmContentCard } from '@/components/tbm/TbmContentCard';
import { useAction } from '@/hooks/useAction';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useSyncRefresh } from '@/hooks/useSyncRefresh';
import { selectUserId } from '@/store/session/sessionSelectors';
import { confirmTbmReport } from '@/store/tbm/tbmThunks';

export function TbmReportView({ report, project }: { report: TbmReport; project: Project }) {
  const { t } = useTranslation('tbm');
  const dispatch = useAppDispatch();
  const refresh = useSyncRefresh();
  const userId = useAppSelector(selectUserId);
  const [openedRevision] = useState(report.revision);
  const [confirmAttendance] = useAction(async () => {
    await dispatch(confirmTbmReport(report));
    toast.success(t('confirmation.saved'));
  });
  const canConfirm =
    userId !== null && isActiveProject(project) && isUnconfirmedAttendee(report, userId);
  const isRevised = report.revision !== openedRevision && project.role !== 'leader';

  return (
    <Screen
      {...refresh}
      title={t('title')}
      subtitle={project.name}
      headerAction={
        report.status === 'submitted' && <TbmPdfButton report={report} project={project} />
      }
      footer={
        canConfirm && (
          <Button label={t('confirmation.action')} icon="checkmark" onPress={confirmAttendance} />
        )
      }
    >
      <FailedItemsBanner />
      {canConfirm && (
        <Banner
          tone={isRevised ? 'warning' : 'primary'}
          message={t(isRevised ? 'confirmation.revised' : 'confirmation.prompt')}
        />
      )}
      <TbmContentCard report={report} />
      {report.attendees.length > 0 && (
        <Card>
          <ConfirmationProgress attendees={report.attendees} />
          {report.attendees.map((attendee, index) => (
            <Row key={attendee.userId ?? index} gap="md">
              <Avatar name={attendee.name} />
              <Row justify="space-between" gap="xs" wrap style={styles.attendee}>
                <AppText>{attendee.userId === null ? t('deletedAccount') : attendee.name}</AppText>
                <ConfirmationChip confirmedAt={attendee.confirmedAt} reportDate={report.date} />
              </Row>
            </Row>
          ))}
        </Card>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ attendee: { flex: 1 } });
