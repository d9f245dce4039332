import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { ConfirmSheet, type Confirmation } from '@/components/common/ConfirmSheet';

interface DeleteButtonProps extends Pick<Confirmation, 'title' | 'message'> {
  label: string;
  onConfirm: () => Promise<unknown>;
}

/** Asks `title` in a sheet before it calls `onConfirm`. */
export function DeleteButton({ label, ...sheetProps }: DeleteButtonProps) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Button
        label={label}
        icon="trash-outline"
        variant="dangerTinted"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        {...sheetProps}
        visible={isConfirming}
        confirmLabel={t('delete')}
        destructive
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
