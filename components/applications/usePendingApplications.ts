import type { Application } from '@harupum/domain/application';
import { canRecruit } from '@harupum/domain/listing';
import type { Project } from '@harupum/domain/project';

import { useGetPendingApplicationsQuery } from '@/store/listings/applicationApi';

/** Returns the applications that wait for the user's decision, and keeps their badge current. */
export function usePendingApplications(project: Project): Application[] {
  const { currentData } = useGetPendingApplicationsQuery(project.id, {
    skip: !canRecruit(project),
  });
  return currentData ?? [];
}
