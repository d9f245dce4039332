import { compact } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { Avatar } from '@/components/common/Avatar';
import { Button } from '@/components/common/Button';
import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { ListRow } from '@/components/common/ListRow';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { selectAccount } from '@/store/account/accountSelectors';
import { submitApplication } from '@/store/listings/listingThunks';
import { formatIdentifier } from '@/utils/formatIdentifier';

export function ApplyButton({ listingId }: { listingId: string }) {
  const { t } = useTranslation('listings');
  const dispatch = useAppDispatch();
  const account = useAppSelector(selectAccount);
  const [isConfirming, setIsConfirming] = useState(false);

  async function sendApplication(): Promise<void> {
    await dispatch(submitApplication(listingId));
    toast.success(t('apply.done'));
  }

  return (
    <>
      <Button label={t('apply.action')} icon="paper-plane" onPress={() => setIsConfirming(true)} />
      <ConfirmSheet
        visible={isConfirming}
        title={t('apply.title')}
        message={t('apply.notice')}
        confirmLabel={t('apply.confirm')}
        onConfirm={sendApplication}
        onClose={() => setIsConfirming(false)}
      >
        {account && (
          <ListRow
            leading={<Avatar name={account.name} />}
            title={compact([account.name, account.trade]).join(' · ')}
            subtitle={formatIdentifier(account.phone ?? account.email ?? '')}
          />
        )}
      </ConfirmSheet>
    </>
  );
}
