import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { test } from 'node:test';

import { CLOSE_CODES } from '@harupum/domain/realtime';
import { eq, sql } from 'drizzle-orm';

import { requireSuccess } from '../../../dev/api/ApiClient.ts';
import { signInUser } from '../../../dev/api/signInUser.ts';
import {
  context,
  createTestTeam,
  createTestUser,
  database,
  NOW,
  server,
} from '../../../test/server/fixtures.ts';
import { TestSocket } from '../../../test/server/TestSocket.ts';
import { waitUntil } from '../../../test/waitUntil.ts';
import { signInTokens } from '../auth/table.ts';
import { runTransaction } from '../database/transaction.ts';
import { createApp } from '../http/createApp.ts';
import { memberships } from '../memberships/table.ts';
import { publishEvent, REALTIME_CHANNEL } from './publishEvent.ts';
import { registerRealtimeRoute } from './routes.ts';

function connectUser(user) {
  return TestSocket.authenticate(server.url, user.token);
}

async function publishTaskEvent(audience) {
  const event = { type: 'task.updated', projectId: randomUUID(), id: randomUUID() };
  await runTransaction(context, async (transaction) => publishEvent(transaction, audience, event));
  return event;
}

/** The pong follows every event that the server has already sent to `socket`. */
async function readEvents(socket) {
  socket.sendMessage({ type: 'ping' });
  await socket.waitForMessage('pong');
  return socket.messages.filter(({ type }) => type !== 'pong');
}

async function startRealtimeApp(t, timeouts = {}) {
  const app = await createApp(context);
  await registerRealtimeRoute(app, context, {
    authenticationTimeoutMs: 10_000,
    heartbeatIntervalMs: 30_000,
    ...timeouts,
  });
  t.after(() => app.close());
  return { app, url: await app.listen({ host: '127.0.0.1', port: 0 }) };
}

/** Starts the production server on this file's database, and returns its URL. */
async function startSecondProcess(t) {
  const child = spawn(process.execPath, [path.join(import.meta.dirname, '../main.ts')], {
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      DATABASE_URL: server.databaseUrl,
      FILE_STORAGE_DIRECTORY: server.fileStorageDirectory,
      HOST: '127.0.0.1',
      PORT: '0',
      SMTP_URL: 'smtp://unused.test',
      MAIL_FROM: 'no-reply@harupum.test',
    },
  });
  const exited = once(child, 'exit');
  t.after(() => child.kill() && exited);

  for await (const line of createInterface(child.stdout)) {
    const url = line.match(/http:\/\/127\.0\.0\.1:\d+/)?.[0];
    if (url) return url;
  }
  throw new Error('The second process exited before it listened');
}

function endListenConnection() {
  return database.execute(sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and application_name = ${REALTIME_CHANNEL}`);
}

for (const [role, expectedCount] of [
  ['member', 1],
  ['formerMember', 0],
  ['outsider', 0],
]) {
  test(`a project's event reaches ${expectedCount} sockets of the ${role}`, async () => {
    const team = await createTestTeam();
    const [leaderSocket, socket] = await Promise.all([team.leader, team[role]].map(connectUser));

    await publishTaskEvent({ projectId: team.project.id });

    await leaderSocket.waitForMessage('task.updated');
    assert.equal((await readEvents(socket)).length, expectedCount);
  });
}

test('a member who is removed while connected gets no further event', async () => {
  const { project, leader, member } = await createTestTeam();
  const [leaderSocket, memberSocket] = await Promise.all([leader, member].map(connectUser));
  await database.update(memberships).set({ leftAt: NOW }).where(eq(memberships.userId, member.id));

  await publishTaskEvent({ projectId: project.id });

  await leaderSocket.waitForMessage('task.updated');
  assert.deepEqual(await readEvents(memberSocket), []);
});

test("a user's event does not reach a teammate", async () => {
  const { leader, member } = await createTestTeam();
  const [leaderSocket, memberSocket] = await Promise.all([leader, member].map(connectUser));

  const event = await publishTaskEvent({ userId: member.id });

  assert.deepEqual(await memberSocket.waitForMessage('task.updated'), event);
  assert.deepEqual(await readEvents(leaderSocket), []);
});

