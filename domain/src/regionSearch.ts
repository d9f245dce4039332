import { compact } from 'es-toolkit';

import type { ListingFilter } from './listing.ts';
import { REGION_LABELS, type RegionId, regionIdSchema } from './regions.ts';

const REGION_SUFFIX = /^(특별|광역|특별자치)?[시도]$/;

const REGION_SYNONYMS: Partial<Record<RegionId, string[]>> = {
  chungbuk: ['충청북도'],
  chungnam: ['충청남도'],
  jeonbuk: ['전라북도'],
  'jeonnam-gwangju': ['전남', '전라남도', '광주', 'Jeonnam', 'Gwangju'],
  gyeongbuk: ['경상북도'],
  gyeongnam: ['경상남도'],
};

const REGION_NAMES = regionIdSchema.options.flatMap((id) =>
  [...Object.values(REGION_LABELS[id]), ...(REGION_SYNONYMS[id] ?? [])].map((name) => ({
    id,
    name: name.toLowerCase(),
  })),
);

/** After a region's name, a trade is kept (서울목수) and a suffix is dropped (서울시, 경기도). */
function parseWord(word: string): ListingFilter {
  const match = REGION_NAMES.find(({ name }) => word.toLowerCase().startsWith(name));
  if (!match) return { trade: word, region: '' };
  return { trade: word.slice(match.name.length).replace(REGION_SUFFIX, ''), region: match.id };
}

/** Moves the first region that is typed in `filter.trade` (광주 목수) to `region`. */
export function extractTypedRegion(filter: ListingFilter): ListingFilter {
  const words = filter.trade
    .normalize('NFC')
    .split(/[\s,]+/)
    .map(parseWord);
  const region = words.find((word) => word.region !== '')?.region;
  if (!region) return filter;
  return { trade: compact(words.map((word) => word.trade)).join(' '), region };
}
