// What a recipient does with a document.
import { type CompanyDocument, isAcknowledgeable } from '@harupum/domain/document';
import { DomainError } from '@harupum/domain/errors';
import { eq, sql } from 'drizzle-orm';

import { requireProjectAccess } from '../access/projectAccess.ts';
import type { Queryable } from '../database/database.ts';
import type { Transaction } from '../database/transaction.ts';
import { createNotFoundError } from '../http/errors.ts';
import { publishDocumentUpdate } from './publishDocumentUpdate.ts';
import { documentColumns, findDocument, type StoredDocument } from './queries.ts';
import { documents } from './table.ts';

type RecipientKey = Pick<CompanyDocument, 'id' | 'userId'>;

/** Throws 404 for everyone but the recipient, and 403 while the company is unverified. */
export async function requireOwnDocument(
  database: Queryable,
  { id, userId }: RecipientKey,
): Promise<StoredDocument> {
  const document = await findDocument(database, id);
  if (document?.userId !== userId) throw createNotFoundError('Document', id);
  await requireProjectAccess(database, document, 'readOwnDocuments');
  return document;
}

/** Each timestamp keeps its first value, so a repeated request changes nothing. */
async function saveReceipt(
  transaction: Transaction,
  id: string,
  { readAt, acknowledgedAt }: Pick<CompanyDocument, 'readAt' | 'acknowledgedAt'>,
): Promise<CompanyDocument> {
  const [document] = await transaction
    .update(documents)
    .set({
      readAt: sql`coalesce(${documents.readAt}, ${readAt})`,
      acknowledgedAt: sql`coalesce(${documents.acknowledgedAt}, ${acknowledgedAt})`,
    })
    .where(eq(documents.id, id))
    .returning(documentColumns);
  if (!document) throw createNotFoundError('Document', id);
  publishDocumentUpdate(transaction, document);
  return document;
}

export async function markDocumentRead(
  transaction: Transaction,
  key: RecipientKey,
  now: Date,
): Promise<CompanyDocument> {
  await requireOwnDocument(transaction, key);
  return saveReceipt(transaction, key.id, { readAt: now.toISOString(), acknowledgedAt: null });
}

export async function acknowledgeDocument(
  transaction: Transaction,
  key: RecipientKey,
  now: Date,
): Promise<CompanyDocument> {
  if (!isAcknowledgeable(await requireOwnDocument(transaction, key))) {
    throw new DomainError('validation_failed', 'Only a contract can be acknowledged');
  }
  const timestamp = now.toISOString();
  return saveReceipt(transaction, key.id, { readAt: timestamp, acknowledgedAt: timestamp });
}
