import assert from 'node:assert/strict';
import { test } from 'node:test';

import { parseProductionConfiguration } from './configuration.ts';

function parseWith(variables) {
  return parseProductionConfiguration({
    DATABASE_URL: 'postgres://harupum:password@localhost/harupum',
    SMTP_URL: 'smtp://localhost:25',
    MAIL_FROM: 'no-reply@harupum.test',
    ...variables,
  });
}

test('missing variables are all named in one line', () => {
  assert.throws(() => parseProductionConfiguration({}), {
    message: /^.*DATABASE_URL.*SMTP_URL.*MAIL_FROM.*$/,
  });
});

test('an empty variable counts as unset', () => {
  assert.equal(parseWith({ SMS_WEBHOOK_URL: '' }).smsWebhookUrl, undefined);
});

test('DATABASE_URL accepts a Unix socket', () => {
  const databaseUrl = 'postgres:///harupum?host=/var/run/postgresql';

  assert.equal(parseWith({ DATABASE_URL: databaseUrl }).databaseUrl, databaseUrl);
});

test('PUBLIC_URL loses its trailing slash', () => {
  assert.equal(
    parseWith({ PUBLIC_URL: 'https://harupum.test/' }).publicUrl,
    'https://harupum.test',
  );
});

test('TRUST_PROXY accepts a list of addresses and ranges', () => {
  assert.deepEqual(parseWith({ TRUST_PROXY: '::1, 10.0.0.0/8' }).trustedProxies, [
    '::1',
    '10.0.0.0/8',
  ]);
});

for (const [name, value] of [
  ['DATABASE_URL', 'mysql://localhost/harupum'],
  ['PORT', '70000'],
  ['TRUST_PROXY', 'true'],
  ['PUBLIC_URL', 'harupum.test'],
  ['SMS_WEBHOOK_URL', 'https://user:password@gateway.test/sms'],
]) {
  test(`${name}=${value} is rejected with the variable's name`, () => {
    assert.throws(() => parseWith({ [name]: value }), new RegExp(`${name} must`));
  });
}
