import type { CompanyDocument } from '@harupum/domain/document';
import { DomainError } from '@harupum/domain/errors';
import { useEffect, useEffectEvent, useState } from 'react';

import { useDeviceServices } from '@/contexts/DeviceServicesContext';
import { useAppDispatch } from '@/hooks/useAppStore';
import { downloadDocumentFile, getDocumentFile } from '@/store/documents/documentFiles';
import { markDocumentRead } from '@/store/documents/documentThunks';
import { runSync } from '@/store/sync/runSync';

type FileState =
  | { status: 'downloading' }
  | { status: 'passwordRequired' }
  | { status: 'downloaded' | 'rendered'; uri: string }
  | { status: 'failed'; error: unknown };

export interface DocumentFile {
  state: FileState;
  /** The downloaded fraction, from 0 to 1. */
  progress: number;
  /** The last password that the user entered. It is neither stored nor sent. */
  password: string | undefined;
  requestPassword: () => void;
  submitPassword: (password: string) => void;
  markRendered: () => Promise<void>;
  /** Deletes a file that cannot be rendered, so that a retry downloads it again. */
  discardFile: () => Promise<void>;
  retryDownload: () => void;
}

/** Downloads the PDF of `document`, unless the phone already stores it. */
export function useDocumentFile(document: CompanyDocument): DocumentFile {
  const dispatch = useAppDispatch();
  const { fileStore } = useDeviceServices();
  const file = getDocumentFile(document);
  const [progress, setProgress] = useState(0);
  const [password, setPassword] = useState<string>();
  const [state, setState] = useState<FileState>(() =>
    fileStore.hasFile(file)
      ? { status: 'downloaded', uri: fileStore.getUri(file) }
      : { status: 'downloading' },
  );

  const startDownload = useEffectEvent(() => {
    dispatch(downloadDocumentFile(document, setProgress)).then(
      () => setState({ status: 'downloaded', uri: fileStore.getUri(file) }),
      (error: unknown) => {
        setState({ status: 'failed', error });
        // A download reports no status; the sync detects a withdrawal or an expired token.
        void dispatch(runSync());
      },
    );
  });

  useEffect(() => {
    if (state.status === 'downloading') startDownload();
  }, [state.status]);

  async function markRendered(): Promise<void> {
    setState({ status: 'rendered', uri: fileStore.getUri(file) });
    await dispatch(markDocumentRead(document));
  }

  async function discardFile(): Promise<void> {
    const error = new DomainError('pdf_invalid', `${file.name} cannot be rendered`);
    await fileStore.deleteFile(file);
    setState({ status: 'failed', error });
  }

  function requestPassword(): void {
    setState({ status: 'passwordRequired' });
  }

  function submitPassword(enteredPassword: string): void {
    setPassword(enteredPassword);
    setState({ status: 'downloaded', uri: fileStore.getUri(file) });
  }

  function retryDownload(): void {
    setProgress(0);
    setState({ status: 'downloading' });
  }

  return {
    state,
    progress,
    password,
    requestPassword,
    submitPassword,
    markRendered,
    discardFile,
    retryDownload,
  };
}
