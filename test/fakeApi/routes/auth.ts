import { randomUUID } from 'node:crypto';

import { codeRequestSchema, codeVerificationSchema, getSignInMethod } from '@harupum/domain/auth';
import { DomainError } from '@harupum/domain/errors';

import { buildUser } from '@/test/factories/user';

import { FakeAccount } from '../FakeAccount';
import type { FakeRoutes } from '../fakeRoute';

export const FAKE_SIGN_IN_CODE = '123456';

export const routes: FakeRoutes = {
  'GET /auth/methods': () => ({ methods: ['email', 'phone'] }),

  'POST /auth/request': ({ body }) => {
    codeRequestSchema.parse(body);
  },

  'POST /auth/verify': ({ api, body, now }) => {
    const { identifier, code } = codeVerificationSchema.parse(body);
    if (code !== FAKE_SIGN_IN_CODE) throw new DomainError('code_invalid', 'code does not match');
    const method = getSignInMethod(identifier);
    const newUser = buildUser({
      id: randomUUID(),
      name: '',
      trade: '',
      email: null,
      createdAt: now,
    });
    const account =
      [...api.accounts].find(({ user }) => user[method] === identifier) ??
      new FakeAccount({ ...newUser, [method]: identifier });
    const token = randomUUID();
    api.accounts.add(account);
    api.accountsByToken.set(token, account);
    return { token, user: account.user };
  },

  'DELETE /auth/token': ({ api, token = '' }) => {
    api.accountsByToken.delete(token);
  },
};
