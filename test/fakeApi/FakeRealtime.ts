import type { Server } from 'node:http';

import type { RealtimeEvent } from '@harupum/domain/realtime';
import { type WebSocket, WebSocketServer } from 'ws';

/** Accepts `/realtime` connections. Routes emit no events: a test calls `emitEvent`. */
export class FakeRealtime {
  private readonly socketServer: WebSocketServer;
  private readonly readySockets = new Set<WebSocket>();

  constructor(server: Server, isTokenValid: (token: string) => boolean) {
    this.socketServer = new WebSocketServer({ server, path: '/realtime' });
    this.socketServer.on('connection', (socket) => {
      socket.on('close', () => this.readySockets.delete(socket));
      socket.on('message', (data) => {
        const message = JSON.parse(data.toString());
        if (message.type === 'ping') return socket.send(JSON.stringify({ type: 'pong' }));
        if (!isTokenValid(message.token)) return socket.close();
        this.readySockets.add(socket);
        socket.send(JSON.stringify({ type: 'ready' }));
      });
    });
  }

  get connectionCount(): number {
    return this.readySockets.size;
  }

  emitEvent(event: RealtimeEvent): void {
    this.readySockets.forEach((socket) => socket.send(JSON.stringify(event)));
  }

  close(): void {
    this.socketServer.clients.forEach((socket) => socket.terminate());
    this.socketServer.close();
  }
}
