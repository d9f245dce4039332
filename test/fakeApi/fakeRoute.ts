import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import type { Page } from '@harupum/domain/lists';

import type { ParsedRequest, RoutePattern } from '@/test/network/http';

import type { FakeAccount } from './FakeAccount';
import type { FakeApi } from './FakeApi';

export interface FakeRequest extends Pick<ParsedRequest, 'query' | 'body' | 'token'> {
  api: FakeApi;
  /** The caller's account. Reading it without a valid token responds with 401. */
  readonly account: FakeAccount;
  /** The current time as an ISO timestamp. */
  now: string;
  getParam: (name: string) => string;
}

/** Returns the response body, or undefined for 204. A DomainError or ZodError sets the status. */
type FakeHandler = (request: FakeRequest) => unknown;

/** Handlers by method and path, such as `PUT /projects/:id`. */
export type FakeRoutes = Record<string, FakeHandler>;

/** Collects the `routes` export of each file in `routes/`. */
export function loadRoutes(): (RoutePattern & { handleRequest: FakeHandler })[] {
  const directory = join(__dirname, 'routes');
  return readdirSync(directory).flatMap((fileName) => {
    const { routes } = jest.requireActual<{ routes: FakeRoutes }>(join(directory, fileName));
    return Object.entries(routes).map(([key, handleRequest]) => {
      const [method = '', path = ''] = key.split(' ');
      return { method, path, handleRequest };
    });
  });
}

/** Returns the `records` of `query.projectId`, or all of them without it, as a single page. */
export function createPage<Row extends { projectId: string }>(
  records: Row[],
  query: FakeRequest['query'],
): Page<Row> {
  const items = records.filter(
    ({ projectId }) => !query.projectId || projectId === query.projectId,
  );
  return { items, nextCursor: null };
}

export function isInDateRange(date: string, { from, to }: FakeRequest['query']): boolean {
  return (!from || date >= from) && (!to || date <= to);
}
