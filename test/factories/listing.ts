import type { Application } from '@harupum/domain/application';
import type { Listing } from '@harupum/domain/listing';

import { LISTING_TERMS } from '@/test/listingTerms';

import { TEST_USER_ID } from './user';

export function buildListing(fields: Partial<Listing> = {}): Listing {
  return {
    id: crypto.randomUUID(),
    projectId: crypto.randomUUID(),
    leaderId: crypto.randomUUID(),
    ...LISTING_TERMS,
    description: 'Lodging and meals provided',
    open: true,
    publishedAt: '2026-03-08T22:00:00.000Z',
    leaderName: '박정식',
    memberCount: 4,
    companyName: null,
    ...fields,
  };
}

export function buildApplication(
  fields: Pick<Application, 'listing'> & Partial<Application>,
): Application {
  return {
    id: crypto.randomUUID(),
    listingId: fields.listing.id,
    applicantId: TEST_USER_ID,
    status: 'sent',
    createdAt: '2026-03-08T22:00:00.000Z',
    applicantName: '윤재민',
    applicantTrade: '철근',
    applicantContact: '+821012345678',
    ...fields,
  };
}
