// Renders the images that app.json refers to. Run it after a change to the brand mark or colours.
import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import { brandMark } from '../constants/brandMark.ts';
import { colors } from '../constants/theme.ts';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../assets/images');

interface IconSpecification {
  name: string;
  sizePx: number;
  /** The mark's width as a fraction of the image's. */
  markScale: number;
  isOpaque: boolean;
}

const ICONS: IconSpecification[] = [
  { name: 'icon', sizePx: 1024, markScale: 0.74, isOpaque: true },
  // Android guarantees only the central 61% circle of an adaptive icon.
  { name: 'adaptive-icon', sizePx: 1024, markScale: 0.5, isOpaque: false },
  { name: 'monochrome-icon', sizePx: 1024, markScale: 0.46, isOpaque: false },
  { name: 'notification-icon', sizePx: 96, markScale: 1, isOpaque: false },
  { name: 'splash-icon', sizePx: 1024, markScale: 0.9, isOpaque: false },
];

function createIconSvg({ sizePx, markScale, isOpaque }: IconSpecification): string {
  const { size, filledPath, strokedPath, strokeWidth } = brandMark;
  const [startColor, endColor] = colors.brandGradient;
  const offset = (size * (1 - markScale)) / 2;

  return `
    <svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" viewBox="0 0 ${size} ${size}">
      <linearGradient id="background" x2="1" y2="1">
        <stop stop-color="${startColor}"/><stop offset="1" stop-color="${endColor}"/>
      </linearGradient>
      <rect width="${size}" height="${size}" fill="${isOpaque ? 'url(#background)' : 'none'}"/>
      <g transform="translate(${offset} ${offset}) scale(${markScale})">
        <path d="${filledPath}" fill="white"/>
        <path d="${strokedPath}" stroke="white" stroke-width="${strokeWidth}" stroke-linecap="round"/>
      </g>
    </svg>`;
}

await mkdir(OUTPUT_DIRECTORY, { recursive: true });
for (const icon of ICONS) {
  const image = sharp(Buffer.from(createIconSvg(icon)));
  // The App Store rejects an icon that has an alpha channel.
  if (icon.isOpaque) image.removeAlpha();
  await image.png({ compressionLevel: 9 }).toFile(path.join(OUTPUT_DIRECTORY, `${icon.name}.png`));
}
