import { MAX_PHOTO_EDGE_PX } from '@harupum/domain/limits';
import { delay } from 'es-toolkit';
import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';

/** Every resulting URI is in the cache, which the system may purge: import it into `FileStore`. */
export interface Photos {
  /** Resolves to at most `maxCount` URIs, none when cancelled. Needs no permission. */
  pickFromGallery: (maxCount: number) => Promise<string[]>;
  /** Resolves, once, to the selection of a picker during which Android ended the app. */
  getPendingSelection: () => Promise<string[]>;
  /** Resolves to a JPEG without metadata, at most 2048 px on its long edge and never enlarged. */
  resizePhoto: (uri: string) => Promise<string>;
  /** Copies the local image at `uri` into expo-image's disk cache. */
  cacheImage: (uri: string, cacheKey: string) => Promise<void>;
}

const JPEG_QUALITY = 0.8;
const IOS_PICKER_DISMISSAL_MS = 500;

export const nativePhotos: Photos = {
  async pickFromGallery(maxCount) {
    // A selectionLimit of 0 means unlimited.
    if (maxCount < 1) return [];
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit: maxCount,
    });
    // iOS reports the selection before the picker has closed and has no event for that. It can
    // refuse a modal, such as the caption sheet, that is presented in between.
    if (assets && Platform.OS === 'ios') await delay(IOS_PICKER_DISMISSAL_MS);
    return (assets ?? []).slice(0, maxCount).map(({ uri }) => uri);
  },

  async getPendingSelection() {
    const result = await getPendingResultAsync();
    const assets = result && 'assets' in result ? result.assets : null;
    return (assets ?? []).map(({ uri }) => uri);
  },

  async resizePhoto(uri) {
    // These bounds downsample while decoding, so a 50-megapixel bitmap is never in memory.
    const context = ImageManipulator.manipulate(uri, {
      maxWidth: MAX_PHOTO_EDGE_PX,
      maxHeight: MAX_PHOTO_EDGE_PX,
    });
    let image: ImageRef | undefined;
    try {
      image = await context.renderAsync();
      return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
    } finally {
      image?.release();
      context.release();
    }
  },

  cacheImage: (uri, cacheKey) => Image.writeToCacheAsync(uri, cacheKey),
};
