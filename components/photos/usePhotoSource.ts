import { getPhotoFilePath, type PhotoSize } from '@harupum/domain/photo';
import type { ImageSource } from 'expo-image';
import { useMemo } from 'react';

import { useDeviceServices } from '@/contexts/DeviceServicesContext';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { getServerUrl } from '@/store/getServerUrl';
import { getPhotoFile } from '@/store/photos/photoFiles';
import { selectUpload } from '@/store/photos/photoSelectors';

/** Returns the file on the phone while there is one, and the server's file otherwise. */
export function usePhotoSource(photoId: string, size: PhotoSize): ImageSource | null {
  const dispatch = useAppDispatch();
  const { fileStore } = useDeviceServices();
  const { userId, token } = useAppSelector((state) => state.session);
  const isQueued = useAppSelector((state) => selectUpload(state, photoId) !== undefined);

  // expo-image loads the image again when the identity of `source` changes.
  return useMemo(() => {
    if (userId === null || token === null) return null;
    const file = getPhotoFile(userId, photoId);
    if (isQueued || fileStore.hasFile(file)) return { uri: fileStore.getUri(file) };

    const path = getPhotoFilePath(photoId, size);
    return {
      uri: dispatch(getServerUrl(path)),
      cacheKey: path,
      headers: { Authorization: `Bearer ${token}` },
    };
  }, [dispatch, fileStore, isQueued, photoId, size, token, userId]);
}
