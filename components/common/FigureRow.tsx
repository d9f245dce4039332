import { StyleSheet, View } from 'react-native';

import { AppText, type TextTone } from '@/components/common/AppText';
import { Row } from '@/components/common/Row';
import { colors, spacing } from '@/constants/theme';

export interface Figure {
  label: string;
  value: string;
  tone?: TextTone;
}

interface FigureRowProps {
  figures: readonly Figure[];
  /** For a dark background. */
  inverse?: boolean;
}

/** Labelled figures under a hairline. They wrap, so an amount is never truncated. */
export function FigureRow({ figures, inverse = false }: FigureRowProps) {
  return (
    <Row wrap gap="md" align="flex-start" style={[styles.row, inverse && styles.inverseRow]}>
      {figures.map(({ label, value, tone }) => (
        <View key={label} accessible style={styles.figure}>
          <AppText variant="caption" tone={inverse ? 'inverseSecondary' : 'secondary'}>
            {label}
          </AppText>
          <AppText variant="bodyBold" tone={inverse ? 'inverse' : tone} tabular>
            {value}
          </AppText>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: spacing.md, borderTopWidth: 1, borderTopColor: colors.hairline },
  inverseRow: { borderTopColor: colors.hairlineInverse },
  figure: { flexGrow: 1, maxWidth: '100%', gap: spacing.xxs },
});
