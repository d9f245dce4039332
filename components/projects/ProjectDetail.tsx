import { isProjectLeader, type Project } from '@harupum/domain/project';
import { compact } from 'es-toolkit';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import { usePendingApplications } from '@/components/applications/usePendingApplications';
import { IconButton } from '@/components/common/IconButton';
import { Screen } from '@/components/common/Screen';
import { SegmentedTabs } from '@/components/common/SegmentedTabs';
import { VerifiedCompanyChip } from '@/components/company/VerifiedCompanyChip';
import { getProjectKind } from '@/components/projects/projectKind';
import { PROJECT_TABS } from '@/components/projects/projectTabs';
import { useAppSelector } from '@/hooks/useAppStore';
import { ALL_NAMESPACES } from '@/i18n/resources';

interface ProjectDetailProps {
  project: Project;
  /** An unknown or hidden tab selects the default one. */
  tabValue: string | undefined;
}

export function ProjectDetail({ project, tabValue }: ProjectDetailProps) {
  const { t } = useTranslation(ALL_NAMESPACES);
  const tabs = PROJECT_TABS.filter((tab) => tab.isVisible(project));
  const selectedTab = tabs.find((tab) => tab.value === tabValue) ?? PROJECT_TABS[0];
  // Applications are not synced, so the Team tab's badge needs a query while another tab is open.
  usePendingApplications(project);
  const badgeCounts = useAppSelector(
    (state) => tabs.map((tab) => tab.selectBadgeCount?.(state, project.id)),
    shallowEqual,
  );

  function openEditForm(): void {
    router.push({ pathname: '/project/[id]/edit', params: { id: project.id } });
  }

  return (
    <Screen
      title={project.name}
      subtitle={compact([t(`projects:kinds.${getProjectKind(project)}`), project.siteAddress]).join(
        ' · ',
      )}
      scrollable={false}
      headerAction={
        isProjectLeader(project) && (
          <IconButton icon="create-outline" label={t('projects:edit')} onPress={openEditForm} />
        )
      }
      subheader={
        <>
          <VerifiedCompanyChip project={project} />
          <SegmentedTabs
            tabs={tabs.map(({ value, label }, index) => ({
              value,
              label: t(label),
              badgeCount: badgeCounts[index],
            }))}
            value={selectedTab.value}
            onChange={(tab) => router.setParams({ tab })}
          />
        </>
      }
    >
      <selectedTab.component key={project.id} project={project} />
    </Screen>
  );
}
