import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useClockTap, type ClockTapOptions } from '@/components/attendance/useClockTap';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { colors, radii, shadows, sizes, spacing } from '@/constants/theme';

export function ClockButton(props: ClockTapOptions) {
  const { t } = useTranslation('home');
  const handleTap = useClockTap(props);
  const isClockedIn = props.openAttendance !== undefined;
  const { fill, onFill } = isClockedIn ? colors.clockedIn : colors.primary;
  const label = isClockedIn ? t('clock.clockOut') : t('clock.clockIn');

  return (
    <Touchable
      aria-label={label}
      onPress={() => handleTap()}
      style={[styles.button, { backgroundColor: fill }]}
    >
      <Icon name={isClockedIn ? 'stop-circle' : 'play-circle'} size="xl" color={onFill} />
      <AppText variant="display" style={{ color: onFill }}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    ...shadows.card,
    minHeight: sizes.clockButton,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.xl,
  },
});
