import { getWorkDate } from '@harupum/domain/time';
import { TRADES } from '@harupum/domain/trades';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import { ErrorState } from '@/components/common/ErrorState';
import { OutdatedBanner } from '@/components/common/OutdatedBanner';
import { Screen } from '@/components/common/Screen';
import { Skeleton } from '@/components/common/Skeleton';
import { ListingContent } from '@/components/listings/ListingContent';
import { ListingFooter } from '@/components/listings/ListingFooter';
import { useAction } from '@/hooks/useAction';
import { useDisplayLanguage } from '@/hooks/useDisplayLanguage';
import { useFormat } from '@/hooks/useFormat';
import { isPermanentError } from '@/services/apiErrors';
import { useGetListingQuery } from '@/store/listings/listingApi';

export function ListingDetail({ listingId }: { listingId: string }) {
  const { t } = useTranslation('listings');
  const language = useDisplayLanguage();
  const { formatDate } = useFormat();
  const { currentData: listing, error, isError, refetch } = useGetListingQuery(listingId);
  const [refreshListing, isRefreshing] = useAction(async () => refetch());

  if (isPermanentError(error)) {
    return (
      <Screen title={t('detail.title')}>
        <EmptyState
          icon="lock-closed-outline"
          tone="neutral"
          title={t('detail.notFound')}
          message={t('detail.notFoundMessage')}
          action={{ label: t('detail.findOthers'), onPress: () => router.dismissTo('/find-teams') }}
        />
      </Screen>
    );
  }
  if (!listing) {
    return (
      <Screen title={t('detail.title')}>
        {isError ? <ErrorState error={error} onRetry={refreshListing} /> : <Skeleton />}
      </Screen>
    );
  }

  return (
    <Screen
      title={TRADES[listing.trade].labels[language]}
      subtitle={t('detail.postedOn', { date: formatDate(getWorkDate(listing.publishedAt)) })}
      footer={<ListingFooter listing={listing} />}
      onRefresh={refreshListing}
      isRefreshing={isRefreshing}
    >
      {isError && <OutdatedBanner onRetry={refreshListing} />}
      <ListingContent listing={listing} />
    </Screen>
  );
}
