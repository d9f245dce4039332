import { projectSchema, type Project, type ProjectInput } from '@harupum/domain/project';

import { noContentSchema, type ApiClient } from '@/services/apiClient';
import { fetchAllPages } from '@/services/fetchAllPages';

export function fetchProjects(apiClient: ApiClient): Promise<Project[]> {
  return fetchAllPages(apiClient, projectSchema, '/projects');
}

/** Resolves to null when the project was deleted. */
export function putProject(
  apiClient: ApiClient,
  id: string,
  input: ProjectInput,
): Promise<Project | null> {
  return apiClient.request(projectSchema.nullable(), {
    method: 'PUT',
    url: `/projects/${id}`,
    data: input,
  });
}

export function deleteProject(apiClient: ApiClient, id: string): Promise<null> {
  return apiClient.request(noContentSchema, { method: 'DELETE', url: `/projects/${id}` });
}
