import type { ProjectFields, ProjectInput } from '@harupum/domain/project';
import { pickBy } from 'es-toolkit';

/** Returns the `edited` fields that differ, so that another phone's edits to the rest survive. */
export function getProjectChanges(original: ProjectFields, edited: ProjectInput): ProjectInput {
  const changes = pickBy(edited, (value, fieldName) => value !== original[fieldName]);
  // One coordinate alone could combine with another phone's into a point that nobody chose.
  const hasSitePointChanged = 'siteLat' in changes || 'siteLng' in changes;
  return hasSitePointChanged
    ? { ...changes, siteLat: edited.siteLat, siteLng: edited.siteLng }
    : changes;
}
