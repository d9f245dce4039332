import type { Photo, PhotoInput } from '@harupum/domain/photo';
import sharp, { type Sharp } from 'sharp';

import { type ApiClient, type ApiResponse, requireSuccess } from '../../dev/api/ApiClient.ts';
import { postPhoto } from '../../dev/api/postPhoto.ts';
import { TEST_JPEG } from '../testJpeg.ts';
import { context, NOW } from './fixtures.ts';

export function createTestImage(width: number, height: number): Sharp {
  return sharp({ create: { width, height, channels: 3, background: 'grey' } });
}

export function uploadPhoto(
  client: ApiClient,
  fields: Partial<PhotoInput>,
  content: Buffer = TEST_JPEG,
): Promise<ApiResponse> {
  return postPhoto(client, { takenAt: NOW, ...fields }, content);
}

export function createTestPhoto(
  client: ApiClient,
  fields: Partial<PhotoInput>,
  content?: Buffer,
): Promise<Photo> {
  return requireSuccess(uploadPhoto(client, fields, content));
}

export async function countStoredFiles(): Promise<number> {
  return (await Array.fromAsync(context.fileStorage.list())).length;
}
