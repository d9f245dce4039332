import type { Project } from '@harupum/domain/project';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { getEntryHref } from '@/components/journal/getEntryHref';
import { useAppSelector } from '@/hooks/useAppStore';
import { useFormat } from '@/hooks/useFormat';
import { selectDayRecords } from '@/store/journal/journalSelectors';
import { selectProjectWage } from '@/store/projects/projectSelectors';

/** Today on `project` while the user is not clocked in. */
export function TodayCard({ project, today }: { project: Project; today: string }) {
  const { t } = useTranslation('home');
  const { formatMoney, formatUnits } = useFormat();
  const { entry } = useAppSelector((state) => selectDayRecords(state, project.id, today));
  const wageKrw = useAppSelector((state) => selectProjectWage(state, project));

  if (!entry) {
    return (
      <Card>
        <ListRow
          icon="sunny-outline"
          title={t('today.notStarted')}
          subtitle={t('today.wage', { wage: formatMoney(wageKrw) })}
        />
      </Card>
    );
  }

  return (
    <Card>
      <ListRow
        icon="checkmark-circle"
        tone="success"
        title={t('today.recorded')}
        subtitle={t('today.unitsAndPay', {
          units: formatUnits(entry.workUnits),
          pay: formatMoney(entry.payKrw),
        })}
        onPress={() => router.push(getEntryHref(entry))}
      />
    </Card>
  );
}
