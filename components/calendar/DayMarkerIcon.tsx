import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { colors, radii } from '@/constants/theme';
import type { DayMarker } from '@/store/calendar/calendarSelectors';

export function DayMarkerIcon({ marker }: { marker: DayMarker }) {
  switch (marker) {
    case 'needsReview':
      return <Icon name="warning" size="sm" color={colors.warning.fill} />;
    case 'clockedIn':
      return <Icon name="time" size="sm" color={colors.clockedIn.text} />;
    case 'hasDetails':
      return <View style={styles.dot} />;
  }
}

const styles = StyleSheet.create({
  dot: { width: 5, height: 5, borderRadius: radii.pill, backgroundColor: colors.controlBorder },
});
