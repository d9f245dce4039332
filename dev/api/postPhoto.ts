import { randomUUID } from 'node:crypto';

import type { PhotoInput } from '@harupum/domain/photo';

import type { ApiClient, ApiResponse } from './ApiClient.ts';

/** The photo gets a random id unless `fields` has one. */
export function createPhotoForm(fields: Partial<PhotoInput>, content: Buffer): FormData {
  const form = new FormData();
  for (const [name, value] of Object.entries({ id: randomUUID(), ...fields })) {
    form.append(name, String(value));
  }
  form.append('file', new Blob([new Uint8Array(content)]), 'photo.jpg');
  return form;
}

export function postPhoto(
  client: ApiClient,
  fields: Partial<PhotoInput>,
  content: Buffer,
): Promise<ApiResponse> {
  return client.post('/photos', createPhotoForm(fields, content));
}
