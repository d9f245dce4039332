import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { ConfirmButton } from '@/components/common/ConfirmButton';
import { useAppDispatch } from '@/hooks/useAppStore';
import { withdrawApplication } from '@/store/listings/listingThunks';

export function WithdrawButton({ applicationId }: { applicationId: string }) {
  const { t } = useTranslation('listings');
  const dispatch = useAppDispatch();

  async function confirmWithdrawal(): Promise<void> {
    await dispatch(withdrawApplication(applicationId));
    toast.success(t('withdraw.done'));
  }

  return (
    <ConfirmButton
      label={t('withdraw.action')}
      variant="dangerTinted"
      confirmation={{
        title: t('withdraw.title'),
        message: t('withdraw.message'),
        confirmLabel: t('withdraw.confirm'),
        cancelLabel: t('withdraw.cancel'),
        destructive: true,
      }}
      onConfirm={confirmWithdrawal}
    />
  );
}
