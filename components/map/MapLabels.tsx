import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { listVisibleLabels } from '@/components/map/listVisibleLabels';
import { loadMapData } from '@/components/map/loadMapData';
import type { Viewport } from '@/components/map/mapCamera';
import { typography } from '@/constants/theme';
import { useDisplayLanguage } from '@/hooks/useDisplayLanguage';

const LABEL_WIDTH = 140;

export function MapLabels({ viewport }: { viewport: Viewport }) {
  const language = useDisplayLanguage();

  return listVisibleLabels(loadMapData(), viewport, language).map(({ key, name, pixel }) => (
    <AppText
      key={key}
      variant="small"
      align="center"
      allowFontScaling={false}
      style={[styles.label, { transform: [{ translateX: pixel.x }, { translateY: pixel.y }] }]}
    >
      {name}
    </AppText>
  ));
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    left: -LABEL_WIDTH / 2,
    top: -typography.small.lineHeight / 2,
    width: LABEL_WIDTH,
  },
});
