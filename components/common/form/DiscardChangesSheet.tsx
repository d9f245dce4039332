import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/common/ConfirmSheet';

interface DiscardChangesSheetProps {
  visible: boolean;
  onDiscard: () => void;
  onClose: () => void;
}

export function DiscardChangesSheet({ onDiscard, ...sheetProps }: DiscardChangesSheetProps) {
  const { t } = useTranslation();

  return (
    <ConfirmSheet
      {...sheetProps}
      destructive
      title={t('discardChanges.title')}
      message={t('discardChanges.message')}
      confirmLabel={t('discardChanges.confirm')}
      cancelLabel={t('discardChanges.cancel')}
      onConfirm={onDiscard}
    />
  );
}
