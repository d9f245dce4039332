import type { Application, ApplicationQuery } from '@harupum/domain/application';
import type { Page } from '@harupum/domain/lists';
import { and, desc, eq, getTableColumns, inArray, or, type SQL, sql } from 'drizzle-orm';
import { keyBy, uniq } from 'es-toolkit';

import { listAccessibleProjects } from '../access/projectAccess.ts';
import { users } from '../account/table.ts';
import type { Queryable } from '../database/database.ts';
import {
  createPage,
  decodeCursor,
  matchOlderRows,
  timestampSortKeySchema,
} from '../database/paging.ts';
import type { Transaction } from '../database/transaction.ts';
import { createNotFoundError } from '../http/errors.ts';
import { listListingsByIds, listProjectListings } from '../listings/queries.ts';
import { applications } from './table.ts';

export const APPLICATION_PAGE_SIZE = 100;

export type ApplicationKey = Pick<Application, 'listingId' | 'applicantId'>;

const applicantContact: SQL<string | null> =
  sql`case when ${applications.status} = 'sent' then coalesce(${users.phone}, ${users.email}) end`;

async function selectApplications(
  database: Queryable,
  filter: SQL | undefined,
  limit: number,
): Promise<Application[]> {
  const rows = await database
    .select({
      ...getTableColumns(applications),
      applicantName: users.name,
      applicantTrade: users.trade,
      applicantContact,
    })
    .from(applications)
    .innerJoin(users, eq(users.id, applications.applicantId))
    .where(filter)
    .orderBy(desc(applications.createdAt), desc(applications.id))
    .limit(limit);
  if (rows.length === 0) return [];

  const listings = await listListingsByIds(database, uniq(rows.map((row) => row.listingId)));
  const listingsById = keyBy(listings, ({ id }) => id);
  // A listing is missing when its project was deleted between the two queries.
  return rows.flatMap((row) => {
    const listing = listingsById[row.listingId];
    return listing ? [{ ...row, listing }] : [];
  });
}

export async function findApplication(
  database: Queryable,
  id: string,
): Promise<Application | undefined> {
  const [application] = await selectApplications(database, eq(applications.id, id), 1);
  return application;
}

export async function getApplication(database: Queryable, id: string): Promise<Application> {
  const application = await findApplication(database, id);
  if (!application) throw createNotFoundError('Application', id);
  return application;
}

export async function findOwnApplication(
  database: Queryable,
  { listingId, applicantId }: ApplicationKey,
): Promise<Application | undefined> {
  const filter = and(
    eq(applications.listingId, listingId),
    eq(applications.applicantId, applicantId),
  );
  const [application] = await selectApplications(database, filter, 1);
  return application;
}

/** Takes the lock of `lockUser` on the applicant of application `id`, if it exists. */
export async function lockApplicant(transaction: Transaction, id: string): Promise<void> {
  await transaction
    .select({ id: users.id })
    .from(users)
    .innerJoin(applications, eq(applications.applicantId, users.id))
    .where(eq(applications.id, id))
    .for('no key update', { of: users });
}

/** Matches the user's own applications and those to teams that they lead, within `query`. */
async function createVisibilityFilter(
  database: Queryable,
  userId: string,
  { projectId, scope }: ApplicationQuery,
): Promise<SQL | undefined> {
  const isOwn = eq(applications.applicantId, userId);
  if (scope === 'own') return isOwn;

  const projects = await listAccessibleProjects(database, { userId, projectId }, 'manageProject');
  const listings = await listProjectListings(
    database,
    projects.map(({ id }) => id),
  );
  const isReceived = inArray(
    applications.listingId,
    listings.map(({ id }) => id),
  );
  return projectId ? isReceived : or(isOwn, isReceived);
}

export async function listApplications(
  database: Queryable,
  userId: string,
  query: ApplicationQuery,
): Promise<Page<Application>> {
  const filter = and(
    await createVisibilityFilter(database, userId, query),
    query.status && eq(applications.status, query.status),
    matchOlderRows(
      applications.createdAt,
      applications.id,
      decodeCursor(timestampSortKeySchema, query.cursor),
    ),
  );
  const rows = await selectApplications(database, filter, APPLICATION_PAGE_SIZE + 1);
  return createPage(rows, APPLICATION_PAGE_SIZE, ({ createdAt, id }) => [createdAt, id]);
}
