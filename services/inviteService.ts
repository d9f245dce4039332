import {
  invitePreviewSchema,
  inviteSchema,
  inviteSummarySchema,
  type Invite,
  type InvitePreview,
  type InviteSummary,
} from '@harupum/domain/invite';

import { noContentSchema, type ApiClient } from '@/services/apiClient';
import { fetchAllPages } from '@/services/fetchAllPages';

export function postInvite(apiClient: ApiClient, projectId: string): Promise<Invite> {
  return apiClient.request(inviteSchema, { method: 'POST', url: '/invites', data: { projectId } });
}

export function fetchInvites(apiClient: ApiClient, projectId: string): Promise<InviteSummary[]> {
  return fetchAllPages(apiClient, inviteSummarySchema, '/invites', { projectId });
}

export function fetchInvitePreview(apiClient: ApiClient, code: string): Promise<InvitePreview> {
  return apiClient.request(invitePreviewSchema, { method: 'GET', url: `/invites/${code}` });
}

export function deleteInvite(apiClient: ApiClient, code: string): Promise<null> {
  return apiClient.request(noContentSchema, { method: 'DELETE', url: `/invites/${code}` });
}

export function deleteProjectInvites(apiClient: ApiClient, projectId: string): Promise<null> {
  return apiClient.request(noContentSchema, {
    method: 'DELETE',
    url: '/invites',
    params: { projectId },
  });
}
