import assert from 'node:assert/strict';
import { test } from 'node:test';

import { identifierSchema, signInCodeSchema } from './auth.ts';

for (const text of [
  '010-1234-5678',
  '01012345678',
  '010 1234 5678',
  '+82 10-1234-5678',
  '+82 010 1234 5678',
]) {
  test(`identifierSchema normalizes "${text}" to E.164`, () => {
    assert.equal(identifierSchema.parse(text), '+821012345678');
  });
}

test('identifierSchema trims and lower-cases an e-mail address', () => {
  assert.equal(identifierSchema.parse(' Kim@Example.COM '), 'kim@example.com');
});

for (const text of ['010-123', '010-1234-567', '02-123-4567', 'kim@', 'kim']) {
  test(`identifierSchema rejects "${text}"`, () => {
    assert.equal(identifierSchema.safeParse(text).error.issues[0].params.code, 'invalidIdentifier');
  });
}

for (const text of ['123456', '123 456', ' 123456 ']) {
  test(`signInCodeSchema normalizes "${text}"`, () => {
    assert.equal(signInCodeSchema.parse(text), '123456');
  });
}

test('signInCodeSchema rejects a code of 5 digits', () => {
  assert.equal(signInCodeSchema.safeParse('12345').success, false);
});
