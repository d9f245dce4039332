import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Sheet } from '@/components/common/Sheet';
import { useAction } from '@/hooks/useAction';

export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

interface ConfirmSheetProps extends Confirmation {
  visible?: boolean;
  /** May return a promise. A rejection is displayed in a toast, and the sheet stays open. */
  onConfirm: () => unknown;
  /** Called on cancel, and after `onConfirm` succeeds. */
  onClose: () => void;
  children?: ReactNode;
}

export function ConfirmSheet({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive = false,
  onConfirm,
  onClose,
  children,
}: ConfirmSheetProps) {
  const { t } = useTranslation();
  const [confirmAction, isPending] = useAction(async () => {
    await onConfirm();
    onClose();
  });

  const footer = (
    <>
      <Button
        label={confirmLabel}
        variant={destructive ? 'danger' : 'filled'}
        loading={isPending}
        onPress={confirmAction}
      />
      <Button
        label={cancelLabel ?? t('cancel')}
        variant="plain"
        disabled={isPending}
        onPress={onClose}
      />
    </>
  );

  return (
    <Sheet visible={visible} title={title} onClose={onClose} footer={footer}>
      <AppText tone="secondary">{message}</AppText>
      {children}
    </Sheet>
  );
}
