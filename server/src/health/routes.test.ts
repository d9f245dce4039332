import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertError } from '../../../test/server/assertions.ts';
import { database, server, signedOut } from '../../../test/server/fixtures.ts';

for (const method of ['GET', 'HEAD']) {
  test(`${method} /health returns 204 without a token`, async () => {
    const response = await fetch(`${server.url}/health`, { method });

    assert.equal(response.status, 204);
  });
}

test('GET /health returns 503 when the database is unreachable', async (t) => {
  t.mock.method(database.$client, 'query', () => Promise.reject(new Error('ECONNREFUSED')));

  assertError(await signedOut.get('/health'), 503, 'service_unavailable');
});