test('each of many concurrent events is delivered', async () => {
  const user = await createTestUser();
  const socket = await connectUser(user);

  const events = await Promise.all(
    Array.from({ length: 50 }, () => publishTaskEvent({ userId: user.id })),
  );

  await waitUntil(() => socket.messages.length === events.length);
  assert.deepEqual(new Set(socket.messages), new Set(events));
});

test("signing out closes that device's socket and no other", async () => {
  const user = await createTestUser();
  const otherDevice = await signInUser(server, user.identifier);
  const [socket, otherSocket] = await Promise.all([user, otherDevice].map(connectUser));

  await user.delete('/auth/token');

  assert.equal(await socket.waitForClose(), CLOSE_CODES.policyViolation);
  assert.deepEqual(await readEvents(otherSocket), []);
});

test('deleting the account closes the sockets of its other devices', async () => {
  const user = await createTestUser();
  const socket = await connectUser(await signInUser(server, user.identifier));

  await requireSuccess(user.delete('/account'));

  assert.equal(await socket.waitForClose(), CLOSE_CODES.policyViolation);
});

for (const [description, text, expectedCode] of [
  ['an unknown token', '{"type":"authenticate","token":"unknown"}', CLOSE_CODES.policyViolation],
  ['a ping', '{"type":"ping"}', CLOSE_CODES.policyViolation],
  ['malformed JSON', '{', CLOSE_CODES.policyViolation],
  ['over 1 KB', 'a'.repeat(1025), 1009],
]) {
  test(`a first message with ${description} closes the socket with ${expectedCode}`, async () => {
    const socket = await TestSocket.open(server.url);

    socket.webSocket.send(text);

    assert.equal(await socket.waitForClose(), expectedCode);
  });
}

test('a socket that does not authenticate in time is closed', async (t) => {
  const { url } = await startRealtimeApp(t, { authenticationTimeoutMs: 10 });

  const socket = await TestSocket.open(url);

  assert.equal(await socket.waitForClose(), CLOSE_CODES.policyViolation);
});

test('the heartbeat ends only a socket that does not answer', async (t) => {
  const { url } = await startRealtimeApp(t, { heartbeatIntervalMs: 300 });
  const { webSocket } = await TestSocket.open(url);

  const silentSocket = await TestSocket.open(url, { autoPong: false });

  await silentSocket.waitForClose();
  assert.equal(webSocket.readyState, webSocket.OPEN);
});

test('shutdown closes sockets with goingAway', async (t) => {
  const { app, url } = await startRealtimeApp(t);
  const socket = await TestSocket.open(url);

  await app.close();

  assert.equal(await socket.waitForClose(), CLOSE_CODES.goingAway);
});

test('after a lost LISTEN connection, a socket is told to refetch and gets events again', async () => {
  const user = await createTestUser();
  const socket = await connectUser(user);

  await endListenConnection();

  await socket.waitForMessage('refetch');
  const event = await publishTaskEvent({ userId: user.id });
  assert.deepEqual(await socket.waitForMessage('task.updated'), event);
});

test('a sign-out that the LISTEN connection missed closes the socket after the reconnect', async () => {
  const user = await createTestUser();
  const socket = await connectUser(user);
  await database.delete(signInTokens).where(eq(signInTokens.userId, user.id));

  await endListenConnection();

  assert.equal(await socket.waitForClose(), CLOSE_CODES.policyViolation);
});

test('an event written on one process reaches a socket on another', async (t) => {
  const { project, leader, member } = await createTestTeam();
  const socket = await TestSocket.authenticate(await startSecondProcess(t), member.token);

  await leader.put(`/projects/${project.id}`, { name: '3공구' });

  assert.deepEqual(await socket.waitForMessage('project.updated'), {
    type: 'project.updated',
    projectId: project.id,
    id: project.id,
  });
});
