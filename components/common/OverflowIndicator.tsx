import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { spacing } from '@/constants/theme';

interface OverflowIndicatorProps {
  edge: 'left' | 'right';
  /** The scroll view's background, as #RRGGBB. */
  color: string;
}

/** Marks an edge of a horizontal scroll view beyond which there is more content. */
export function OverflowIndicator({ edge, color }: OverflowIndicatorProps) {
  return (
    <LinearGradient
      colors={[`${color}00`, color, color]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 0 }}
      style={[styles.indicator, styles[edge]]}
    >
      <Icon name="chevron-forward" size="sm" />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  indicator: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: spacing.xxl,
    alignItems: 'flex-end',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  left: { left: 0, transform: [{ scaleX: -1 }] },
  right: { right: 0 },
});
