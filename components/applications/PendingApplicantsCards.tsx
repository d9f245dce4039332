import type { Project } from '@harupum/domain/project';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { usePendingApplications } from '@/components/applications/usePendingApplications';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectActiveProjects } from '@/store/projects/projectSelectors';

function PendingApplicantsCard({ project }: { project: Project }) {
  const { t } = useTranslation('listings');
  const applicantCount = usePendingApplications(project).length;
  if (applicantCount === 0) return null;

  function openTeamTab(): void {
    router.push({ pathname: '/project/[id]', params: { id: project.id, tab: 'team' } });
  }

  return (
    <Card onPress={openTeamTab}>
      <ListRow
        icon="person-add"
        title={t('applicants.title', { applicantCount })}
        subtitle={project.name}
        trailing={<Icon name="chevron-forward" />}
      />
    </Card>
  );
}

/** Home's card for each project with applications that wait for the user's decision. */
export function PendingApplicantsCards() {
  const projects = useAppSelector(selectActiveProjects);
  return projects.map((project) => <PendingApplicantsCard key={project.id} project={project} />);
}
