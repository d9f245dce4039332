import type { CompanyDocument } from '@harupum/domain/document';
import { differenceBy } from 'es-toolkit';

import { ConnectionError } from '@/services/apiErrors';
import type { StoredFile } from '@/services/device/fileStore';
import type { AppThunk } from '@/store/types';

/** The name includes `issuedAt`, because a company can reuse the id of a withdrawn document. */
export function getDocumentFile({ id, userId, issuedAt }: CompanyDocument): StoredFile {
  return { userId, name: `documents/${id}-${Date.parse(issuedAt)}.pdf` };
}

/** Deletes the file of each of `documents` that `listedDocuments` lacks. */
export function deleteUnlistedDocumentFiles(
  documents: CompanyDocument[],
  listedDocuments: CompanyDocument[],
): AppThunk {
  return async (_dispatch, _getState, { deviceServices }) => {
    const unlistedFiles = differenceBy(
      documents.map(getDocumentFile),
      listedDocuments.map(getDocumentFile),
      ({ name }) => name,
    );
    await Promise.all(unlistedFiles.map((file) => deviceServices.fileStore.deleteFile(file)));
  };
}

export function downloadDocumentFile(
  document: CompanyDocument,
  onProgress: (fraction: number) => void,
): AppThunk {
  return async (dispatch, getState, { apiClient, deviceServices }) => {
    const { token } = getState().session;
    if (token === null) throw new Error('session.token must be set, got null');

    try {
      const request = { url: apiClient.getUrl(document.fileUrl), token, onProgress };
      await deviceServices.fileStore.downloadFile(getDocumentFile(document), request);
    } catch (error) {
      throw new ConnectionError(`GET ${document.fileUrl} failed`, { cause: error });
    }
    // A withdrawal or a sign-out during the download found no file to delete.
    await dispatch(deleteUnlistedDocumentFiles([document], getState().confirmedRecords.documents));
  };
}
