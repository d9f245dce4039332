import { randomUUID } from 'node:crypto';

import type { PhotoInput } from '@harupum/domain/photo';

import type { ApiClient, ApiResponse } from './ApiClient.ts';

/** Uploads `content`, with a random id unless `fields` has one. */
export function postPhoto(
  client: ApiClient,
  fields: Partial<PhotoInput>,
  content: Buffer,
): Promise<ApiResponse> {
  const form = new FormData();
  for (const [name, value] of Object.entries({ id: randomUUID(), ...fields }))
    form.append(name, String(value));
  form.append('file', new Blob([new Uint8Array(content)]), 'photo.jpg');
  return client.post('/photos', form);
}
