// The format of assets/map/tiles.json. Run `npm run build:map` after a change to this file.

/** The side of a tile, in the units of its path. */
export const TILE_EXTENT = 1024;

/** How far a path continues past the edge of its tile, in the same units. */
export const TILE_BUFFER = 12;

/** A level is displayed from camera zoom `minZoom`. `tolerance` is its simplification error. */
export const TILE_LEVELS = [
  { tileZoom: 6, minZoom: 0, tolerance: 2 },
  { tileZoom: 8, minZoom: 8, tolerance: 2.5 },
  { tileZoom: 10, minZoom: 10, tolerance: 2 },
] as const;

/** The number of rows and of columns in `MapTile.districtGrid`. */
export const DISTRICT_GRID_SIZE = 10;

export interface MapTile {
  /** SVG path data with the outline of each district. */
  path: string;
  /** The district at the centre of each cell, row by row; '' for sea. Only on the last level. */
  districtGrid?: string[];
}

/** `x` and `y` are a Web Mercator world point. */
export interface MapLabel {
  name: string;
  x: number;
  y: number;
}

export interface MapData {
  /** Keyed by `tileZoom/column/row`. A tile without land is absent. */
  tiles: Record<string, MapTile>;
  /** One label a district, the largest first. */
  districtLabels: MapLabel[];
}
