import { ActivityIndicator, StyleSheet, type ViewProps } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon, type IconName } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { colors, radii, sizes, spacing } from '@/constants/theme';

const VARIANT_COLORS = {
  filled: { backgroundColor: colors.primary.fill, color: colors.primary.onFill },
  tinted: { backgroundColor: colors.primary.tint, color: colors.primary.text },
  plain: { backgroundColor: 'transparent', color: colors.primary.text },
  danger: { backgroundColor: colors.danger.fill, color: colors.danger.onFill },
  dangerTinted: { backgroundColor: colors.danger.tint, color: colors.danger.text },
};

/** The button that a banner, a section or an empty state offers. */
export interface ButtonAction {
  label: string;
  onPress: () => void;
  icon?: IconName;
  loading?: boolean;
}

export interface ButtonProps extends ButtonAction, Pick<ViewProps, 'style' | 'accessibilityLabel'> {
  variant?: keyof typeof VARIANT_COLORS;
  /** A smaller button, for a secondary action inside a card or a header. */
  compact?: boolean;
  disabled?: boolean;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'filled',
  compact = false,
  loading = false,
  disabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const { backgroundColor, color } = VARIANT_COLORS[variant];

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      style={[
        styles.button,
        compact && styles.compact,
        loading && styles.loading,
        { backgroundColor },
        style,
      ]}
    >
      {loading && <ActivityIndicator color={color} aria-hidden />}
      {!loading && icon && <Icon name={icon} color={color} />}
      <AppText variant={compact ? 'label' : 'bodyBold'} align="center" style={{ color }}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.md,
  },
  compact: { minHeight: sizes.touchTarget, gap: spacing.xs, paddingHorizontal: spacing.md },
  loading: { opacity: 1 },
});
