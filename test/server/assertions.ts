import assert from 'node:assert/strict';

import type { ErrorBody, ErrorCode } from '@harupum/domain/errors';
import { countBy, mapAsync, range } from 'es-toolkit';

import type { ApiResponse } from '../../dev/api/ApiClient.ts';

// Above the pool size, and low enough that waiting for a connection never times out.
const MAX_CONCURRENT_REQUESTS = 40;

export function assertError(response: ApiResponse, statusCode: number, code: ErrorCode): void {
  assert.equal(response.statusCode, statusCode, `Got ${response.statusCode}: ${response.body}`);
  assert.equal(response.json<ErrorBody>().code, code);
}

/** Asserts a 422 response that reports `fieldName` and no other field. */
export function assertFieldError(response: ApiResponse, fieldName: string): void {
  assertError(response, 422, 'validation_failed');
  assert.deepEqual(Object.keys(response.json<ErrorBody>().fieldErrors ?? {}), [fieldName]);
}

/** Sends `requestCount` requests concurrently, and returns the number of responses by status. */
export async function countConcurrentStatuses(
  requestCount: number,
  sendRequest: (index: number) => Promise<ApiResponse>,
): Promise<Record<number, number>> {
  const responses = await mapAsync(range(requestCount), (index) => sendRequest(index), {
    concurrency: MAX_CONCURRENT_REQUESTS,
  });
  return { ...countBy(responses, ({ statusCode }) => statusCode) };
}
