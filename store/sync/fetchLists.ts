import { fetchAccount } from '@/services/accountService';
import type { ApiClient } from '@/services/apiClient';
import { fetchProjects } from '@/services/projectService';
import type { Lists } from '@/store/sync/records';

export async function fetchLists(apiClient: ApiClient): Promise<Lists> {
  const [account, projects] = await Promise.all([
    fetchAccount(apiClient),
    fetchProjects(apiClient),
  ]);
  return { account, projects };
}
