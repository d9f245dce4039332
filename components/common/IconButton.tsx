import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { colors, radii, sizes, type Tone } from '@/constants/theme';

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: 'plain' | 'tinted' | 'filled';
  /** Defaults to the text colour when plain, and to `primary` otherwise. */
  tone?: Tone;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  tone,
  disabled,
}: IconButtonProps) {
  const palette = colors[tone ?? 'primary'];
  const { backgroundColor, color } = {
    plain: { backgroundColor: 'transparent', color: tone ? palette.text : colors.text },
    tinted: { backgroundColor: palette.tint, color: palette.text },
    filled: { backgroundColor: palette.fill, color: palette.onFill },
  }[variant];

  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor }]}
    >
      <Icon name={icon} size="lg" color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
  },
});
