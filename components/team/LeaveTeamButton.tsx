import type { Membership } from '@harupum/domain/membership';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { ConfirmButton } from '@/components/common/ConfirmButton';
import { useAppDispatch } from '@/hooks/useAppStore';
import { endMembership } from '@/store/team/teamThunks';

export function LeaveTeamButton({ membership }: { membership: Membership }) {
  const { t } = useTranslation('team');
  const dispatch = useAppDispatch();

  async function leaveTeam(): Promise<void> {
    await dispatch(endMembership(membership));
    toast.success(t('leave.done'));
    router.dismissTo('/projects');
  }

  return (
    <ConfirmButton
      variant="dangerTinted"
      icon="exit-outline"
      label={t('leave.action')}
      confirmation={{
        title: t('leave.title'),
        message: t('leave.message'),
        confirmLabel: t('leave.confirm'),
        destructive: true,
      }}
      onConfirm={leaveTeam}
    />
  );
}
