import { fetchAccount } from '@/services/accountService';
import type { ApiClient } from '@/services/apiClient';
import { fetchProjects } from '@/services/projectService';
import type { Lists } from '@/store/sync/records';
import { fetchMemberships } from '@/services/membershipService';

export async function fetchLists(apiClient: ApiClient): Promise<Lists> {
  const [account, projects, memberships] = await Promise.all([
    fetchAccount(apiClient),
    fetchProjects(apiClient),
    fetchMemberships(apiClient),
  ]);
  return { account, projects, memberships };
}
