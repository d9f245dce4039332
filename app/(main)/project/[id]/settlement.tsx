import { SettlementView } from '@/components/pay/SettlementView';
import { ProjectNotFound } from '@/components/projects/ProjectNotFound';
import { useRouteProject } from '@/hooks/useRouteProject';

export default function SettlementScreen() {
  const project = useRouteProject();

  return project ? <SettlementView project={project} /> : <ProjectNotFound />;
}
