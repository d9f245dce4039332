import { fetchAccount } from '@/services/accountService';
import type { ApiClient } from '@/services/apiClient';
import { fetchDocuments } from '@/services/documentService';
import { fetchMemberships } from '@/services/membershipService';
import { fetchPaySettings } from '@/services/paySettingsService';
import { fetchProjects } from '@/services/projectService';
import { fetchRecentTasks } from '@/services/taskService';
import { fetchRecentTbmReports } from '@/services/tbmReportService';
import type { Lists } from '@/store/sync/records';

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
