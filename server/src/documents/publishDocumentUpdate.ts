import type { CompanyDocument } from '@harupum/domain/document';

import type { Transaction } from '../database/transaction.ts';
import { publishEvent } from '../realtime/publishEvent.ts';

/** Addresses the recipient only: the team must not learn that the document exists. */
export function publishDocumentUpdate(
  transaction: Transaction,
  { id, projectId, userId }: CompanyDocument,
): void {
  publishEvent(transaction, { userId }, { type: 'document.updated', projectId, id });
}
