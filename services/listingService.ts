import {
  listingSchema,
  type Listing,
  type ListingInput,
  type ListingQuery,
} from '@harupum/domain/listing';
import { createPageSchema, type Page } from '@harupum/domain/lists';

import type { ApiClient } from '@/services/apiClient';

const listingPageSchema = createPageSchema(listingSchema);

export function fetchListings(apiClient: ApiClient, query: ListingQuery): Promise<Page<Listing>> {
  return apiClient.request(listingPageSchema, { method: 'GET', url: '/listings', params: query });
}

export async function fetchProjectListing(
  apiClient: ApiClient,
  projectId: string,
): Promise<Listing | null> {
  const { items } = await fetchListings(apiClient, { projectId });
  return items[0] ?? null;
}

export function fetchListing(apiClient: ApiClient, id: string): Promise<Listing> {
  return apiClient.request(listingSchema, {
    method: 'GET',
    url: `/listings/${encodeURIComponent(id)}`,
  });
}

export function putListing(
  apiClient: ApiClient,
  id: string,
  input: ListingInput,
): Promise<Listing> {
  return apiClient.request(listingSchema, { method: 'PUT', url: `/listings/${id}`, data: input });
}
