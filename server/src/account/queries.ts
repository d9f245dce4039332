import { DEFAULT_NOTIFICATION_SETTINGS, type Language, type User } from '@harupum/domain/account';
import { getSignInMethod } from '@harupum/domain/auth';
import { DomainError } from '@harupum/domain/errors';
import { eq, getTableColumns, sql } from 'drizzle-orm';
import { omit } from 'es-toolkit';

import type { Queryable } from '../database/database.ts';
import { prepareQuery } from '../database/prepareQuery.ts';
import type { Transaction } from '../database/transaction.ts';
import { users } from './table.ts';

const userColumns = omit(getTableColumns(users), ['syncVersion']);

/** The caller's row is missing when another device deleted the account during the request. */
export function requireAccountRow<Row>([row]: Row[]): Row {
  if (row === undefined) throw new DomainError('unauthorized', 'The account was deleted');
  return row;
}

const getUserQuery = prepareQuery('get_user', (database) =>
  database
    .select(userColumns)
    .from(users)
    .where(eq(users.id, sql.placeholder('userId'))),
);

export async function getUser(database: Queryable, userId: string): Promise<User> {
  return requireAccountRow(await getUserQuery(database).execute({ userId }));
}

/** Returns the user, and blocks the user's other writes until `transaction` ends. */
export async function lockUser(transaction: Transaction, userId: string): Promise<User> {
  return requireAccountRow(
    await transaction
      .select(userColumns)
      .from(users)
      .where(eq(users.id, userId))
      .for('no key update'),
  );
}

/** `language` and `createdAt` apply only to a new user. */
export async function findOrCreateUser(
  database: Queryable,
  identifier: string,
  { language, createdAt }: { language: Language; createdAt: string },
): Promise<User> {
  const method = getSignInMethod(identifier);
  const notificationSettings = DEFAULT_NOTIFICATION_SETTINGS;
  return requireAccountRow(
    await database
      .insert(users)
      .values({ [method]: identifier, language, notificationSettings, createdAt })
      // DO NOTHING would return no row for an existing user.
      .onConflictDoUpdate({ target: users[method], set: { [method]: identifier } })
      .returning(userColumns),
  );
}

export async function updateUser(database: Queryable, user: User): Promise<void> {
  const { name, trade, language, notificationSettings } = user;
  await database
    .update(users)
    .set({ name, trade, language, notificationSettings })
    .where(eq(users.id, user.id));
}
