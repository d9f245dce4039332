import { DomainError } from '@harupum/domain/errors';
import { type Listing, listingInputSchema, mergeListingFields } from '@harupum/domain/listing';
import { findTradeIds } from '@harupum/domain/tradeSearch';

import type { FakeApi } from '../FakeApi';
import { createPage, type FakeRoutes } from '../fakeRoute';

/** Listings are public, so every account's are searched. */
function listAllListings(api: FakeApi): Listing[] {
  return [...api.accounts].flatMap((account) => account.getTable<Listing>('listings').list());
}

export function getListing(api: FakeApi, id: string): Listing {
  const listing = listAllListings(api).find((candidate) => candidate.id === id);
  if (!listing) throw new DomainError('not_found', `No listing has id ${id}`);
  return listing;
}

export const routes: FakeRoutes = {
  'GET /listings': ({ api, query }) => {
    const tradeIds = findTradeIds(query.trade ?? '');
    const listings = listAllListings(api)
      .filter(({ open }) => open || query.projectId)
      .filter(({ trade }) => tradeIds.includes(trade))
      .filter(({ region }) => !query.region || region === query.region);
    return createPage(listings, query);
  },

  'GET /listings/:id': ({ api, getParam }) => getListing(api, getParam('id')),

  'PUT /listings/:id': ({ account, getParam, body, now }) => {
    const id = getParam('id');
    const listings = account.getTable<Listing>('listings');
    const stored = listings.find(id);
    const fields = mergeListingFields(stored, listingInputSchema.parse(body));
    const team = {
      leaderId: account.user.id,
      leaderName: account.user.name,
      memberCount: 1,
      companyName: null,
    };
    return listings.put({ id, publishedAt: now, ...team, ...stored, ...fields });
  },
};
