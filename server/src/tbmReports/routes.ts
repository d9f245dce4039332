import { idParamsSchema } from '@harupum/domain/fields';
import { createPageSchema } from '@harupum/domain/lists';
import { tbmConfirmationSchema, tbmInputSchema, tbmReportSchema } from '@harupum/domain/tbmReport';
import { teamContentQuerySchema } from '@harupum/domain/teamContent';

import { listAccessibleProjects, requireProjectAccess } from '../access/projectAccess.ts';
import type { App, ServerContext } from '../context.ts';
import { runTransaction } from '../database/transaction.ts';
import { createNotFoundError } from '../http/errors.ts';
import { noContentSchema } from '../http/responses.ts';
import { findTbmReport, listTbmReports } from './queries.ts';
import { confirmTbmReport, deleteTbmDraft, saveTbmReport } from './writes.ts';

const reportRouteSchema = { params: idParamsSchema, response: { 200: tbmReportSchema } };

export function registerTbmReportRoutes(app: App, context: ServerContext): void {
  const { database } = context;

  app.get(
    '/tbm-reports',
    {
      schema: {
        summary: 'List TBM reports, latest date first',
        querystring: teamContentQuerySchema,
        response: { 200: createPageSchema(tbmReportSchema) },
      },
    },
    async ({ userId, query }) => {
      const key = { userId, projectId: query.projectId };
      const projects = await listAccessibleProjects(database, key, 'readTeamContent');
      const projectIds = projects.map(({ id }) => id);
      return listTbmReports(context, projectIds, query);
    },
  );

  app.get(
    '/tbm-reports/:id',
    { schema: { ...reportRouteSchema, summary: 'Read a TBM report' } },
    async ({ userId, params: { id } }) => {
      const report = await findTbmReport(database, id);
      if (!report) throw createNotFoundError('TBM report', id);
      await requireProjectAccess(
        database,
        { userId, projectId: report.projectId },
        'readTeamContent',
      );
      return report;
    },
  );

  app.put(
    '/tbm-reports/:id',
    {
      schema: {
        ...reportRouteSchema,
        summary: 'Save a TBM draft or submit it, as the leader',
        body: tbmInputSchema,
      },
    },
    ({ userId, params: { id }, body }) =>
      runTransaction(context, (transaction) =>
        saveTbmReport({ transaction, context, userId, id }, body),
      ),
  );

  app.put(
    '/tbm-reports/:id/confirmation',
    {
      schema: {
        ...reportRouteSchema,
        summary: "Confirm the caller's attendance, for the revision that they read",
        body: tbmConfirmationSchema,
      },
    },
    ({ userId, params: { id }, body }) =>
      runTransaction(context, (transaction) =>
        confirmTbmReport({ transaction, context, userId, id }, body),
      ),
  );

  app.delete(
    '/tbm-reports/:id',
    {
      schema: {
        summary: 'Delete a TBM draft, as the leader',
        params: idParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ userId, params: { id } }, reply) => {
      await runTransaction(context, (transaction) =>
        deleteTbmDraft({ transaction, context, userId, id }),
      );
      return reply.code(204).send();
    },
  );
}
