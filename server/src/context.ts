import type { IncomingMessage, Server, ServerResponse } from 'node:http';

import type { TimeSource } from '@harupum/domain/time';
import type { FastifyBaseLogger, FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { PgBoss } from 'pg-boss';
import type { Logger } from 'pino';

import type { Database } from './database/database.ts';
import type { FileStorage } from './files/FileStorage.ts';
import type { MailSender } from './senders/MailSender.ts';
import type { PushSender } from './senders/PushSender.ts';
import type { SmsSender } from './senders/SmsSender.ts';

/** What an entry point passes to `createServer`. */
export interface ServerDependencies {
  database: Database;
  mailSender: MailSender;
  /** Null disables phone sign-in. */
  smsSender: SmsSender | null;
  /** Null disables push messages. */
  pushSender: PushSender | null;
  fileStorage: FileStorage;
  timeSource: TimeSource;
  logger: Logger;
  /** The base of invite links, without a trailing slash. */
  publicUrl: string;
  /** The addresses of the reverse proxies whose X-Forwarded-For header is trusted. */
  trustedProxies?: string[];
}

/** What routes and jobs receive. */
export interface ServerContext extends ServerDependencies {
  jobQueue: PgBoss;
}

/** A Fastify instance that infers request and response types from zod schemas. */
export type App = FastifyInstance<
  Server,
  IncomingMessage,
  ServerResponse,
  FastifyBaseLogger,
  ZodTypeProvider
>;
