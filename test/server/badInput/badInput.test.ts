import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { request as createHttpRequest } from 'node:http';
import { test } from 'node:test';

import { CLOSE_CODES } from '@harupum/domain/realtime';

import { requireSuccess } from '../../../dev/api/ApiClient.ts';
import { waitUntil } from '../../waitUntil.ts';
import { context, server } from '../fixtures.ts';
import { buildSampleRequest, SAMPLE_REQUESTS } from '../sampleRequests.ts';
import { TestSocket } from '../TestSocket.ts';
import { omitSyncState, readStoredData } from './readStoredData.ts';
import {
  FILE_PART,
  FORM_TYPE,
  listBoundaryVariants,
  listForeignIdVariants,
  listInvalidVariants,
} from './requestVariants.ts';
import { listFields, listIdFields, listRoutes } from './routeFields.ts';
import { createSampleData } from './sampleData.ts';
import { listUnexpectedResponses, sendRequest } from './sendRequest.ts';

const MESSAGE_TOO_BIG = 1009;

const routes = Object.keys(SAMPLE_REQUESTS);
const routesWithInput = routes.filter((route) => listFields(route).length > 0);
const routesWithIds = routes.filter((route) => listIdFields(route).length > 0);

const sharedData = await createSampleData();
const otherData = await createSampleData();
// Anyone may apply to an open listing.
await requireSuccess(otherData.leader.put(otherData.listingUrl, { open: false }));

const isClientError = (statusCode) => statusCode >= 400 && statusCode < 500;
const isNotServerError = (statusCode) => statusCode < 500;

/** Builds the request on data of its own, unless the route only reads. */
async function buildIsolatedRequest(route) {
  return buildSampleRequest(route, route.startsWith('GET') ? sharedData : await createSampleData());
}

test('every route has a sample request', async () => {
  assert.deepEqual(routes.toSorted(), (await listRoutes()).sort());
});

for (const route of routesWithInput) {
  test(`${route} rejects invalid input and changes nothing`, async () => {
    const variants = listInvalidVariants(buildSampleRequest(route, sharedData));
    const expectedData = await readStoredData();

    const unexpectedResponses = await listUnexpectedResponses(variants, isClientError);

    assert.deepEqual(unexpectedResponses, []);
    assert.deepEqual(await readStoredData(), expectedData);
  });
}

for (const route of routesWithIds) {
  test(`${route} changes nothing with another user's ids`, async () => {
    const callerId = sharedData.leader.id;
    const variants = listForeignIdVariants(buildSampleRequest(route, sharedData), otherData);
    const expectedData = omitSyncState(await readStoredData(), callerId);

    const unexpectedResponses = await listUnexpectedResponses(variants, isNotServerError);

    assert.deepEqual(unexpectedResponses, []);
    assert.deepEqual(omitSyncState(await readStoredData(), callerId), expectedData);
  });
}

for (const [description, message, expectedCode = CLOSE_CODES.policyViolation] of [
  ['truncated JSON', '{"type":'],
  ['a JSON null', 'null'],
  ['an unknown type', '{"type":"constructor"}'],
  ['a token of the wrong type', '{"type":"authenticate","token":{}}'],
  ['a NUL character', '{"type":"authenticate","token":"\\u0000"}'],
  ['binary data', Buffer.from([0xff, 0x00])],
  ['a message one byte over the limit', 'a'.repeat(1025), MESSAGE_TOO_BIG],
]) {
  test(`the WebSocket closes on ${description}, before and after authentication`, async () => {
    const sockets = [
      await TestSocket.open(server.url),
      await TestSocket.authenticate(server.url, sharedData.leader.token),
    ];

    for (const { webSocket } of sockets) webSocket.send(message);

    const closeCodes = await Promise.all(sockets.map((socket) => socket.waitForClose()));
    assert.deepEqual(closeCodes, [expectedCode, expectedCode]);
  });
}

test('an upload that is cut off leaves no row and no file', async () => {
  const countTemporaryFiles = async () =>
    (await readdir(context.fileStorage.temporaryDirectory)).length;
  const expectedData = await readStoredData();
  const headers = { authorization: `Bearer ${sharedData.leader.token}`, 'content-type': FORM_TYPE };
  const upload = createHttpRequest(`${server.url}/photos`, { method: 'POST', headers });
  upload.write(FILE_PART);
  await waitUntil(async () => (await countTemporaryFiles()) === 1);

  await once(upload.destroy(), 'error');

  await waitUntil(async () => (await countTemporaryFiles()) === 0);
  assert.deepEqual(await readStoredData(), expectedData);
});

// These add rows, so they follow the tests that read the whole database.
for (const route of routes) {
  test(`${route} accepts its sample request and answers boundary values without a 5xx`, async () => {
    const request = await buildIsolatedRequest(route);
    const { statusCode, body } = await sendRequest(request);
    assert.ok(statusCode < 300, body);

    const unexpectedResponses = await listUnexpectedResponses(
      listBoundaryVariants(request),
      isNotServerError,
    );

    assert.deepEqual(unexpectedResponses, []);
  });
}
