import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon, type IconName } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { colors, radii, sizes, spacing } from '@/constants/theme';

interface ChipProps {
  label: string;
  onPress: () => void;
  selected?: boolean;
  icon?: IconName;
  /** Defaults to `radio` when `selected` is set, and to `button` otherwise. */
  role?: 'button' | 'radio' | 'checkbox';
  disabled?: boolean;
}

export function Chip({
  label,
  onPress,
  selected,
  icon,
  role = selected === undefined ? 'button' : 'radio',
  disabled,
}: ChipProps) {
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : selected}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.chip, selected && styles.selected]}
    >
      {icon && <Icon name={icon} color={selected ? colors.textInverse : colors.textSecondary} />}
      <AppText
        variant={selected ? 'bodyBold' : 'body'}
        tone={selected ? 'inverse' : 'default'}
        tabular
        numberOfLines={2}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.xl,
    borderWidth: 1,
    borderColor: colors.neutral.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary.fill, backgroundColor: colors.primary.fill },
});
