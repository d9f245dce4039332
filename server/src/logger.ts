import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { DatabaseError } from 'pg';
import { type DestinationStream, type LevelWithSilent, type Logger, pino } from 'pino';

/** Drizzle and PostgreSQL quote parameter values in their messages, so those are left out. */
function serializeError(error: unknown): Record<string, unknown> {
  if (!(error instanceof Error)) return { type: typeof error };

  const common = {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    stack: error.stack?.replace(error.message, ''),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
  if (error instanceof DrizzleQueryError) return { ...common, query: error.query };
  if (error instanceof DatabaseError) {
    const { table, column, constraint, routine } = error;
    return { ...common, table, column, constraint, routine };
  }
  return { ...common, message: error.message };
}

/** Logs the route pattern, because a URL can contain an invite code. */
function serializeRequest(request: FastifyRequest): Record<string, unknown> {
  return { method: request.method, route: request.routeOptions?.url };
}

/** Creates a logger that writes JSON lines to `destination`, by default standard output. */
export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError, req: serializeRequest } }, destination);
}
