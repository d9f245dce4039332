import type { Listing } from '@harupum/domain/listing';
import { getWorkDate } from '@harupum/domain/time';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { FigureRow } from '@/components/common/FigureRow';
import { Icon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { ListingChips } from '@/components/listings/ListingChips';
import { useDisplayLanguage } from '@/hooks/useDisplayLanguage';
import { useFormat } from '@/hooks/useFormat';
import { formatListingTitle, formatPayRange, formatWorkDays } from '@/utils/formatListing';

interface ListingCardProps {
  listing: Listing;
  /** Follows the team's name. Defaults to the date of publication. */
  caption?: string;
}

export function ListingCard({ listing, caption }: ListingCardProps) {
  const { t } = useTranslation('listings');
  const language = useDisplayLanguage();
  const { formatDate } = useFormat();
  const teamName = t('teamName', { name: listing.leaderName });

  return (
    <Card onPress={() => router.push({ pathname: '/listing/[id]', params: { id: listing.id } })}>
      <ListRow
        icon="hammer"
        title={formatListingTitle(listing, language)}
        subtitle={`${teamName} · ${caption ?? formatDate(getWorkDate(listing.publishedAt))}`}
        trailing={<Icon name="chevron-forward" />}
      />
      <ListingChips listing={listing} />
      <FigureRow
        figures={[
          { label: t('dailyPay'), value: formatPayRange(listing, language), tone: 'primary' },
          { label: t('workDays'), value: formatWorkDays(listing.workDays, language) },
        ]}
      />
    </Card>
  );
}
