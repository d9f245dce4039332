import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';

import { DomainError, ERROR_STATUSES, type ErrorCode } from '@harupum/domain/errors';
import { ZodError } from 'zod';

import { registerCleanUp } from '@/test/cleanUp';
import { buildUser } from '@/test/factories/user';
import { FakeTimeSource } from '@/test/fakes/FakeTimeSource';
import {
  closeServer,
  listenOnLoopback,
  matchRoute,
  type ParsedRequest,
  readRequest,
  type RoutePattern,
  sendResponse,
} from '@/test/network/http';
import type { TestBackend } from '@/test/testBackend';

import { FakeAccount, type SeedRecords } from './FakeAccount';
import { FakeRealtime } from './FakeRealtime';
import { loadRoutes } from './fakeRoute';
import { FAKE_SIGN_IN_CODE } from './routes/auth';

interface FakeResponse {
  status: number;
  body?: unknown;
}

function createErrorResponse(error: unknown): FakeResponse {
  if (error instanceof DomainError) {
    return {
      status: ERROR_STATUSES[error.code],
      body: { code: error.code, message: error.message },
    };
  }
  if (error instanceof ZodError) {
    const fieldErrors = Object.fromEntries(
      error.issues.map(({ path, message }) => [path.join('.'), message]),
    );
    return {
      status: 422,
      body: { code: 'validation_failed', message: error.message, fieldErrors },
    };
  }
  console.error('A fake API route threw', error);
  return createErrorResponse(new DomainError('internal_error', String(error)));
}

/** The REST routes in memory, served on a loopback port. */
export class FakeApi implements TestBackend {
  url = '';
  readonly timeSource = new FakeTimeSource();
  /** The account of `DEFAULT_LOGIN`. */
  readonly account = new FakeAccount(buildUser());
  readonly accounts = new Set([this.account]);
  /** Clear it to make every signed-in phone get 401. */
  readonly accountsByToken = new Map<string, FakeAccount>();
  private readonly routes = loadRoutes();
  private readonly scriptedResponses = new Set<RoutePattern & FakeResponse>();
  private readonly server = createServer((message, response) => {
    this.handleRequest(message, response).catch(() => response.destroy());
  });
  readonly realtime = new FakeRealtime(this.server, (token) => this.accountsByToken.has(token));

  static async start(): Promise<FakeApi> {
    const api = new FakeApi();
    api.url = await listenOnLoopback(api.server);
    return api;
  }

  async close(): Promise<void> {
    this.realtime.close();
    closeServer(this.server);
  }

  async setTime(timestamp: string): Promise<void> {
    this.timeSource.set(timestamp);
  }

  async readSignInCode(): Promise<string> {
    return FAKE_SIGN_IN_CODE;
  }

  /** Overrides a route, which need not exist, until the returned function is called. */
  respondWith(method: string, path: string, status: number, body?: unknown): () => void {
    const scriptedResponse = { method, path, status, body };
    this.scriptedResponses.add(scriptedResponse);
    return () => void this.scriptedResponses.delete(scriptedResponse);
  }

  respondWithError(method: string, path: string, code: ErrorCode): () => void {
    return this.respondWith(method, path, ERROR_STATUSES[code], { code, message: code });
  }

  private async handleRequest(message: IncomingMessage, response: ServerResponse): Promise<void> {
    const { request } = await readRequest(message);
    const { status, body } =
      [...this.scriptedResponses].findLast((pattern) => matchRoute(pattern, request)) ??
      (await this.runRoute(request).catch(createErrorResponse));
    sendResponse(response, status, body);
  }

  private async runRoute(request: ParsedRequest): Promise<FakeResponse> {
    const route = this.routes.find((pattern) => matchRoute(pattern, request));
    if (!route) throw new Error(`test/fakeApi/routes has no ${request.method} ${request.path}`);
    const account = this.accountsByToken.get(request.token ?? '');
    const body = await route.handleRequest({
      query: request.query,
      body: request.body,
      token: request.token,
      api: this,
      now: this.timeSource.now().toISOString(),
      getParam: (name) => decodeURIComponent(matchRoute(route, request)?.[name] ?? ''),
      get account() {
        if (!account) throw new DomainError('unauthorized', 'The bearer token is invalid');
        return account;
      },
    });
    return { status: body === undefined ? 204 : 200, body };
  }
}

/** Starts a fake API whose default account holds `records`. It closes after the current test. */
export async function startFakeApi(records: SeedRecords = {}): Promise<FakeApi> {
  const api = await FakeApi.start();
  registerCleanUp(() => api.close());
  api.account.seed(records);
  return api;
}
