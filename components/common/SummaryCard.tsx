import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Column } from '@/components/common/Column';
import { FigureRow, type Figure } from '@/components/common/FigureRow';
import { colors, radii, spacing } from '@/constants/theme';

interface SummaryCardProps {
  label: string;
  value: string;
  caption?: string;
  figures?: readonly Figure[];
  children?: ReactNode;
}

/** The headline figure above a list. */
export function SummaryCard({ label, value, caption, figures, children }: SummaryCardProps) {
  return (
    <LinearGradient
      colors={colors.brandGradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.card}
    >
      <Column gap="xxs" accessible>
        <AppText variant="label" tone="inverseSecondary">
          {label}
        </AppText>
        <AppText variant="display" tone="inverse" tabular numberOfLines={1} adjustsFontSizeToFit>
          {value}
        </AppText>
        {caption ? (
          <AppText variant="caption" tone="inverseSecondary">
            {caption}
          </AppText>
        ) : null}
      </Column>
      {figures && <FigureRow figures={figures} inverse />}
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg, borderRadius: radii.lg },
});
