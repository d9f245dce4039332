import fastifyWebsocket from '@fastify/websocket';
import { CLOSE_CODES } from '@harupum/domain/realtime';

import type { App, ServerContext } from '../context.ts';
import { ChannelListener } from './ChannelListener.ts';
import { handleSocket, type SocketTimeouts } from './handleSocket.ts';
import { SocketRegistry } from './SocketRegistry.ts';

const MAX_MESSAGE_BYTES = 1024;

const DEFAULT_TIMEOUTS: SocketTimeouts = {
  authenticationTimeoutMs: 10_000,
  // Below the 60 seconds after which common reverse proxies end an idle connection.
  heartbeatIntervalMs: 30_000,
};

/** Does not wait for the closing handshake, which an unreachable phone never completes. */
function closeAllSockets(app: App): void {
  for (const socket of app.websocketServer.clients) {
    socket.close(CLOSE_CODES.goingAway);
    socket.terminate();
  }
  app.websocketServer.close();
}

/** Call it on the root instance before other routes, so that those refuse an upgrade request. */
export async function registerRealtimeRoute(
  app: App,
  context: ServerContext,
  timeouts: SocketTimeouts = DEFAULT_TIMEOUTS,
): Promise<void> {
  const registry = new SocketRegistry(context.database);
  const listener = new ChannelListener({
    connectionString: context.database.$client.options.connectionString,
    logger: context.logger,
    async onMessage(message) {
      if (message.kind === 'signOut') registry.closeSockets(message);
      else await registry.deliverEvent(message.audience, message.event);
    },
    onReconnect: () => registry.requestRefetch(),
  });
  app.addHook('onReady', () => listener.start());
  app.addHook('onClose', () => listener.stop());

  await app.register(fastifyWebsocket, {
    options: { maxPayload: MAX_MESSAGE_BYTES },
    preClose: async () => closeAllSockets(app),
  });
  app.get('/realtime', { websocket: true }, (socket) =>
    handleSocket(context, registry, socket, timeouts),
  );
}
