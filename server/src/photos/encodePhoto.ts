import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';

import { DomainError } from '@harupum/domain/errors';
import { BYTES_PER_MB, MAX_PHOTO_EDGE_PX, MAX_PHOTO_PIXELS } from '@harupum/domain/limits';
import type { PhotoSize } from '@harupum/domain/photo';
import { limitAsync } from 'es-toolkit';
import sharp, { type Metadata } from 'sharp';

// Large enough for a feed card, which is as wide as the screen.
const THUMBNAIL_EDGE_PX = 720;
// Optimized coding would hold the whole image in memory.
const JPEG_OPTIONS = { quality: 80, optimiseCoding: false };
const MAX_DECODER_BYTES = 160 * BYTES_PER_MB;
const STREAMED_ROW_COUNT = 2000;

// JPEG, PNG and WebP. No other content reaches a decoder, in particular no SVG.
const SIGNATURE_PATTERN = /^(ffd8ff|89504e47|52494646.{8}57454250)/;
const SIGNATURE_BYTES = 12;

// Each upload is read once, and the cache would keep its decoder's memory.
sharp.cache(false);

function throwInvalidPhoto(): never {
  throw new DomainError('photo_invalid', 'file must be a complete JPEG, PNG or WebP image');
}

/** A baseline JPEG and a non-interlaced PNG are streamed; other images are decoded whole. */
function estimateDecoderBytes({
  format,
  width,
  height,
  channels,
  chromaSubsampling,
  isProgressive,
}: Metadata): number {
  const isStreamed = format !== 'webp' && !isProgressive;
  const rowCount = isStreamed ? Math.min(height, STREAMED_ROW_COUNT) : height;
  const samplesPerPixel = chromaSubsampling === '4:2:0' ? 1.5 : channels;
  return width * rowCount * samplesPerPixel * Uint16Array.BYTES_PER_ELEMENT;
}

async function requireSupportedImage(filePath: string): Promise<void> {
  const signature = await buffer(createReadStream(filePath, { end: SIGNATURE_BYTES - 1 }));
  if (!SIGNATURE_PATTERN.test(signature.toString('hex'))) throwInvalidPhoto();

  const metadata = await sharp(filePath, { limitInputPixels: false })
    .metadata()
    .catch(throwInvalidPhoto);
  const dimensions = `${metadata.width} x ${metadata.height}`;
  if (metadata.width * metadata.height > MAX_PHOTO_PIXELS) {
    throw new DomainError(
      'photo_too_large',
      `file must be at most ${MAX_PHOTO_PIXELS / 1e6} megapixels, got ${dimensions}`,
    );
  }
  if (estimateDecoderBytes(metadata) > MAX_DECODER_BYTES) {
    throw new DomainError(
      'photo_too_large',
      `file of ${dimensions} needs too much memory to decode: reduce it or send a baseline JPEG`,
    );
  }
}

function encodeJpeg(input: string | Buffer, maxEdgePx: number): Promise<Buffer> {
  return sharp(input, { autoOrient: true })
    .resize(maxEdgePx, maxEdgePx, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg(JPEG_OPTIONS)
    .toBuffer()
    .catch(throwInvalidPhoto);
}

// One image at a time bounds the process's memory, however many uploads arrive together.
const encodeSizes = limitAsync(async (filePath: string): Promise<Record<PhotoSize, Buffer>> => {
  const full = await encodeJpeg(filePath, MAX_PHOTO_EDGE_PX);
  return { full, thumbnail: await encodeJpeg(full, THUMBNAIL_EDGE_PX) };
}, 1);

/** Validates the image at `filePath` and re-encodes it, upright and without metadata. */
export async function encodePhoto(filePath: string): Promise<Record<PhotoSize, Buffer>> {
  await requireSupportedImage(filePath);
  return encodeSizes(filePath);
}
