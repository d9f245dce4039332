import { randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';

import type { MultipartFields } from '@fastify/multipart';
import { DomainError, type ErrorCode } from '@harupum/domain/errors';
import { BYTES_PER_MB } from '@harupum/domain/limits';
import { mapValues } from 'es-toolkit';
import type { FastifyRequest, FastifySchema } from 'fastify';
import { z } from 'zod';

import type { ServerContext } from '../context.ts';

/** A multipart body: text fields, and one file in the field `file`, in any order. */
export interface MultipartForm<FieldsSchema extends z.ZodObject> {
  fieldsSchema: FieldsSchema;
  maxFileBytes: number;
  tooLargeErrorCode: ErrorCode;
}

const hasFileSchema = z.object({ file: z.literal(true, { error: 'must be a file' }) });

/** `request.saveRequestFiles` would log a client's oversized or malformed body as an error. */
async function saveParts(
  request: FastifyRequest,
  { maxFileBytes, tooLargeErrorCode }: MultipartForm<z.ZodObject>,
  filePath: string,
): Promise<{ partsByName: MultipartFields; hasFile: boolean }> {
  let partsByName: MultipartFields = {};
  let hasFile = false;
  try {
    for await (const part of request.parts({ limits: { fileSize: maxFileBytes } })) {
      partsByName = part.fields;
      if (part.type !== 'file') continue;
      await pipeline(part.file, createWriteStream(filePath, { mode: 0o600 }));
      hasFile = part.fieldname === 'file';
    }
    return { partsByName, hasFile };
  } catch (error) {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) {
      const message = `file must be at most ${maxFileBytes / BYTES_PER_MB} MB`;
      throw new DomainError(tooLargeErrorCode, message);
    }
    // A file system error, such as a full disk, is the server's fault and worth a retry.
    if (error instanceof Error && 'syscall' in error) throw error;
    // The parser reports a malformed body as a plain Error, which would get status 500.
    const message = 'body must be complete multipart/form-data with one file';
    throw new DomainError('validation_failed', message);
  }
}

/**
 * Streams the file to disk, validates the fields and runs `operation`, after which the file is
 * deleted. Call it outside a transaction.
 */
export async function processMultipartForm<FieldsSchema extends z.ZodObject, Result>(
  { fileStorage }: ServerContext,
  request: FastifyRequest,
  form: MultipartForm<FieldsSchema>,
  operation: (fields: z.output<FieldsSchema>, filePath: string) => Promise<Result>,
): Promise<Result> {
  const filePath = path.join(fileStorage.temporaryDirectory, randomUUID());
  try {
    const { partsByName, hasFile } = await saveParts(request, form, filePath);
    // A file or a repeated field has no `value`, and stays an object that its schema rejects.
    const values = mapValues(partsByName, (part) => (part as { value?: unknown }).value ?? part);
    const fields = form.fieldsSchema.parse(values);
    hasFileSchema.parse({ file: hasFile });
    return await operation(fields, filePath);
  } finally {
    await rm(filePath, { force: true });
  }
}

/** Returns route options that add the form to the OpenAPI document; the handler validates it. */
export function createMultipartRouteOptions(
  { fieldsSchema }: MultipartForm<z.ZodObject>,
  schema: Pick<FastifySchema, 'summary' | 'response'>,
): { schema: FastifySchema; validatorCompiler: () => () => boolean } {
  const body = fieldsSchema.safeExtend({ file: z.file() });
  return {
    schema: { ...schema, consumes: ['multipart/form-data'], body },
    validatorCompiler: () => () => true,
  };
}
