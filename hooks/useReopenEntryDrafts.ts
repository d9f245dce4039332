import { router, usePathname } from 'expo-router';
import { useEffect, useRef } from 'react';

import { useAppDispatch } from '@/hooks/useAppStore';
import { loadEntryDrafts, type EntryDraft } from '@/store/journal/entryDrafts';

function openDraft({ id, entryDate, values }: EntryDraft): void {
  router.push({
    pathname: '/entry',
    params: { projectId: values.projectId, date: entryDate, draftId: id },
  });
}

/**
 * Reopens the entry forms that were unfinished when the app was ended. It waits for Home, so
 * that it never covers the screen of a link or a notification.
 */
export function useReopenEntryDrafts(): void {
  const dispatch = useAppDispatch();
  const isHome = usePathname() === '/';
  const hasReopenedRef = useRef(false);

  useEffect(() => {
    if (!isHome || hasReopenedRef.current) return;
    let isCancelled = false;
    dispatch(loadEntryDrafts())
      .then((drafts) => {
        if (isCancelled) return;
        hasReopenedRef.current = true;
        drafts.forEach(openDraft);
      })
      .catch((error: unknown) => console.error('loadEntryDrafts failed', error));
    return () => {
      isCancelled = true;
    };
  }, [dispatch, isHome]);
}
