import assert from 'node:assert/strict';
import { test } from 'node:test';

import { formatInviteCode, inviteCodeSchema } from './invite.ts';

const ACCEPTED_INPUTS = {
  'lower case': 'abcd2345',
  'a hyphen': 'ABCD-2345',
  'an en dash': 'ABCD–2345',
  spaces: ' ab cd 23 45\n',
  'full-width characters': 'ＡＢＣＤ－２３４５',
  'an https link': 'https://harupum.test/join/ABCD2345',
  'a link with a query': 'https://harupum.test/join/abcd2345/?from=messenger',
  'an app link': 'harupum://join/ABCD2345',
  'directional marks': '\u2066ABCD2345\u2069',
  'one line of a shared message': '초대 코드: ABCD-2345',
  'a whole shared message': '초대 코드: ABCD-2345\nhttps://harupum.test/join/ABCD2345',
};

for (const [description, input] of Object.entries(ACCEPTED_INPUTS)) {
  test(`inviteCodeSchema accepts ${description}`, () => {
    assert.equal(inviteCodeSchema.parse(input), 'ABCD2345');
  });
}

const REJECTED_INPUTS = {
  'empty text': '',
  'seven characters': 'ABCD234',
  'a link with nine characters': 'https://harupum.test/join/ABCD23456',
  'the digit 0': 'ABCD2340',
  'the letter I': 'ABCI2345',
};

for (const [description, input] of Object.entries(REJECTED_INPUTS)) {
  test(`inviteCodeSchema rejects ${description}`, () => {
    assert.equal(inviteCodeSchema.safeParse(input).success, false);
  });
}

test('formatInviteCode splits a code into two groups', () => {
  assert.equal(formatInviteCode('ABCD2345'), 'ABCD-2345');
});
