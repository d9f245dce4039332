import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { DomainError } from '@harupum/domain/errors';
import { countBy } from 'es-toolkit';

import { context } from '../../../test/server/fixtures.ts';
import { limitFailedLookups } from './rateLimits.ts';

const findCode = async () => 'found';
const missCode = () => Promise.reject(new DomainError('invite_not_found', 'Unknown code'));
const failQuery = () => Promise.reject(new Error('Connection lost'));

async function countResults(callerId, lookupCount, lookUp) {
  const lookups = Array.from({ length: lookupCount }, () =>
    limitFailedLookups(context, callerId, lookUp).catch((error) => error.code),
  );
  return { ...countBy(await Promise.all(lookups), String) };
}

test('limitFailedLookups runs 30 of 40 concurrent failing look-ups', async () => {
  const results = await countResults(randomUUID(), 40, missCode);

  assert.deepEqual(results, { invite_not_found: 30, lookup_limit_reached: 10 });
});

for (const [description, earlierLookUp, expectedResult] of [
  ['failed look-ups', missCode, 'lookup_limit_reached'],
  ['successful look-ups', findCode, 'found'],
  ['server errors', failQuery, 'found'],
] as const) {
  test(`limitFailedLookups gives ${expectedResult} for a valid code after 30 ${description}`, async () => {
    const callerId = randomUUID();
    await countResults(callerId, 30, earlierLookUp);

    assert.deepEqual(await countResults(callerId, 1, findCode), { [expectedResult]: 1 });
  });
}

test('limitFailedLookups counts each caller separately', async () => {
  await countResults(randomUUID(), 30, missCode);

  assert.deepEqual(await countResults(randomUUID(), 1, findCode), { found: 1 });
});
