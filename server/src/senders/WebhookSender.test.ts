import assert from 'node:assert/strict';
import { test } from 'node:test';

import { fastify } from 'fastify';

import { WebhookSender } from './WebhookSender.ts';

const MESSAGE = { to: '+821012345678', text: '[하루품] 인증번호 123456' };

async function startGateway(t, statusCode) {
  const bodies = [];
  const gateway = fastify()
    .get('/', () => 'OK')
    .post('/', (request, reply) => {
      bodies.push(request.body);
      return reply.code(statusCode).header('location', '/').send();
    });
  t.after(() => gateway.close());
  return {
    bodies,
    sender: new WebhookSender(await gateway.listen({ host: '127.0.0.1', port: 0 })),
  };
}

test('send posts the message as JSON', async (t) => {
  const { sender, bodies } = await startGateway(t, 202);

  await sender.send(MESSAGE);

  assert.deepEqual(bodies, [MESSAGE]);
});

for (const statusCode of [302, 500]) {
  test(`send rejects when the gateway responds with ${statusCode}`, async (t) => {
    const { sender } = await startGateway(t, statusCode);

    await assert.rejects(sender.send(MESSAGE));
  });
}
