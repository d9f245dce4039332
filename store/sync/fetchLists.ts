import { fetchAccount } from '@/services/accountService';
import type { ApiClient } from '@/services/apiClient';
import { fetchProjects } from '@/services/projectService';
import type { Lists } from '@/store/sync/records';
import { fetchMemberships } from '@/services/membershipService';
import { fetchDocuments } from '@/services/documentService';
import { fetchRecentTasks } from '@/services/taskService';
import { fetchRecentTbmReports } from '@/services/tbmReportService';
import { fetchPaySettings } from '@/services/paySettingsService';

export async function fetchLists(apiClient: ApiClient): Promise<Lists> {
  const [account, projects, memberships, documents, tasks, tbmReports, paySettings] =
    await Promise.all([
      fetchAccount(apiClient),
      fetchProjects(apiClient),
      fetchMemberships(apiClient),
      fetchDocuments(apiClient),
      fetchRecentTasks(apiClient),
      fetchRecentTbmReports(apiClient),
      fetchPaySettings(apiClient),
    ]);
  return { account, projects, memberships, documents, tasks, tbmReports, paySettings };
}
