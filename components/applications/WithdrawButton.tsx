import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { Button } from '@/components/common/Button';
import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { useAppDispatch } from '@/hooks/useAppStore';
import { withdrawApplication } from '@/store/listings/listingThunks';

export function WithdrawButton({ applicationId }: { applicationId: string }) {
  const { t } = useTranslation('listings');
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);

  async function confirmWithdrawal(): Promise<void> {
    await dispatch(withdrawApplication(applicationId));
    toast.success(t('withdraw.done'));
  }

  return (
    <>
      <Button
        label={t('withdraw.action')}
        variant="dangerTinted"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        visible={isConfirming}
        destructive
        title={t('withdraw.title')}
        message={t('withdraw.message')}
        confirmLabel={t('withdraw.confirm')}
        cancelLabel={t('withdraw.cancel')}
        onConfirm={confirmWithdrawal}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
