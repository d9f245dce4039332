import { MAX_SHORT_TEXT_LENGTH } from '@harupum/domain/limits';
import type { ListingFilter } from '@harupum/domain/listing';
import { REGION_LABELS } from '@harupum/domain/regions';
import { extractTypedRegion } from '@harupum/domain/regionSearch';
import { tradeIdSchema, TRADES } from '@harupum/domain/trades';
import { findTradeIds } from '@harupum/domain/tradeSearch';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/common/Chip';
import { TextBox } from '@/components/common/form/TextBox';
import { Row } from '@/components/common/Row';
import { FilterSheet } from '@/components/listings/FilterSheet';
import { getRegionOptions, getTradeOptions } from '@/components/listings/listingOptions';
import { useDisplayLanguage } from '@/hooks/useDisplayLanguage';

const MAX_NAMED_TRADE_COUNT = 2;

interface ListingFiltersProps {
  filter: ListingFilter;
  onChange: (filter: ListingFilter) => void;
}

export function ListingFilters({ filter, onChange }: ListingFiltersProps) {
  const { t } = useTranslation('listings');
  const language = useDisplayLanguage();
  const [openSheet, setOpenSheet] = useState<keyof ListingFilter | null>(null);
  const { trade, region } = extractTypedRegion(filter);

  function getTradeChipLabel(): string {
    const tradeIds = findTradeIds(trade);
    const tradeCount = tradeIds.length;
    if (tradeCount === tradeIdSchema.options.length) return t('search.allTrades');
    if (tradeCount === 0) return t('search.chooseTrade');
    if (tradeCount > MAX_NAMED_TRADE_COUNT) return t('search.tradeCount', { tradeCount });
    return tradeIds.map((id) => TRADES[id].labels[language]).join(', ');
  }

  return (
    <>
      <TextBox
        icon="search"
        label={t('search.label')}
        placeholder={t('search.placeholder')}
        value={filter.trade}
        onChangeText={(text) => onChange({ ...filter, trade: text })}
        maxLength={MAX_SHORT_TEXT_LENGTH}
        returnKeyType="search"
        clearButtonMode="always"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Row wrap>
        <Chip
          role="button"
          icon="hammer-outline"
          label={getTradeChipLabel()}
          selected={trade.trim() !== ''}
          onPress={() => setOpenSheet('trade')}
        />
        <Chip
          role="button"
          icon="location-outline"
          label={region ? REGION_LABELS[region][language] : t('search.allRegions')}
          selected={region !== ''}
          onPress={() => setOpenSheet('region')}
        />
      </Row>
      {openSheet === 'trade' && (
        <FilterSheet
          title={t('trade')}
          allLabel={t('search.allTrades')}
          // The choice fills the search box, so its value is the label.
          options={getTradeOptions(language).map(({ label }) => ({ value: label, label }))}
          value={trade}
          onChange={(value) => onChange({ trade: value, region })}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'region' && (
        <FilterSheet
          title={t('region')}
          allLabel={t('search.allRegions')}
          options={getRegionOptions(language)}
          value={region}
          onChange={(value) => onChange({ trade, region: value })}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}
