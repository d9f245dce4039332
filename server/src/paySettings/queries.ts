import type { PaySettings, PaySettingsInput } from '@harupum/domain/paySettings';
import { eq } from 'drizzle-orm';

import type { Queryable } from '../database/database.ts';
import type { MembershipKey } from '../projects/queries.ts';
import { paySettings } from './table.ts';

export function listPaySettings(database: Queryable, userId: string): Promise<PaySettings[]> {
  return database
    .select()
    .from(paySettings)
    .where(eq(paySettings.userId, userId))
    .orderBy(paySettings.projectId);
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
