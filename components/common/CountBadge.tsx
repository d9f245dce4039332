import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { colors, COMPACT_MAX_FONT_SCALE, radii, spacing, type Tone } from '@/constants/theme';

const MAX_DISPLAYED_COUNT = 99;

interface CountBadgeProps {
  /** Nothing is rendered for 0. */
  count: number;
  tone?: Tone;
}

export function CountBadge({ count, tone = 'danger' }: CountBadgeProps) {
  if (count === 0) return null;

  return (
    <View style={[styles.badge, { backgroundColor: colors[tone].fill }]}>
      <AppText
        variant="small"
        tabular
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={{ color: colors[tone].onFill }}
      >
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 22,
    alignItems: 'center',
    paddingHorizontal: 6,
    paddingVertical: spacing.xxs,
    borderRadius: radii.pill,
  },
});
