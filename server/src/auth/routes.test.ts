import assert from 'node:assert/strict';
import { test } from 'node:test';

import { MS_PER_HOUR, MS_PER_MINUTE } from '@harupum/domain/time';

import { ApiClient, requireSuccess } from '../../../dev/api/ApiClient.ts';
import { signInUser } from '../../../dev/api/signInUser.ts';
import {
  assertError,
  assertFieldError,
  countConcurrentStatuses,
} from '../../../test/server/assertions.ts';
import {
  context,
  createTestUser,
  database,
  generateEmailAddress,
  server,
  signedOut,
  timeSource,
} from '../../../test/server/fixtures.ts';
import { signInCodes, signInTokens } from './table.ts';

async function requestCode(identifier = generateEmailAddress(), client = signedOut) {
  await requireSuccess(client.post('/auth/request', { identifier }));
  return { identifier, code: server.outbox.findLastCode(identifier) };
}

function verifyWrongCode({ identifier, code }) {
  return signedOut.post('/auth/verify', {
    identifier,
    code: code === '000000' ? '111111' : '000000',
  });
}

test('GET /auth/methods lists e-mail and phone when an SMS sender is configured', async () => {
  const response = await signedOut.get('/auth/methods');

  assert.deepEqual(response.json(), { methods: ['email', 'phone'] });
});

test('POST /auth/verify exchanges a mailed code for a working token', async () => {
  const verification = await requestCode();

  const { token, user } = (await signedOut.post('/auth/verify', verification)).json();

  const account = await new ApiClient(server.app, { authorization: `Bearer ${token}` }).get(
    '/account',
  );
  assert.deepEqual(account.json(), { ...user, email: verification.identifier, name: '' });
});

test('POST /auth/verify finds the same user for each way of typing a phone number', async () => {
  const user = await signInUser(server, '01012345678');
  await signedOut.post('/auth/request', { identifier: '010-1234-5678' });
  const code = server.outbox.findLastCode('+821012345678');

  const response = await signedOut.post('/auth/verify', { identifier: '+82 010 1234 5678', code });

  assert.equal(response.json().user.id, user.id);
});

for (const [header, language, subjectPattern] of [
  [undefined, 'ko', /하루품/],
  ['en-US,en;q=0.9,ko;q=0.8', 'en', /Harupum/],
  ['en;q=0.5,ko-KR', 'ko', /하루품/],
  ['vi', 'ko', /하루품/],
] as const) {
  test(`Accept-Language ${header} gives the mail and the new user language ${language}`, async () => {
    const client = new ApiClient(server.app, header && { 'accept-language': header });
    const verification = await requestCode(generateEmailAddress(), client);

    const response = await client.post('/auth/verify', verification);

    assert.match(server.outbox.findLastMessage(verification.identifier).subject, subjectPattern);
    assert.equal(response.json().user.language, language);
  });
}

test("POST /auth/verify keeps an existing user's language", async () => {
  const verification = await requestCode((await createTestUser()).identifier);
  const client = new ApiClient(server.app, { 'accept-language': 'en' });

  const response = await client.post('/auth/verify', verification);

  assert.equal(response.json().user.language, 'ko');
});

test('POST /auth/request returns 422 for an invalid identifier', async () => {
  assertFieldError(await signedOut.post('/auth/request', { identifier: '1234' }), 'identifier');
});

test('POST /auth/request invalidates the previous code', async () => {
  const previous = await requestCode();
  await requestCode(previous.identifier);

  assertError(await signedOut.post('/auth/verify', previous), 422, 'code_invalid');
});

test('POST /auth/request accepts 5 of 12 concurrent requests for one identifier', async () => {
  const body = { identifier: generateEmailAddress() };

  const statuses = await countConcurrentStatuses(12, () => signedOut.post('/auth/request', body));

  assert.deepEqual(statuses, { 204: 5, 429: 7 });
});

