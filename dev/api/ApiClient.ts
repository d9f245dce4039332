import type { App } from '@harupum/server/context';
import type { InjectOptions, LightMyRequestResponse } from 'fastify';

export type ApiResponse = LightMyRequestResponse;

/** An object is sent as JSON, and a `FormData` as multipart. */
type RequestBody = InjectOptions['payload'];
type RequestHeaders = Record<string, string>;

/** Calls the server's routes in the same process. */
export class ApiClient {
  readonly #app: App;
  readonly #headers: RequestHeaders;

  constructor(app: App, headers: RequestHeaders = {}) {
    this.#app = app;
    this.#headers = headers;
  }

  get(url: string): Promise<ApiResponse> {
    return this.#send('GET', url);
  }

  put(url: string, body?: RequestBody): Promise<ApiResponse> {
    return this.#send('PUT', url, body);
  }

  post(url: string, body?: RequestBody): Promise<ApiResponse> {
    return this.#send('POST', url, body);
  }

  patch(url: string, body?: RequestBody): Promise<ApiResponse> {
    return this.#send('PATCH', url, body);
  }

  delete(url: string): Promise<ApiResponse> {
    return this.#send('DELETE', url);
  }

  async #send(
    method: InjectOptions['method'],
    url: string,
    payload?: RequestBody,
  ): Promise<ApiResponse> {
    return this.#app.inject({ method, url, payload, headers: this.#headers });
  }
}

/** Returns the JSON body of a response, and throws when its status is not 2xx. */
export async function requireSuccess<Body = void>(request: Promise<ApiResponse>): Promise<Body> {
  const { statusCode, body, raw } = await request;
  if (statusCode >= 300) {
    throw new Error(`${raw.req.method} ${raw.req.url} responded with ${statusCode}: ${body}`);
  }
  return (body === '' ? undefined : JSON.parse(body)) as Body;
}
