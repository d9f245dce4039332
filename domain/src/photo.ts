import { z } from 'zod';

import { idSchema, mediumTextSchema, timestampSchema } from './fields.ts';
import { listQuerySchema } from './lists.ts';
import { isProjectLeader, type Project } from './project.ts';

export const photoSchema = z.object({
  id: z.string(),
  projectId: z.string(),
  /** Null, like `uploaderName`, after the uploader's account is deleted. */
  uploaderId: z.string().nullable(),
  uploaderName: z.string().nullable(),
  /** Set for a journal photo, null for a feed photo. */
  entryId: z.string().nullable(),
  fileUrl: z.string(),
  caption: z.string(),
  isIssue: z.boolean(),
  takenAt: z.string(),
  /** Always `uploaded` in a response: the other states exist only on the phone. */
  uploadState: z.enum(['pending', 'uploaded', 'failed']),
});
export type Photo = z.infer<typeof photoSchema>;

export const photoDetailsSchema = z.object({ caption: mediumTextSchema, isIssue: z.boolean() });
export type PhotoDetails = z.infer<typeof photoDetailsSchema>;

/** The text fields of the multipart body of `POST /photos`. */
export const photoInputSchema = z.object({
  id: idSchema,
  projectId: idSchema,
  entryId: idSchema.optional(),
  caption: mediumTextSchema.default(''),
  isIssue: z.stringbool().default(false),
  takenAt: timestampSchema,
});
export type PhotoInput = z.infer<typeof photoInputSchema>;

export const photoFeedQuerySchema = listQuerySchema.extend({ isIssue: z.stringbool().optional() });
export type PhotoFeedQuery = z.infer<typeof photoFeedQuerySchema>;

export const photoSizeSchema = z.enum(['full', 'thumbnail']);
export type PhotoSize = z.infer<typeof photoSizeSchema>;

export function getPhotoFilePath(id: string, size: PhotoSize = 'full'): string {
  return size === 'full' ? `/photos/${id}/file` : `/photos/${id}/file?size=${size}`;
}

/** `project` is the photo's project as user `userId` sees it. */
export function canDeleteFeedPhoto(
  photo: Pick<Photo, 'uploaderId'>,
  project: Project,
  userId: string,
): boolean {
  return photo.uploaderId === userId || isProjectLeader(project);
}
