import { Pressable, StyleSheet, type PressableProps, type ViewProps } from 'react-native';

import { opacities } from '@/constants/theme';

type TouchableProps = Omit<PressableProps, 'style'> & Pick<ViewProps, 'style'>;

/** A `Pressable` with the button role and the app's pressed and disabled appearance. */
export function Touchable({ style, disabled, ...pressableProps }: TouchableProps) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      {...pressableProps}
      style={({ pressed }) => [pressed && styles.pressed, disabled && styles.disabled, style]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
});
