import type { Coordinates } from '@harupum/domain/geofence';
import { Circle, G, Path } from 'react-native-svg';

import { calculateMetersPerPixel, convertToPixel, type Viewport } from '@/components/map/mapCamera';
import { colors, mapColors } from '@/constants/theme';
import { projectCoordinates } from '@/utils/mercator';

/** A pin whose tip is at (0, 0) and whose head is centred on (0, -23). */
const PIN_PATH = 'M0 0C-4-8-12-14-12-23a12 12 0 0 1 24 0C12-14 4-8 0 0z';

interface SiteMarkerProps {
  viewport: Viewport;
  sitePoint: Coordinates;
  geofenceM: number;
}

export function SiteMarker({ viewport, sitePoint, geofenceM }: SiteMarkerProps) {
  const center = projectCoordinates(sitePoint);
  const { x, y } = convertToPixel(viewport, center);

  return (
    <G transform={`translate(${x} ${y})`} strokeWidth={2}>
      <Circle
        testID="geofence-circle"
        r={geofenceM / calculateMetersPerPixel({ center, zoom: viewport.zoom })}
        fill={mapColors.geofence}
        stroke={colors.primary.fill}
      />
      <Path d={PIN_PATH} fill={colors.primary.fill} stroke={colors.surface} />
      <Circle cy={-23} r={4.5} fill={colors.surface} />
    </G>
  );
}
