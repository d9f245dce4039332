import assert from 'node:assert/strict';
import { test } from 'node:test';

import { DEFAULT_NOTIFICATION_SETTINGS } from '@harupum/domain/account';

import { assertFieldError } from '../../../test/server/assertions.ts';
import { createTestUser } from '../../../test/server/fixtures.ts';

test('PATCH /account changes only the given fields', async () => {
  const client = await createTestUser();

  await client.patch('/account', { name: ' 박정식 ', language: 'en' });

  assert.deepEqual((await client.get('/account')).json(), {
    ...client.user,
    name: '박정식',
    language: 'en',
  });
});

test('PATCH /account ignores the sign-in identifiers', async () => {
  const client = await createTestUser();

  await client.patch('/account', { email: 'other@harupum.test', phone: '+821012345678' });

  assert.deepEqual((await client.get('/account')).json(), client.user);
});

test('PATCH /account keeps both of two concurrent switch changes', async () => {
  const client = await createTestUser();

  await Promise.all([
    client.patch('/account', { notificationSettings: { tasks: false } }),
    client.patch('/account', { notificationSettings: { documents: false } }),
  ]);

  const { notificationSettings } = (await client.get('/account')).json();
  assert.deepEqual(notificationSettings, {
    ...DEFAULT_NOTIFICATION_SETTINGS,
    tasks: false,
    documents: false,
  });
});

for (const [description, fieldName, value] of [
  ['a blank name', 'name', '  '],
  ['a NUL character', 'name', '김\0'],
  ['a trade of 61 characters', 'trade', '가'.repeat(61)],
  ['an unsupported language', 'language', 'vi'],
]) {
  test(`PATCH /account returns 422 for ${description}`, async () => {
    const client = await createTestUser();

    assertFieldError(await client.patch('/account', { [fieldName]: value }), fieldName);
  });
}
