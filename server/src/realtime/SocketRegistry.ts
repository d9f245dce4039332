import type { RealtimeEvent } from '@harupum/domain/realtime';
import type { WebSocket } from 'ws';

import type { Queryable } from '../database/database.ts';
import type { Audience } from './publishEvent.ts';
import { type Device, listAudienceDevices, listUserDevices } from './queries.ts';
import { rejectSocket, sendMessage } from './socket.ts';

interface Connection extends Device {
  socket: WebSocket;
}

/** The authenticated sockets of this process. */
export class SocketRegistry {
  readonly #database: Queryable;
  readonly #connectionsByUserId = new Map<string, Set<Connection>>();

  constructor(database: Queryable) {
    this.#database = database;
  }

  /** Keeps the open `socket` until it closes. */
  addSocket(device: Device, socket: WebSocket): void {
    const connection = { ...device, socket };
    const connections = this.#connectionsByUserId.get(device.userId) ?? new Set();
    this.#connectionsByUserId.set(device.userId, connections.add(connection));
    socket.once('close', () => {
      connections.delete(connection);
      if (connections.size === 0) this.#connectionsByUserId.delete(device.userId);
    });
  }

  /** Reads the audience for each event, so no cached membership or token can be out of date. */
  async deliverEvent(audience: Audience, event: RealtimeEvent): Promise<void> {
    if (this.#connectionsByUserId.size === 0) return;
    if ('userId' in audience && !this.#connectionsByUserId.has(audience.userId)) return;

    for (const device of await listAudienceDevices(this.#database, audience)) {
      for (const socket of this.#getSockets(device)) sendMessage(socket, event);
    }
  }

  closeSockets(device: Device): void {
    for (const socket of this.#getSockets(device)) rejectSocket(socket, 'token was signed out');
  }

  /** Recovers from the events and sign-outs that a lost LISTEN connection missed. */
  async requestRefetch(): Promise<void> {
    const connections = [...this.#connectionsByUserId.values()].flatMap((set) => [...set]);
    const devices = await listUserDevices(this.#database, [...this.#connectionsByUserId.keys()]);
    const validTokenIds = new Set(devices.map(({ tokenId }) => tokenId));

    for (const connection of connections) {
      if (validTokenIds.has(connection.tokenId)) {
        sendMessage(connection.socket, { type: 'refetch' });
      } else {
        this.closeSockets(connection);
      }
    }
  }

  #getSockets({ userId, tokenId }: Device): WebSocket[] {
    return [...(this.#connectionsByUserId.get(userId) ?? [])]
      .filter((connection) => connection.tokenId === tokenId)
      .map(({ socket }) => socket);
  }
}
