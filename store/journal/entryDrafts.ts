import type { EntryFormValues } from '@/store/journal/entryFormSchema';
import { discardPickedPhotos } from '@/store/photos/photoFiles';
import { selectProject } from '@/store/projects/projectSelectors';
import { getUserStorage } from '@/store/storage/getUserStorage';
import type { AppThunk } from '@/store/types';

/** An unfinished entry form. The user's edits are the differences from `baseValues` to `values`. */
export interface EntryDraft {
  id: string;
  /** The date whose entry the form edits. Unset while a new entry has an occupied date. */
  entryDate: string | undefined;
  baseValues: EntryFormValues;
  values: EntryFormValues;
}

export function readEntryDraft(id: string): AppThunk<Promise<EntryDraft | null>> {
  return async (_dispatch, getState, dependencies) =>
    getUserStorage(getState(), dependencies).entryDrafts.readValue(id);
}

export function writeEntryDraft(draft: EntryDraft): AppThunk {
  return async (_dispatch, getState, dependencies) => {
    await getUserStorage(getState(), dependencies).entryDrafts.writeValue(draft.id, draft);
  };
}

export function removeEntryDraft(id: string): AppThunk {
  return async (_dispatch, getState, dependencies) => {
    await getUserStorage(getState(), dependencies).entryDrafts.removeValues([id]);
  };
}

/** Removes `draft` and the files of its photos that were never saved. */
export function discardEntryDraft(draft: EntryDraft): AppThunk {
  return async (dispatch) => {
    await dispatch(removeEntryDraft(draft.id));
    await dispatch(discardPickedPhotos(draft.values.photoIds));
  };
}

/** Resolves to the stored drafts, after discarding those whose project is deleted. */
export function loadEntryDrafts(): AppThunk<Promise<EntryDraft[]>> {
  return async (dispatch, getState, dependencies) => {
    const storage = getUserStorage(getState(), dependencies);
    const drafts: EntryDraft[] = [];
    for (const draft of await storage.entryDrafts.readAllValues()) {
      if (selectProject(getState(), draft.values.projectId)) drafts.push(draft);
      else await dispatch(discardEntryDraft(draft));
    }
    return drafts;
  };
}
