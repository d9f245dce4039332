import type { Language } from '@harupum/domain/account';
import { uniqWith } from 'es-toolkit';

import { CITIES, DOKDO, type Landmark } from '@/components/map/landmarks';
import { listVisibleTiles, type VisibleTile } from '@/components/map/listVisibleTiles';
import { convertToPixel, isPixelVisible, type Viewport } from '@/components/map/mapCamera';
import { DISTRICT_GRID_SIZE, type MapData, type MapLabel } from '@/constants/mapTiles';
import { spacing, typography } from '@/constants/theme';
import { projectCoordinates, type Point } from '@/utils/mercator';

const DISTRICT_LABEL_MIN_ZOOM = 8;
/** From here a district can fill the view, so its name repeats on a grid. */
const GRID_LABEL_MIN_ZOOM = 12.5;
/** Relative to the font size, which is about the width of a Hangul syllable. */
const LATIN_LETTER_WIDTH = 0.55;

interface VisibleLabel {
  key: string;
  name: string;
  pixel: Point;
}

function createLandmarkLabel(landmark: Landmark, language: Language): MapLabel {
  return { name: landmark.names[language], ...projectCoordinates(landmark) };
}

function listGridLabels({ districtGrid = [], origin, size }: VisibleTile): MapLabel[] {
  const cellSize = size / DISTRICT_GRID_SIZE;
  return districtGrid
    .map((name, index) => ({
      name,
      x: origin.x + ((index % DISTRICT_GRID_SIZE) + 0.5) * cellSize,
      y: origin.y + (Math.floor(index / DISTRICT_GRID_SIZE) + 0.5) * cellSize,
    }))
    .filter(({ name }) => name !== '');
}

function listZoomLabels(mapData: MapData, viewport: Viewport, language: Language): MapLabel[] {
  if (viewport.zoom >= GRID_LABEL_MIN_ZOOM) {
    return listVisibleTiles(mapData, viewport).flatMap(listGridLabels);
  }
  if (viewport.zoom >= DISTRICT_LABEL_MIN_ZOOM) return mapData.districtLabels;
  return CITIES.map((city) => createLandmarkLabel(city, language));
}

function estimateWidth({ name }: VisibleLabel): number {
  const characterWidth = /[가-힣]/.test(name) ? 1 : LATIN_LETTER_WIDTH;
  return name.length * characterWidth * typography.small.fontSize + spacing.xs;
}

function areOverlapping(first: VisibleLabel, second: VisibleLabel): boolean {
  return (
    Math.abs(first.pixel.y - second.pixel.y) < typography.small.lineHeight + spacing.sm &&
    Math.abs(first.pixel.x - second.pixel.x) < (estimateWidth(first) + estimateWidth(second)) / 2
  );
}

/** Of two labels that would overlap, only the earlier one is returned. */
export function listVisibleLabels(
  mapData: MapData,
  viewport: Viewport,
  language: Language,
): VisibleLabel[] {
  const labels = [
    createLandmarkLabel(DOKDO, language),
    ...listZoomLabels(mapData, viewport, language),
  ]
    .filter((label) => isPixelVisible(viewport, convertToPixel(viewport, label)))
    .map((label) => ({
      key: `${label.x}/${label.y}`,
      name: label.name,
      pixel: convertToPixel(viewport, label),
    }));
  return uniqWith(labels, areOverlapping);
}
