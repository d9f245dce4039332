import { noop } from 'es-toolkit';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useAppDispatch } from '@/hooks/useAppStore';
import {
  discardEntryDraft,
  removeEntryDraft,
  writeEntryDraft,
  type EntryDraft,
} from '@/store/journal/entryDrafts';

/** Neither function rejects: the form works without its draft, and Save reports a full disk. */
export interface DraftStorage {
  /** Stores the draft even when it has no edits. */
  storeDraft: () => Promise<void>;
  /** Removes the draft permanently; call it when the form is saved, deleted or discarded. */
  closeDraft: () => Promise<void>;
}

/** Keeps `draft` on disk while the form has edits. */
export function useDraftStorage(draft: EntryDraft, hasEdits: boolean): DraftStorage {
  const dispatch = useAppDispatch();
  const isClosedRef = useRef(false);

  async function storeDraft(): Promise<void> {
    if (!isClosedRef.current) await dispatch(writeEntryDraft(draft)).catch(noop);
  }

  async function closeDraft(): Promise<void> {
    isClosedRef.current = true;
    await dispatch(discardEntryDraft(draft)).catch(noop);
  }

  const updateStorage = useEffectEvent(() => {
    if (hasEdits) void storeDraft();
    else dispatch(removeEntryDraft(draft.id)).catch(noop);
  });

  useEffect(() => updateStorage(), [draft.values, draft.entryDate, hasEdits]);
  // An edited form also unmounts when the session expires, and must keep its draft then.
  useEffect(() => () => updateStorage(), []);

  return { storeDraft, closeDraft };
}
