import { DomainError } from '@harupum/domain/errors';
import type { FastifyRequest } from 'fastify';

import type { App, ServerContext } from '../context.ts';
import { documentBearerToken } from '../http/openApi.ts';
import { findToken } from './queries.ts';

declare module 'fastify' {
  interface FastifyRequest {
    /** The caller. Set only in the signed-in scope. */
    userId: string;
    /** The caller's row in `sign_in_tokens`. Set only in the signed-in scope. */
    tokenId: string;
  }
}

const BEARER_PATTERN = /^Bearer +(\S+)$/i;

export function getBearerToken(request: FastifyRequest): string | undefined {
  return request.headers.authorization?.match(BEARER_PATTERN)?.[1];
}

/** Makes every route of `scope` respond with 401, before reading the body, without a valid token. */
export function requireSignIn(scope: App, { database }: ServerContext): void {
  documentBearerToken(scope);
  scope.decorateRequest('userId', '');
  scope.decorateRequest('tokenId', '');

  // preParsing follows every onRequest hook, so a 401 response has the headers that those set.
  scope.addHook('preParsing', async (request) => {
    const token = getBearerToken(request);
    const storedToken = token && (await findToken(database, token));
    if (!storedToken) {
      throw new DomainError('unauthorized', 'Authorization must contain a valid bearer token');
    }
    request.userId = storedToken.userId;
    request.tokenId = storedToken.tokenId;
  });
}
