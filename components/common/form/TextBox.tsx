import { useState, type Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type TextInputInstance,
  type TextInputProps,
} from 'react-native';

import { AppText } from '@/components/common/AppText';
import { controlStyles } from '@/components/common/form/controlStyles';
import { Icon, type IconName } from '@/components/common/Icon';
import { colors, MAX_FONT_SCALE, spacing } from '@/constants/theme';

export interface TextBoxProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  /** The accessible name. */
  label: string;
  icon?: IconName;
  /** A unit after the text. */
  suffix?: string;
  invalid?: boolean;
  onBlur?: () => void;
  ref?: Ref<TextInputInstance>;
}

/** A text input that is not bound to a form, such as a search box. */
export function TextBox({
  label,
  icon,
  suffix,
  invalid = false,
  onBlur,
  ...inputProps
}: TextBoxProps) {
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View
      style={[
        controlStyles.box,
        isFocused && controlStyles.focused,
        invalid && controlStyles.invalid,
      ]}
    >
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} />
        </View>
      )}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textPlaceholder}
        cursorColor={colors.primary.fill}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          onBlur?.();
        }}
        style={[
          controlStyles.content,
          controlStyles.text,
          styles.input,
          inputProps.multiline && styles.multiline,
        ]}
      />
      {suffix ? (
        <AppText tone="secondary" style={styles.suffix}>
          {suffix}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  // The box indicates focus.
  input: { outlineStyle: 'solid', outlineWidth: 0 },
  multiline: { minHeight: 112, maxHeight: 220, textAlignVertical: 'top' },
  icon: { marginLeft: spacing.lg, marginRight: -spacing.sm },
  suffix: { paddingRight: spacing.lg },
});
