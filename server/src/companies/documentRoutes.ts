import { readFile } from 'node:fs/promises';

import { companyListQuerySchema } from '@harupum/domain/company';
import { documentInputSchema, documentSchema } from '@harupum/domain/document';
import { idParamsSchema } from '@harupum/domain/fields';
import { MAX_PDF_BYTES } from '@harupum/domain/limits';
import { createPageSchema } from '@harupum/domain/lists';

import { requireLinkedProject } from '../access/companyAccess.ts';
import type { App, ServerContext } from '../context.ts';
import { issueDocument, withdrawDocument } from '../documents/companyWrites.ts';
import { listDocuments } from '../documents/queries.ts';
import { createMultipartRouteOptions, processMultipartForm } from '../http/multipart.ts';
import { noContentSchema } from '../http/responses.ts';

const DOCUMENT_FORM = {
  fieldsSchema: documentInputSchema,
  maxFileBytes: MAX_PDF_BYTES,
  tooLargeErrorCode: 'body_too_large',
} as const;

export function registerCompanyDocumentRoutes(app: App, context: ServerContext): void {
  app.get(
    '/company/projects/:id/documents',
    {
      schema: {
        summary: 'List the issued documents by date of issue, with their receipts',
        params: idParamsSchema,
        querystring: companyListQuerySchema,
        response: { 200: createPageSchema(documentSchema) },
      },
    },
    async ({ companyId, params, query }) => {
      await requireLinkedProject(context.database, { companyId, projectId: params.id });
      return listDocuments(context.database, {
        ...query,
        projectIds: [params.id],
        recipientId: null,
      });
    },
  );

  app.post(
    '/company/documents',
    createMultipartRouteOptions(DOCUMENT_FORM, {
      summary: 'Issue a contract or a payslip to a current or former member',
      response: { 200: documentSchema },
    }),
    (request) =>
      processMultipartForm(context, request, DOCUMENT_FORM, async (fields, filePath) =>
        issueDocument(context, request.companyId, { fields, file: await readFile(filePath) }),
      ),
  );

  app.delete(
    '/company/documents/:id',
    {
      schema: {
        summary: 'Withdraw a document',
        params: idParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ companyId, params }, reply) => {
      await withdrawDocument(context, companyId, params.id);
      return reply.code(204).send();
    },
  );
}
