import { getPeriod } from '@harupum/domain/time';
import { sumBy } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Divider } from '@/components/common/Divider';
import { ListRow } from '@/components/common/ListRow';
import { Section } from '@/components/common/Section';
import { AmountRow } from '@/components/pay/AmountRow';
import { openSettlement } from '@/components/pay/payRoutes';
import { useAppSelector } from '@/hooks/useAppStore';
import { useFormat } from '@/hooks/useFormat';
import { useToday } from '@/hooks/useNow';
import { selectOutstandingMonths } from '@/store/pay/paySelectors';

const COLLAPSED_ROW_COUNT = 3;

/** Renders nothing when no finished month is outstanding. */
export function OutstandingMonthsSection() {
  const { t } = useTranslation('pay');
  const { formatMoney, formatPeriod } = useFormat();
  const currentPeriod = getPeriod(useToday());
  const months = useAppSelector((state) => selectOutstandingMonths(state, currentPeriod));
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleMonths = isExpanded ? months : months.slice(0, COLLAPSED_ROW_COUNT);
  if (months.length === 0) return null;

  return (
    <Section title={t('outstanding.title')}>
      <Card>
        <AmountRow
          label={t('outstanding.total')}
          amountKrw={sumBy(months, (month) => month.outstandingKrw)}
          amountTone="warning"
          isTotal
        />
        <Divider />
        {visibleMonths.map(({ project, period, outstandingKrw }) => (
          <ListRow
            key={`${project.id}:${period}`}
            title={formatPeriod(period)}
            subtitle={project.name}
            maxSubtitleLines={2}
            value={formatMoney(outstandingKrw)}
            onPress={() => openSettlement(project.id, period)}
          />
        ))}
        {visibleMonths.length < months.length && (
          <Button
            label={t('outstanding.showAll', { monthCount: months.length })}
            variant="plain"
            compact
            onPress={() => setIsExpanded(true)}
          />
        )}
      </Card>
    </Section>
  );
}
