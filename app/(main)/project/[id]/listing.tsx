import { canRecruit } from '@harupum/domain/listing';
import { Redirect } from 'expo-router';

import { ListingEditor } from '@/components/listings/ListingEditor';
import { ProjectNotFound } from '@/components/projects/ProjectNotFound';
import { useRouteProject } from '@/hooks/useRouteProject';

export default function ListingFormScreen() {
  const project = useRouteProject();
  if (!project) return <ProjectNotFound />;
  if (!canRecruit(project)) {
    return (
      <Redirect href={{ pathname: '/project/[id]', params: { id: project.id, tab: 'team' } }} />
    );
  }

  return <ListingEditor project={project} />;
}
