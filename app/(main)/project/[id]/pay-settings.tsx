import { PaySettingsForm } from '@/components/pay/PaySettingsForm';
import { ProjectNotFound } from '@/components/projects/ProjectNotFound';
import { useRouteProject } from '@/hooks/useRouteProject';

export default function PaySettingsScreen() {
  const project = useRouteProject();

  return project ? <PaySettingsForm project={project} /> : <ProjectNotFound />;
}
