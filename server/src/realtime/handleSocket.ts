import { clientMessageSchema, CLOSE_CODES, parseMessage } from '@harupum/domain/realtime';
import type { WebSocket } from 'ws';

import { findToken } from '../auth/queries.ts';
import type { ServerContext } from '../context.ts';
import { rejectSocket, sendMessage } from './socket.ts';
import type { SocketRegistry } from './SocketRegistry.ts';

export interface SocketTimeouts {
  authenticationTimeoutMs: number;
  heartbeatIntervalMs: number;
}

/** Ends a socket that leaves a ping frame unanswered, as when the phone has lost its signal. */
function startHeartbeat(socket: WebSocket, intervalMs: number): void {
  let isAwaitingPong = false;
  const interval = setInterval(() => {
    if (isAwaitingPong) return socket.terminate();
    isAwaitingPong = true;
    socket.ping();
  }, intervalMs);
  socket.on('pong', () => (isAwaitingPong = false));
  socket.once('close', () => clearInterval(interval));
}

/** Expects one `authenticate` message, and after it only `ping` messages. */
export function handleSocket(
  { database, logger }: ServerContext,
  registry: SocketRegistry,
  socket: WebSocket,
  { authenticationTimeoutMs, heartbeatIntervalMs }: SocketTimeouts,
): void {
  const authenticationTimeout = setTimeout(
    () => rejectSocket(socket, `authenticate must be sent within ${authenticationTimeoutMs} ms`),
    authenticationTimeoutMs,
  );

  async function authenticateSocket(text: string): Promise<void> {
    const message = parseMessage(clientMessageSchema, text);
    const device = message?.type === 'authenticate' && (await findToken(database, message.token));
    if (!device) return rejectSocket(socket, 'The first message must contain a valid token');
    if (socket.readyState !== socket.OPEN) return;

    registry.addSocket(device, socket);
    socket.on('message', (data) => answerPing(String(data)));
    sendMessage(socket, { type: 'ready' });
  }

  function answerPing(text: string): void {
    const message = parseMessage(clientMessageSchema, text);
    if (message?.type === 'ping') sendMessage(socket, { type: 'pong' });
    else rejectSocket(socket, 'type must be ping after authentication');
  }

  startHeartbeat(socket, heartbeatIntervalMs);
  socket.once('close', () => clearTimeout(authenticationTimeout));
  socket.once('message', (data) => {
    clearTimeout(authenticationTimeout);
    authenticateSocket(String(data)).catch((error: unknown) => {
      logger.error({ err: error }, 'Realtime authentication failed');
      socket.close(CLOSE_CODES.internalError);
    });
  });
}
