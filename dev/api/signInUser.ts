import type { Profile, User } from '@harupum/domain/account';
import { identifierSchema, type Session } from '@harupum/domain/auth';
import { createSession } from '@harupum/server/auth/sessions';
import type { ApiServer } from '@harupum/server/createServer';

import { ApiClient, requireSuccess } from './ApiClient.ts';

/** A client that sends a user's token. `id` is the user's id. */
export type UserClient = ApiClient & Session & { id: string; identifier: string };

/** Signs in without a code, and completes the profile step when `profile` is given. */
export async function signInUser(
  { app, context }: ApiServer,
  typedIdentifier: string,
  profile?: Profile,
): Promise<UserClient> {
  const identifier = identifierSchema.parse(typedIdentifier);
  const session = await createSession(context.database, identifier, 'ko', context.timeSource.now());
  const client = new ApiClient(app, { authorization: `Bearer ${session.token}` });
  const user = profile
    ? await requireSuccess<User>(client.patch('/account', profile))
    : session.user;
  return Object.assign(client, { id: user.id, identifier, user, token: session.token });
}
