import type { ListingInput } from '@harupum/domain/listing';

/** With a `projectId`, a valid body of `PUT /listings/:id`. */
export const LISTING_TERMS = {
  trade: 'rebar',
  region: 'seoul',
  payMinKrw: 200_000,
  payMaxKrw: 250_000,
  workDays: [1, 2, 3, 4, 5],
} satisfies ListingInput;
