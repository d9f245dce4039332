import type { Language } from '@harupum/domain/account';
import { REGION_LABELS, type RegionId, regionIdSchema } from '@harupum/domain/regions';
import { type TradeId, tradeIdSchema, TRADES } from '@harupum/domain/trades';

import type { ChipOption } from '@/components/common/ChipGroup';

export function getTradeOptions(language: Language): ChipOption<TradeId>[] {
  return tradeIdSchema.options.map((id) => ({ value: id, label: TRADES[id].labels[language] }));
}

export function getRegionOptions(language: Language): ChipOption<RegionId>[] {
  return regionIdSchema.options.map((id) => ({ value: id, label: REGION_LABELS[id][language] }));
}
