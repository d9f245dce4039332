import { idParamsSchema } from '@harupum/domain/fields';
import { MAX_PHOTO_BYTES } from '@harupum/domain/limits';
import { createPageSchema } from '@harupum/domain/lists';
import {
  photoDetailsSchema,
  photoFeedQuerySchema,
  photoInputSchema,
  photoSchema,
  photoSizeSchema,
} from '@harupum/domain/photo';
import { z } from 'zod';

import { listAccessibleProjects } from '../access/projectAccess.ts';
import type { App, ServerContext } from '../context.ts';
import { createMultipartRouteOptions, processMultipartForm } from '../http/multipart.ts';
import { noContentSchema } from '../http/responses.ts';
import { sendStoredFile } from '../http/sendStoredFile.ts';
import { runSyncWrite } from '../sync/syncWrite.ts';
import { addPhoto } from './addPhoto.ts';
import { listFeedPhotos } from './queries.ts';
import { requireVisiblePhoto } from './visibility.ts';
import { deletePhoto, updatePhoto } from './writes.ts';

const PHOTO_FORM = {
  fieldsSchema: photoInputSchema,
  maxFileBytes: MAX_PHOTO_BYTES,
  tooLargeErrorCode: 'photo_too_large',
} as const;

export function registerPhotoRoutes(app: App, context: ServerContext): void {
  app.post(
    '/photos',
    createMultipartRouteOptions(PHOTO_FORM, {
      summary: "Upload a photo to a journal entry, or without entryId to the team's feed",
      response: { 200: photoSchema, 204: noContentSchema },
    }),
    async (request, reply) => {
      const photo = await processMultipartForm(context, request, PHOTO_FORM, (fields, filePath) =>
        addPhoto(context, request.userId, fields, filePath),
      );
      return photo ?? reply.code(204).send();
    },
  );

  app.get(
    '/photos',
    {
      schema: {
        summary: 'List feed photos, newest first',
        querystring: photoFeedQuerySchema,
        response: { 200: createPageSchema(photoSchema) },
      },
    },
    async ({ userId, query }) => {
      const key = { userId, projectId: query.projectId };
      const projects = await listAccessibleProjects(context.database, key, 'readTeamContent');
      const projectIds = projects.map(({ id }) => id);
      return listFeedPhotos(context.database, projectIds, query);
    },
  );

  app.get(
    '/photos/:id/file',
    {
      schema: {
        summary: 'Download a photo or its thumbnail as a JPEG',
        params: idParamsSchema,
        querystring: z.object({ size: photoSizeSchema.default('full') }),
      },
    },
    async ({ userId, params, query }, reply) => {
      const { photo } = await requireVisiblePhoto(context.database, userId, params.id);
      const fileKey = query.size === 'thumbnail' ? photo.thumbnailFileKey : photo.fileKey;
      return sendStoredFile(reply, context.fileStorage, { fileKey, mimeType: 'image/jpeg' });
    },
  );

  app.patch(
    '/photos/:id',
    {
      schema: {
        summary: "Change the caption or the issue flag of the caller's photo",
        params: idParamsSchema,
        body: photoDetailsSchema.partial(),
        response: { 200: photoSchema },
      },
    },
    ({ userId, params, body }) =>
      runSyncWrite(context, userId, (write) => updatePhoto(context, write, params.id, body)),
  );

  app.delete(
    '/photos/:id',
    {
      schema: {
        summary: 'Delete a photo and its files',
        params: idParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ userId, params }, reply) => {
      await runSyncWrite(context, userId, (write) => deletePhoto(context, write, params.id));
      return reply.code(204).send();
    },
  );
}
