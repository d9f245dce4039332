import { once } from 'node:events';
import {
  createServer,
  type IncomingMessage,
  request as createRequest,
  type ServerResponse,
} from 'node:http';
import { connect } from 'node:net';
import { type Duplex, pipeline } from 'node:stream';
import { buffer } from 'node:stream/consumers';

import {
  listenOnLoopback,
  matchRoute,
  type ParsedRequest,
  readRequest,
  type RoutePattern,
  sendResponse,
} from './http';

export interface LoggedRequest extends ParsedRequest {
  /** The backend's status; unset until the backend has responded. */
  status?: number;
}

interface Exchange {
  response: ServerResponse;
  /** Sends the request to the backend. The returned function relays the backend's response. */
  forwardRequest: () => Promise<() => void>;
}

interface Fault extends RoutePattern {
  handleExchange: (exchange: Exchange) => unknown;
}

async function relayExchange({ forwardRequest }: Exchange): Promise<void> {
  const relayResponse = await forwardRequest();
  relayResponse();
}

/**
 * The network between one simulated phone and a backend. Each method that adds a fault returns a
 * function that removes it; when several faults match a request, the newest applies.
 */
export class FaultProxy {
  url = '';
  /** The HTTP requests sent while online, oldest first. */
  readonly requests: LoggedRequest[] = [];
  private isOnline = true;
  private readonly faults = new Set<Fault>();
  private readonly sockets = new Set<Duplex>();
  private readonly server = createServer();

  private constructor(private readonly backendUrl: string) {
    this.server.on('connection', (socket) => {
      this.sockets.add(socket);
      socket.on('close', () => this.sockets.delete(socket));
    });
    this.server.on('request', (message, response) => {
      this.handleRequest(message, response).catch(() => response.destroy());
    });
    this.server.on('upgrade', (message, socket) => this.tunnelWebSocket(message, socket));
  }

  static async start(backendUrl: string): Promise<FaultProxy> {
    const proxy = new FaultProxy(backendUrl);
    proxy.url = await listenOnLoopback(proxy.server);
    return proxy;
  }

  close(): void {
    this.server.close();
    this.setOnline(false);
  }

  /** Going offline also ends open requests and WebSockets. */
  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    if (!isOnline) this.sockets.forEach((socket) => socket.destroy());
  }

  findRequests(method: string, path: string): LoggedRequest[] {
    return this.requests.filter((request) => matchRoute({ method, path }, request));
  }

  /** Responds without contacting the backend. */
  respondWith(method: string, path: string, status: number, body?: unknown) {
    return this.addFault(method, path, ({ response }) => sendResponse(response, status, body));
  }

  /** Responds to every request with a Wi-Fi login page and status 200. */
  serveCaptivePortal() {
    return this.addFault('*', '*', ({ response }) =>
      response.writeHead(200, { 'content-type': 'text/html' }).end('<h1>Wi-Fi login</h1>'),
    );
  }

  /** Closes the connection after the backend has committed the request. */
  dropResponses(method: string, path: string) {
    return this.addFault(method, path, async ({ response, forwardRequest }) => {
      await forwardRequest();
      response.destroy();
    });
  }

  /** Keeps requests from the backend until the fault is removed. */
  holdRequests(method: string, path: string) {
    return this.addDelay(method, path, async (exchange, released) => {
      await released;
      await relayExchange(exchange);
    });
  }

  /** Keeps the backend's responses from the phone until the fault is removed. */
  holdResponses(method: string, path: string) {
    return this.addDelay(method, path, async ({ forwardRequest }, released) => {
      const relayResponse = await forwardRequest();
      await released;
      relayResponse();
    });
  }

  private addFault(method: string, path: string, handleExchange: Fault['handleExchange']) {
    const fault = { method, path, handleExchange };
    this.faults.add(fault);
    return () => void this.faults.delete(fault);
  }

  private addDelay(
    method: string,
    path: string,
    handleExchange: (exchange: Exchange, released: Promise<void>) => Promise<void>,
  ) {
    const { promise: released, resolve: release } = Promise.withResolvers<void>();
    const removeFault = this.addFault(method, path, (exchange) =>
      handleExchange(exchange, released),
    );
    return () => {
      removeFault();
      release();
    };
  }

  private async handleRequest(message: IncomingMessage, response: ServerResponse): Promise<void> {
    if (!this.isOnline) return void response.destroy();
    // A pooled connection that setOnline(false) ended would fail a later, online request.
    response.setHeader('connection', 'close');
    const { request, rawBody } = await readRequest(message);
    const loggedRequest: LoggedRequest = request;
    this.requests.push(loggedRequest);

    const forwardRequest = async () => {
      const backendRequest = createRequest(this.backendUrl + message.url, {
        method: message.method,
        headers: { ...message.headers, connection: 'close' },
      });
      const [backendResponse] = await once(backendRequest.end(rawBody), 'response');
      const body = await buffer(backendResponse);
      loggedRequest.status = backendResponse.statusCode;
      return () =>
        void response.writeHead(backendResponse.statusCode, backendResponse.headers).end(body);
    };
    const fault = [...this.faults].findLast((pattern) => matchRoute(pattern, request));
    await (fault?.handleExchange ?? relayExchange)({ response, forwardRequest });
  }

  private tunnelWebSocket(message: IncomingMessage, socket: Duplex): void {
    if (!this.isOnline) return void socket.destroy();
    const { hostname, port } = new URL(this.backendUrl);
    const backendSocket = connect(Number(port), hostname);
    const headerLines = Object.entries(message.headers).map(([name, value]) => `${name}: ${value}`);
    backendSocket.write([`GET ${message.url} HTTP/1.1`, ...headerLines, '', ''].join('\r\n'));
    pipeline(socket, backendSocket, socket, () => backendSocket.destroy());
  }
}
