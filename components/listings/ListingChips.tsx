import type { ApplicationStatus } from '@harupum/domain/application';
import type { Listing } from '@harupum/domain/listing';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/common/Row';
import { StatusChip, type StatusChipProps } from '@/components/common/StatusChip';
import { useListingRelation } from '@/components/listings/useListingRelation';

const STATUS_CHIPS: Record<ApplicationStatus, Omit<StatusChipProps, 'label'>> = {
  sent: { icon: 'paper-plane', tone: 'primary' },
  accepted: { icon: 'checkmark-circle', tone: 'success' },
  declined: { icon: 'close-circle', tone: 'neutral' },
};

export function ListingChips({ listing }: { listing: Listing }) {
  const { t } = useTranslation('listings');
  const { isMember, application } = useListingRelation(listing);
  const { open, companyName } = listing;
  if (!application && !isMember && open && companyName === null) return null;

  return (
    <Row wrap>
      {application && (
        <StatusChip
          {...STATUS_CHIPS[application.status]}
          label={t(`statuses.${application.status}`)}
        />
      )}
      {isMember && <StatusChip icon="people" tone="primary" label={t('ownTeam')} />}
      {!open && <StatusChip icon="lock-closed" label={t('closed')} />}
      {companyName !== null && (
        <StatusChip icon="shield-checkmark" tone="accent" label={companyName} />
      )}
    </Row>
  );
}
