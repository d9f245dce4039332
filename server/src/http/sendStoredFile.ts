import { DomainError } from '@harupum/domain/errors';
import type { FastifyReply } from 'fastify';

import type { FileStorage } from '../files/FileStorage.ts';

/** Streams a stored file. The caller checks visibility first. */
export async function sendStoredFile(
  reply: FastifyReply,
  fileStorage: FileStorage,
  { fileKey, mimeType }: { fileKey: string; mimeType: string },
): Promise<FastifyReply> {
  const file = await fileStorage.read(fileKey);
  // The record and its file can be deleted after the caller has read the record.
  if (!file) throw new DomainError('not_found', 'The file was not found');
  // Clients compute download progress from Content-Length.
  return reply.type(mimeType).header('content-length', file.sizeBytes).send(file.stream);
}
