import type { Listing } from '@harupum/domain/listing';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ApplyButton } from '@/components/applications/ApplyButton';
import { WithdrawButton } from '@/components/applications/WithdrawButton';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { useListingRelation } from '@/components/listings/useListingRelation';

/** The one action that the user's membership or application allows, with its explanation. */
export function ListingFooter({ listing }: { listing: Listing }) {
  const { t } = useTranslation('listings');
  const { isMember, application } = useListingRelation(listing);

  function openProject(): void {
    router.push({ pathname: '/project/[id]', params: { id: listing.projectId, tab: 'team' } });
  }

  if (isMember) {
    return (
      <CaptionedAction caption={t('detail.member')}>
        <Button label={t('detail.openProject')} onPress={openProject} />
      </CaptionedAction>
    );
  }
  if (application?.status === 'sent') {
    return (
      <CaptionedAction caption={t('detail.sent')}>
        <WithdrawButton applicationId={application.id} />
      </CaptionedAction>
    );
  }
  if (application?.status === 'declined' || !listing.open) {
    return (
      <CaptionedAction caption={t(listing.open ? 'detail.declined' : 'detail.closed')}>
        <Button label={t('detail.findOthers')} onPress={() => router.dismissTo('/find-teams')} />
      </CaptionedAction>
    );
  }
  return (
    <CaptionedAction caption={t('apply.notice')}>
      <ApplyButton listingId={listing.id} />
    </CaptionedAction>
  );
}

function CaptionedAction({ caption, children }: { caption: string; children: ReactNode }) {
  return (
    <>
      <AppText variant="caption" tone="secondary" align="center">
        {caption}
      </AppText>
      {children}
    </>
  );
}
