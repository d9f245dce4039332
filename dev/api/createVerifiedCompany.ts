import { randomUUID } from 'node:crypto';

import { insertCompany, setCompanyVerified } from '@harupum/server/companies/queries';
import type { ServerContext } from '@harupum/server/context';
import { runTransaction } from '@harupum/server/database/transaction';

import { DEMO_COMPANY } from '../seed/demoCompany.ts';

/** Does what the operator's `create` and `verify` commands do, with a given `apiKey`. */
export async function createVerifiedCompany(context: ServerContext, apiKey: string): Promise<void> {
  const id = randomUUID();
  const createdAt = context.timeSource.now().toISOString();
  await runTransaction(context, async (transaction) => {
    await insertCompany(transaction, { ...DEMO_COMPANY, id, createdAt }, apiKey);
    await setCompanyVerified(transaction, id, true);
  });
}
