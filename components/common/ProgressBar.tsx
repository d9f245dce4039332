import { clamp } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';

import { colors, radii, type Tone } from '@/constants/theme';

interface ProgressBarProps {
  value: number;
  max: number;
  /** The accessible name. */
  label: string;
  tone?: Tone;
}

export function ProgressBar({ value, max, label, tone = 'primary' }: ProgressBarProps) {
  const percent = max > 0 ? clamp(Math.round((value / max) * 100), 0, 100) : 0;

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[tone].fill }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radii.pill, backgroundColor: colors.hairline },
  bar: { height: 8, borderRadius: radii.pill },
});
