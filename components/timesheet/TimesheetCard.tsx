import { isProjectLeader, type Project } from '@harupum/domain/project';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';

export function TimesheetCard({ project }: { project: Project }) {
  const { t } = useTranslation('reports');
  if (!isProjectLeader(project)) return null;

  return (
    <Card>
      <ListRow
        icon="grid-outline"
        title={t('timesheet.title')}
        subtitle={t('timesheet.hint')}
        onPress={() =>
          router.push({ pathname: '/project/[id]/timesheet', params: { id: project.id } })
        }
      />
    </Card>
  );
}
