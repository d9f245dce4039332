import {
  DomainError,
  ERROR_STATUSES,
  type ErrorBody,
  type ErrorCode,
} from '@harupum/domain/errors';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ZodError } from 'zod';

import { isConnectionError } from '../database/isConnectionError.ts';

type KnownErrorBody = ErrorBody & { code: ErrorCode };
type FieldError = [fieldPath: string, message: string];

// An array with thousands of invalid items would otherwise get a response of megabytes.
const MAX_FIELD_ERRORS = 20;

function describeFieldErrors(allFieldErrors: FieldError[]): KnownErrorBody {
  const fieldErrors = allFieldErrors
    .slice(0, MAX_FIELD_ERRORS)
    .map(([fieldPath, message]): FieldError => [fieldPath || 'body', message]);
  return {
    code: 'validation_failed',
    message: fieldErrors.map((fieldError) => fieldError.join(': ')).join('; '),
    fieldErrors: Object.fromEntries(fieldErrors),
  };
}

function describeError(error: FastifyError | ZodError, request: FastifyRequest): KnownErrorBody {
  if (error instanceof DomainError) return { code: error.code, message: error.message };
  if (error instanceof ZodError) {
    return describeFieldErrors(error.issues.map(({ path, message }) => [path.join('.'), message]));
  }
  if (error.validation) {
    return describeFieldErrors(
      error.validation.map(({ instancePath, message = 'is invalid' }) => [
        instancePath.slice(1).replaceAll('/', '.'),
        message,
      ]),
    );
  }
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    const message = `body must be at most ${request.routeOptions.bodyLimit / 1024} KB`;
    return { code: 'body_too_large', message };
  }

  // Fastify and its plugins set a 4xx status for malformed JSON, URLs and multipart bodies.
  const { statusCode = 500, message } = error;
  if (statusCode === 413) return { code: 'body_too_large', message };
  if (statusCode < 500) return { code: 'validation_failed', message };
  if (isConnectionError(error)) {
    return { code: 'service_unavailable', message: 'The database is unreachable' };
  }
  return { code: 'internal_error', message: 'The server failed to process the request' };
}

/** Converts whatever a route throws to `{ code, message, fieldErrors? }`. */
export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const body = describeError(error, request);
  if (body.code === 'internal_error') {
    request.log.error({ req: request, err: error }, 'Request failed');
  }
  if (body.code === 'service_unavailable') {
    request.log.warn({ req: request, err: error }, 'Database unreachable');
  }
  if (body.code === 'unauthorized') reply.header('www-authenticate', 'Bearer');
  reply.code(ERROR_STATUSES[body.code]).send(body);
}

export function handleUnknownRoute(request: FastifyRequest): never {
  throw new DomainError('not_found', `No ${request.method} route matches the request path`);
}
