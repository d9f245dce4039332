import { SIGN_IN_CODE_LENGTH, signInCodeSchema } from '@harupum/domain/auth';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import OtpTextInput from 'react-native-otp-textinput';

import {
  colors,
  COMPACT_MAX_FONT_SCALE,
  fontFamilies,
  radii,
  sizes,
  spacing,
  typography,
} from '@/constants/theme';

/** Lets one cell receive a whole pasted or autofilled code, with separators. */
const MAX_CELL_TEXT_LENGTH = 2 * SIGN_IN_CODE_LENGTH;

interface CodeInputProps {
  /** The last value passed to `onChange`. The cells hold their own state. */
  code: string;
  invalid: boolean;
  onChange: (code: string) => void;
}

export function CodeInput({ code, invalid, onChange }: CodeInputProps) {
  const { t } = useTranslation('auth');
  const inputRef = useRef<OtpTextInput>(null);

  function reportCode(text: string): void {
    // Longer text is reported again after `distributeCellText` has run.
    if (text.length <= SIGN_IN_CODE_LENGTH && text !== code) onChange(text);
  }

  function distributeCellText(text: string, cellIndex: number): void {
    if (text.length >= SIGN_IN_CODE_LENGTH) {
      inputRef.current?.setValue(text.slice(-SIGN_IN_CODE_LENGTH));
    } else if (text.length > 1) {
      inputRef.current?.setValue((code.slice(0, cellIndex) + text).slice(0, SIGN_IN_CODE_LENGTH));
    }
  }

  // The library drops text with separators, such as `123 456`, without calling its handlers.
  function distributeSeparatedCode(text: string): void {
    const parsedCode = signInCodeSchema.safeParse(text).data;
    if (parsedCode && parsedCode !== text) inputRef.current?.setValue(parsedCode);
  }

  return (
    <OtpTextInput
      ref={inputRef}
      aria-label={t('code.label')}
      autoFocus
      selectTextOnFocus
      inputCount={SIGN_IN_CODE_LENGTH}
      maxLength={MAX_CELL_TEXT_LENGTH}
      maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      keyboardType="number-pad"
      textContentType="oneTimeCode"
      autoComplete="one-time-code"
      tintColor={colors.primary.fill}
      offTintColor={invalid ? colors.danger.fill : colors.controlBorder}
      selectionColor={colors.primary.border}
      containerStyle={styles.cells}
      textInputStyle={styles.cell}
      handleTextChange={reportCode}
      handleCellTextChange={distributeCellText}
      onChange={({ nativeEvent }) => distributeSeparatedCode(nativeEvent.text)}
    />
  );
}

const styles = StyleSheet.create({
  cells: { gap: spacing.xs },
  cell: {
    flex: 1,
    minWidth: 0,
    height: sizes.control,
    margin: 0,
    padding: 0,
    borderWidth: 1.5,
    borderBottomWidth: 1.5,
    borderRadius: radii.md,
    outlineColor: colors.primary.fill,
    fontFamily: fontFamilies.bold,
    fontSize: typography.title.fontSize,
    fontWeight: 'normal',
    color: colors.text,
  },
});
