import type { MapData } from '@/constants/mapTiles';

export function loadMapData(): MapData {
  // An import would evaluate the tiles before the picker opens.
  return require('@/assets/map/tiles.json');
}
