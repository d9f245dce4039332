import { findHolidayName } from '@harupum/domain/holidays';
import { getWeekday } from '@harupum/domain/time';
import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DayMarkerIcon } from '@/components/calendar/DayMarkerIcon';
import { UnitsBadge } from '@/components/calendar/UnitsBadge';
import { getDateTone } from '@/components/calendar/weekdays';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Row } from '@/components/common/Row';
import { Touchable } from '@/components/common/Touchable';
import { colors, COMPACT_MAX_FONT_SCALE, radii, sizes, spacing } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import type { CalendarDay } from '@/store/calendar/calendarSelectors';

interface DayCellProps {
  day: CalendarDay;
  isToday: boolean;
  /** Set only while the user selects several days; the cell is then a checkbox. */
  checked?: boolean;
  disabled: boolean;
  onPress: () => void;
}

export function DayCell({ day, isToday, checked, disabled, onPress }: DayCellProps) {
  const { t } = useTranslation('calendar');
  const { formatUnits, formatWeekday } = useFormat();
  const { date, projectUnits, markers } = day;
  const dayNumber = Number(date.slice(8));
  const holidayName = findHolidayName(date);
  const isCheckbox = checked !== undefined;

  const badgeText = projectUnits
    .map(({ workUnits }) => (workUnits === 0 ? t('dayOff') : formatUnits(workUnits)))
    .join(' + ');
  const endsWithNumber = (projectUnits.at(-1)?.workUnits ?? 0) > 0;
  // Voice control finds the cell by its visible text, so the badges follow the day number.
  const label = compact([
    t('dayLabel', { day: dayNumber, weekday: formatWeekday(getWeekday(date)) }),
    endsWithNumber ? t('unitsLabel', { units: badgeText }) : badgeText,
    ...projectUnits.map(({ project }) => project.name),
    isToday && t('today'),
    holidayName && t('holiday', { name: holidayName }),
    ...markers.map((marker) => t(`markers.${marker}`)),
  ]).join(', ');

  return (
    <Touchable
      role={isCheckbox ? 'checkbox' : 'button'}
      aria-label={label}
      aria-checked={checked}
      disabled={disabled}
      onPress={onPress}
      style={[styles.cell, isToday && styles.today, checked && styles.checked]}
    >
      <Row gap="xxs">
        <AppText
          variant={isToday ? 'label' : 'caption'}
          tone={getDateTone(date)}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        >
          {dayNumber}
        </AppText>
        {markers[0] && <DayMarkerIcon marker={markers[0]} />}
      </Row>
      {projectUnits.map(({ project, color, workUnits }) => (
        <UnitsBadge key={project.id} color={color} workUnits={workUnits} />
      ))}
      {isCheckbox && !disabled && (
        <Icon
          name={checked ? 'checkmark-circle' : 'ellipse-outline'}
          color={checked ? colors.primary.fill : colors.controlBorder}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: {
    flexGrow: 1,
    minHeight: sizes.touchTarget + spacing.xs,
    alignItems: 'center',
    gap: spacing.xxs,
    padding: 1,
    borderRadius: radii.sm + spacing.xxs,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  today: { borderColor: colors.primary.fill },
  checked: { backgroundColor: colors.primary.tint },
});
