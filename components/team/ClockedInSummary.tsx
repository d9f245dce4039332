import type { Membership } from '@harupum/domain/membership';
import { MS_PER_SECOND } from '@harupum/domain/time';
import { useTranslation } from 'react-i18next';

import { SummaryCard } from '@/components/common/SummaryCard';
import { useAppSelector } from '@/hooks/useAppStore';
import { useSyncPolling } from '@/hooks/useSyncPolling';
import { selectIsTeamOutdated } from '@/store/team/teamSelectors';

const POLL_INTERVAL_MS = 30 * MS_PER_SECOND;

export function ClockedInSummary({ members }: { members: Membership[] }) {
  const { t } = useTranslation('team');
  const isOutdated = useAppSelector(selectIsTeamOutdated);
  const clockedInCount = members.filter((member) => member.latestAttendance !== null).length;
  // A clock-in sends no event to the leader, which keeps the most frequent request fast.
  useSyncPolling(POLL_INTERVAL_MS);

  return (
    <SummaryCard
      label={t('attendance.title')}
      value={t('attendance.count', { clockedInCount, memberCount: members.length })}
      caption={isOutdated ? t('attendance.outdated') : undefined}
    />
  );
}
