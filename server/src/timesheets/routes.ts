import { idParamsSchema } from '@harupum/domain/fields';
import { timesheetQuerySchema, timesheetRecordsSchema } from '@harupum/domain/timesheet';

import { requireProjectAccess } from '../access/projectAccess.ts';
import type { App, ServerContext } from '../context.ts';
import { listMemberships } from '../memberships/queries.ts';
import { listTimesheetEntries } from './queries.ts';

export function registerTimesheetRoute(app: App, { database, timeSource }: ServerContext): void {
  app.get(
    '/projects/:id/timesheet',
    {
      schema: {
        summary: "List a month's work units of all current and former members, for the leader",
        params: idParamsSchema,
        querystring: timesheetQuerySchema,
        response: { 200: timesheetRecordsSchema },
      },
    },
    async ({ userId, params: { id: projectId }, query }) => {
      const project = await requireProjectAccess(database, { userId, projectId }, 'manageProject');
      // Entries are read first, so that a member who joins between the two queries is listed.
      const items = await listTimesheetEntries(database, projectId, query.period);
      const members = await listMemberships(database, [project], timeSource.now());
      return { items, nextCursor: null, members };
    },
  );
}
