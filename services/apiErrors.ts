import type { ErrorBody } from '@harupum/domain/errors';

/** No response of this API arrived: no signal, a timeout, or another server's page. */
export class ConnectionError extends Error {
  override name = 'ConnectionError';
}

/** The API responded with an error body. */
export class ApiError extends Error {
  override name = 'ApiError';
  readonly status: number;
  readonly body: ErrorBody;

  constructor(status: number, body: ErrorBody) {
    super(body.message);
    this.status = status;
    this.body = body;
  }
}

const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

/** Returns true when the API rejected the request itself, so sending it again cannot succeed. */
export function isPermanentError(error: unknown): error is ApiError {
  return (
    error instanceof ApiError &&
    error.status < 500 &&
    !RETRYABLE_CLIENT_STATUSES.includes(error.status)
  );
}
