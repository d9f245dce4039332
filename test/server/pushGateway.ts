import { setTimeout as sleep } from 'node:timers/promises';

import { deliverPushJob } from '@harupum/server/push/deliverPushJob';
import { fastify } from 'fastify';

// Keeps a job running long enough for a crash or a second process to overlap it.
const RESPONSE_DELAY_MS = 200;

/** Starts a PUSH_WEBHOOK_URL target that records the `body` of each message. */
export async function startPushGateway() {
  const bodies = [];
  const app = fastify().post('/', async (request, reply) => {
    bodies.push(request.body.body);
    await sleep(RESPONSE_DELAY_MS);
    return reply.code(204).send();
  });
  return {
    bodies,
    url: await app.listen({ host: '127.0.0.1', port: 0 }),
    close: () => app.close(),
  };
}

export async function isPushQueueDrained(pool) {
  const { rowCount } = await pool.query(
    `select from pgboss.job where name = $1 and state <> 'completed' limit 1`,
    [deliverPushJob.name],
  );
  return rowCount === 0;
}
