import { useTranslation } from 'react-i18next';

import { ConfirmButton } from '@/components/common/ConfirmButton';
import type { Confirmation } from '@/components/common/ConfirmSheet';

interface DeleteButtonProps extends Pick<Confirmation, 'title' | 'message'> {
  label: string;
  onConfirm: () => Promise<unknown>;
}

export function DeleteButton({ label, title, message, onConfirm }: DeleteButtonProps) {
  const { t } = useTranslation();

  return (
    <ConfirmButton
      label={label}
      icon="trash-outline"
      variant="dangerTinted"
      confirmation={{ title, message, confirmLabel: t('delete'), destructive: true }}
      onConfirm={onConfirm}
    />
  );
}
