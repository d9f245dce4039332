import type { CompanyListQuery } from '@harupum/domain/company';
import type { CompanyDocument } from '@harupum/domain/document';
import type { Page } from '@harupum/domain/lists';
import { addDays, createTimestamp } from '@harupum/domain/time';
import { and, eq, getTableColumns, gte, inArray, lt, sql } from 'drizzle-orm';

import type { Queryable } from '../database/database.ts';
import { createPage, decodeCursor, timestampSortKeySchema } from '../database/paging.ts';
import { documents } from './table.ts';

export type StoredDocument = CompanyDocument & { fileKey: string };

export const DOCUMENT_PAGE_SIZE = 200;

export const documentColumns = {
  ...getTableColumns(documents),
  fileUrl: sql<string>`'/documents/' || ${documents.id} || '/file'`,
};

export async function findDocument(
  database: Queryable,
  id: string,
): Promise<StoredDocument | undefined> {
  const [document] = await database
    .select(documentColumns)
    .from(documents)
    .where(eq(documents.id, id));
  return document;
}

interface DocumentFilter extends CompanyListQuery {
  projectIds: string[];
  /** Null selects the documents of every recipient. */
  recipientId: string | null;
}

/** Lists oldest first. `from` and `to` are inclusive Asia/Seoul dates of `issuedAt`. */
export async function listDocuments(
  database: Queryable,
  { projectIds, recipientId, from, to, cursor }: DocumentFilter,
): Promise<Page<CompanyDocument>> {
  const after = decodeCursor(timestampSortKeySchema, cursor);
  const rows = await database
    .select(documentColumns)
    .from(documents)
    .where(
      and(
        inArray(documents.projectId, projectIds),
        recipientId === null ? undefined : eq(documents.userId, recipientId),
        from ? gte(documents.issuedAt, createTimestamp(from, '00:00')) : undefined,
        to ? lt(documents.issuedAt, createTimestamp(addDays(to, 1), '00:00')) : undefined,
        after && sql`(${documents.issuedAt}, ${documents.id}) > ${after}`,
      ),
    )
    .orderBy(documents.issuedAt, documents.id)
    .limit(DOCUMENT_PAGE_SIZE + 1);
  return createPage(rows, DOCUMENT_PAGE_SIZE, ({ issuedAt, id }) => [issuedAt, id]);
}
