import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { sql } from 'drizzle-orm';

import { ApiClient } from '../../../dev/api/ApiClient.ts';
import { assertError } from '../../../test/server/assertions.ts';
import {
  context,
  createTestUser,
  database,
  logLines,
  server,
  signedOut,
} from '../../../test/server/fixtures.ts';

async function createRawClient(contentType = 'application/json') {
  const { token } = await createTestUser();
  return new ApiClient(server.app, {
    authorization: `Bearer ${token}`,
    'content-type': contentType,
  });
}

test('a validation error names the field and the limit', async () => {
  const user = await createTestUser();

  const response = await user.patch('/account', { name: '가'.repeat(61) });

  assert.match(response.json().message, /^name: .*60/);
});

for (const [description, contentType, body] of [
  ['malformed JSON', 'application/json', '{"name":'],
  ['a missing body', 'application/json', ''],
  ['a __proto__ key', 'application/json', '{"__proto__":{}}'],
  ['an unsupported content type', 'application/xml', '<name/>'],
]) {
  test(`${description} gets 422`, async () => {
    const client = await createRawClient(contentType);

    assertError(await client.patch('/account', body), 422, 'validation_failed');
  });
}

for (const [description, id] of [
  ['is not a UUID', '1'],
  ['is badly encoded', '%E0%A4%A'],
  ['has 500 characters', 'a'.repeat(500)],
]) {
  test(`an id that ${description} gets 422`, async () => {
    const user = await createTestUser();

    assertError(await user.delete(`/projects/${id}`), 422, 'validation_failed');
  });
}

for (const contentType of [
  'application/json',
  'application/x-www-form-urlencoded',
  'multipart/form-data',
  'text/plain',
]) {
  test(`a route without a body accepts an empty ${contentType} body`, async () => {
    const client = await createRawClient(contentType);

    assert.equal((await client.delete('/auth/token')).statusCode, 204);
  });
}

test('a JSON body over 256 KB gets 413 with the limit', async () => {
  const user = await createTestUser();

  const response = await user.patch('/account', { name: 'a'.repeat(256 * 1024) });

  assertError(response, 413, 'body_too_large');
  assert.match(response.json().message, /256 KB/);
});

test('an unknown route gets 404 in the error format', async () => {
  assertError(await signedOut.get('/unknown'), 404, 'not_found');
});

test('an unexpected error gets 500 without its cause', async (t) => {
  const user = await createTestUser();
  t.mock.method(console, 'error', () => {});
  t.mock.method(database.$client, 'query', () => Promise.reject(new Error('secret detail')));

  const response = await user.get('/account');

  assertError(response, 500, 'internal_error');
  assert.doesNotMatch(response.body, /secret|select/);
});

test('a lost database connection gets 503', async (t) => {
  const user = await createTestUser();
  const error = await database.$client
    .query('select pg_terminate_backend(pg_backend_pid())')
    .catch((cause) => cause);
  t.mock.method(database.$client, 'query', () => Promise.reject(error));

  assertError(await user.get('/account'), 503, 'service_unavailable');
});

test('responses forbid caching and content sniffing', async () => {
  const { headers } = await signedOut.get('/auth/methods');

  assert.deepEqual(
    [headers['cache-control'], headers['x-content-type-options']],
    ['no-store', 'nosniff'],
  );
});

test('the request log has the route pattern and nothing from the URL, headers or body', async () => {
  const user = await createTestUser();

  await user.put('/attendances/K7M2Q9XA?phone=01012345678', { inLat: 37.500612 });

  assert.partialDeepStrictEqual(JSON.parse(logLines.at(-1)), {
    req: { method: 'PUT', route: '/attendances/:id' },
    statusCode: 422,
  });
  assert.doesNotMatch(
    logLines.join(''),
    new RegExp(`K7M2Q9XA|01012345678|37.500612|${user.token}`),
  );
});

test("a failed query's log has the SQLSTATE and no parameter", async () => {
  const error = await database
    .execute(sql`select ${'+821012345678\n    at secret'}::uuid`)
    .catch((cause) => cause);

  context.logger.error({ err: error }, 'Query failed');

  assert.equal(JSON.parse(logLines.at(-1)).err.cause.code, '22P02');
  assert.doesNotMatch(logLines.join(''), /821012345678|secret/);
});

test('GET /openapi.json describes request bodies with their limits', async () => {
  const { paths } = (await signedOut.get('/openapi.json')).json();

  const { schema } = paths['/projects/{id}'].put.requestBody.content['application/json'];
  assert.equal(schema.properties.name.maxLength, 60);
});

test('every route that documents a bearer token returns 401 without one', async () => {
  const { paths } = (await signedOut.get('/openapi.json')).json();
  const requests = Object.entries(paths).flatMap(([path, operations]) =>
    Object.keys(operations)
      .filter((method) => operations[method].security)
      .map((method) => signedOut[method](path.replaceAll(/\{\w+\}/g, randomUUID()))),
  );

  const statusCodes = (await Promise.all(requests)).map(({ statusCode }) => statusCode);

  assert.deepEqual(new Set(statusCodes), new Set([401]));
});
