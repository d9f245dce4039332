import type { PaySettings, PaySettingsInput } from '@harupum/domain/paySettings';
import { eq, sql } from 'drizzle-orm';

import type { Queryable } from '../database/database.ts';
import { prepareQuery } from '../database/prepareQuery.ts';
import type { MembershipKey } from '../projects/queries.ts';
import { paySettings } from './table.ts';

const listPaySettingsQuery = prepareQuery('list_pay_settings', (database) =>
  database
    .select()
    .from(paySettings)
    .where(eq(paySettings.userId, sql.placeholder('userId')))
    .orderBy(paySettings.projectId),
);

export function listPaySettings(database: Queryable, userId: string): Promise<PaySettings[]> {
  return listPaySettingsQuery(database).execute({ userId });
}

/** A field that `input` omits keeps its stored value, or takes the column's default. */
export async function upsertPaySettings(
  database: Queryable,
  key: MembershipKey,
  input: PaySettingsInput,
): Promise<PaySettings> {
  const row = { ...input, ...key };
  const [settings] = await database
    .insert(paySettings)
    .values(row)
    .onConflictDoUpdate({ target: [paySettings.userId, paySettings.projectId], set: row })
    .returning();
  if (!settings) throw new Error(`The upsert returned no row for projectId ${key.projectId}`);
  return settings;
}
