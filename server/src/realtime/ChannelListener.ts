import { clearInterval, setInterval } from 'node:timers';

import { parseMessage } from '@harupum/domain/realtime';
import { Client } from 'pg';
import type { Logger } from 'pino';

import { type ChannelMessage, channelMessageSchema, REALTIME_CHANNEL } from './publishEvent.ts';

const CHECK_INTERVAL_MS = 1000;
const DATABASE_TIMEOUT_MS = 5000;

interface ChannelListenerOptions {
  connectionString: string | undefined;
  logger: Logger;
  onMessage: (message: ChannelMessage) => Promise<void>;
  /** Messages published while the connection was down are lost. A rejection is retried. */
  onReconnect: () => Promise<void>;
}

/** Holds the LISTEN connection of this process, and replaces it when it fails. */
export class ChannelListener {
  readonly #options: ChannelListenerOptions;
  #client: Client | null = null;
  #checkInterval: NodeJS.Timeout | undefined;
  #runningCheck: Promise<void> | null = null;

  constructor(options: ChannelListenerOptions) {
    this.#options = options;
  }

  async start(): Promise<void> {
    await this.#connect();
    this.#checkInterval = setInterval(() => {
      this.#runningCheck ??= this.#checkConnection().finally(() => (this.#runningCheck = null));
    }, CHECK_INTERVAL_MS);
  }

  async stop(): Promise<void> {
    clearInterval(this.#checkInterval);
    await this.#runningCheck;
    await this.#disconnect();
  }

  /** A query also detects a connection that a failover or a firewall dropped without closing it. */
  async #checkConnection(): Promise<void> {
    try {
      if (this.#client) {
        await this.#client.query('select 1');
      } else {
        await this.#connect();
        await this.#options.onReconnect();
        this.#options.logger.info('Realtime listener reconnected');
      }
    } catch (error) {
      this.#options.logger.warn({ err: error }, 'Realtime listener is disconnected');
      await this.#disconnect();
    }
  }

  async #connect(): Promise<void> {
    const { connectionString, logger } = this.#options;
    this.#client = new Client({
      connectionString,
      application_name: REALTIME_CHANNEL,
      connectionTimeoutMillis: DATABASE_TIMEOUT_MS,
      query_timeout: DATABASE_TIMEOUT_MS,
    });
    this.#client.on('error', (error) => logger.warn({ err: error }, 'Database connection lost'));
    this.#client.on('notification', ({ payload = '' }) => this.#handlePayload(payload));
    await this.#client.connect();
    await this.#client.query(`listen ${REALTIME_CHANNEL}`);
  }

  async #disconnect(): Promise<void> {
    await this.#client?.end();
    this.#client = null;
  }

  #handlePayload(payload: string): void {
    const { logger, onMessage } = this.#options;
    const message = parseMessage(channelMessageSchema, payload);
    // During a rolling upgrade, a newer process can publish a type that this one does not know.
    if (!message) return logger.warn('Realtime message does not match the schema');
    onMessage(message).catch((error: unknown) =>
      logger.error({ err: error }, 'Realtime delivery failed'),
    );
  }
}
