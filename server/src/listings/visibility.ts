import type { Listing } from '@harupum/domain/listing';

import { findOwnApplication } from '../applications/queries.ts';
import type { Queryable } from '../database/database.ts';
import { createNotFoundError } from '../http/errors.ts';
import { hasCurrentMembership } from '../memberships/queries.ts';
import { getListing } from './queries.ts';

/** A closed listing is visible only to its team and its applicants. */
export async function requireVisibleListing(
  database: Queryable,
  id: string,
  userId: string,
): Promise<Listing> {
  const listing = await getListing(database, id);
  const isVisible =
    listing.open ||
    (await hasCurrentMembership(database, { projectId: listing.projectId, userId })) ||
    (await findOwnApplication(database, { listingId: id, applicantId: userId })) !== undefined;
  if (!isVisible) throw createNotFoundError('Listing', id);
  return listing;
}
