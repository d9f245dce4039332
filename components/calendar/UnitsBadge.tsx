import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { colors, COMPACT_MAX_FONT_SCALE, radii } from '@/constants/theme';
import { formatUnits } from '@/utils/format';

/** The alpha channel, in hexadecimal, that turns a project colour into its tint. */
const TINT_ALPHA = '24';

/** Overtime is filled with the project's `color`, so that it stands out from ordinary days. */
export function UnitsBadge({ workUnits, color }: { workUnits: number; color: string }) {
  const { t } = useTranslation('calendar');
  const isDayOff = workUnits === 0;
  const isOvertime = workUnits > 1;
  const projectStyle = {
    borderColor: color,
    backgroundColor: isOvertime ? color : color + TINT_ALPHA,
  };

  return (
    <View style={[styles.badge, isDayOff ? styles.dayOff : projectStyle]}>
      <AppText
        variant={isDayOff ? 'caption' : 'label'}
        tone={isOvertime ? 'inverse' : 'default'}
        align="center"
        tabular
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {isDayOff ? t('dayOff') : formatUnits(workUnits)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignSelf: 'stretch', borderRadius: radii.sm, borderWidth: 1 },
  dayOff: { borderColor: colors.neutral.tint, backgroundColor: colors.neutral.tint },
});
