import { createPageSchema, type Page } from '@harupum/domain/lists';
import {
  photoSchema,
  type Photo,
  type PhotoDetails,
  type PhotoFeedQuery,
  type PhotoInput,
} from '@harupum/domain/photo';
import { attempt } from 'es-toolkit';

import { noContentSchema, parseResponse, type ApiClient } from '@/services/apiClient';
import { ApiError, ConnectionError } from '@/services/apiErrors';
import type { FileStore, StoredFile, UploadRequest } from '@/services/device/fileStore';

const photoPageSchema = createPageSchema(photoSchema);

interface PhotoTransfer extends Pick<UploadRequest, 'token' | 'onProgress'> {
  fileStore: FileStore;
  file: StoredFile;
}

/** Resolves to null when the photo was deleted. Rejects with an ApiError or a ConnectionError. */
export async function postPhoto(
  apiClient: ApiClient,
  { id, projectId, entryId, caption, isIssue, takenAt }: PhotoInput,
  { fileStore, file, ...request }: PhotoTransfer,
): Promise<Photo | null> {
  const fields = {
    id,
    projectId,
    ...(entryId && { entryId }),
    caption,
    isIssue: String(isIssue),
    takenAt,
  };
  const { status, body } = await fileStore
    .uploadFile(file, {
      ...request,
      url: apiClient.getUrl('/photos'),
      fields,
      mimeType: 'image/jpeg',
    })
    .catch((error: unknown) => {
      throw new ConnectionError('POST /photos got no response', { cause: error });
    });

  // A reverse proxy refuses a large body with its own page, and would refuse every retry.
  if (status === 413) {
    throw new ApiError(status, { code: 'photo_too_large', message: 'POST /photos got status 413' });
  }
  const [, json] = attempt((): unknown => JSON.parse(body));
  return parseResponse(photoSchema.nullable(), { status, data: json ?? body });
}

export function fetchFeedPhotos(apiClient: ApiClient, query: PhotoFeedQuery): Promise<Page<Photo>> {
  return apiClient.request(photoPageSchema, { method: 'GET', url: '/photos', params: query });
}

export function patchPhoto(apiClient: ApiClient, id: string, input: PhotoDetails): Promise<Photo> {
  return apiClient.request(photoSchema, { method: 'PATCH', url: `/photos/${id}`, data: input });
}

export function deletePhoto(apiClient: ApiClient, id: string): Promise<null> {
  return apiClient.request(noContentSchema, { method: 'DELETE', url: `/photos/${id}` });
}
