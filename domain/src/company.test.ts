import assert from 'node:assert/strict';
import { test } from 'node:test';

import { maskEmailAddress, maskPhoneNumber, registrationNumberSchema } from './company.ts';

for (const text of ['123-45-67891', '1234567891', ' 123 45 67891 ', '１２３－４５－６７８９１']) {
  test(`registrationNumberSchema parses "${text}" to ten digits`, () => {
    assert.equal(registrationNumberSchema.parse(text), '1234567891');
  });
}

for (const [text, expectedMessage] of [
  ['123-45-67890', 'has an incorrect check digit'],
  ['000-00-00000', 'must not be all zeros'],
  ['123-45-6789', 'must have 10 digits'],
  ['123-45-6789l', 'must have 10 digits'],
]) {
  test(`registrationNumberSchema rejects ${text}: ${expectedMessage}`, () => {
    const { error } = registrationNumberSchema.safeParse(text);

    assert.deepEqual(
      error.issues.map(({ message }) => message),
      [expectedMessage],
    );
  });
}

test('maskPhoneNumber hides the middle digits of a Korean number', () => {
  assert.equal(maskPhoneNumber('+821012345678'), '010-****-5678');
});

test('maskPhoneNumber keeps only the last four digits of a foreign number', () => {
  assert.equal(maskPhoneNumber('+84912345678'), '***-****-5678');
});

test('maskEmailAddress keeps the first character and the domain', () => {
  assert.equal(maskEmailAddress('kim.seongho@example.com'), 'k***@example.com');
});

test('maskEmailAddress hides a local part of one character', () => {
  assert.equal(maskEmailAddress('k@example.com'), '***@example.com');
});
