import type { Timesheet } from '@harupum/domain/timesheet';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { Column } from '@/components/common/Column';
import { GridRow, type GridLayout } from '@/components/timesheet/GridRow';
import { GridText } from '@/components/timesheet/GridText';
import { colors } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';

interface GridUnitsRowProps {
  layout: GridLayout;
  dates: string[];
  title: string;
  subtitle?: string;
  figures: Timesheet['totals'];
  isTotal?: boolean;
}

export function GridUnitsRow({
  layout,
  dates,
  title,
  subtitle,
  figures: { workUnits, dailyUnits },
  isTotal = false,
}: GridUnitsRowProps) {
  const { t } = useTranslation('reports');
  const { formatDate, formatUnits } = useFormat();
  const summaryLabel = t('timesheet.rowLabel', {
    name: compact([title, subtitle]).join(', '),
    units: formatUnits(workUnits),
  });
  const dayLabels = dates.flatMap((date, index) => {
    const units = dailyUnits[index];
    return units ? `${formatDate(date)}: ${formatUnits(units)}` : [];
  });

  return (
    <GridRow
      layout={layout}
      backgroundColor={isTotal ? colors.primary.tint : colors.surface}
      label={[summaryLabel, ...dayLabels].join('; ')}
      fixedCell={
        <>
          <Column gap="none" fill>
            <GridText variant="label" numberOfLines={2}>
              {title}
            </GridText>
            {subtitle ? (
              <GridText variant="small" tone="secondary">
                {subtitle}
              </GridText>
            ) : null}
          </Column>
          <GridText variant="bodyBold" tone="primary">
            {formatUnits(workUnits)}
          </GridText>
        </>
      }
    >
      {dailyUnits.map((units, index) => (
        <GridText
          key={dates[index]}
          // Half days and overtime are bold.
          variant={isTotal || (units !== 0 && units !== 1) ? 'label' : 'caption'}
          tone={units === 0 ? 'secondary' : 'default'}
          align="center"
          style={{ width: layout.dayColumnWidth }}
        >
          {units === null ? '' : formatUnits(units)}
        </GridText>
      ))}
    </GridRow>
  );
}
