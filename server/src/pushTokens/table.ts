import { pushPlatformSchema } from '@harupum/domain/pushToken';
import { pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { signInTokens } from '../auth/table.ts';

export const pushPlatformEnum = pgEnum('push_platform', pushPlatformSchema.enum);

/** A push token belongs to one sign-in token, so signing out stops that device's messages. */
export const pushTokens = pgTable('push_tokens', {
  tokenId: uuid()
    .primaryKey()
    .references(() => signInTokens.id, { onDelete: 'cascade' }),
  platform: pushPlatformEnum().notNull(),
  pushToken: text().notNull().unique('push_tokens_push_token_unique'),
});
