import type { Totals } from '@harupum/domain/totals';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { FigureRow } from '@/components/common/FigureRow';
import { Icon } from '@/components/common/Icon';
import { Row } from '@/components/common/Row';
import { useTotalsFigures } from '@/components/journal/useTotalsFigures';
import { useFormat } from '@/hooks/useFormat';

export interface TotalsCardProps {
  title: string;
  totals: Totals;
  onPress: () => void;
}

export function TotalsCard({ title, totals, onPress }: TotalsCardProps) {
  const { formatMoney } = useFormat();
  const figures = useTotalsFigures(totals);

  return (
    <Card onPress={onPress}>
      <Row justify="space-between" wrap>
        <AppText variant="bodyBold">{title}</AppText>
        <Row gap="xxs">
          <AppText variant="bodyBold" tone="primary" tabular>
            {formatMoney(totals.payKrw)}
          </AppText>
          <Icon name="chevron-forward" size="sm" />
        </Row>
      </Row>
      <FigureRow figures={figures} />
    </Card>
  );
}
