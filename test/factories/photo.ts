import { getPhotoFilePath, type Photo } from '@harupum/domain/photo';

/** Builds a teammate's feed photo. */
export function buildPhoto(fields: Partial<Photo> & Pick<Photo, 'projectId'>): Photo {
  const id = fields.id ?? crypto.randomUUID();
  return {
    id,
    uploaderId: crypto.randomUUID(),
    uploaderName: '이만수',
    entryId: null,
    fileUrl: getPhotoFilePath(id),
    caption: '',
    isIssue: false,
    takenAt: '2026-03-08T06:00:00.000Z',
    uploadState: 'uploaded',
    ...fields,
  };
}
