import { setStringAsync } from 'expo-clipboard';

import type { Sharing } from '@/services/device/sharing';

function startDownload(fileName: string, uri: string): void {
  const link = document.createElement('a');
  link.href = uri;
  link.download = fileName;
  link.click();
}

function createTextUri(text: string, mimeType: string): string {
  return URL.createObjectURL(new Blob([text], { type: mimeType }));
}

/** A message goes to the clipboard, and a file becomes a download. */
export const browserSharing: Sharing = {
  async shareMessage(message) {
    await setStringAsync(message);
  },
  shareFile: async ({ fileName, uri }) => startDownload(fileName, uri),
  shareTextFile: async ({ fileName, mimeType, text }) =>
    startDownload(fileName, createTextUri(text, mimeType)),
  // A page cannot write a PDF, so the download is the HTML, ready for the browser's Print command.
  async sharePdf({ fileName, html, orientation }) {
    const pageStyle = `<style>@page { size: A4 ${orientation} }</style>`;
    startDownload(`${fileName}.html`, createTextUri(html + pageStyle, 'text/html'));
  },
};
