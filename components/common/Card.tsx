import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { Touchable } from '@/components/common/Touchable';
import { colors, radii, shadows, spacing, type Spacing } from '@/constants/theme';

interface CardProps extends Pick<ViewProps, 'style' | 'accessibilityLabel' | 'testID'> {
  children: ReactNode;
  gap?: Spacing;
  /** Makes the card one button. Screen readers cannot reach a control nested in it. */
  onPress?: () => void;
}

export function Card({ gap = 'md', onPress, style, ...viewProps }: CardProps) {
  const cardStyle = [styles.card, { gap: spacing[gap] }, style];

  if (onPress) return <Touchable {...viewProps} onPress={() => onPress()} style={cardStyle} />;
  return <View {...viewProps} style={cardStyle} />;
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.lg,
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
    ...shadows.card,
  },
});
