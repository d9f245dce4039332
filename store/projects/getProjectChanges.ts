import type { ProjectFields, ProjectInput } from '@harupum/domain/project';

import { getChangedFields } from '@/utils/getChangedFields';

export function getProjectChanges(original: ProjectFields, edited: ProjectInput): ProjectInput {
  const changes = getChangedFields(original, edited);
  // One coordinate alone could combine with another phone's into a point that nobody chose.
  const hasSitePointChanged = 'siteLat' in changes || 'siteLng' in changes;
  return hasSitePointChanged
    ? { ...changes, siteLat: edited.siteLat, siteLng: edited.siteLng }
    : changes;
}
