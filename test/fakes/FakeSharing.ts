import type { PdfDocument, SharedFile, Sharing } from '@/services/device/sharing';

import type { FakeDisk } from './FakeDisk';

/** Records what was shared, in one list for each function. */
export class FakeSharing implements Sharing {
  readonly messages: string[] = [];
  readonly files: (SharedFile & { content: Buffer })[] = [];
  readonly textFiles: (SharedFile & { text: string })[] = [];
  readonly pdfs: PdfDocument[] = [];

  constructor(private readonly disk: FakeDisk) {}

  async shareMessage(message: string): Promise<void> {
    this.messages.push(message);
  }

  async shareFile({ uri, ...file }: SharedFile & { uri: string }): Promise<void> {
    this.files.push({ ...file, content: this.disk.readFile(uri) });
  }

  async shareTextFile(file: SharedFile & { text: string }): Promise<void> {
    this.textFiles.push(file);
  }

  async sharePdf(pdf: PdfDocument): Promise<void> {
    this.pdfs.push(pdf);
  }
}
