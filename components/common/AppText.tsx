import { mapValues } from 'es-toolkit';
import { StyleSheet, Text, type TextProps } from 'react-native';

import {
  colors,
  COMPACT_MAX_FONT_SCALE,
  MAX_FONT_SCALE,
  tones,
  typography,
  type TextVariant,
} from '@/constants/theme';

const TEXT_COLORS = {
  ...mapValues(tones, (tone) => tone.text),
  default: colors.text,
  secondary: colors.textSecondary,
  inverse: colors.textInverse,
  inverseSecondary: colors.textInverseSecondary,
};
export type TextTone = keyof typeof TEXT_COLORS;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: TextTone;
  align?: 'left' | 'center' | 'right';
  /** Gives all digits one width, for money, units and times. */
  tabular?: boolean;
}

export function AppText({
  variant = 'body',
  tone = 'default',
  align,
  tabular = false,
  style,
  ...textProps
}: AppTextProps) {
  const isLargeType = variant === 'display' || variant === 'title';

  return (
    <Text
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={isLargeType ? COMPACT_MAX_FONT_SCALE : MAX_FONT_SCALE}
      {...textProps}
      style={[
        styles.text,
        typography[variant],
        { color: TEXT_COLORS[tone], textAlign: align },
        tabular && styles.tabular,
        textProps.adjustsFontSizeToFit && styles.fitted,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  // Text in a row wraps instead of overflowing.
  text: { flexShrink: 1 },
  tabular: { fontVariant: ['tabular-nums'] },
  // iOS does not scale `lineHeight`. If rounding makes the frame shorter, it shrinks text to 4 pt.
  fitted: { lineHeight: undefined },
});
