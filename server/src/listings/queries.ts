import type { Listing, ListingQuery } from '@harupum/domain/listing';
import type { Page } from '@harupum/domain/lists';
import { findTradeIds } from '@harupum/domain/tradeSearch';
import {
  and,
  desc,
  eq,
  getTableColumns,
  inArray,
  isNull,
  type SQL,
  sql,
  type SQLWrapper,
} from 'drizzle-orm';

import { users } from '../account/table.ts';
import { companies } from '../companies/table.ts';
import type { Queryable } from '../database/database.ts';
import {
  createPage,
  decodeCursor,
  matchOlderRows,
  timestampSortKeySchema,
} from '../database/paging.ts';
import { createNotFoundError } from '../http/errors.ts';
import { memberships } from '../memberships/table.ts';
import { projects } from '../projects/table.ts';
import { listings } from './table.ts';

export const LISTING_PAGE_SIZE = 20;

const isOpen = sql<boolean>`(${listings.open} and ${projects.status} = 'active')`;

/** A statement that runs when it is awaited. */
type ListingStatement = Promise<Listing[]> & SQLWrapper;

function selectListings(
  database: Queryable,
  filter: SQL | undefined,
  limit: number,
): ListingStatement {
  return database
    .select({
      ...getTableColumns(listings),
      open: isOpen,
      leaderId: users.id,
      leaderName: users.name,
      memberCount: database.$count(
        memberships,
        and(eq(memberships.projectId, listings.projectId), isNull(memberships.leftAt)),
      ),
      companyName: companies.name,
    })
    .from(listings)
    .innerJoin(projects, eq(projects.id, listings.projectId))
    .innerJoin(users, eq(users.id, projects.ownerId))
    .leftJoin(companies, and(eq(companies.id, projects.companyId), eq(companies.verified, true)))
    .where(filter)
    .orderBy(desc(listings.publishedAt), desc(listings.id))
    .limit(limit);
}

export function listListingsByIds(database: Queryable, ids: string[]): Promise<Listing[]> {
  return selectListings(database, inArray(listings.id, ids), ids.length);
}

export function listProjectListings(database: Queryable, projectIds: string[]): Promise<Listing[]> {
  return selectListings(database, inArray(listings.projectId, projectIds), projectIds.length);
}

export async function findListing(database: Queryable, id: string): Promise<Listing | undefined> {
  const [listing] = await listListingsByIds(database, [id]);
  return listing;
}

export async function getListing(database: Queryable, id: string): Promise<Listing> {
  const listing = await findListing(database, id);
  if (!listing) throw createNotFoundError('Listing', id);
  return listing;
}

export function buildSearchStatement(
  database: Queryable,
  { trade, region, cursor }: ListingQuery,
): ListingStatement {
  const filter = and(
    isOpen,
    trade ? inArray(listings.trade, findTradeIds(trade)) : undefined,
    region ? eq(listings.region, region) : undefined,
    matchOlderRows(listings.publishedAt, listings.id, decodeCursor(timestampSortKeySchema, cursor)),
  );
  return selectListings(database, filter, LISTING_PAGE_SIZE + 1);
}

export async function searchListings(
  database: Queryable,
  query: ListingQuery,
): Promise<Page<Listing>> {
  const rows = await buildSearchStatement(database, query);
  return createPage(rows, LISTING_PAGE_SIZE, ({ publishedAt, id }) => [publishedAt, id]);
}
