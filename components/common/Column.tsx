import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing, type Spacing } from '@/constants/theme';

interface ColumnProps extends ViewProps {
  gap?: Spacing;
  align?: ViewStyle['alignItems'];
  /** Takes the remaining space of the parent. */
  fill?: boolean;
}

export function Column({ gap = 'md', align, fill = false, style, ...viewProps }: ColumnProps) {
  return (
    <View
      {...viewProps}
      style={[{ gap: spacing[gap], alignItems: align }, fill && styles.fill, style]}
    />
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
