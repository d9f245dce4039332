// Besides the characters that file systems reject: []^`{} make java.net.URI throw on Android.
const UNSAFE_CHARACTERS = /[\p{Cc}"*/:<>?\\|[\]^`{}]/gu;
// A code point is at most 4 bytes of UTF-8, and a file name at most 255.
const MAX_STEM_CODE_POINTS = 60;

/** Makes `fileName`, which has an extension and may contain a user's text, valid on a phone. */
export function sanitizeFileName(fileName: string): string {
  const safeName = fileName.replace(UNSAFE_CHARACTERS, '_').replace(/^\./, '_');
  const extensionIndex = safeName.lastIndexOf('.');
  const stem = [...safeName.slice(0, extensionIndex)];
  if (stem.length <= MAX_STEM_CODE_POINTS) return safeName;
  return stem.slice(0, MAX_STEM_CODE_POINTS).join('') + safeName.slice(extensionIndex);
}
