import { readFile } from 'node:fs/promises';

import { DomainError, type ErrorCode } from '@harupum/domain/errors';
import { BYTES_PER_MB } from '@harupum/domain/limits';
import { mapValues } from 'es-toolkit';
import type { FastifyRequest, FastifySchema } from 'fastify';
import { z } from 'zod';

declare module 'fastify' {
  interface FastifyInstance {
    /** Holds uploads in progress. The clean-up job deletes those of a killed process. */
    uploadDirectory: string;
  }
}

/** A multipart body: text fields, and one file in the field `file`, in any order. */
export interface MultipartForm<FieldsSchema extends z.ZodObject> {
  fieldsSchema: FieldsSchema;
  maxFileBytes: number;
  tooLargeErrorCode: ErrorCode;
}

const savedFileSchema = z.object({ file: z.string({ error: 'must be a file' }) });

async function saveParts(
  request: FastifyRequest,
  { maxFileBytes, tooLargeErrorCode }: MultipartForm<z.ZodObject>,
): ReturnType<FastifyRequest['saveRequestFiles']> {
  try {
    return await request.saveRequestFiles({
      tmpdir: request.server.uploadDirectory,
      limits: { fileSize: maxFileBytes },
    });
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
 * Streams the file to `filePath`, which is deleted after the response, and validates the fields.
 * Call it outside a transaction.
 */
export async function saveMultipartForm<FieldsSchema extends z.ZodObject>(
  request: FastifyRequest,
  form: MultipartForm<FieldsSchema>,
): Promise<{ fields: z.output<FieldsSchema>; filePath: string }> {
  const { files, values } = await saveParts(request, form);
  const file = files.find(({ fieldname }) => fieldname === 'file')?.filepath;
  // A file or a repeated field has no `value`, and stays an object that its schema rejects.
  const textValues = mapValues(values, (part) => (part as { value?: unknown }).value ?? part);
  return {
    fields: form.fieldsSchema.parse(textValues),
    filePath: savedFileSchema.parse({ file }).file,
  };
}

/** Like `saveMultipartForm`, but reads the file into memory. */
export async function readMultipartForm<FieldsSchema extends z.ZodObject>(
  request: FastifyRequest,
  form: MultipartForm<FieldsSchema>,
): Promise<{ fields: z.output<FieldsSchema>; file: Buffer }> {
  const { fields, filePath } = await saveMultipartForm(request, form);
  return { fields, file: await readFile(filePath) };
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
