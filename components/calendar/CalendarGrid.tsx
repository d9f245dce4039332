import { addDays, getWeekday } from '@harupum/domain/time';
import { groupBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

import { getWeekdayTone } from '@/components/calendar/weekdays';
import { AppText } from '@/components/common/AppText';
import { Row } from '@/components/common/Row';
import { colors, COMPACT_MAX_FONT_SCALE, spacing } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import type { CalendarDay } from '@/store/calendar/calendarSelectors';

/** The first axis on which a drag exceeds this distance decides between a swipe and a scroll. */
const DRAG_SLOP = 20;
const MIN_SWIPE_DISTANCE = 40;

interface CalendarGridProps {
  days: CalendarDay[];
  renderDay: (day: CalendarDay) => ReactElement;
  /** Receives -1 for the previous month and 1 for the next. */
  onSwipe: (monthOffset: number) => void;
}

export function CalendarGrid({ days, renderDay, onSwipe }: CalendarGridProps) {
  const { weekdayNames } = useFormat();
  const daysBySunday = groupBy(days, ({ date }) => addDays(date, -getWeekday(date)));
  const swipeGesture = usePanGesture({
    disableReanimated: true,
    activeOffsetX: [-DRAG_SLOP, DRAG_SLOP],
    failOffsetY: [-DRAG_SLOP, DRAG_SLOP],
    onDeactivate: ({ translationX, canceled }) => {
      if (!canceled && Math.abs(translationX) >= MIN_SWIPE_DISTANCE)
        onSwipe(-Math.sign(translationX));
    },
  });

  return (
    <GestureDetector gesture={swipeGesture}>
      <View>
        <Row gap="none" aria-hidden style={styles.weekdays}>
          {weekdayNames.map((name, weekday) => (
            <AppText
              key={name}
              variant="small"
              tone={getWeekdayTone(weekday)}
              align="center"
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
              style={styles.column}
            >
              {name}
            </AppText>
          ))}
        </Row>
        {/* Keyed by position, so that changing the month updates the cells without remounting. */}
        {Object.values(daysBySunday).map((weekDays, weekIndex) => (
          <Row key={weekIndex} gap="none" align="stretch" style={styles.week}>
            {weekdayNames.map((name, weekday) => {
              const day = weekDays.find(({ date }) => getWeekday(date) === weekday);
              return (
                <View key={name} style={styles.column}>
                  {day && renderDay(day)}
                </View>
              );
            })}
          </Row>
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  weekdays: { paddingBottom: spacing.xs },
  week: { paddingVertical: 1, borderTopWidth: 1, borderTopColor: colors.hairline },
  column: { flex: 1 },
});
