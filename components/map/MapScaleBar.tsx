import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Row } from '@/components/common/Row';
import { calculateScaleBar } from '@/components/map/calculateScaleBar';
import type { Camera } from '@/components/map/mapCamera';
import { colors, mapColors, radii, spacing } from '@/constants/theme';

const METERS_PER_KILOMETER = 1000;

export function MapScaleBar({ camera }: { camera: Camera }) {
  const { t } = useTranslation('map');
  const { distanceM, width } = calculateScaleBar(camera);

  return (
    <Row style={styles.container}>
      <View style={[styles.bar, { width }]} />
      <AppText variant="small" tabular>
        {distanceM < METERS_PER_KILOMETER
          ? t('meters', { distance: distanceM })
          : t('kilometers', { distance: distanceM / METERS_PER_KILOMETER })}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: spacing.md,
    top: spacing.md,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.sm,
    backgroundColor: mapColors.overlay,
    pointerEvents: 'none',
  },
  bar: { height: spacing.sm, borderWidth: 2, borderTopWidth: 0, borderColor: colors.text },
});
