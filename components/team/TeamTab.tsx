import type { Project } from '@harupum/domain/project';

import { ConvertToTeamState } from '@/components/team/ConvertToTeamState';
import { MemberList } from '@/components/team/MemberList';

export function TeamTab({ project }: { project: Project }) {
  return project.type === 'team' ? (
    <MemberList project={project} />
  ) : (
    <ConvertToTeamState project={project} />
  );
}
