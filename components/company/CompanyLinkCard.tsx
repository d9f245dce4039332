import type { Project } from '@harupum/domain/project';
import { canEditTeamContent } from '@harupum/domain/teamContent';
import { getWorkDate } from '@harupum/domain/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { Card } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { LinkCompanySheet } from '@/components/company/LinkCompanySheet';
import { useFormat } from '@/hooks/useFormat';

/** A team project's company or, while it has none, the leader's button to link one. */
export function CompanyLinkCard({ project }: { project: Project }) {
  const { t } = useTranslation('company');
  const { formatFullDate } = useFormat();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { companyName, linkedAt } = project;

  if (companyName !== null && linkedAt !== null) {
    const date = formatFullDate(getWorkDate(linkedAt));
    return project.companyVerified ? (
      <Card>
        <ListRow
          icon="business"
          tone="accent"
          title={companyName}
          subtitle={t('linkedSince', { date })}
        />
      </Card>
    ) : (
      <Banner tone="warning" message={t('unverified', { name: companyName })} />
    );
  }
  if (!canEditTeamContent(project)) return null;

  return (
    <Card>
      <ListRow
        icon="business-outline"
        tone="accent"
        title={t('link.title')}
        subtitle={t('link.subtitle')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <LinkCompanySheet project={project} onClose={() => setIsSheetOpen(false)} />}
    </Card>
  );
}
