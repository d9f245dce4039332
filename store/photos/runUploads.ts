import { getPhotoFilePath, photoSizeSchema } from '@harupum/domain/photo';

import { ApiError, ConnectionError, isPermanentError } from '@/services/apiErrors';
import { postPhoto } from '@/services/photoService';
import { onlineApi, REFETCH_AFTER_SYNC } from '@/store/onlineApi';
import { getPhotoFile } from '@/store/photos/photoFiles';
import { selectReadyUploads } from '@/store/photos/photoSelectors';
import {
  uploadProgressed,
  uploadRunEnded,
  uploadRunStarted,
  type PhotoUpload,
} from '@/store/photos/uploadsSlice';
import { setUploadState } from '@/store/photos/uploadStorage';
import { requireUserId } from '@/store/session/sessionSelectors';
import { runSync } from '@/store/sync/runSync';
import type { AppThunk } from '@/store/types';

/** `token` must be the current one, which is that of the upload's owner. */
function transferPhoto(upload: PhotoUpload, token: string): AppThunk {
  return async (dispatch, getState, { apiClient, deviceServices: { fileStore, photos } }) => {
    const { id } = upload;
    const file = getPhotoFile(requireUserId(getState()), id);
    if (!fileStore.hasFile(file)) {
      const failure = { code: 'photo_invalid', message: `File ${file.name} is missing` };
      return dispatch(setUploadState(id, 'failed', failure));
    }

    const onProgress = (fraction: number): void =>
      void dispatch(uploadProgressed({ id, fraction }));
    onProgress(0);
    await postPhoto(apiClient, upload, { fileStore, file, token, onProgress });
    if (getState().session.token !== token) return;

    // The cached copies display the photo offline. Without them it is downloaded again.
    await Promise.allSettled(
      photoSizeSchema.options.map((size) =>
        photos.cacheImage(fileStore.getUri(file), getPhotoFilePath(id, size)),
      ),
    );
    await dispatch(setUploadState(id, 'uploaded'));
    if (upload.date === null) dispatch(onlineApi.util.invalidateTags([...REFETCH_AFTER_SYNC]));
  };
}

/** Tries each ready upload once. Rejects, leaving the rest, when the connection is lost. */
function sendReadyUploads(token: string): AppThunk {
  return async (dispatch, getState) => {
    const attemptedIds = new Set<string>();
    while (getState().session.token === token) {
      const upload = selectReadyUploads(getState()).find(({ id }) => !attemptedIds.has(id));
      if (!upload) return;
      attemptedIds.add(upload.id);
      try {
        await dispatch(transferPhoto(upload, token));
      } catch (error) {
        // A server error may concern this photo alone, so the others still get their attempt.
        const isServerError = error instanceof ApiError && error.status === 500;
        if (isPermanentError(error)) {
          await dispatch(setUploadState(upload.id, 'failed', error.body));
        } else if (!isServerError) {
          throw error;
        }
      }
    }
  };
}

/**
 * Uploads the ready photos one at a time, then syncs, which also detects an expired token. It
 * holds no lock during a transfer, so it never delays the mutation queue. It never rejects.
 */
export function runUploads(): AppThunk {
  return async (dispatch, getState) => {
    const { token } = getState().session;
    if (token === null || getState().uploads.isRunning) return;

    dispatch(uploadRunStarted());
    await dispatch(sendReadyUploads(token)).catch((error: unknown) => {
      if (!(error instanceof ConnectionError || error instanceof ApiError)) {
        console.error('runUploads failed', error);
      }
    });
    // A new session starts with its own upload state.
    if (getState().session.token !== token) return;
    dispatch(uploadRunEnded({ isComplete: selectReadyUploads(getState()).length === 0 }));
    await dispatch(runSync());
  };
}
