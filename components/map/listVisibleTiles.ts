import { range } from 'es-toolkit';

import { convertToWorldPoint, type Viewport } from '@/components/map/mapCamera';
import { TILE_LEVELS, type MapData, type MapTile } from '@/constants/mapTiles';
import type { Point } from '@/utils/mercator';

export interface VisibleTile extends MapTile {
  key: string;
  /** The north-west corner, as a world point. */
  origin: Point;
  /** The side, in world units. */
  size: number;
}

export function listVisibleTiles({ tiles }: MapData, viewport: Viewport): VisibleTile[] {
  const { tileZoom } =
    TILE_LEVELS.findLast(({ minZoom }) => viewport.zoom >= minZoom) ?? TILE_LEVELS[0];
  const size = 1 / 2 ** tileZoom;
  const northWest = convertToWorldPoint(viewport, { x: 0, y: 0 });
  const southEast = convertToWorldPoint(viewport, { x: viewport.width, y: viewport.height });
  const columns = range(Math.floor(northWest.x / size), Math.ceil(southEast.x / size));
  const rows = range(Math.floor(northWest.y / size), Math.ceil(southEast.y / size));

  return rows.flatMap((row) =>
    columns.flatMap((column) => {
      const key = `${tileZoom}/${column}/${row}`;
      const tile = tiles[key];
      return tile ? { ...tile, key, origin: { x: column * size, y: row * size }, size } : [];
    }),
  );
}
