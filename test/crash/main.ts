// Crashes the production server and PostgreSQL under load. docs/reliability.md has the command.
import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';

import { AUTO_CLOSE_AFTER_MS } from '@harupum/domain/attendance';
import { addMilliseconds, MS_PER_MINUTE } from '@harupum/domain/time';
import { autoCloseJob } from '@harupum/server/attendances/autoCloseJob';
import { createDatabase } from '@harupum/server/database/database';
import { createLogger } from '@harupum/server/logger';
import { deliverPushJob } from '@harupum/server/push/deliverPushJob';
import { countBy, difference, range, retry, uniq } from 'es-toolkit';

import { createTemporaryDirectory } from '../../benchmarks/createTemporaryDirectory.ts';
import { TemporaryDatabases } from '../../benchmarks/server/TemporaryDatabases.ts';
import { Outbox } from '../../dev/senders/Outbox.ts';
import { startSmtpServer } from '../../dev/senders/startSmtpServer.ts';
import { createTeam, signUpUser } from '../server/httpFixtures.ts';
import { isPushQueueDrained, startPushGateway } from '../server/pushGateway.ts';
import { startServer } from '../server/spawnServer.ts';
import { waitUntil } from '../waitUntil.ts';
import { listLostWrites } from './listLostWrites.ts';
import { LoadClient } from './LoadClient.ts';

const CLIENT_COUNT = 32;
const ROUND_COUNT = 3;
const LOAD_DURATION_MS = 3000;
// A socket's `ready` and `refetch` messages are counted too, so a few would prove no delivery.
const MIN_EVENT_COUNT = 10;
const RECOVERY_TIMEOUT_MS = 2 * MS_PER_MINUTE;
const JOB_TIMEOUT_MS = 5 * MS_PER_MINUTE;

const [restartCommand, ...restartArguments] = process.argv.slice(2);
if (!restartCommand) {
  console.error(
    'Usage: npm run test:crash -- COMMAND, where COMMAND restarts the PostgreSQL server at DATABASE_URL',
  );
  process.exit(2);
}

const databases = new TemporaryDatabases();
const databaseUrl = await databases.createDatabase();
const pool = createDatabase(databaseUrl, createLogger('silent')).$client;
const directory = await createTemporaryDirectory();
const outbox = new Outbox();
const smtpServer = await startSmtpServer(outbox);
const pushGateway = await startPushGateway();
const environment = {
  DATABASE_URL: databaseUrl,
  SMTP_URL: smtpServer.url,
  PUSH_WEBHOOK_URL: pushGateway.url,
  FILE_STORAGE_DIRECTORY: directory.path,
};

let server = await startServer(environment);
const member = await signUpUser(server.url, outbox);
const teams = await Array.fromAsync(range(CLIENT_COUNT), async () =>
  createTeam(await signUpUser(server.url, outbox), member),
);
const clients = teams.map((team) => new LoadClient(team));

function stopLoad() {
  return Promise.all(clients.map((client) => client.stop()));
}

after(async () => {
  await stopLoad();
  await server.stop();
  await Promise.all([pool.end(), smtpServer.close(), pushGateway.close(), directory.remove()]);
  await databases[Symbol.asyncDispose]();
});

/** Restarts the server as a service manager would: it exits when PostgreSQL is not up yet. */
async function killServer() {
  await server.stop('SIGKILL');
  const variables = { ...environment, PORT: new URL(server.url).port };
  server = await retry(() => startServer(variables), { retries: 30, delay: 1000 });
}

async function getDatabaseStartTime() {
  return (await pool.query('select pg_postmaster_start_time() as time')).rows[0].time;
}

async function restartDatabase() {
  const startTime = await getDatabaseStartTime();
  await promisify(execFile)(restartCommand, restartArguments);
  const newStartTime = await retry(getDatabaseStartTime, { retries: 300, delay: 100 });
  assert.ok(newStartTime > startTime, 'COMMAND did not restart the server at DATABASE_URL');
}

const FAULTS = {
  'SIGKILL of the server': killServer,
  'a restart of PostgreSQL': restartDatabase,
  'both at once': () => Promise.all([restartDatabase(), killServer()]),
};

for (const round of range(1, ROUND_COUNT + 1)) {
  for (const [description, injectFault] of Object.entries(FAULTS)) {
    test(`writes and events resume after ${description} (round ${round})`, async (t) => {
      await sleep(LOAD_DURATION_MS);
      const startMs = performance.now();

      await injectFault();

      for (const client of clients) client.eventCount = 0;
      await waitUntil(
        () => clients.every(({ eventCount }) => eventCount >= MIN_EVENT_COUNT),
        RECOVERY_TIMEOUT_MS,
      );
      t.diagnostic(
        `Every client recovered within ${((performance.now() - startMs) / 1000).toFixed(1)} s`,
      );
    });
  }
}

test('every write that got a 2xx is present', async (t) => {
  await stopLoad();

  const lostWrites = await Promise.all(clients.map(listLostWrites));

  assert.deepEqual(lostWrites.flat(), []);
  t.diagnostic(`${clients.flatMap(({ acknowledgedWrites }) => acknowledgedWrites).length} writes`);
});

test('a failed request got 503 or no response', (t) => {
  const errors = clients.flatMap((client) => client.errors);

  const unexpectedErrors = errors.filter(({ status }) => status !== undefined && status !== 503);

  assert.deepEqual(
    unexpectedErrors.map(({ message }) => message),
    [],
  );
  t.diagnostic(JSON.stringify(countBy(errors, ({ status, message }) => status ?? message)));
});

test('the scheduled auto-close job still runs', async () => {
  const id = randomUUID();
  const clockInAt = addMilliseconds(new Date(), 5000 - AUTO_CLOSE_AFTER_MS);
  const attendance = await member.sendRequest('PUT', `/attendances/${id}`, {
    projectId: teams[0].projectId,
    clockInAt,
  });
  assert.equal(attendance.clockOutAt, null);

  await waitUntil(
    async () => (await member.sendRequest('GET', '/attendances')).items[0].autoClosed,
    JOB_TIMEOUT_MS,
  );
});

test('every queued push message is delivered, also those of an interrupted job', async (t) => {
  await waitUntil(() => isPushQueueDrained(pool), JOB_TIMEOUT_MS);

  const { rows } = await pool.query(`select data from pgboss.job where name = $1`, [
    deliverPushJob.name,
  ]);
  const queuedTaskIds = rows.map(({ data }) => data.notification.taskId);
  const { bodies } = pushGateway;
  assert.deepEqual(difference(queuedTaskIds, bodies), []);

  const taskIds = clients.flatMap((client) => client.taskIds);
  t.diagnostic(
    `${difference(taskIds, queuedTaskIds).length} of ${taskIds.length} tasks queued no message`,
  );
  t.diagnostic(`${bodies.length - uniq(bodies).length} messages were repeated`);
});

test('a second process does not repeat a scheduled job', async (t) => {
  const secondServer = await startServer(environment);
  t.after(() => secondServer.stop());
  const startTime = new Date();

  await sleep(1.5 * MS_PER_MINUTE);

  const { rows } = await pool.query(
    `select distinct count(*)::int from pgboss.job where name = $1 and created_on > $2 group by date_trunc('minute', created_on)`,
    [autoCloseJob.name, startTime],
  );
  assert.deepEqual(rows, [{ count: 1 }]);
});
