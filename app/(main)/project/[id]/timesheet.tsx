import { ProjectNotFound } from '@/components/projects/ProjectNotFound';
import { TimesheetView } from '@/components/timesheet/TimesheetView';
import { useRouteProject } from '@/hooks/useRouteProject';

export default function TimesheetScreen() {
  const project = useRouteProject();

  return project ? <TimesheetView project={project} /> : <ProjectNotFound />;
}
