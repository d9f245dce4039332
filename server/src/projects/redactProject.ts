import { type Project, PROJECT_DEFAULTS } from '@harupum/domain/project';
import { getWorkDate } from '@harupum/domain/time';
import { pick } from 'es-toolkit';

export const EMPTY_SITE = pick(PROJECT_DEFAULTS, [
  'siteAddress',
  'siteLat',
  'siteLng',
  'geofenceM',
]);

/**
 * For a former member, replaces the leader, the site and the schedule. What remains is what their
 * journal and documents need; the dates are those of their own membership.
 */
export function redactProject(project: Project): Project {
  if (project.leftAt === null) return project;
  return {
    ...project,
    ...EMPTY_SITE,
    ownerId: null,
    startDate: getWorkDate(project.joinedAt),
    endDate: getWorkDate(project.leftAt),
  };
}
