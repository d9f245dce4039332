import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import { FirstPullBoundary } from '@/components/projects/FirstPullBoundary';

export function NoProjectsState() {
  const { t } = useTranslation(['projects', 'team']);

  return (
    <FirstPullBoundary>
      <EmptyState
        icon="construct-outline"
        title={t('empty.title')}
        message={t('empty.message')}
        action={{ label: t('create'), icon: 'add', onPress: () => router.push('/project/new') }}
        secondaryAction={{ label: t('team:join.withCode'), onPress: () => router.push('/join') }}
      />
    </FirstPullBoundary>
  );
}
