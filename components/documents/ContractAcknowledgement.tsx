import type { CompanyDocument } from '@harupum/domain/document';
import { getWorkDate } from '@harupum/domain/time';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { ConfirmButton } from '@/components/common/ConfirmButton';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useFormat } from '@/hooks/useFormat';
import { acknowledgeDocument } from '@/store/documents/documentThunks';

interface ContractAcknowledgementProps {
  contract: CompanyDocument;
  /** A contract cannot be acknowledged before it is displayed. */
  isRendered: boolean;
}

export function ContractAcknowledgement({ contract, isRendered }: ContractAcknowledgementProps) {
  const { t } = useTranslation('documents');
  const { formatFullDate, formatTime } = useFormat();
  const dispatch = useAppDispatch();

  if (contract.acknowledgedAt !== null) {
    return (
      <Banner
        tone="success"
        title={t('acknowledgement.done')}
        message={t('acknowledgement.doneAt', {
          date: formatFullDate(getWorkDate(contract.acknowledgedAt)),
          time: formatTime(contract.acknowledgedAt),
        })}
      />
    );
  }

  return (
    <ConfirmButton
      icon="checkmark"
      label={t('acknowledgement.action')}
      disabled={!isRendered}
      confirmation={{
        title: t('acknowledgement.title'),
        message: t('acknowledgement.message'),
        confirmLabel: t('acknowledgement.confirm'),
      }}
      onConfirm={() => dispatch(acknowledgeDocument(contract.id))}
    />
  );
}
