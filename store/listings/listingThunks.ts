// Application writes update the cache, so that their button is gone before the refetch returns.
import type { Application, Decision } from '@harupum/domain/application';
import type { Listing, ListingFields } from '@harupum/domain/listing';

import {
  deleteApplication,
  patchApplication,
  postApplication,
} from '@/services/applicationService';
import { putListing } from '@/services/listingService';
import { applicationApi } from '@/store/listings/applicationApi';
import { runOnlineAction } from '@/store/sync/runOnlineAction';
import type { AppThunk } from '@/store/types';

const { updateQueryData } = applicationApi.util;

function omitApplication(applications: Application[], id: string): Application[] {
  return applications.filter((application) => application.id !== id);
}

export function saveListing(id: string, fields: ListingFields): AppThunk<Promise<Listing>> {
  return runOnlineAction((apiClient) => putListing(apiClient, id, fields));
}

export function submitApplication(listingId: string): AppThunk {
  return async (dispatch) => {
    const application = await dispatch(
      runOnlineAction((apiClient) => postApplication(apiClient, listingId)),
    );
    dispatch(
      updateQueryData('getOwnApplications', undefined, (cached) => [
        application,
        ...omitApplication(cached, application.id),
      ]),
    );
  };
}

export function withdrawApplication(id: string): AppThunk {
  return async (dispatch) => {
    await dispatch(runOnlineAction((apiClient) => deleteApplication(apiClient, id)));
    dispatch(
      updateQueryData('getOwnApplications', undefined, (cached) => omitApplication(cached, id)),
    );
  };
}

export function decideApplication({ id, listing }: Application, status: Decision): AppThunk {
  return async (dispatch) => {
    await dispatch(runOnlineAction((apiClient) => patchApplication(apiClient, id, status)));
    dispatch(
      updateQueryData('getPendingApplications', listing.projectId, (cached) =>
        omitApplication(cached, id),
      ),
    );
  };
}
