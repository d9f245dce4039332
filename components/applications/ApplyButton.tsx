import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { Avatar } from '@/components/common/Avatar';
import { ConfirmButton } from '@/components/common/ConfirmButton';
import { ListRow } from '@/components/common/ListRow';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { selectAccount } from '@/store/account/accountSelectors';
import { submitApplication } from '@/store/listings/listingThunks';
import { formatIdentifier } from '@/utils/formatIdentifier';

export function ApplyButton({ listingId }: { listingId: string }) {
  const { t } = useTranslation('listings');
  const dispatch = useAppDispatch();
  const account = useAppSelector(selectAccount);

  async function sendApplication(): Promise<void> {
    await dispatch(submitApplication(listingId));
    toast.success(t('apply.done'));
  }

  return (
    <ConfirmButton
      label={t('apply.action')}
      icon="paper-plane"
      confirmation={{
        title: t('apply.title'),
        message: t('apply.notice'),
        confirmLabel: t('apply.confirm'),
      }}
      onConfirm={sendApplication}
    >
      {account && (
        <ListRow
          leading={<Avatar name={account.name} />}
          title={compact([account.name, account.trade]).join(' · ')}
          subtitle={formatIdentifier(account.phone ?? account.email ?? '')}
        />
      )}
    </ConfirmButton>
  );
}
