import { useLocalSearchParams } from 'expo-router';

import { ProjectDetail } from '@/components/projects/ProjectDetail';
import { ProjectNotFound } from '@/components/projects/ProjectNotFound';
import { useRouteProject } from '@/hooks/useRouteProject';

export default function ProjectDetailScreen() {
  const { tab } = useLocalSearchParams<{ tab?: string }>();
  const project = useRouteProject();

  return project ? <ProjectDetail project={project} tabValue={tab} /> : <ProjectNotFound />;
}
