import { isProjectLeader } from '@harupum/domain/project';
import { Redirect } from 'expo-router';

import { EditProjectForm } from '@/components/projects/EditProjectForm';
import { ProjectNotFound } from '@/components/projects/ProjectNotFound';
import { useRouteProject } from '@/hooks/useRouteProject';

export default function EditProjectScreen() {
  const project = useRouteProject();

  if (!project) return <ProjectNotFound />;
  if (!isProjectLeader(project)) {
    return <Redirect href={{ pathname: '/project/[id]', params: { id: project.id } }} />;
  }
  return <EditProjectForm project={project} />;
}
