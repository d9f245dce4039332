import type { TbmReport } from '@harupum/domain/tbmReport';
import { xor } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { CheckboxRow } from '@/components/common/CheckboxRow';
import { Divider } from '@/components/common/Divider';
import { Row } from '@/components/common/Row';
import { ConfirmationChip } from '@/components/tbm/ConfirmationChip';
import { ConfirmationProgress } from '@/components/tbm/ConfirmationProgress';
import { useAppSelector } from '@/hooks/useAppStore';
import { useFormField } from '@/hooks/useFormField';
import { selectMemberships } from '@/store/team/teamSelectors';

interface AttendeesFieldProps {
  projectId: string;
  /** The saved draft, which has the confirmations. */
  report: TbmReport | undefined;
}

export function AttendeesField({ projectId, report }: AttendeesFieldProps) {
  const { t } = useTranslation('tbm');
  const { value: attendeeIds, setValue } = useFormField<string[]>('attendeeIds');
  const memberships = useAppSelector((state) => selectMemberships(state, projectId));
  const members = memberships.filter(
    ({ userId, leftAt }) => leftAt === null || attendeeIds.includes(userId),
  );
  const memberIds = members.map(({ userId }) => userId);
  const areAllSelected = memberIds.every((userId) => attendeeIds.includes(userId));

  return (
    <Card gap="sm">
      {report && report.attendees.length > 0 ? (
        <ConfirmationProgress attendees={report.attendees} />
      ) : (
        <>
          <AppText variant="bodyBold" role="heading">
            {t('attendees')}
          </AppText>
          <AppText variant="caption" tone="secondary">
            {t('form.attendeesHint')}
          </AppText>
        </>
      )}
      <CheckboxRow
        checked={areAllSelected}
        onPress={() => setValue(areAllSelected ? [] : memberIds)}
      >
        <AppText variant="bodyBold">{t('form.selectAll')}</AppText>
      </CheckboxRow>
      <Divider />
      {members.map(({ userId, name }) => {
        const attendee = report?.attendees.find((candidate) => candidate.userId === userId);
        return (
          <CheckboxRow
            key={userId}
            checked={attendeeIds.includes(userId)}
            onPress={() => setValue(xor(attendeeIds, [userId]))}
          >
            <Row justify="space-between" gap="xs" wrap>
              <AppText>{name}</AppText>
              {report && attendee && (
                <ConfirmationChip confirmedAt={attendee.confirmedAt} reportDate={report.date} />
              )}
            </Row>
          </CheckboxRow>
        );
      })}
    </Card>
  );
}
