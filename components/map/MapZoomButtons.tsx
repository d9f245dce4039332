import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Divider } from '@/components/common/Divider';
import { IconButton } from '@/components/common/IconButton';
import { MAX_ZOOM, MIN_ZOOM } from '@/components/map/mapCamera';
import { colors, radii, shadows, spacing } from '@/constants/theme';

interface MapZoomButtonsProps {
  zoom: number;
  onZoom: (factor: number) => void;
}

export function MapZoomButtons({ zoom, onZoom }: MapZoomButtonsProps) {
  const { t } = useTranslation('map');

  return (
    <View style={styles.container}>
      <IconButton
        icon="add"
        label={t('zoomIn')}
        disabled={zoom >= MAX_ZOOM}
        onPress={() => onZoom(2)}
      />
      <Divider />
      <IconButton
        icon="remove"
        label={t('zoomOut')}
        disabled={zoom <= MIN_ZOOM}
        onPress={() => onZoom(0.5)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    right: spacing.md,
    bottom: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
});
