import { randomUUID } from 'node:crypto';
import { buffer } from 'node:stream/consumers';

import {
  type CompanyDocument,
  type DocumentInput,
  documentInputSchema,
} from '@harupum/domain/document';
import { DomainError } from '@harupum/domain/errors';
import { eq } from 'drizzle-orm';
import { isEqual } from 'es-toolkit';

import { lockLinkedProject } from '../access/companyAccess.ts';
import { requireActiveProject } from '../access/projectAccess.ts';
import type { ServerContext } from '../context.ts';
import { runTransaction } from '../database/transaction.ts';
import type { FileStorage } from '../files/FileStorage.ts';
import { createNotFoundError } from '../http/errors.ts';
import { findProject } from '../projects/queries.ts';
import { queuePush } from '../push/queuePush.ts';
import { publishDocumentUpdate } from './publishDocumentUpdate.ts';
import { documentColumns, findDocument, type StoredDocument } from './queries.ts';
import { documents } from './table.ts';

interface DocumentUpload {
  fields: DocumentInput;
  file: Buffer;
}

const MAX_HEADER_OFFSET_BYTES = 1024;

/** A truncated PDF has the header but no end-of-file marker. */
function requirePdf(file: Buffer): void {
  // Report generators can write a byte order mark or line breaks before the header.
  const header = file.toString('utf8', 0, MAX_HEADER_OFFSET_BYTES).trimStart();
  if (!header.startsWith('%PDF-') || !file.includes('%%EOF')) {
    throw new DomainError('pdf_invalid', 'file must be a complete PDF');
  }
}

function createIdConflictError(id: string): DomainError {
  const message = `id ${id} belongs to a different document; issue a correction with a new id`;
  return new DomainError('validation_failed', message);
}

async function isRepeatedUpload(
  fileStorage: FileStorage,
  stored: StoredDocument,
  { fields, file }: DocumentUpload,
): Promise<boolean> {
  if (!isEqual(documentInputSchema.parse(stored), fields)) return false;
  const storedFile = await fileStorage.read(stored.fileKey);
  return storedFile !== undefined && file.equals(await buffer(storedFile.stream));
}

/** An issued document never changes: repeating its upload returns it, and any other is refused. */
export function issueDocument(
  context: ServerContext,
  companyId: string,
  upload: DocumentUpload,
): Promise<CompanyDocument> {
  const { id, projectId, userId, type } = upload.fields;

  return runTransaction(context, async (transaction) => {
    const project = await lockLinkedProject(transaction, { companyId, projectId });
    requirePdf(upload.file);
    const stored = await findDocument(transaction, id);
    if (stored && (await isRepeatedUpload(context.fileStorage, stored, upload))) return stored;

    requireActiveProject(project);
    if (!(await findProject(transaction, { projectId, userId }))) {
      const message = `userId must be a current or former member of the project, got ${userId}`;
      throw new DomainError('member_required', message);
    }

    const issuedAt = context.timeSource.now().toISOString();
    const [document] = await transaction
      .insert(documents)
      .values({ ...upload.fields, companyId, fileKey: `${randomUUID()}.pdf`, issuedAt })
      .onConflictDoNothing()
      .returning(documentColumns);
    if (!document) throw createIdConflictError(id);

    // The file is written last, so that a refused request stores nothing.
    await context.fileStorage.write(document.fileKey, upload.file);
    publishDocumentUpdate(transaction, document);
    queuePush(context, transaction, [userId], {
      type: 'documentIssued',
      projectId,
      documentId: id,
      documentType: type,
    });
    return document;
  });
}

/** Allowed also on an archived project, so that a misdirected document can always be removed. */
export function withdrawDocument(
  context: ServerContext,
  companyId: string,
  id: string,
): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const document = await findDocument(transaction, id);
    if (!document) return;
    if (document.companyId !== companyId) throw createNotFoundError('Document', id);

    await transaction.delete(documents).where(eq(documents.id, id));
    transaction.afterCommit(() => context.fileStorage.delete(document.fileKey));
    publishDocumentUpdate(transaction, document);
  });
}
