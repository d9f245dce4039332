import { z } from 'zod';

/** An event carries no content: the client refetches through routes that check visibility. */
export const realtimeEventSchema = z.object({
  type: z.enum([
    'task.updated',
    'photo.added',
    'photo.updated',
    'member.joined',
    'member.left',
    'project.updated',
    'tbm.updated',
    'document.updated',
    'application.updated',
    'journal.updated',
  ]),
  projectId: z.string(),
  id: z.string(),
});
export type RealtimeEvent = z.infer<typeof realtimeEventSchema>;
