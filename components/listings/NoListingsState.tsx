import type { ListingFilter } from '@harupum/domain/listing';
import { findTradeIds } from '@harupum/domain/tradeSearch';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';

interface NoListingsStateProps {
  filter: ListingFilter;
  onClearFilter: () => void;
}

export function NoListingsState({ filter, onClearFilter }: NoListingsStateProps) {
  const { t } = useTranslation('listings');

  if (filter.trade === '' && filter.region === '') {
    return (
      <EmptyState
        icon="people-outline"
        title={t('search.empty')}
        message={t('search.emptyMessage')}
        action={{ label: t('search.emptyAction'), onPress: () => router.navigate('/projects') }}
      />
    );
  }

  const cause = findTradeIds(filter.trade).length === 0 ? 'unknownTrade' : 'noMatches';
  return (
    <EmptyState
      icon="search-outline"
      tone="neutral"
      title={t(`search.${cause}`)}
      message={t(`search.${cause}Message`)}
      action={{ label: t('search.clear'), onPress: onClearFilter }}
    />
  );
}
