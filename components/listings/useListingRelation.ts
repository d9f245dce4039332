import type { Application } from '@harupum/domain/application';
import type { Listing } from '@harupum/domain/listing';
import { isCurrentMember } from '@harupum/domain/project';

import { useAppSelector } from '@/hooks/useAppStore';
import { useGetOwnApplicationsQuery } from '@/store/listings/applicationApi';
import { selectProject } from '@/store/projects/projectSelectors';

interface ListingRelation {
  isMember: boolean;
  application: Application | undefined;
}

/** Returns whether the user is on the team of `listing`, and their application to it. */
export function useListingRelation({ id, projectId }: Listing): ListingRelation {
  const project = useAppSelector((state) => selectProject(state, projectId));
  // Every card calls this, so mounting one must not send a request.
  const { data: applications } = useGetOwnApplicationsQuery(undefined, {
    refetchOnMountOrArgChange: false,
  });

  return {
    isMember: project !== undefined && isCurrentMember(project),
    application: applications?.find(({ listingId }) => listingId === id),
  };
}
