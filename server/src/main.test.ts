import assert from 'node:assert/strict';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';

import { range } from 'es-toolkit';
import { fastify } from 'fastify';
import { Pool } from 'pg';

import { createDatabaseIfMissing, dropDatabase } from '../../dev/api/databases.ts';
import { Outbox } from '../../dev/senders/Outbox.ts';
import { startSmtpServer } from '../../dev/senders/startSmtpServer.ts';
import {
  addFeedPhoto,
  assignTask,
  createTeam,
  signUpUser,
} from '../../test/server/httpFixtures.ts';
import { isPushQueueDrained, startPushGateway } from '../../test/server/pushGateway.ts';
import { spawnServer, startServer } from '../../test/server/spawnServer.ts';
import { generateTestDatabaseUrl } from '../../test/server/startTestServer.ts';
import { TestSocket } from '../../test/server/TestSocket.ts';
import { waitUntil } from '../../test/waitUntil.ts';
import migrationJournal from '../migrations/meta/_journal.json' with { type: 'json' };
import { deliverPushJob } from './push/deliverPushJob.ts';

const outbox = new Outbox();
const smtpServer = await startSmtpServer(outbox);
const pushGateway = await startPushGateway();
const environment = {
  DATABASE_URL: generateTestDatabaseUrl(),
  SMTP_URL: smtpServer.url,
  PUSH_WEBHOOK_URL: pushGateway.url,
  FILE_STORAGE_DIRECTORY: await mkdtemp(path.join(tmpdir(), 'harupum-main-')),
};
const pool = new Pool({ connectionString: environment.DATABASE_URL });

function requestCode({ url }, identifier) {
  const headers = { 'content-type': 'application/json' };
  return fetch(`${url}/auth/request`, {
    method: 'POST',
    headers,
    body: JSON.stringify({ identifier }),
  });
}

await createDatabaseIfMissing(environment.DATABASE_URL);
const servers = await Promise.all([startServer(environment), startServer(environment)]);
// The leader calls the first process, and the member the second.
const team = await createTeam(
  await signUpUser(servers[0].url, outbox),
  await signUpUser(servers[1].url, outbox),
);

after(async () => {
  await Promise.all(servers.map((server) => server.stop()));
  await pool.end();
  await pushGateway.close();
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

test('two processes apply each migration once', async () => {
  const { rowCount } = await pool.query('select from drizzle.__drizzle_migrations');

  assert.equal(rowCount, migrationJournal.entries.length);
});

test('two processes run each queued job once', async () => {
  const tasks = await Promise.all(
    range(2 * deliverPushJob.concurrency).map(() => assignTask(team)),
  );

  await waitUntil(() => isPushQueueDrained(pool));

  assert.deepEqual(pushGateway.bodies.toSorted(), tasks.map(({ id }) => id).sort());
});

test('a process serves the file that the other has stored', async () => {
  const { fileUrl } = await addFeedPhoto(team);

  const file = await team.member.sendRequest('GET', fileUrl);

  assert.deepEqual(file, await team.leader.sendRequest('GET', fileUrl));
});

test('a socket receives the event of a write to the other process', async () => {
  const socket = await TestSocket.authenticate(servers[1].url, team.member.token);

  const { id } = await assignTask(team);

  assert.partialDeepStrictEqual(await socket.waitForMessage('task.updated'), { id });
});

test('a sign-in code is mailed through SMTP_URL', async () => {
  await requestCode(servers[0], 'worker@harupum.test');

  assert.match(outbox.findLastCode('worker@harupum.test'), /^\d{6}$/);
});

test('phone sign-in is not offered without SMS_WEBHOOK_URL', async () => {
  const response = await fetch(`${servers[0].url}/auth/methods`);

  assert.deepEqual(await response.json(), { methods: ['email'] });
});

test('a phone number is rejected without SMS_WEBHOOK_URL', async () => {
  const response = await requestCode(servers[0], '010-1234-5678');

  assert.equal((await response.json()).code, 'phone_sign_in_unavailable');
});

test('SIGTERM lets a running request finish, and exits with 0', async (t) => {
  const gateway = fastify().post('/', () => {
    server.child.kill('SIGTERM');
    return server.waitForLog(/Shutting down/);
  });
  t.after(() => gateway.close());
  const server = await startServer({
    ...environment,
    SMS_WEBHOOK_URL: await gateway.listen({ host: '127.0.0.1', port: 0 }),
  });
  t.after(() => server.child.kill());

  const response = await requestCode(server, '010-1234-5678');

  assert.deepEqual([response.status, await server.exitCode], [204, 0]);
});

test('a failed database connection exits with one line that names DATABASE_URL', async () => {
  const { errorOutput, exitCode } = spawnServer({
    ...environment,
    DATABASE_URL: generateTestDatabaseUrl(),
  });

  assert.match(await errorOutput, /^Cannot connect to PostgreSQL .* DATABASE_URL .*\n$/);
  assert.equal(await exitCode, 1);
});
