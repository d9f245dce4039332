import type { Membership } from '@harupum/domain/membership';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { Button } from '@/components/common/Button';
import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { useAppDispatch } from '@/hooks/useAppStore';
import { endMembership } from '@/store/team/teamThunks';

export function LeaveTeamButton({ membership }: { membership: Membership }) {
  const { t } = useTranslation('team');
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);

  async function leaveTeam(): Promise<void> {
    await dispatch(endMembership(membership));
    toast.success(t('leave.done'));
    router.dismissTo('/projects');
  }

  return (
    <>
      <Button
        variant="dangerTinted"
        icon="exit-outline"
        label={t('leave.action')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        visible={isConfirming}
        destructive
        title={t('leave.title')}
        message={t('leave.message')}
        confirmLabel={t('leave.confirm')}
        onConfirm={leaveTeam}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
