import { getWorkDate } from '@harupum/domain/time';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import { List } from '@/components/common/List';
import { OutdatedBanner } from '@/components/common/OutdatedBanner';
import { ListingCard } from '@/components/listings/ListingCard';
import { useAction } from '@/hooks/useAction';
import { useFormat } from '@/hooks/useFormat';
import { useGetOwnApplicationsQuery } from '@/store/listings/applicationApi';

export function OwnApplicationList() {
  const { t } = useTranslation('listings');
  const { formatDate } = useFormat();
  const {
    data: applications = [],
    error,
    isError,
    isLoading,
    refetch,
  } = useGetOwnApplicationsQuery();
  const [refreshApplications, isRefreshing] = useAction(async () => refetch());

  return (
    <List
      data={applications}
      keyExtractor={(application) => application.id}
      renderItem={({ item: { listing, createdAt } }) => (
        <ListingCard
          listing={listing}
          caption={t('applications.appliedOn', { date: formatDate(getWorkDate(createdAt)) })}
        />
      )}
      onRefresh={refreshApplications}
      isRefreshing={isRefreshing}
      loading={isLoading}
      error={error}
      header={
        isError && applications.length > 0 && <OutdatedBanner onRetry={refreshApplications} />
      }
      emptyState={
        <EmptyState
          icon="paper-plane-outline"
          title={t('applications.empty')}
          message={t('applications.emptyMessage')}
          action={{ label: t('title'), onPress: () => router.dismissTo('/find-teams') }}
        />
      }
    />
  );
}
