import type { Timesheet } from '@harupum/domain/timesheet';
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, useWindowDimensions, View } from 'react-native';

import { GridHeaderRow } from '@/components/timesheet/GridHeaderRow';
import { GridUnitsRow } from '@/components/timesheet/GridUnitsRow';
import { COMPACT_MAX_FONT_SCALE } from '@/constants/theme';

const FIXED_COLUMN_WIDTH = 140;
// Fits a large team's daily total, such as 200.5.
const DAY_COLUMN_WIDTH = 50;

/**
 * Members by dates. One horizontal scroll view holds the header, the totals and a virtualized list
 * of the members, so no scroll offsets need to be synchronized.
 */
export function TimesheetGrid({ timesheet: { dates, rows, totals } }: { timesheet: Timesheet }) {
  const { t } = useTranslation('reports');
  const fontScale = Math.min(useWindowDimensions().fontScale, COMPACT_MAX_FONT_SCALE);
  const [scrollX] = useState(() => new Animated.Value(0));
  const layout = {
    scrollX,
    fixedColumnWidth: FIXED_COLUMN_WIDTH * fontScale,
    dayColumnWidth: DAY_COLUMN_WIDTH * fontScale,
  };
  // As with sticky headers, the native driver moves the fixed column in the frame of the scroll.
  const handleScroll = Animated.event([{ nativeEvent: { contentOffset: { x: scrollX } } }], {
    useNativeDriver: true,
  });

  return (
    <Animated.ScrollView
      horizontal
      bounces={false}
      overScrollMode="never"
      scrollEventThrottle={1}
      onScroll={handleScroll}
      style={styles.grid}
    >
      <View style={{ width: layout.fixedColumnWidth + dates.length * layout.dayColumnWidth }}>
        <GridHeaderRow layout={layout} dates={dates} />
        <FlashList
          data={rows}
          keyExtractor={({ member }) => member.userId}
          renderItem={({ item: row }) => (
            <GridUnitsRow
              layout={layout}
              dates={dates}
              title={row.member.name}
              subtitle={row.member.leftAt === null ? row.member.trade : t('timesheet.formerMember')}
              figures={row}
            />
          )}
        />
        <GridUnitsRow layout={layout} dates={dates} title={t('total')} figures={totals} isTotal />
      </View>
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({ grid: { flex: 1 } });
