import { useEffect, useRef, useState } from 'react';

import { useAppDispatch } from '@/hooks/useAppStore';
import { useErrorToast } from '@/hooks/useErrorToast';
import { discardPickedPhotos, importPhoto } from '@/store/photos/photoFiles';

export interface PhotoImport {
  /** Never rejects: a photo that cannot be imported is reported in a toast and skipped. */
  importPhotos: (uris: string[]) => Promise<void>;
  isImporting: boolean;
}

/** Imports camera or gallery results one at a time, which bounds the memory that decoding takes. */
export function useImportPhotos(onImported: (photoId: string) => void): PhotoImport {
  const dispatch = useAppDispatch();
  const showError = useErrorToast();
  const [isImporting, setIsImporting] = useState(false);
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  async function importUri(uri: string): Promise<void> {
    const photoId = await dispatch(importPhoto(uri));
    if (isMountedRef.current) onImported(photoId);
    else await dispatch(discardPickedPhotos([photoId]));
  }

  async function importPhotos(uris: string[]): Promise<void> {
    setIsImporting(true);
    for (const uri of uris) await importUri(uri).catch(showError);
    setIsImporting(false);
  }

  return { importPhotos, isImporting };
}
