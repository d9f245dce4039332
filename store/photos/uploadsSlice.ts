import type { ErrorBody } from '@harupum/domain/errors';
import type { Photo, PhotoInput } from '@harupum/domain/photo';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { keyBy } from 'es-toolkit';

import { sessionLoaded } from '@/store/session/sessionActions';
import { syncFailed } from '@/store/sync/syncSlice';

/** A photo whose file is on the phone. It stays, once uploaded, until a pull has its result. */
export interface PhotoUpload extends PhotoInput, Pick<Photo, 'uploadState'> {
  /** The work date of a journal photo's entry; null for a feed photo. */
  date: string | null;
  /** Set while `uploadState` is `failed`. */
  failure?: ErrorBody;
}

interface UploadsState {
  uploadsById: Record<string, PhotoUpload>;
  isRunning: boolean;
  /** The current transfer; `fraction` is from 0 to 1. */
  progress: { id: string; fraction: number } | null;
  /** Consecutive runs that left a photo pending; it sets the retry delay. */
  failureCount: number;
}

const initialState: UploadsState = {
  uploadsById: {},
  isRunning: false,
  progress: null,
  failureCount: 0,
};

export const uploadsSlice = createSlice({
  name: 'uploads',
  initialState,
  reducers: {
    uploadStored(state, { payload: upload }: PayloadAction<PhotoUpload>) {
      state.uploadsById[upload.id] = upload;
    },
    uploadsRemoved(state, { payload: ids }: PayloadAction<string[]>) {
      for (const id of ids) delete state.uploadsById[id];
    },
    uploadProgressed(state, action: PayloadAction<UploadsState['progress']>) {
      state.progress = action.payload;
    },
    uploadRunStarted(state) {
      state.isRunning = true;
    },
    uploadRunEnded(state, action: PayloadAction<{ isComplete: boolean }>) {
      state.isRunning = false;
      state.progress = null;
      state.failureCount = action.payload.isComplete ? 0 : state.failureCount + 1;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(sessionLoaded, (_state, { payload }) => ({
        ...initialState,
        uploadsById: keyBy(payload.photoUploads, ({ id }) => id),
      }))
      // Uploads pause while syncs fail, and resume without a delay after the next success.
      .addCase(syncFailed, (state) => {
        state.failureCount = 0;
      }),
});

export const { uploadStored, uploadsRemoved, uploadProgressed, uploadRunStarted, uploadRunEnded } =
  uploadsSlice.actions;
