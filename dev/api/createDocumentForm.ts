import { type DocumentInput, PDF_MIME_TYPE } from '@harupum/domain/document';

/** Returns the body of `POST /company/documents`. */
export function createDocumentForm(fields: DocumentInput, file: Buffer): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  form.append('file', new Blob([new Uint8Array(file)], { type: PDF_MIME_TYPE }), 'document.pdf');
  return form;
}
