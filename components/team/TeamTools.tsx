import { isProjectLeader, type Project } from '@harupum/domain/project';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/common/Section';
import { CompanyLinkCard } from '@/components/company/CompanyLinkCard';
import { RecruitingCard } from '@/components/listings/RecruitingCard';
import { TimesheetCard } from '@/components/timesheet/TimesheetCard';

/** The cards of other features on the Team tab. A member sees only the linked company. */
export function TeamTools({ project }: { project: Project }) {
  const { t } = useTranslation('team');
  const isLeader = isProjectLeader(project);
  if (!isLeader && project.companyId === null) return null;

  return (
    <Section title={t(isLeader ? 'leaderTools' : 'company')}>
      <TimesheetCard project={project} />
      <RecruitingCard project={project} />
      <CompanyLinkCard project={project} />
    </Section>
  );
}
