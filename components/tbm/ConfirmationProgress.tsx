import { countConfirmations, type TbmAttendee } from '@harupum/domain/tbmReport';
import { useTranslation } from 'react-i18next';

import { ProgressHeader } from '@/components/common/ProgressHeader';

export function ConfirmationProgress({ attendees }: { attendees: TbmAttendee[] }) {
  const { t } = useTranslation('tbm');
  const confirmedCount = countConfirmations(attendees);
  const attendeeCount = attendees.length;

  return (
    <ProgressHeader
      title={t('attendees')}
      label={t('confirmation.progress', { confirmedCount, attendeeCount })}
      value={confirmedCount}
      max={attendeeCount}
    />
  );
}
