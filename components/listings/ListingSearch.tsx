import type { ListingFilter } from '@harupum/domain/listing';
import { extractTypedRegion } from '@harupum/domain/regionSearch';
import { useFocusEffect } from 'expo-router';
import { type ReactNode, useCallback, useState } from 'react';

import { List } from '@/components/common/List';
import { OutdatedBanner } from '@/components/common/OutdatedBanner';
import { Skeleton } from '@/components/common/Skeleton';
import { ListingCard } from '@/components/listings/ListingCard';
import { ListingFilters } from '@/components/listings/ListingFilters';
import { NoListingsState } from '@/components/listings/NoListingsState';
import { useAction } from '@/hooks/useAction';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useSearchListingsInfiniteQuery } from '@/store/listings/listingApi';

const EMPTY_FILTER: ListingFilter = { trade: '', region: '' };
const SEARCH_DEBOUNCE_MS = 250;

export function ListingSearch() {
  const [enteredFilter, setEnteredFilter] = useState(EMPTY_FILTER);
  const filter = extractTypedRegion(useDebouncedValue(enteredFilter, SEARCH_DEBOUNCE_MS));
  const query = useSearchListingsInfiniteQuery(filter);
  const { refetch } = query;
  const [refreshListings, isRefreshing] = useAction(async () => refetch());
  const listings = query.currentData?.pages.flatMap((page) => page.items) ?? [];

  useFocusEffect(useCallback(() => void refetch(), [refetch]));

  function loadNextPage(): void {
    if (query.hasNextPage) void query.fetchNextPage();
  }

  function renderFooter(): ReactNode {
    if (query.isFetchingNextPage) return <Skeleton cardCount={1} />;
    return query.isFetchNextPageError && <OutdatedBanner onRetry={loadNextPage} />;
  }

  return (
    <List
      data={listings}
      keyExtractor={(listing) => listing.id}
      renderItem={({ item }) => <ListingCard listing={item} />}
      onEndReached={loadNextPage}
      onRefresh={refreshListings}
      isRefreshing={isRefreshing}
      loading={query.isFetching && !query.currentData}
      error={query.error}
      header={
        <>
          <ListingFilters filter={enteredFilter} onChange={setEnteredFilter} />
          {query.isError && listings.length > 0 && <OutdatedBanner onRetry={refreshListings} />}
        </>
      }
      footer={renderFooter()}
      emptyState={
        <NoListingsState filter={filter} onClearFilter={() => setEnteredFilter(EMPTY_FILTER)} />
      }
    />
  );
}
