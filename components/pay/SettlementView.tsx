import type { Payment } from '@harupum/domain/payment';
import type { Project } from '@harupum/domain/project';
import { getOutstandingKrw } from '@harupum/domain/settlement';
import { getPeriod } from '@harupum/domain/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { PeriodSwitcher } from '@/components/common/PeriodSwitcher';
import { Screen } from '@/components/common/Screen';
import { Section } from '@/components/common/Section';
import { Skeleton } from '@/components/common/Skeleton';
import { SummaryCard } from '@/components/common/SummaryCard';
import { BreakdownCard } from '@/components/pay/BreakdownCard';
import { PaymentCard } from '@/components/pay/PaymentCard';
import { PaymentFormSheet } from '@/components/pay/PaymentFormSheet';
import { openPaySettings } from '@/components/pay/payRoutes';
import { SettlementFooter } from '@/components/pay/SettlementFooter';
import { useBalance } from '@/components/pay/useBalance';
import { WorkStatementCard } from '@/components/reports/WorkStatementCard';
import { FailedItemsBanner } from '@/components/sync/FailedItemsBanner';
import { useAppSelector } from '@/hooks/useAppStore';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useNow';
import { usePeriodParam } from '@/hooks/usePeriodParam';
import { useSyncRefresh } from '@/hooks/useSyncRefresh';
import { selectPayments, selectSettlement } from '@/store/pay/paySelectors';
import { selectIsHistoryLoaded } from '@/store/sync/syncSelectors';

/** One month's pay and payments. The route's `period` parameter selects the month. */
export function SettlementView({ project }: { project: Project }) {
  const { t } = useTranslation(['pay', 'journal']);
  const { formatMoney, formatUnits } = useFormat();
  const refresh = useSyncRefresh();
  const currentPeriod = getPeriod(useToday());
  const [period, setPeriod] = usePeriodParam(currentPeriod);
  const settlement = useAppSelector((state) => selectSettlement(state, period, project.id));
  const payments = useAppSelector((state) => selectPayments(state, period, project.id));
  const isHistoryLoaded = useAppSelector(selectIsHistoryLoaded);
  const [openForm, setOpenForm] = useState<{ payment?: Payment } | null>(null);
  const balance = useBalance(project.id, period);

  return (
    <Screen
      {...refresh}
      title={t('settlement')}
      subtitle={project.name}
      subheader={
        <PeriodSwitcher period={period} maximumPeriod={currentPeriod} onChange={setPeriod} />
      }
      footer={
        <SettlementFooter
          projectId={project.id}
          period={period}
          outstandingKrw={getOutstandingKrw(settlement)}
          onAddPayment={() => setOpenForm({})}
        />
      }
    >
      <FailedItemsBanner />
      {isHistoryLoaded ? (
        <>
          <SummaryCard
            label={t(`balance.${balance.status}`)}
            value={formatMoney(balance.amountKrw)}
            figures={[
              { label: t('journal:workUnits'), value: formatUnits(settlement.workUnits) },
              {
                label: t('journal:daysWorked'),
                value: t('journal:dayCount', { count: settlement.daysWorked }),
              },
              { label: t('received'), value: formatMoney(settlement.receivedKrw) },
            ]}
          />
          {settlement.grossKrw > 0 && (
            <Section
              title={t('breakdown')}
              action={{ label: t('settings.title'), onPress: () => openPaySettings(project.id) }}
            >
              <BreakdownCard settlement={settlement} />
            </Section>
          )}
          <Section title={t('payments.title')}>
            {payments.map((payment) => (
              <PaymentCard
                key={payment.id}
                payment={payment}
                onPress={() => setOpenForm({ payment })}
              />
            ))}
            {payments.length === 0 && (
              <Card>
                <AppText tone="secondary">{t('payments.empty')}</AppText>
              </Card>
            )}
          </Section>
          <WorkStatementCard project={project} period={period} />
        </>
      ) : (
        <Skeleton />
      )}
      {openForm && (
        <PaymentFormSheet
          projectId={project.id}
          period={period}
          payment={openForm.payment}
          onClose={() => setOpenForm(null)}
        />
      )}
    </Screen>
  );
}
