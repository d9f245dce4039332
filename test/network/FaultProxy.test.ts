import { once } from 'node:events';

import { registerCleanUp } from '@/test/cleanUp';
import { startFakeApi } from '@/test/fakeApi/FakeApi';
import { createApiUser, createHttpClient } from '@/test/testBackend';
import { waitUntil } from '@/test/waitUntil';

import { FaultProxy } from './FaultProxy';

async function startProxy() {
  const api = await startFakeApi();
  const proxy = await FaultProxy.start(api.url);
  registerCleanUp(() => proxy.close());
  const { token } = await createApiUser(api);
  return { api, proxy, token, client: createHttpClient(proxy, token) };
}

test('an offline request never reaches the backend', async () => {
  const { api, proxy, client } = await startProxy();
  proxy.setOnline(false);

  await expect(client.patch('/account', { name: 'Lee' })).rejects.toThrow();

  expect(api.account.user.name).not.toBe('Lee');
});

test('dropResponses fails the request after the backend has applied it', async () => {
  const { api, proxy, client } = await startProxy();
  proxy.dropResponses('PATCH', '/account');

  await expect(client.patch('/account', { name: 'Lee' })).rejects.toThrow();

  expect(api.account.user.name).toBe('Lee');
});

test('holdRequests forwards a request only after its release', async () => {
  const { api, proxy, client } = await startProxy();
  const releaseRequests = proxy.holdRequests('PATCH', '/account');
  const pendingResponse = client.patch('/account', { name: 'Lee' });
  await waitUntil(() => proxy.findRequests('PATCH', '/account').length === 1);
  expect(api.account.user.name).not.toBe('Lee');

  releaseRequests();

  expect((await pendingResponse).body.name).toBe('Lee');
});

test('a removed fault no longer applies', async () => {
  const { proxy, client } = await startProxy();
  const removeFault = proxy.serveCaptivePortal();
  expect((await client.get('/health')).status).toBe(200);

  removeFault();

  expect((await client.get('/health')).status).toBe(204);
});

test('going offline closes a tunneled WebSocket', async () => {
  const { api, proxy, token } = await startProxy();
  const socket = new WebSocket(`${proxy.url}/realtime`);
  await once(socket, 'open');
  socket.send(JSON.stringify({ type: 'authenticate', token }));
  await waitUntil(() => api.realtime.connectionCount === 1);

  proxy.setOnline(false);

  await waitUntil(() => socket.readyState === WebSocket.CLOSED);
  await waitUntil(() => api.realtime.connectionCount === 0);
});
