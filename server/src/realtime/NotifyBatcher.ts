import { setImmediate } from 'node:timers/promises';

import type { Pool } from 'pg';

/** Sends the payloads of one event loop iteration in one query, so concurrent writes share it. */
export class NotifyBatcher {
  readonly #pool: Pool;
  readonly #channel: string;
  readonly #payloads: string[] = [];
  #nextBatch: Promise<void> | null = null;

  constructor(pool: Pool, channel: string) {
    this.#pool = pool;
    this.#channel = channel;
  }

  sendPayload(payload: string): Promise<void> {
    this.#payloads.push(payload);
    this.#nextBatch ??= this.#sendBatch();
    return this.#nextBatch;
  }

  async #sendBatch(): Promise<void> {
    await setImmediate();
    this.#nextBatch = null;
    await this.#pool.query({
      name: 'notify',
      text: 'select pg_notify($1, payload) from unnest($2::text[]) as payload',
      values: [this.#channel, this.#payloads.splice(0)],
    });
  }
}
