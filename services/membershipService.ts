import {
  membershipSchema,
  type Membership,
  type MembershipParams,
  type Role,
} from '@harupum/domain/membership';

import { noContentSchema, type ApiClient } from '@/services/apiClient';
import { fetchAllPages } from '@/services/fetchAllPages';

export function fetchMemberships(apiClient: ApiClient): Promise<Membership[]> {
  return fetchAllPages(apiClient, membershipSchema, '/memberships');
}

export function postMembership(apiClient: ApiClient, inviteCode: string): Promise<Membership> {
  return apiClient.request(membershipSchema, {
    method: 'POST',
    url: '/memberships',
    data: { inviteCode },
  });
}

export function patchMembership(
  apiClient: ApiClient,
  { projectId, userId }: MembershipParams,
  role: Role,
): Promise<Membership> {
  return apiClient.request(membershipSchema, {
    method: 'PATCH',
    url: `/memberships/${projectId}/${userId}`,
    data: { role },
  });
}

export function deleteMembership(
  apiClient: ApiClient,
  { projectId, userId }: MembershipParams,
): Promise<null> {
  return apiClient.request(noContentSchema, {
    method: 'DELETE',
    url: `/memberships/${projectId}/${userId}`,
  });
}
