import { isLinkedProject, type Project } from '@harupum/domain/project';
import { useTranslation } from 'react-i18next';

import { StatusChip } from '@/components/common/StatusChip';

/** Renders nothing unless `project` is linked to a verified company. */
export function VerifiedCompanyChip({ project }: { project: Project }) {
  const { t } = useTranslation('company');
  if (!isLinkedProject(project)) return null;

  return (
    <StatusChip
      icon="shield-checkmark"
      tone="accent"
      label={`${project.companyName} · ${t('verified')}`}
    />
  );
}
