import { range } from 'es-toolkit';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { Card } from '@/components/common/Card';
import { Column } from '@/components/common/Column';
import { Divider } from '@/components/common/Divider';
import { Row } from '@/components/common/Row';
import { colors, opacities, radii, spacing } from '@/constants/theme';

const PULSE_DURATION_MS = 800;

/** Pulsing cards that an online-only list displays while it loads. */
export function Skeleton({ cardCount = 3 }: { cardCount?: number }) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(
      withRepeat(withTiming(opacities.disabled, { duration: PULSE_DURATION_MS }), -1, true),
    );
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[styles.list, pulseStyle]}
    >
      {range(cardCount).map((index) => (
        <Card key={index}>
          <Row gap="md">
            <View style={styles.tile} />
            <Column gap="sm" fill>
              <View style={[styles.line, styles.longLine]} />
              <View style={styles.line} />
            </Column>
          </Row>
          <Divider />
          <View style={[styles.line, styles.longLine]} />
        </Card>
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  tile: { width: 44, height: 44, borderRadius: radii.md, backgroundColor: colors.neutral.tint },
  line: { width: '45%', height: 16, borderRadius: radii.sm, backgroundColor: colors.neutral.tint },
  longLine: { width: '75%' },
});
