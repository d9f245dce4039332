import { isActiveProject, type Project } from '@harupum/domain/project';
import { use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { toast } from 'sonner-native';

import { ConfirmSheet } from '@/components/common/ConfirmSheet';
import { EmptyState } from '@/components/common/EmptyState';
import { ScreenPaddingContext } from '@/components/common/ScreenPaddingContext';
import { InactiveProjectBanner } from '@/components/projects/InactiveProjectBanner';
import { useAppDispatch } from '@/hooks/useAppStore';
import { saveProject } from '@/store/projects/projectThunks';

/** The Team tab of a personal project. */
export function ConvertToTeamState({ project }: { project: Project }) {
  const { t } = useTranslation('team');
  const dispatch = useAppDispatch();
  const contentPadding = use(ScreenPaddingContext);
  const [isConfirming, setIsConfirming] = useState(false);
  const action = { label: t('convert.action'), onPress: () => setIsConfirming(true) };

  async function convertProject(): Promise<void> {
    await dispatch(saveProject(project.id, { type: 'team' }));
    toast.success(t('convert.done'));
  }

  return (
    <ScrollView contentContainerStyle={contentPadding}>
      <InactiveProjectBanner project={project} />
      <EmptyState
        icon="people-outline"
        title={t('convert.emptyTitle')}
        message={t('convert.emptyMessage')}
        action={isActiveProject(project) ? action : undefined}
      />
      <ConfirmSheet
        visible={isConfirming}
        title={t('convert.title')}
        message={t('convert.message')}
        confirmLabel={t('convert.confirm')}
        onConfirm={convertProject}
        onClose={() => setIsConfirming(false)}
      />
    </ScrollView>
  );
}
