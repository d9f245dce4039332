import type { Project } from '@harupum/domain/project';
import { useTranslation } from 'react-i18next';

import { ApplicantCard } from '@/components/applications/ApplicantCard';
import { usePendingApplications } from '@/components/applications/usePendingApplications';
import { Section } from '@/components/common/Section';

/** Renders nothing unless an application waits for the user's decision. */
export function ApplicantsSection({ project }: { project: Project }) {
  const { t } = useTranslation('listings');
  const applications = usePendingApplications(project);
  if (applications.length === 0) return null;

  return (
    <Section title={t('applicants.title', { applicantCount: applications.length })}>
      {applications.map((application) => (
        <ApplicantCard key={application.id} application={application} />
      ))}
    </Section>
  );
}
