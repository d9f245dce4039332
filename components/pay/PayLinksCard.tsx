import type { Project } from '@harupum/domain/project';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { Divider } from '@/components/common/Divider';
import { ListRow } from '@/components/common/ListRow';
import { openPaySettings, openSettlement } from '@/components/pay/payRoutes';
import { useBalance, type Balance } from '@/components/pay/useBalance';
import type { Tone } from '@/constants/theme';
import { useAppSelector } from '@/hooks/useAppStore';
import { useFormat } from '@/hooks/useFormat';
import { selectProjectWage } from '@/store/projects/projectSelectors';

const STATUS_TONES: Partial<Record<Balance['status'], Tone>> = {
  outstanding: 'warning',
  paid: 'success',
};

/** Opens the settlement of `period` and the pay settings. */
export function PayLinksCard({ project, period }: { project: Project; period: string }) {
  const { t } = useTranslation('pay');
  const { formatMoney, formatMonth } = useFormat();
  const wageKrw = useAppSelector((state) => selectProjectWage(state, project));
  const { status, amountKrw } = useBalance(project.id, period);
  const statusLabel = t(`balance.${status}`);

  return (
    <Card>
      <ListRow
        icon="wallet"
        tone={STATUS_TONES[status]}
        title={t('monthSettlement', { month: formatMonth(period) })}
        subtitle={status === 'empty' ? statusLabel : `${statusLabel} ${formatMoney(amountKrw)}`}
        onPress={() => openSettlement(project.id, period)}
      />
      <Divider />
      <ListRow
        icon="options"
        tone="neutral"
        title={t('settings.title')}
        subtitle={t('settings.summary', { wage: formatMoney(wageKrw) })}
        onPress={() => openPaySettings(project.id)}
      />
    </Card>
  );
}
