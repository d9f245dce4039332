import { isUnread, type CompanyDocument } from '@harupum/domain/document';
import { createSelector } from '@reduxjs/toolkit';
import { orderBy } from 'es-toolkit';

import { selectRecords } from '@/store/sync/syncSelectors';
import type { RootState } from '@/store/types';

/** Most recently issued first. */
const selectDocuments = createSelector(
  [(state: RootState) => selectRecords(state).documents],
  (documents): CompanyDocument[] => orderBy(documents, ['issuedAt', 'period'], ['desc', 'desc']),
);

export function selectDocument(state: RootState, id: string): CompanyDocument | undefined {
  return selectDocuments(state).find((document) => document.id === id);
}

export const selectProjectDocuments = createSelector(
  [selectDocuments, (_state: RootState, projectId: string) => projectId],
  (documents, projectId): CompanyDocument[] =>
    documents.filter((document) => document.projectId === projectId),
);

export const selectUnreadDocuments = createSelector(
  [selectDocuments],
  (documents): CompanyDocument[] => documents.filter(isUnread),
);

export function selectUnreadDocumentCount(state: RootState, projectId: string): number {
  return selectProjectDocuments(state, projectId).filter(isUnread).length;
}