test('POST /auth/request accepts an identifier again after an hour', async () => {
  const body = { identifier: generateEmailAddress() };
  await countConcurrentStatuses(5, () => signedOut.post('/auth/request', body));
  timeSource.advance(MS_PER_HOUR);

  const response = await signedOut.post('/auth/request', body);

  assert.equal(response.statusCode, 204);
});

test('POST /auth/request accepts 300 requests from an IP address, whatever X-Forwarded-For says', async () => {
  const statuses = await countConcurrentStatuses(301, (index) =>
    server.app.inject({
      method: 'POST',
      url: '/auth/request',
      remoteAddress: '192.0.2.1',
      headers: { 'x-forwarded-for': `198.51.100.${index % 256}` },
      payload: { identifier: `0103000${1000 + index}` },
    }),
  );

  assert.deepEqual(statuses, { 204: 300, 429: 1 });
});

test("POST /auth/request returns 503 for a failed delivery without using the identifier's limit", async (t) => {
  t.mock.method(context.mailSender, 'send', () => Promise.reject(new Error('SMTP is down')));
  const body = { identifier: generateEmailAddress() };
  await countConcurrentStatuses(5, () => signedOut.post('/auth/request', body));

  assertError(await signedOut.post('/auth/request', body), 503, 'code_delivery_failed');
});

test("POST /auth/verify returns 422 for another identifier's code", async () => {
  const { code } = await requestCode();

  const response = await signedOut.post('/auth/verify', {
    identifier: generateEmailAddress(),
    code,
  });

  assertError(response, 422, 'code_invalid');
});

test('POST /auth/verify returns 422 after 10 minutes', async () => {
  const verification = await requestCode();
  timeSource.advance(10 * MS_PER_MINUTE);

  assertError(await signedOut.post('/auth/verify', verification), 422, 'code_expired');
});

test('POST /auth/verify accepts a code once among concurrent requests', async () => {
  const verification = await requestCode();

  const statuses = await countConcurrentStatuses(4, () =>
    signedOut.post('/auth/verify', verification),
  );

  assert.deepEqual(statuses, { 200: 1, 422: 3 });
});

test('POST /auth/verify compares 5 of 20 concurrent wrong codes', async () => {
  const verification = await requestCode();

  const statuses = await countConcurrentStatuses(20, () => verifyWrongCode(verification));

  assert.deepEqual(statuses, { 422: 5, 429: 15 });
});

for (const [failureCount, expectedStatus] of [
  [4, 200],
  [5, 429],
]) {
  test(`POST /auth/verify returns ${expectedStatus} for the right code after ${failureCount} wrong ones`, async () => {
    const verification = await requestCode();
    await countConcurrentStatuses(failureCount, () => verifyWrongCode(verification));

    const response = await signedOut.post('/auth/verify', verification);

    assert.equal(response.statusCode, expectedStatus);
  });
}

test('codes and tokens are not stored in plain text', async () => {
  const { token, identifier } = await createTestUser();
  const { code } = await requestCode(identifier);

  const rows = [
    ...(await database.select().from(signInCodes)),
    ...(await database.select().from(signInTokens)),
  ];

  assert.doesNotMatch(JSON.stringify(rows), new RegExp(`"${code}"|${token}`));
});

test('DELETE /auth/token signs out only the calling device', async () => {
  const firstDevice = await createTestUser();
  const secondDevice = await signInUser(server, firstDevice.identifier);

  await firstDevice.delete('/auth/token');

  assertError(await firstDevice.get('/account'), 401, 'unauthorized');
  assert.equal((await secondDevice.get('/account')).statusCode, 200);
});

test('concurrent requests are each authenticated by their own token', async () => {
  const [firstUser, secondUser] = [await createTestUser(), await createTestUser()];
  const unknownCaller = new ApiClient(server.app, { authorization: 'Bearer unknown' });
  const callers = [secondUser, unknownCaller, firstUser, secondUser];

  const responses = await Promise.all(callers.map((caller) => caller.get('/account')));

  assert.deepEqual(
    responses.map((response) => response.json().id ?? response.statusCode),
    [secondUser.id, 401, firstUser.id, secondUser.id],
  );
});
