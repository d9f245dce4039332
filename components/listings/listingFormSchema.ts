import { moneyTextSchema } from '@harupum/domain/input';
import {
  type Listing,
  LISTING_DEFAULTS,
  listingFieldsSchema,
  payRangeCheck,
} from '@harupum/domain/listing';
import type { RegionId } from '@harupum/domain/regions';
import type { TradeId } from '@harupum/domain/trades';
import type { z } from 'zod';

import { formatNumber } from '@/utils/format';

const MONDAY_TO_SATURDAY = [1, 2, 3, 4, 5, 6];

export const listingFormSchema = listingFieldsSchema
  .extend({ payMinKrw: moneyTextSchema, payMaxKrw: moneyTextSchema })
  .check(payRangeCheck);

interface ListingFormValues extends Omit<z.input<typeof listingFormSchema>, 'trade' | 'region'> {
  trade: TradeId | '';
  region: RegionId | '';
}

/** Without `listing`, returns the values of a new one. */
export function createListingFormValues(
  projectId: string,
  listing: Listing | null,
): ListingFormValues {
  const { description, open } = listing ?? LISTING_DEFAULTS;
  return {
    projectId,
    trade: listing?.trade ?? '',
    region: listing?.region ?? '',
    payMinKrw: listing ? formatNumber(listing.payMinKrw) : '',
    payMaxKrw: listing ? formatNumber(listing.payMaxKrw) : '',
    workDays: listing?.workDays ?? MONDAY_TO_SATURDAY,
    description,
    open,
  };
}
