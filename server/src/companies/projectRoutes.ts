import {
  companyAttendanceSchema,
  companyListQuerySchema,
  companyMemberSchema,
  companyProjectSchema,
} from '@harupum/domain/company';
import { idParamsSchema } from '@harupum/domain/fields';
import { linkRedemptionSchema } from '@harupum/domain/linkCode';
import { createPageSchema } from '@harupum/domain/lists';
import { tbmReportSchema } from '@harupum/domain/tbmReport';

import { requireLinkedProject } from '../access/companyAccess.ts';
import type { App, ServerContext } from '../context.ts';
import { runTransaction } from '../database/transaction.ts';
import { redeemLinkCode } from '../linkCodes/writes.ts';
import { limitFailedLookups } from '../rateLimits/rateLimits.ts';
import { listTbmReports } from '../tbmReports/queries.ts';
import {
  listCompanyAttendances,
  listCompanyMembers,
  listCompanyProjects,
} from './projectQueries.ts';

const cursorQuerySchema = companyListQuerySchema.pick({ cursor: true });

export function registerCompanyProjectRoutes(app: App, context: ServerContext): void {
  const { database, timeSource } = context;

  app.get(
    '/company/projects',
    {
      schema: {
        summary: 'List the linked projects',
        querystring: cursorQuerySchema,
        response: { 200: createPageSchema(companyProjectSchema) },
      },
    },
    ({ companyId, query }) => listCompanyProjects(database, companyId, query.cursor),
  );

  app.post(
    '/company/projects',
    {
      schema: {
        summary: "Link a project with its leader's code",
        body: linkRedemptionSchema,
        response: { 200: companyProjectSchema },
      },
    },
    ({ companyId, body: { linkCode } }) =>
      limitFailedLookups(context, companyId, () =>
        runTransaction(context, (transaction) =>
          redeemLinkCode(transaction, { companyId, linkCode }, timeSource.now()),
        ),
      ),
  );

  app.get(
    '/company/projects/:id/members',
    {
      schema: {
        summary: 'List the current and former members',
        params: idParamsSchema,
        querystring: cursorQuerySchema,
        response: { 200: createPageSchema(companyMemberSchema) },
      },
    },
    async ({ companyId, params, query }) => {
      const project = await requireLinkedProject(database, { companyId, projectId: params.id });
      return listCompanyMembers(database, project, query.cursor);
    },
  );

  app.get(
    '/company/projects/:id/attendances',
    {
      schema: {
        summary: 'List the attendances by work date, from the date of linking',
        params: idParamsSchema,
        querystring: companyListQuerySchema,
        response: { 200: createPageSchema(companyAttendanceSchema) },
      },
    },
    async ({ companyId, params, query }) => {
      const project = await requireLinkedProject(database, { companyId, projectId: params.id });
      return listCompanyAttendances(database, project, query);
    },
  );

  app.get(
    '/company/projects/:id/tbm-reports',
    {
      schema: {
        summary: 'List the submitted TBM reports, latest date first',
        params: idParamsSchema,
        querystring: companyListQuerySchema,
        response: { 200: createPageSchema(tbmReportSchema) },
      },
    },
    async ({ companyId, params, query }) => {
      await requireLinkedProject(database, { companyId, projectId: params.id });
      return listTbmReports(context, [params.id], { ...query, status: 'submitted' });
    },
  );
}
