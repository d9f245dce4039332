import { idParamsSchema } from '@harupum/domain/fields';
import { listingInputSchema, listingQuerySchema, listingSchema } from '@harupum/domain/listing';
import { createPageSchema } from '@harupum/domain/lists';

import { requireProjectAccess } from '../access/projectAccess.ts';
import type { App, ServerContext } from '../context.ts';
import { runTransaction } from '../database/transaction.ts';
import { listProjectListings, searchListings } from './queries.ts';
import { saveListing } from './saveListing.ts';
import { requireVisibleListing } from './visibility.ts';

export function registerListingRoutes(app: App, context: ServerContext): void {
  const { database, timeSource } = context;

  app.get(
    '/listings',
    {
      schema: {
        summary: 'Search the open listings of active projects, newest first',
        querystring: listingQuerySchema,
        response: { 200: createPageSchema(listingSchema) },
      },
    },
    async ({ userId, query }) => {
      const { projectId } = query;
      if (!projectId) return searchListings(database, query);
      await requireProjectAccess(database, { projectId, userId }, 'readTeamContent');
      return { items: await listProjectListings(database, [projectId]), nextCursor: null };
    },
  );

  app.get(
    '/listings/:id',
    {
      schema: {
        summary: 'Get a listing',
        params: idParamsSchema,
        response: { 200: listingSchema },
      },
    },
    ({ userId, params }) => requireVisibleListing(database, params.id, userId),
  );

  app.put(
    '/listings/:id',
    {
      schema: {
        summary: "Create or update a team project's listing",
        params: idParamsSchema,
        body: listingInputSchema,
        response: { 200: listingSchema },
      },
    },
    ({ userId, params, body }) =>
      runTransaction(context, (transaction) =>
        saveListing(transaction, { ...params, userId }, body, timeSource.now()),
      ),
  );
}
