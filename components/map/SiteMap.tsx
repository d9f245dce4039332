import type { Coordinates } from '@harupum/domain/geofence';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Svg from 'react-native-svg';

import {
  convertToPixel,
  convertToWorldPoint,
  isOnMap,
  isPixelVisible,
  panViewport,
  zoomViewport,
  type Viewport,
} from '@/components/map/mapCamera';
import { MapLabels } from '@/components/map/MapLabels';
import { MapScaleBar } from '@/components/map/MapScaleBar';
import { MapTiles } from '@/components/map/MapTiles';
import { MapZoomButtons } from '@/components/map/MapZoomButtons';
import { SiteMarker } from '@/components/map/SiteMarker';
import { colors, mapColors } from '@/constants/theme';
import { projectCoordinates, unprojectPoint } from '@/utils/mercator';

interface SiteMapProps {
  viewport: Viewport;
  sitePoint: Coordinates | null;
  geofenceM: number;
  /** Takes an updater, because several gesture events can arrive between two renders. */
  onViewportChange: (updateViewport: (current: Viewport) => Viewport) => void;
  onTap: (coordinates: Coordinates) => void;
}

export function SiteMap({ viewport, sitePoint, geofenceM, onViewportChange, onTap }: SiteMapProps) {
  const { t } = useTranslation('map');

  const panGesture = usePanGesture({
    testID: 'map-pan',
    runOnJS: true,
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) =>
      onViewportChange((current) => panViewport(current, { x: changeX, y: changeY })),
  });
  const pinchGesture = usePinchGesture({
    testID: 'map-pinch',
    runOnJS: true,
    onUpdate: ({ scaleChange, focalX, focalY }) =>
      onViewportChange((current) => zoomViewport(current, scaleChange, { x: focalX, y: focalY })),
  });
  const tapGesture = useTapGesture({
    testID: 'map-tap',
    runOnJS: true,
    onActivate: (pixel) => onTap(unprojectPoint(convertToWorldPoint(viewport, pixel))),
  });
  const moveGesture = useSimultaneousGestures(panGesture, pinchGesture);
  const gesture = useCompetingGestures(moveGesture, tapGesture);

  function resizeViewport({ nativeEvent }: LayoutChangeEvent): void {
    const { width, height } = nativeEvent.layout;
    onViewportChange((current) => ({ ...current, width, height }));
  }

  /** Centres a visible site point first, so that it can be refined with taps and buttons alone. */
  function zoomToSitePoint(factor: number): void {
    onViewportChange((current) => {
      const target = sitePoint ? projectCoordinates(sitePoint) : current.center;
      const center = isPixelVisible(current, convertToPixel(current, target))
        ? target
        : current.center;
      return zoomViewport({ ...current, center }, factor, {
        x: current.width / 2,
        y: current.height / 2,
      });
    });
  }

  return (
    <View style={styles.container}>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="img"
          aria-label={t('mapLabel')}
          onLayout={resizeViewport}
          style={styles.map}
        >
          <View style={styles.layers}>
            {/* Android allocates a bitmap for the whole Svg, so it is no larger than the view. */}
            <Svg width="100%" height="100%">
              <MapTiles viewport={viewport} />
              {sitePoint && isOnMap(sitePoint) && (
                <SiteMarker viewport={viewport} sitePoint={sitePoint} geofenceM={geofenceM} />
              )}
            </Svg>
            <MapLabels viewport={viewport} />
          </View>
        </View>
      </GestureDetector>
      <MapScaleBar camera={viewport} />
      <MapZoomButtons zoom={viewport.zoom} onZoom={zoomToSitePoint} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, borderTopWidth: 1, borderBottomWidth: 1, borderColor: colors.hairline },
  map: { flex: 1, overflow: 'hidden', backgroundColor: mapColors.sea },
  layers: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
