import { getWeekday } from '@harupum/domain/time';
import { useTranslation } from 'react-i18next';

import { getDateTone } from '@/components/calendar/weekdays';
import { Column } from '@/components/common/Column';
import { GridRow, type GridLayout } from '@/components/timesheet/GridRow';
import { GridText } from '@/components/timesheet/GridText';
import { colors } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';

export function GridHeaderRow({ layout, dates }: { layout: GridLayout; dates: string[] }) {
  const { t } = useTranslation('reports');
  const { formatWeekday } = useFormat();

  return (
    <GridRow
      layout={layout}
      backgroundColor={colors.neutral.tint}
      fixedCell={
        <>
          <GridText variant="label" tone="secondary">
            {t('name')}
          </GridText>
          <GridText variant="label" tone="secondary">
            {t('workUnits')}
          </GridText>
        </>
      }
    >
      {dates.map((date, index) => (
        <Column key={date} gap="none" align="center" style={{ width: layout.dayColumnWidth }}>
          <GridText variant="label" tone={getDateTone(date)}>
            {index + 1}
          </GridText>
          <GridText variant="small" tone={getDateTone(date)}>
            {formatWeekday(getWeekday(date))}
          </GridText>
        </Column>
      ))}
    </GridRow>
  );
}
