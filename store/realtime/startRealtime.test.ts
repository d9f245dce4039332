import { setTimeout as sleep } from 'node:timers/promises';

import { registerCleanUp } from '@/test/cleanUp';
import { createTestPhone } from '@/test/createTestPhone';
import { emitAppStateChange } from '@/test/emitAppStateChange';
import { startFakeApi } from '@/test/fakeApi/FakeApi';
import { waitUntil } from '@/test/waitUntil';

import { startRealtime } from './startRealtime';

const EVENT = { type: 'task.updated', projectId: 'project', id: 'task' };

/** Resolves after the sync of the first connection; `countSyncs` counts the later ones. */
async function connectPhone() {
  const api = await startFakeApi();
  const phone = await createTestPhone({ backend: api });
  const countSyncs = () => phone.network.findRequests('GET', '/sync').length;
  phone.network.requests.length = 0;
  registerCleanUp(phone.dispatch(startRealtime(phone.getState().session.token)));
  await waitUntil(() => countSyncs() === 1);
  phone.network.requests.length = 0;
  return { api, phone, countSyncs };
}

test('a burst of events causes fewer syncs than events', async () => {
  const { api, countSyncs } = await connectPhone();

  for (let eventCount = 0; eventCount < 20; eventCount += 1) {
    api.realtime.emitEvent(EVENT);
    await sleep(25);
  }

  await waitUntil(() => countSyncs() > 0);
  expect(countSyncs()).toBeLessThanOrEqual(3);
});

test('the socket closes in the background, and reconnects with a sync in the foreground', async () => {
  const { api, countSyncs } = await connectPhone();
  emitAppStateChange('background');
  await waitUntil(() => api.realtime.connectionCount === 0);

  emitAppStateChange('active');

  await waitUntil(() => countSyncs() === 1);
  expect(api.realtime.connectionCount).toBe(1);
});

test('the socket reconnects with a sync when the network returns', async () => {
  const { api, phone, countSyncs } = await connectPhone();
  phone.setOnline(false);
  await waitUntil(() => api.realtime.connectionCount === 0);

  phone.setOnline(true);

  await waitUntil(() => countSyncs() === 1);
  expect(api.realtime.connectionCount).toBe(1);
});
