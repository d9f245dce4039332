import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { controlStyles } from '@/components/common/form/controlStyles';
import { Icon, type IconName } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { Touchable } from '@/components/common/Touchable';
import { spacing } from '@/constants/theme';

interface SelectBoxProps {
  label: string;
  /** Empty when nothing is selected. */
  valueText: string;
  placeholder?: string;
  icon: IconName;
  invalid?: boolean;
  onPress: () => void;
  /** Replaces the icon with a clear button while there is a value. */
  onClear?: () => void;
}

/** A control that displays a value and opens its picker. */
export function SelectBox({
  label,
  valueText,
  placeholder,
  icon,
  invalid = false,
  onPress,
  onClear,
}: SelectBoxProps) {
  const { t } = useTranslation();
  const displayedText = valueText || (placeholder ?? t('select'));
  const isClearable = onClear !== undefined && valueText !== '';

  function openPicker(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <View style={[controlStyles.box, invalid && controlStyles.invalid]}>
      <Touchable
        aria-label={`${label}, ${displayedText}`}
        onPress={openPicker}
        style={[controlStyles.content, styles.button, isClearable && styles.clearableButton]}
      >
        <AppText tone={valueText ? 'default' : 'secondary'}>{displayedText}</AppText>
        {!isClearable && <Icon name={icon} />}
      </Touchable>
      {isClearable && (
        <IconButton
          icon="close-circle"
          tone="neutral"
          label={t('clearField', { label })}
          onPress={onClear}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  clearableButton: { paddingRight: 0 },
});
