import type { Page } from '@harupum/domain/lists';
import { getPhotoFilePath, type Photo, type PhotoFeedQuery } from '@harupum/domain/photo';
import { and, desc, eq, getTableColumns, inArray, isNull, type SQL } from 'drizzle-orm';

import { users } from '../account/table.ts';
import type { Queryable } from '../database/database.ts';
import {
  createPage,
  decodeCursor,
  matchOlderRows,
  timestampSortKeySchema,
} from '../database/paging.ts';
import { photos } from './table.ts';

export const FEED_PAGE_SIZE = 20;

export type StoredPhoto = Photo & typeof photos.$inferSelect;

async function selectPhotos(
  database: Queryable,
  filter: SQL | undefined,
  limit: number,
): Promise<StoredPhoto[]> {
  const rows = await database
    .select({ ...getTableColumns(photos), uploaderName: users.name })
    .from(photos)
    .leftJoin(users, eq(users.id, photos.uploaderId))
    .where(filter)
    .orderBy(desc(photos.takenAt), desc(photos.id))
    .limit(limit);
  return rows.map((row) => ({
    ...row,
    fileUrl: getPhotoFilePath(row.id),
    uploadState: 'uploaded',
  }));
}

export async function findPhoto(database: Queryable, id: string): Promise<StoredPhoto | undefined> {
  const [photo] = await selectPhotos(database, eq(photos.id, id), 1);
  return photo;
}

export async function listFeedPhotos(
  database: Queryable,
  projectIds: string[],
  { cursor, isIssue }: PhotoFeedQuery,
): Promise<Page<Photo>> {
  const filter = and(
    inArray(photos.projectId, projectIds),
    isNull(photos.entryId),
    isIssue === undefined ? undefined : eq(photos.isIssue, isIssue),
    matchOlderRows(photos.takenAt, photos.id, decodeCursor(timestampSortKeySchema, cursor)),
  );
  const rows = await selectPhotos(database, filter, FEED_PAGE_SIZE + 1);
  return createPage(rows, FEED_PAGE_SIZE, ({ takenAt, id }) => [takenAt, id]);
}
