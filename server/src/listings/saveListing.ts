import { DomainError } from '@harupum/domain/errors';
import { projectKeySchema } from '@harupum/domain/fields';
import { type Listing, type ListingInput, mergeListingFields } from '@harupum/domain/listing';
import { eq } from 'drizzle-orm';

import { lockProjectAccess } from '../access/projectAccess.ts';
import type { Transaction } from '../database/transaction.ts';
import { createNotFoundError } from '../http/errors.ts';
import { publishProjectUpdate } from '../realtime/publishEvent.ts';
import { findListing, getListing, listProjectListings } from './queries.ts';
import { listings } from './table.ts';

export async function saveListing(
  transaction: Transaction,
  { id, userId }: { id: string; userId: string },
  input: ListingInput,
  now: Date,
): Promise<Listing> {
  const { projectId } = projectKeySchema.parse({
    ...(await findListing(transaction, id)),
    ...input,
  });
  await lockProjectAccess(transaction, { projectId, userId }, 'writeAsTeamLeader');

  const [stored] = await listProjectListings(transaction, [projectId]);
  if (stored && stored.id !== id) {
    throw new DomainError(
      'listing_exists',
      `Project ${projectId} already has listing ${stored.id}`,
    );
  }

  const fields = mergeListingFields(stored, input);
  // A project keeps its one listing, so reopening is the only way to recruit anew.
  const isReopening = fields.open && !stored?.open;
  const row = {
    ...fields,
    publishedAt: stored && !isReopening ? stored.publishedAt : now.toISOString(),
  };
  const { rowCount } = await transaction
    .insert(listings)
    .values({ ...row, id })
    .onConflictDoUpdate({
      target: listings.id,
      set: row,
      setWhere: eq(listings.projectId, projectId),
    });
  // No row is written when `id` belongs to another project's listing.
  if (rowCount === 0) throw createNotFoundError('Listing', id);

  publishProjectUpdate(transaction, projectId, { userId });
  return getListing(transaction, id);
}
