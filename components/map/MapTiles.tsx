import { ClipPath, Defs, G, Path, Rect } from 'react-native-svg';

import { listVisibleTiles } from '@/components/map/listVisibleTiles';
import { loadMapData } from '@/components/map/loadMapData';
import { convertToPixel, getWorldSize, type Viewport } from '@/components/map/mapCamera';
import { TILE_BUFFER, TILE_EXTENT } from '@/constants/mapTiles';
import { mapColors } from '@/constants/theme';

// Clipping halfway into the buffer hides the polygons' cut edges and leaves no seam between tiles.
const CLIP_OFFSET = -TILE_BUFFER / 2;
const CLIP_SIZE = TILE_EXTENT + TILE_BUFFER;
const BOUNDARY_WIDTH_PER_ZOOM = 0.1;

export function MapTiles({ viewport }: { viewport: Viewport }) {
  return (
    <>
      <Defs>
        <ClipPath id="tile">
          <Rect x={CLIP_OFFSET} y={CLIP_OFFSET} width={CLIP_SIZE} height={CLIP_SIZE} />
        </ClipPath>
      </Defs>
      {listVisibleTiles(loadMapData(), viewport).map(({ key, path, origin, size }) => {
        const { x, y } = convertToPixel(viewport, origin);
        const scale = (size * getWorldSize(viewport.zoom)) / TILE_EXTENT;
        // A gesture changes only the group's props, so the native view parses each path once.
        return (
          <G
            key={key}
            transform={`translate(${x} ${y}) scale(${scale})`}
            fill={mapColors.land}
            stroke={mapColors.boundary}
            strokeWidth={(viewport.zoom * BOUNDARY_WIDTH_PER_ZOOM) / scale}
            strokeLinejoin="round"
          >
            <Path d={path} clipPath="url(#tile)" />
          </G>
        );
      })}
    </>
  );
}
