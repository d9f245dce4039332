import type { CompanyDocument } from '@harupum/domain/document';

import { TEST_PDF } from '@/test/testPdf';

import { createPage, type FakeRoutes } from '../fakeRoute';

export const routes: FakeRoutes = {
  'GET /documents': ({ account, query }) =>
    createPage(account.getTable<CompanyDocument>('documents').list(), query),

  'GET /documents/:id/file': ({ account, getParam }) => {
    account.getTable('documents').get(getParam('id'));
    return TEST_PDF;
  },

  'PUT /documents/:id/read': ({ account, getParam, now }) => {
    const documents = account.getTable<CompanyDocument>('documents');
    const stored = documents.get(getParam('id'));
    return documents.put({ ...stored, readAt: stored.readAt ?? now });
  },

  'PUT /documents/:id/acknowledgement': ({ account, getParam, now }) => {
    const documents = account.getTable<CompanyDocument>('documents');
    const stored = documents.get(getParam('id'));
    return documents.put({
      ...stored,
      readAt: stored.readAt ?? now,
      acknowledgedAt: stored.acknowledgedAt ?? now,
    });
  },
};
