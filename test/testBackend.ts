import type { Profile } from '@harupum/domain/account';
import { type Session, sessionSchema } from '@harupum/domain/auth';

import type { FakeTimeSource } from './fakes/FakeTimeSource';

/** What the fake API and the real server both offer a test. */
export interface TestBackend {
  url: string;
  /** Shared with the phones of this backend. */
  timeSource: FakeTimeSource;
  /** Sets the time of the backend and its phones. */
  setTime(timestamp: string): Promise<void>;
  readSignInCode(identifier: string): Promise<string>;
  close(): Promise<void>;
}

export interface TestLogin extends Profile {
  identifier: string;
}

export const DEFAULT_LOGIN: TestLogin = {
  identifier: 'worker@example.com',
  name: '김철수',
  trade: 'rebar',
};

/** Returns a JSON client that calls `backend` directly, as a device other than the test's phone. */
export function createHttpClient(backend: Pick<TestBackend, 'url'>, token?: string) {
  async function sendRequest(method: string, path: string, body?: unknown) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(backend.url + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const hasJson = response.headers.get('content-type')?.startsWith('application/json');
    return {
      status: response.status,
      body: hasJson ? await response.json() : await response.text(),
    };
  }

  return {
    get: (path: string) => sendRequest('GET', path),
    post: (path: string, body?: unknown) => sendRequest('POST', path, body),
    put: (path: string, body?: unknown) => sendRequest('PUT', path, body),
    patch: (path: string, body?: unknown) => sendRequest('PATCH', path, body),
    delete: (path: string) => sendRequest('DELETE', path),
  };
}

export async function createSession(
  backend: Pick<TestBackend, 'url' | 'readSignInCode'>,
  identifier: string,
): Promise<Session> {
  const client = createHttpClient(backend);
  await client.post('/auth/request', { identifier });
  const code = await backend.readSignInCode(identifier);
  const { status, body } = await client.post('/auth/verify', { identifier, code });
  if (status >= 400) throw new Error(`Sign-in of ${identifier} failed: ${body.message}`);
  return sessionSchema.parse(body);
}

/** Signs in, completes the profile, and returns an HTTP client with that user's `token`. */
export async function createApiUser(backend: TestBackend, login: Partial<TestLogin> = {}) {
  const { identifier, ...profile } = { ...DEFAULT_LOGIN, ...login };
  const { token, user } = await createSession(backend, identifier);
  const client = createHttpClient(backend, token);
  if (profile.name !== '') await client.patch('/account', profile);
  return { ...client, token, user: { ...user, ...profile } };
}

export type ApiUser = Awaited<ReturnType<typeof createApiUser>>;
