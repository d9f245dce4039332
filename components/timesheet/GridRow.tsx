import type { ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import { colors, sizes, spacing } from '@/constants/theme';

export interface GridLayout {
  /** The grid's horizontal scroll offset. */
  scrollX: Animated.Value;
  fixedColumnWidth: number;
  dayColumnWidth: number;
}

interface GridRowProps {
  layout: GridLayout;
  backgroundColor: string;
  /** Screen readers announce the row as this one label. They skip a row without it. */
  label?: string;
  fixedCell: ReactNode;
  children: ReactNode;
}

/** `fixedCell` is translated by the scroll offset, so `children` scroll underneath it. */
export function GridRow({ layout, backgroundColor, label, fixedCell, children }: GridRowProps) {
  const fixedCellStyle = {
    backgroundColor,
    width: layout.fixedColumnWidth,
    transform: [{ translateX: layout.scrollX }],
  };

  return (
    <View
      accessible
      role="group"
      aria-label={label}
      aria-hidden={!label}
      style={[styles.row, { backgroundColor }]}
    >
      <Animated.View style={[styles.fixedCell, fixedCellStyle]}>{fixedCell}</Animated.View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
  fixedCell: {
    zIndex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    paddingVertical: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    borderRightWidth: 1,
    borderColor: colors.primary.border,
  },
});
