import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertError, countConcurrentStatuses } from '../../test/server/assertions.ts';
import { generateEmailAddress, server, signedOut } from '../../test/server/fixtures.ts';
import { ApiClient } from './ApiClient.ts';

test('GET /dev/last-code returns a code that signs in', async () => {
  const identifier = '010-1234-5678';
  await signedOut.post('/auth/request', { identifier });

  const { code } = (await signedOut.get(`/dev/last-code?identifier=${identifier}`)).json();

  assert.equal((await signedOut.post('/auth/verify', { identifier, code })).statusCode, 200);
});

test('POST /dev/sessions has no limit', async () => {
  const body = { identifier: generateEmailAddress() };

  assert.deepEqual(await countConcurrentStatuses(10, () => signedOut.post('/dev/sessions', body)), {
    200: 10,
  });
});

test('DELETE /dev/rate-limits allows a sixth code', async () => {
  const requestCode = () => signedOut.post('/auth/request', { identifier: '010-2345-6789' });
  await countConcurrentStatuses(5, requestCode);

  await signedOut.delete('/dev/rate-limits');

  assert.equal((await requestCode()).statusCode, 204);
});

for (const [description, options] of [
  ['another host', { remoteAddress: '192.0.2.1' }],
  ['a web page', { headers: { origin: 'https://other.test' } }],
] as const) {
  test(`POST /dev/sessions returns 403 for ${description}`, async () => {
    const response = await server.app.inject({ method: 'POST', url: '/dev/sessions', ...options });

    assertError(response, 403, 'forbidden');
  });
}

test('a 401 response has the CORS header that the preview needs to read it', async () => {
  const preview = new ApiClient(server.app, { origin: 'http://localhost:8082' });

  const { statusCode, headers } = await preview.get('/account');

  assert.deepEqual([statusCode, headers['access-control-allow-origin']], [401, '*']);
});
