import type { MapData } from '@/constants/mapTiles';

export function loadMapData(): MapData {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- An import would evaluate the tiles before the picker opens.
  return require('@/assets/map/tiles.json');
}
