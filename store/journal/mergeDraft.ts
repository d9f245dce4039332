import { compact, difference, differenceBy, union, uniq } from 'es-toolkit';

import type { EntryDraft } from '@/store/journal/entryDrafts';
import type { EntryFormValues } from '@/store/journal/entryFormSchema';
import { getChangedFields } from '@/utils/getChangedFields';

/** A row that either side removed stays removed, because a deletion is final. */
function mergeRows<Row extends { id: string }>(
  baseRows: Row[],
  editedRows: Row[],
  currentRows: Row[],
): Row[] {
  const keptRows = currentRows.flatMap((currentRow) => {
    const baseRow = baseRows.find(({ id }) => id === currentRow.id);
    if (!baseRow) return [currentRow];
    const editedRow = editedRows.find(({ id }) => id === currentRow.id);
    return editedRow ? [{ ...currentRow, ...getChangedFields(baseRow, editedRow) }] : [];
  });
  const addedRows = differenceBy(editedRows, [...baseRows, ...currentRows], ({ id }) => id);
  return [...keptRows, ...addedRows];
}

function mergeIds(baseIds: string[], editedIds: string[], currentIds: string[]): string[] {
  const removedIds = difference(baseIds, editedIds);
  return union(difference(currentIds, removedIds), difference(editedIds, baseIds));
}

/** When both sides changed the notes, both texts are displayed for the user to edit. */
function mergeNotes(baseNotes: string, editedNotes: string, currentNotes: string): string {
  if (editedNotes === baseNotes) return currentNotes;
  if (currentNotes === baseNotes) return editedNotes;
  return uniq(compact([currentNotes, editedNotes.trim()])).join('\n');
}

/** Applies the edits of a draft to `current`, which has the changes synced since it was stored. */
export function mergeDraft(
  { baseValues, values }: Pick<EntryDraft, 'baseValues' | 'values'>,
  current: EntryFormValues,
): EntryFormValues {
  return {
    ...current,
    ...getChangedFields(baseValues, values),
    date: values.date,
    attendances: mergeRows(baseValues.attendances, values.attendances, current.attendances),
    expenses: mergeRows(baseValues.expenses, values.expenses, current.expenses),
    photoIds: mergeIds(baseValues.photoIds, values.photoIds, current.photoIds),
    notes: mergeNotes(baseValues.notes, values.notes, current.notes),
  };
}
