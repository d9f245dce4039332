import { isEqual, pickBy } from 'es-toolkit';

/** Returns the `edited` fields that differ, so that another phone's edits to the rest survive. */
export function getChangedFields<Fields extends Record<string, unknown>>(
  original: NoInfer<Fields>,
  edited: Fields,
): Partial<Fields> {
  return pickBy(edited, (value, fieldName) => !isEqual(value, original[fieldName]));
}
