import type { JournalEntry } from '@harupum/domain/journalEntry';
import { type Photo, photoDetailsSchema, photoInputSchema } from '@harupum/domain/photo';
import { orderBy, without } from 'es-toolkit';

import { buildPhoto } from '@/test/factories/photo';

import { createPage, type FakeRoutes } from '../fakeRoute';
import { saveOrDeleteEntry } from '../journal';

const FEED_PAGE_SIZE = 20;

export const routes: FakeRoutes = {
  'POST /photos': ({ account, body }) => {
    const input = photoInputSchema.parse(body);
    const photos = account.getTable<Photo>('photos');
    const stored = photos.find(input.id);
    if (stored || photos.isDeleted(input.id)) return stored;

    if (input.entryId) {
      const entries = account.getTable<JournalEntry>('journalEntries');
      const entry = entries.get(input.entryId);
      entries.put({ ...entry, photoIds: [...entry.photoIds, input.id] });
    }
    return photos.put(
      buildPhoto({ ...input, uploaderId: account.user.id, uploaderName: account.user.name }),
    );
  },

  'GET /photos': ({ account, query }) => {
    const photos = account
      .getTable<Photo>('photos')
      .list()
      .filter(
        ({ entryId, isIssue }) =>
          entryId === null && (!query.isIssue || query.isIssue === String(isIssue)),
      );
    const { items } = createPage(orderBy(photos, ['takenAt', 'id'], ['desc']), query);
    const startIndex = Number(query.cursor ?? 0);
    const endIndex = startIndex + FEED_PAGE_SIZE;
    const nextCursor = endIndex < items.length ? String(endIndex) : null;
    return { items: items.slice(startIndex, endIndex), nextCursor };
  },

  'PATCH /photos/:id': ({ account, getParam, body }) => {
    const photos = account.getTable<Photo>('photos');
    return photos.put({
      ...photos.get(getParam('id')),
      ...photoDetailsSchema.partial().parse(body),
    });
  },

  'DELETE /photos/:id': ({ account, getParam }) => {
    const id = getParam('id');
    account.getTable<Photo>('photos').delete(id);
    const entry = account
      .getTable<JournalEntry>('journalEntries')
      .list()
      .find(({ photoIds }) => photoIds.includes(id));
    if (entry) saveOrDeleteEntry(account, { ...entry, photoIds: without(entry.photoIds, id) });
  },
};
