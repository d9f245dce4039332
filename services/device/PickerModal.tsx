import type { ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  COMPACT_MAX_FONT_SCALE,
  colors,
  opacities,
  radii,
  sizes,
  spacing,
  typography,
} from '@/constants/theme';

import type { DateTimePickerProps } from './dateTimePicker';

interface PickerButtonProps {
  label: string;
  backgroundColor: string;
  color: string;
  onPress: () => void;
}

// services/ cannot import the common Button and Sheet, which are in a higher layer.
function PickerButton({ label, backgroundColor, color, onPress }: PickerButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={({ pressed }) => [styles.button, { backgroundColor }, pressed && styles.pressed]}
    >
      <Text maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE} style={[typography.bodyBold, { color }]}>
        {label}
      </Text>
    </Pressable>
  );
}

interface PickerModalProps extends Pick<DateTimePickerProps, 'labels' | 'onCancel'> {
  onConfirm: () => void;
  children: ReactNode;
}

/** A bottom modal for a picker control that has no dialog of its own. */
export function PickerModal({ labels, onConfirm, onCancel, children }: PickerModalProps) {
  const insets = useSafeAreaInsets();

  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <View style={styles.scrim}>
        <Pressable accessible={false} tabIndex={-1} onPress={onCancel} style={styles.backdrop} />
        <View
          testID="date-time-picker"
          onAccessibilityEscape={onCancel}
          style={[styles.sheet, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          <Text role="heading" style={styles.title}>
            {labels.title}
          </Text>
          <View style={styles.control}>{children}</View>
          <View style={styles.actions}>
            <PickerButton
              label={labels.cancel}
              backgroundColor={colors.primary.tint}
              color={colors.primary.text}
              onPress={onCancel}
            />
            <PickerButton
              label={labels.confirm}
              backgroundColor={colors.primary.fill}
              color={colors.primary.onFill}
              onPress={onConfirm}
            />
          </View>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  backdrop: { flex: 1 },
  sheet: {
    gap: spacing.lg,
    paddingTop: spacing.xl,
    paddingHorizontal: spacing.lg,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    backgroundColor: colors.surface,
  },
  title: { ...typography.heading, color: colors.text },
  control: { alignItems: 'center' },
  actions: { flexDirection: 'row', gap: spacing.md },
  button: {
    flex: 1,
    minHeight: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
  },
  pressed: { opacity: opacities.pressed },
});
