import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { after, test } from 'node:test';

import { fastify } from 'fastify';

import { createDatabaseIfMissing, dropDatabase } from '../../dev/api/databases.ts';
import { Outbox } from '../../dev/senders/Outbox.ts';
import { startSmtpServer } from '../../dev/senders/startSmtpServer.ts';
import { generateTestDatabaseUrl } from '../../test/server/startTestServer.ts';

const outbox = new Outbox();
const smtpServer = await startSmtpServer(outbox);
const environment = {
  DATABASE_URL: generateTestDatabaseUrl(),
  HOST: '127.0.0.1',
  PORT: '0',
  SMTP_URL: smtpServer.url,
  MAIL_FROM: 'no-reply@harupum.test',
  FILE_STORAGE_DIRECTORY: await mkdtemp(path.join(tmpdir(), 'harupum-main-')),
};

function spawnServer(variables = {}) {
  const child = spawn(process.execPath, [path.join(import.meta.dirname, 'main.ts')], {
    env: { ...environment, ...variables },
  });
  const logLines = createInterface(child.stdout);
  const errorOutput = text(child.stderr);
  const exitCode = once(child, 'exit').then(([code]) => code);

  function waitForLog(pattern) {
    return new Promise((resolve, reject) => {
      logLines.on('line', (line) => pattern.test(line) && resolve(line.match(pattern)[0]));
      errorOutput.then((output) => reject(new Error(`The server exited: ${output}`)), reject);
    });
  }
  return { child, errorOutput, exitCode, waitForLog };
}

async function startServer(variables) {
  const server = spawnServer(variables);
  return { ...server, url: await server.waitForLog(/http:\/\/127\.0\.0\.1:\d+/) };
}

function requestCode({ url }, identifier) {
  const headers = { 'content-type': 'application/json' };
  return fetch(`${url}/auth/request`, {
    method: 'POST',
    headers,
    body: JSON.stringify({ identifier }),
  });
}

await createDatabaseIfMissing(environment.DATABASE_URL);
const servers = await Promise.all([startServer(), startServer()]);

after(async () => {
  for (const { child, exitCode } of servers) {
    child.kill();
    await exitCode;
  }
  await smtpServer.close();
  await dropDatabase(environment.DATABASE_URL);
  await rm(environment.FILE_STORAGE_DIRECTORY, { recursive: true });
});

test('two processes that start at once on an empty database both become healthy', async () => {
  const responses = await Promise.all(servers.map(({ url }) => fetch(`${url}/health`)));

  assert.deepEqual(
    responses.map(({ status }) => status),
    [204, 204],
  );
});

test('a sign-in code is mailed through SMTP_URL', async () => {
  await requestCode(servers[0], 'worker@harupum.test');

  assert.match(outbox.findLastCode('worker@harupum.test'), /^\d{6}$/);
});

test('phone sign-in is neither offered nor accepted without SMS_WEBHOOK_URL', async () => {
  const methodsResponse = await fetch(`${servers[0].url}/auth/methods`);
  const codeResponse = await requestCode(servers[0], '010-1234-5678');

  assert.deepEqual(await methodsResponse.json(), { methods: ['email'] });
  assert.equal((await codeResponse.json()).code, 'phone_sign_in_unavailable');
});

test('SIGTERM lets a running request finish, and exits with 0', async (t) => {
  const gateway = fastify().post('/', () => {
    server.child.kill('SIGTERM');
    return server.waitForLog(/Shutting down/);
  });
  t.after(() => gateway.close());
  const server = await startServer({
    SMS_WEBHOOK_URL: await gateway.listen({ host: '127.0.0.1', port: 0 }),
  });
  t.after(() => server.child.kill());

  const response = await requestCode(server, '010-1234-5678');

  assert.deepEqual([response.status, await server.exitCode], [204, 0]);
});

test('a failed database connection exits with one line that names DATABASE_URL', async () => {
  const { errorOutput, exitCode } = spawnServer({ DATABASE_URL: generateTestDatabaseUrl() });

  assert.match(await errorOutput, /^Cannot connect to PostgreSQL .* DATABASE_URL .*\n$/);
  assert.equal(await exitCode, 1);
});
