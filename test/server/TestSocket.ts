import { once } from 'node:events';

import type { ServerMessage } from '@harupum/domain/realtime';
import { type ClientOptions, WebSocket } from 'ws';

import { waitUntil } from '../waitUntil.ts';

/** A client of `GET /realtime` that records what it receives. It ends with the server. */
export class TestSocket {
  readonly messages: ServerMessage[] = [];
  readonly webSocket: WebSocket;
  private closeCode: number | undefined;

  private constructor(serverUrl: string, options?: ClientOptions) {
    this.webSocket = new WebSocket(`${serverUrl}/realtime`, options);
    this.webSocket.on('message', (data) => this.messages.push(JSON.parse(String(data))));
    this.webSocket.on('close', (code) => (this.closeCode = code));
  }

  static async open(serverUrl: string, options?: ClientOptions): Promise<TestSocket> {
    const socket = new TestSocket(serverUrl, options);
    await once(socket.webSocket, 'open');
    return socket;
  }

  /** Resolves after `ready`, which is not kept in `messages`. */
  static async authenticate(serverUrl: string, token: string): Promise<TestSocket> {
    const socket = await TestSocket.open(serverUrl);
    socket.sendMessage({ type: 'authenticate', token });
    await socket.waitForMessage('ready');
    socket.messages.length = 0;
    return socket;
  }

  sendMessage(message: object): void {
    this.webSocket.send(JSON.stringify(message));
  }

  async waitForMessage(type: ServerMessage['type']): Promise<ServerMessage | undefined> {
    const findMessage = () => this.messages.find((message) => message.type === type);
    await waitUntil(() => findMessage() !== undefined);
    return findMessage();
  }

  /** Resolves to the close code. */
  async waitForClose(): Promise<number | undefined> {
    await waitUntil(() => this.closeCode !== undefined);
    return this.closeCode;
  }
}
