import { addMonths } from '@harupum/domain/time';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { IconButton } from '@/components/common/IconButton';
import { Row } from '@/components/common/Row';
import { useFormat } from '@/hooks/useFormat';

interface PeriodSwitcherProps {
  /** YYYY-MM. */
  period: string;
  onChange: (period: string) => void;
  maximumPeriod?: string;
}

export function PeriodSwitcher({ period, onChange, maximumPeriod }: PeriodSwitcherProps) {
  const { t } = useTranslation();
  const { formatPeriod } = useFormat();

  return (
    <Row justify="space-between">
      <IconButton
        icon="chevron-back"
        label={t('previousMonth')}
        onPress={() => onChange(addMonths(period, -1))}
      />
      <AppText variant="heading" align="center" aria-live="polite">
        {formatPeriod(period)}
      </AppText>
      <IconButton
        icon="chevron-forward"
        label={t('nextMonth')}
        disabled={maximumPeriod !== undefined && period >= maximumPeriod}
        onPress={() => onChange(addMonths(period, 1))}
      />
    </Row>
  );
}
