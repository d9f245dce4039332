import { isEqual } from 'es-toolkit';
import type { FormikContextType } from 'formik';
import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';

import { draftFormSchema } from '@/components/tbm/tbmFormSchema';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useErrorToast } from '@/hooks/useErrorToast';
import { saveTbmDraft, type TbmDraft } from '@/store/tbm/tbmThunks';

/** Each save makes every teammate's phone refetch, so continuous typing is saved at this interval. */
const AUTOSAVE_INTERVAL_MS = 3000;

interface DraftAutosave {
  /** False while a value is over its limit, which suspends saving. */
  isValid: boolean;
  hasUnsavedChanges: boolean;
  saveChanges: () => Promise<void>;
}

/** Saves `values` while they change, when the app leaves the foreground, and on unmount. */
export function useDraftAutosave(
  id: string,
  { values, initialValues }: FormikContextType<TbmDraft>,
): DraftAutosave {
  const dispatch = useAppDispatch();
  const showError = useErrorToast();
  const [savedDraft = initialValues, setSavedDraft] = useState<TbmDraft>();
  const draft = draftFormSchema.safeParse(values).data;
  const hasUnsavedChanges = draft !== undefined && !isEqual(draft, savedDraft);

  async function saveChanges(): Promise<void> {
    if (!hasUnsavedChanges) return;
    await dispatch(saveTbmDraft(id, savedDraft, draft));
    setSavedDraft(draft);
  }

  const handleAutosave = useEffectEvent(() => {
    saveChanges().catch(showError);
  });

  useEffect(() => {
    if (!hasUnsavedChanges) return;
    const intervalId = setInterval(() => handleAutosave(), AUTOSAVE_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [hasUnsavedChanges]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => handleAutosave());
    return () => {
      subscription.remove();
      handleAutosave();
    };
  }, []);

  return { isValid: draft !== undefined, hasUnsavedChanges, saveChanges };
}
