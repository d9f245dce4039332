import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '@/components/common/Column';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { colors, sizes, spacing, type Tone } from '@/constants/theme';

interface CheckboxRowProps {
  checked: boolean;
  onPress: () => void;
  /** The colour of the checked box. */
  tone?: Tone;
  readOnly?: boolean;
  /** Provides the accessible name. */
  children: ReactNode;
}

export function CheckboxRow({
  checked,
  onPress,
  tone = 'primary',
  readOnly = false,
  children,
}: CheckboxRowProps) {
  const uncheckedColor = readOnly ? colors.hairline : colors.controlBorder;
  const uncheckedIcon = readOnly ? 'square' : 'square-outline';

  return (
    <Touchable
      role="checkbox"
      aria-checked={checked}
      disabled={readOnly}
      onPress={() => onPress()}
      style={[styles.row, readOnly && styles.readOnly]}
    >
      <Icon
        name={checked ? 'checkbox' : uncheckedIcon}
        size="xl"
        color={checked ? colors[tone].fill : uncheckedColor}
      />
      <Column gap="xxs" fill>
        {children}
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  // Overrides the disabled appearance, so that the text keeps its contrast.
  readOnly: { opacity: 1 },
});
