import { z } from 'zod';

import { dateRangeQuerySchema } from './lists.ts';
import { isActiveProject, isProjectLeader, type Project } from './project.ts';
import { addDays, getWorkDate } from './time.ts';

const RECENT_DAY_COUNT = 14;

/** The query of the task and TBM report lists. */
export const teamContentQuerySchema = dateRangeQuerySchema.extend({
  scope: z
    .enum(['recent', 'history'])
    .optional()
    .describe(`recent: unfinished, or from the last ${RECENT_DAY_COUNT} days; history: the rest`),
});
export type TeamContentQuery = z.infer<typeof teamContentQuerySchema>;

/** Returns the first work date of the `recent` scope, which the phone keeps for offline use. */
export function getRecentStartDate(now: string | Date): string {
  return addDays(getWorkDate(now), -RECENT_DAY_COUNT);
}

export function canEditTeamContent(project: Project): boolean {
  return isProjectLeader(project) && isActiveProject(project);
}
