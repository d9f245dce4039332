import { useEffect, useState } from 'react';

import { useAppDispatch } from '@/hooks/useAppStore';
import { readEntryDraft, type EntryDraft } from '@/store/journal/entryDrafts';

/** Returns undefined while draft `id` is being read, and null when there is none. */
export function useRestoredDraft(id: string | undefined): EntryDraft | null | undefined {
  const dispatch = useAppDispatch();
  const [draft, setDraft] = useState<EntryDraft | null>();

  useEffect(() => {
    if (id) dispatch(readEntryDraft(id)).then(setDraft, () => setDraft(null));
  }, [dispatch, id]);

  return id ? draft : null;
}
