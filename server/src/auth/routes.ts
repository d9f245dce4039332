import {
  codeRequestSchema,
  codeVerificationSchema,
  sessionSchema,
  type SignInMethod,
  signInMethodsSchema,
} from '@harupum/domain/auth';

import type { App, ServerContext } from '../context.ts';
import { getRequestLanguage } from '../http/language.ts';
import { noContentSchema } from '../http/responses.ts';
import { requestCode } from './requestCode.ts';
import { endSession, verifyCode } from './sessions.ts';

export function registerSignInRoutes(app: App, context: ServerContext): void {
  const methods: SignInMethod[] = context.smsSender ? ['email', 'phone'] : ['email'];

  app.get(
    '/auth/methods',
    { schema: { summary: 'List the sign-in methods', response: { 200: signInMethodsSchema } } },
    () => ({ methods }),
  );

  app.post(
    '/auth/request',
    {
      schema: {
        summary: 'Send a sign-in code to a phone number or an e-mail address',
        body: codeRequestSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await requestCode(context, {
        identifier: request.body.identifier,
        ipAddress: request.ip,
        language: getRequestLanguage(request),
      });
      return reply.code(204).send();
    },
  );

  app.post(
    '/auth/verify',
    {
      schema: {
        summary: 'Exchange a sign-in code for a token',
        body: codeVerificationSchema,
        response: { 200: sessionSchema },
      },
    },
    (request) => verifyCode(context, request.body, getRequestLanguage(request)),
  );
}

export function registerSignOutRoute(app: App, context: ServerContext): void {
  app.delete(
    '/auth/token',
    { schema: { summary: 'Sign this device out', response: { 204: noContentSchema } } },
    async ({ userId, tokenId }, reply) => {
      await endSession(context, userId, tokenId);
      return reply.code(204).send();
    },
  );
}
