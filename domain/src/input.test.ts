import assert from 'node:assert/strict';
import { test } from 'node:test';

import { coordinatesTextSchema, moneyTextSchema } from './input.ts';

for (const text of [
  '180000',
  '180,000',
  '180,000원',
  '₩180,000',
  ' 180,000 원 ',
  '￦１８０，０００',
]) {
  test(`moneyTextSchema parses "${text}" as 180000`, () => {
    assert.equal(moneyTextSchema.parse(text), 180_000);
  });
}

for (const text of ['18만', '1.5', '180.000', '1,5', '-1000']) {
  test(`moneyTextSchema rejects "${text}" with invalidMoney`, () => {
    assert.equal(moneyTextSchema.safeParse(text).error.issues[0].params.code, 'invalidMoney');
  });
}

test('moneyTextSchema reports the limit for an amount over 10,000,000', () => {
  assert.equal(moneyTextSchema.safeParse('10,000,001').error.issues[0].maximum, 10_000_000);
});

for (const [latitude, longitude] of [
  ['37.5006', '127.0364'],
  ['37.5006, 127.0364', ''],
  ['', '37.5006, 127.0364'],
  ['(37.5006,127.0364)', '129.1'],
]) {
  test(`coordinatesTextSchema parses the fields "${latitude}" and "${longitude}"`, () => {
    assert.deepEqual(coordinatesTextSchema.parse({ latitude, longitude }), {
      latitude: 37.5006,
      longitude: 127.0364,
    });
  });
}

test('coordinatesTextSchema returns null for two empty fields', () => {
  assert.equal(coordinatesTextSchema.parse({ latitude: '', longitude: ' ' }), null);
});

for (const [latitude, longitude, expectedCode] of [
  ['127.0364', '37.5006', 'swappedCoordinates'],
  ['127.0364, 37.5006', '', 'swappedCoordinates'],
  ['37.5006', '', 'incompleteCoordinates'],
  ['37,5', '127,0', 'invalidCoordinate'],
  ['37.5', '190', 'invalidCoordinate'],
]) {
  test(`coordinatesTextSchema rejects "${latitude}" and "${longitude}" with ${expectedCode}`, () => {
    const { error } = coordinatesTextSchema.safeParse({ latitude, longitude });

    assert.equal(error.issues[0].params.code, expectedCode);
  });
}
