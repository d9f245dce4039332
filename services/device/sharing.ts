import { PDF_MIME_TYPE } from '@harupum/domain/document';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { sanitizeFileName } from './sanitizeFileName';
import { createTemporaryFile } from './temporaryFiles';

export interface SharedFile {
  /** The name that the recipient sees, with its extension. It may contain a user's text. */
  fileName: string;
  mimeType: string;
}

export interface PdfDocument {
  fileName: string;
  /** Must set `@page { margin: 10mm }`: Android takes its page margins only from CSS. */
  html: string;
  orientation: 'portrait' | 'landscape';
}

/** Each function opens the system share sheet. Closing it without sharing is not an error. */
export interface Sharing {
  shareMessage: (message: string) => Promise<void>;
  /** Shares a copy of the local file at `uri`. */
  shareFile: (file: SharedFile & { uri: string }) => Promise<void>;
  /** Shares `text` as a UTF-8 file. */
  shareTextFile: (file: SharedFile & { text: string }) => Promise<void>;
  /** Prints `html` to A4 pages. */
  sharePdf: (pdf: PdfDocument) => Promise<void>;
}

const A4_SIZE_PT = {
  portrait: { width: 595, height: 842 },
  landscape: { width: 842, height: 595 },
};
const IOS_MARGINS_PT = { top: 28, right: 28, bottom: 28, left: 28 };

async function shareTemporaryFile(
  { fileName, mimeType }: SharedFile,
  writeFile: (destination: File) => Promise<void>,
): Promise<void> {
  // The file stays in the cache: an Android recipient reads it after shareAsync has resolved.
  const file = createTemporaryFile(sanitizeFileName(fileName));
  await writeFile(file);
  await shareAsync(file.uri, { mimeType });
}

export const nativeSharing: Sharing = {
  async shareMessage(message) {
    await Share.share({ message });
  },
  shareFile: (file) =>
    shareTemporaryFile(file, (destination) => new File(file.uri).copy(destination)),
  shareTextFile: (file) => shareTemporaryFile(file, (destination) => destination.write(file.text)),
  async sharePdf({ fileName, html, orientation }) {
    const { uri } = await printToFileAsync({
      html,
      ...A4_SIZE_PT[orientation],
      margins: IOS_MARGINS_PT,
      // Android's WebView otherwise applies the system font scale to the page.
      textZoom: 100,
    });
    await shareTemporaryFile({ fileName, mimeType: PDF_MIME_TYPE }, (destination) =>
      new File(uri).move(destination),
    );
  },
};
