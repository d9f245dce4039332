import type { Project } from '@harupum/domain/project';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { createStatementReport } from '@/components/reports/createStatementReport';
import { useShareReport } from '@/components/reports/useShareReport';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectAccount } from '@/store/account/accountSelectors';
import { selectMonthEntries } from '@/store/journal/journalSelectors';
import { selectMonth } from '@/store/sync/syncSelectors';

/** Renders nothing for a month without entries. */
export function WorkStatementCard({ project, period }: { project: Project; period: string }) {
  const { t } = useTranslation('reports');
  const worker = useAppSelector(selectAccount);
  const entries = useAppSelector((state) => selectMonthEntries(state, period, project.id));
  const attendancesById = useAppSelector((state) => selectMonth(state, period).attendances);
  const [shareStatement, isSharing] = useShareReport((locale) => {
    const attendances = Object.values(attendancesById);
    return createStatementReport({ worker, project, period, entries, attendances }, locale);
  });
  if (entries.length === 0) return null;

  return (
    <Card>
      <AppText variant="caption" tone="secondary">
        {t('statement.hint')}
      </AppText>
      <Button
        label={t('statement.action')}
        icon="share-outline"
        variant="tinted"
        loading={isSharing}
        onPress={shareStatement}
      />
    </Card>
  );
}
