import { documentSchema, PDF_MIME_TYPE } from '@harupum/domain/document';
import { idParamsSchema } from '@harupum/domain/fields';
import { createPageSchema, listQuerySchema } from '@harupum/domain/lists';

import { listAccessibleProjects } from '../access/projectAccess.ts';
import type { App, ServerContext } from '../context.ts';
import { runTransaction } from '../database/transaction.ts';
import { sendStoredFile } from '../http/sendStoredFile.ts';
import { listDocuments } from './queries.ts';
import { acknowledgeDocument, markDocumentRead, requireOwnDocument } from './receipts.ts';

export function registerDocumentRoutes(app: App, context: ServerContext): void {
  const { database, fileStorage, timeSource } = context;

  app.get(
    '/documents',
    {
      schema: {
        summary: 'List the documents that verified companies issued to the caller',
        querystring: listQuerySchema,
        response: { 200: createPageSchema(documentSchema) },
      },
    },
    async ({ userId, query: { projectId, cursor } }) => {
      const projects = await listAccessibleProjects(
        database,
        { userId, projectId },
        'readOwnDocuments',
      );
      const projectIds = projects.map(({ id }) => id);
      return listDocuments(database, { projectIds, recipientId: userId, cursor });
    },
  );

  app.get(
    '/documents/:id/file',
    { schema: { summary: "Download a document's PDF", params: idParamsSchema } },
    async ({ userId, params }, reply) => {
      const { fileKey } = await requireOwnDocument(database, { id: params.id, userId });
      return sendStoredFile(reply, fileStorage, { fileKey, mimeType: PDF_MIME_TYPE });
    },
  );

  app.put(
    '/documents/:id/read',
    {
      schema: {
        summary: 'Mark a document as read',
        params: idParamsSchema,
        response: { 200: documentSchema },
      },
    },
    ({ userId, params }) =>
      runTransaction(context, (transaction) =>
        markDocumentRead(transaction, { id: params.id, userId }, timeSource.now()),
      ),
  );

  app.put(
    '/documents/:id/acknowledgement',
    {
      schema: {
        summary: 'Acknowledge receipt of a contract',
        params: idParamsSchema,
        response: { 200: documentSchema },
      },
    },
    ({ userId, params }) =>
      runTransaction(context, (transaction) =>
        acknowledgeDocument(transaction, { id: params.id, userId }, timeSource.now()),
      ),
  );
}
