import { encodeRequest } from '../encodeRequest.ts';
import { server } from '../fixtures.ts';

export function sendRequest(request) {
  return server.app.inject(encodeRequest(request));
}

/** Sends `requests` in order, and describes each response whose status is not expected. */
export async function listUnexpectedResponses(requests, isExpectedStatus) {
  const descriptions = [];
  for (const request of requests) {
    const { statusCode } = await sendRequest(request);
    if (!isExpectedStatus(statusCode)) descriptions.push(`${statusCode}: ${request.description}`);
  }
  return descriptions;
}
