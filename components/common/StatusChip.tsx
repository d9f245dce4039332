import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon, type IconName } from '@/components/common/Icon';
import { Row } from '@/components/common/Row';
import { colors, radii, spacing, type Tone } from '@/constants/theme';

export interface StatusChipProps {
  label: string;
  icon: IconName;
  tone?: Tone;
}

export function StatusChip({ label, icon, tone = 'neutral' }: StatusChipProps) {
  // The outer row keeps the chip at its content width inside a column.
  return (
    <Row style={styles.container}>
      <Row gap="xs" style={[styles.chip, { backgroundColor: colors[tone].tint }]}>
        <Icon name={icon} size="sm" color={colors[tone].text} />
        <AppText variant="small" tone={tone}>
          {label}
        </AppText>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  container: { maxWidth: '100%' },
  chip: {
    flexShrink: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.sm,
  },
});
