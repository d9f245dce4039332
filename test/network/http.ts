import { once } from 'node:events';
import type { IncomingMessage, Server, ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { URL, URLPattern } from 'node:url';

export interface ParsedRequest {
  method: string;
  path: string;
  query: Record<string, string>;
  token: string | undefined;
  /** The JSON value, or the fields of a multipart form. */
  body: unknown;
}

/** `method` is an HTTP method or `*`. `path` is a URL pattern such as `/projects/:id` or `*`. */
export interface RoutePattern {
  method: string;
  path: string;
}

/** Returns the path parameters, or null when `request` does not match `pattern`. */
export function matchRoute(pattern: RoutePattern, request: RoutePattern) {
  if (pattern.method !== '*' && pattern.method !== request.method) return null;
  const match = new URLPattern({ pathname: pattern.path }).exec({ pathname: request.path });
  return match?.pathname.groups ?? null;
}

async function parseBody(rawBody: Buffer, contentType = ''): Promise<unknown> {
  if (contentType.startsWith('multipart/form-data')) {
    const response = new Response(new Uint8Array(rawBody), {
      headers: { 'content-type': contentType },
    });
    // React Native's declaration of FormData, which hides Node's, is not iterable.
    return Object.fromEntries(
      (await response.formData()) as unknown as Iterable<[string, unknown]>,
    );
  }
  const isJson = contentType.startsWith('application/json') && rawBody.length > 0;
  return isJson ? JSON.parse(rawBody.toString()) : undefined;
}

export async function readRequest(message: IncomingMessage) {
  const url = new URL(message.url ?? '/', 'http://localhost');
  const rawBody = await buffer(message);
  const request: ParsedRequest = {
    method: message.method ?? 'GET',
    path: url.pathname,
    query: Object.fromEntries(url.searchParams),
    token: message.headers.authorization?.replace('Bearer ', ''),
    body: await parseBody(rawBody, message.headers['content-type']),
  };
  return { request, rawBody };
}

/** Sends a Buffer as is, and any other `body` as JSON. */
export function sendResponse(response: ServerResponse, status: number, body?: unknown): void {
  if (body === undefined || Buffer.isBuffer(body)) {
    response.writeHead(status).end(body);
  } else {
    response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
  }
}

/** Listens on a free port and returns the base URL. */
export async function listenOnLoopback(server: Server): Promise<string> {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}

export function closeServer(server: Server): void {
  server.close();
  server.closeAllConnections();
}
