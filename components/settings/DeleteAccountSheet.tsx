import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { ExportSheet } from '@/components/career/ExportSheet';
import { Button } from '@/components/common/Button';
import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { ListRow } from '@/components/common/ListRow';
import { Sheet } from '@/components/common/Sheet';
import { useAppDispatch } from '@/hooks/useAppStore';
import { removeAccount } from '@/store/account/accountThunks';

const CONSEQUENCES = ['deleted', 'kept', 'teams'] as const;

/** Explains the deletion and offers the CSV export, then asks for a final confirmation. */
export function DeleteAccountSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation(['settings', 'privacy']);
  const dispatch = useAppDispatch();
  const [openSheet, setOpenSheet] = useState<'export' | 'confirm' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  async function deleteAccount(): Promise<void> {
    await dispatch(removeAccount());
    toast.success(t('deleteAccount.done'));
  }

  const footer = (
    <>
      <Button
        icon="download-outline"
        label={t('deleteAccount.export')}
        onPress={() => setOpenSheet('export')}
      />
      <Button
        variant="dangerTinted"
        label={t('deleteAccount.continue')}
        onPress={() => setOpenSheet('confirm')}
      />
    </>
  );

  return (
    <Sheet title={t('deleteAccount.title')} onClose={onClose} footer={footer}>
      {CONSEQUENCES.map((name) => (
        <ListRow
          key={name}
          title={t(`privacy:items.${name}.title`)}
          subtitle={t(`privacy:items.${name}.text`)}
        />
      ))}
      {openSheet === 'export' && <ExportSheet onClose={closeSheet} />}
      <ConfirmSheet
        visible={openSheet === 'confirm'}
        destructive
        title={t('deleteAccount.confirmTitle')}
        message={t('deleteAccount.confirmMessage')}
        confirmLabel={t('deleteAccount.confirm')}
        onConfirm={deleteAccount}
        onClose={closeSheet}
      />
    </Sheet>
  );
}
